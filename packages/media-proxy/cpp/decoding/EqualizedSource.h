#pragma once

#include <memory>
#include <vector>

#include "decoding/EqualizerFilter.h"
#include "decoding/WavSource.h"

namespace linnet {

// Has the header and the size of a WavSource, and each sample at the same offset, equalized.
class EqualizedSource : public ByteSource {
 public:
  EqualizedSource(std::unique_ptr<WavSource> wav, const EqualizerGains& gainsDb);

  int64_t getSize() const override { return wav_->getSize(); }
  size_t readAt(int64_t offset, std::span<char> output) override;

 private:
  void seekTo(int64_t dataOffset);
  void filterNextChunk();
  std::vector<char> readInput(int64_t position, int64_t sampleCount);
  int64_t getChunkEndOffset() const { return chunkOffset_ + std::ssize(chunk_); }

  std::unique_ptr<WavSource> wav_;
  WavFormat format_;
  EqualizerFilter filter_;
  PcmConverter converter_;
  // The next sample to pass to `filter_`. Negative positions are silence.
  int64_t inputPosition_ = 0;
  // The samples that were filtered last, and their data offset as WavSource counts it.
  std::vector<char> chunk_;
  int64_t chunkOffset_ = 0;
};

// Returns `wav` itself when every gain is 0, so that its samples stay exact.
std::unique_ptr<ByteSource> applyEqualizer(std::unique_ptr<WavSource> wav,
                                           const EqualizerGains& gainsDb);

}  // namespace linnet
