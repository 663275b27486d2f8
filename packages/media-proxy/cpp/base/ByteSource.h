#pragma once

#include <algorithm>
#include <cstdint>
#include <span>

namespace linnet {

// Random access to bytes, for one thread at a time. A failure throws ProxyError.
class ByteSource {
 public:
  ByteSource() = default;
  ByteSource(const ByteSource&) = delete;
  ByteSource& operator=(const ByteSource&) = delete;
  virtual ~ByteSource() = default;

  virtual int64_t getSize() const = 0;
  // Can return fewer bytes than `output` holds. Returns 0 only at or after the end.
  virtual size_t readAt(int64_t offset, std::span<char> output) = 0;
};

// Copies as many bytes as fit, and returns their count.
inline size_t copyBytes(std::span<const char> input, std::span<char> output) {
  const size_t byteCount = std::min(input.size(), output.size());
  std::copy_n(input.begin(), byteCount, output.begin());
  return byteCount;
}

}  // namespace linnet
