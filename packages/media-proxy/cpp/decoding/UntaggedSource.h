#pragma once

#include <memory>

#include "base/ByteSource.h"

namespace linnet {

// Hides the ID3v2 tags at the start of a file. FFmpeg 9 rejects APE and Musepack files with one.
class UntaggedSource : public ByteSource {
 public:
  explicit UntaggedSource(std::unique_ptr<ByteSource> source);

  int64_t getSize() const override { return source_->getSize() - audioOffset_; }
  size_t readAt(int64_t offset, std::span<char> output) override {
    return source_->readAt(audioOffset_ + offset, output);
  }

 private:
  std::unique_ptr<ByteSource> source_;
  int64_t audioOffset_ = 0;
};

}  // namespace linnet
