#include "remote/RemoteSource.h"

#include "remote/HttpStatus.h"

namespace linnet {
namespace {

constexpr int64_t kBlockSize = 16 * 1024;
constexpr size_t kMaxRecentBlocks = 64;
constexpr int64_t kInitialWindowSize = 64 * 1024;
constexpr int64_t kMaxWindowSize = 4 * 1024 * 1024;
constexpr int64_t kWindowGrowthFactor = 4;
// Receiving this many unneeded bytes takes about as long as a new TLS connection.
constexpr int64_t kMaxDrainSize = 256 * 1024;

}  // namespace

RemoteSource::RemoteSource(RemoteFile file, CancellationCheck isCancelled)
    : stream_(std::move(file), buildRangeHeader(0, kInitialWindowSize), std::move(isCancelled)),
      windowSize_(kInitialWindowSize) {
  if (!stream_.getFileSize()) {
    throw ProxyError(errorCode::kServerError, "the server did not report the file size");
  }
  windowEndOffset_ = std::min(windowSize_, getSize());
}

size_t RemoteSource::readAt(int64_t offset, std::span<char> output) {
  if (offset >= getSize()) return 0;
  const int64_t blockOffset = offset - offset % kBlockSize;
  const Block* block = findBlock(blockOffset);
  if (!block) block = &fetchBlock(blockOffset);
  return copyBytes(std::span(block->bytes).subspan(offset - blockOffset), output);
}

const RemoteSource::Block* RemoteSource::findBlock(int64_t blockOffset) const {
  const auto block = std::ranges::find(recentBlocks_, blockOffset, &Block::offset);
  return block == recentBlocks_.end() ? nullptr : &*block;
}

const RemoteSource::Block& RemoteSource::fetchBlock(int64_t blockOffset) {
  const int64_t distance = blockOffset - nextBlockOffset_;
  const bool isNearInWindow = blockOffset < windowEndOffset_ && distance <= kMaxDrainSize;
  if (distance < 0 || !(isNearInWindow || isRangeIgnored())) requestWindow(blockOffset);
  while (nextBlockOffset_ <= blockOffset) receiveBlock();
  return recentBlocks_.back();
}

void RemoteSource::requestWindow(int64_t blockOffset) {
  if (windowEndOffset_ - nextBlockOffset_ <= kMaxDrainSize) {
    while (nextBlockOffset_ < windowEndOffset_) receiveBlock();
  }
  const bool isSequential = findBlock(blockOffset - kBlockSize) != nullptr;
  windowSize_ = isSequential ? std::min(windowSize_ * kWindowGrowthFactor, kMaxWindowSize)
                             : kInitialWindowSize;
  windowEndOffset_ = std::min(blockOffset + windowSize_, getSize());
  nextBlockOffset_ = blockOffset;
  stream_.requestRange(blockOffset, windowEndOffset_);
}

void RemoteSource::receiveBlock() {
  Block block{nextBlockOffset_,
              std::vector<char>(std::min(kBlockSize, getSize() - nextBlockOffset_))};
  for (std::span<char> remainder(block.bytes); !remainder.empty();) {
    const size_t byteCount = stream_.readAt(nextBlockOffset_, remainder);
    nextBlockOffset_ += byteCount;
    remainder = remainder.subspan(byteCount);
  }
  if (recentBlocks_.size() == kMaxRecentBlocks) recentBlocks_.pop_front();
  recentBlocks_.push_back(std::move(block));
}

bool RemoteSource::isRangeIgnored() const {
  return stream_.getStatus() == httpStatus::kOk;
}

}  // namespace linnet
