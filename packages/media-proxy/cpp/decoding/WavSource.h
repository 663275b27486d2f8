#pragma once

#include <memory>

#include "decoding/AudioDecoder.h"
#include "decoding/DecodingSettings.h"
#include "decoding/PcmConverter.h"
#include "decoding/UntaggedSource.h"

namespace linnet {

// Presents encoded audio as a WAV file. Reading at a distant offset seeks in the encoded file.
class WavSource : public ByteSource {
 public:
  WavSource(std::unique_ptr<ByteSource> encoded, std::string extension,
            const DecodingSettings& settings, CancellationCheck isCancelled);

  int64_t getSize() const override { return kWavHeaderSize + format_.getDataSize(); }
  size_t readAt(int64_t offset, std::span<char> output) override;
  const WavFormat& getFormat() const { return format_; }
  // Also reads outside the served range. Silence follows the end of the audio.
  size_t readPcm(int64_t dataOffset, std::span<char> output);

 private:
  WavFormat chooseFormat(const DecodingSettings& settings);
  int64_t measureSampleCount(int64_t tagDurationMs);
  void openDecoder();
  void seekTo(int64_t dataOffset);
  bool seekDecoderBefore(int64_t position);
  void restartConversion();
  bool convertNextChunk();
  size_t readData(int64_t dataOffset, std::span<char> output);
  int64_t getChunkEndOffset() const { return chunkOffset_ + std::ssize(chunk_); }

  UntaggedSource encoded_;
  std::string extension_;
  CancellationCheck isCancelled_;
  std::optional<AudioDecoder> decoder_;
  WavFormat format_;
  std::optional<PcmConverter> converter_;
  // The samples that were converted last. A data offset counts the bytes of converted samples from
  // the start of the encoded file, also when only a range is served.
  std::vector<char> chunk_;
  int64_t chunkOffset_ = 0;
  int64_t nextReadOffset_ = 0;
};

}  // namespace linnet
