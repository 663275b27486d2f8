#include "decoding/UntaggedSource.h"

#include "decoding/PaddedRead.h"

namespace linnet {
namespace {

// Returns 0 if no tag starts at `offset`.
int64_t readId3v2Size(ByteSource& source, int64_t offset) {
  constexpr int kHeaderSize = 10, kFooterSize = 10, kFlagsOffset = 5, kSizeOffset = 6;
  constexpr int kFooterFlag = 0x10, kBitsPerSizeByte = 7, kSizeByteMask = 0x7F;
  const std::string header = readPaddedBytes(source, offset, kHeaderSize);
  if (!header.starts_with("ID3")) return 0;
  int64_t bodySize = 0;
  for (const char byte : header.substr(kSizeOffset)) {
    bodySize = (bodySize << kBitsPerSizeByte) | (byte & kSizeByteMask);
  }
  const bool hasFooter = header[kFlagsOffset] & kFooterFlag;
  return kHeaderSize + bodySize + (hasFooter ? kFooterSize : 0);
}

}  // namespace

UntaggedSource::UntaggedSource(std::unique_ptr<ByteSource> source) : source_(std::move(source)) {
  while (const int64_t tagSize = readId3v2Size(*source_, audioOffset_)) {
    audioOffset_ = std::min(audioOffset_ + tagSize, source_->getSize());
  }
}

}  // namespace linnet
