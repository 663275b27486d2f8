#pragma once

#include <string>

#include "base/ByteSource.h"

namespace linnet {

// Returns exactly `size` bytes. Those after the end of `source` are 0.
inline std::string readPaddedBytes(ByteSource& source, int64_t offset, size_t size) {
  std::string bytes(size, '\0');
  for (size_t index = 0; index < size;) {
    const size_t byteCount = source.readAt(offset + index, std::span(bytes).subspan(index));
    if (byteCount == 0) break;
    index += byteCount;
  }
  return bytes;
}

}  // namespace linnet
