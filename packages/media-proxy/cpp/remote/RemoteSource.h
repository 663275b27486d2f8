#pragma once

#include <deque>
#include <vector>

#include "base/ByteSource.h"
#include "remote/RemoteStream.h"

namespace linnet {

// Random access to a remote file for a demuxer. A request after a seek is small, so it completes
// and its connection is reused; requests grow while reading stays sequential.
class RemoteSource : public ByteSource {
 public:
  RemoteSource(RemoteFile file, CancellationCheck isCancelled);

  int64_t getSize() const override { return stream_.getFileSize().value(); }
  size_t readAt(int64_t offset, std::span<char> output) override;

 private:
  struct Block {
    int64_t offset;
    std::vector<char> bytes;
  };

  const Block* findBlock(int64_t blockOffset) const;
  const Block& fetchBlock(int64_t blockOffset);
  void requestWindow(int64_t blockOffset);
  void receiveBlock();
  bool isRangeIgnored() const;

  RemoteStream stream_;
  std::deque<Block> recentBlocks_;
  // A window is the byte range of one request.
  int64_t windowSize_;
  int64_t windowEndOffset_ = 0;
  int64_t nextBlockOffset_ = 0;
};

}  // namespace linnet
