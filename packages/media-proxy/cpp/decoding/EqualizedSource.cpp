#include "decoding/EqualizedSource.h"

#include <cmath>

namespace linnet {
namespace {

// The filter runs a whole FFT for a chunk of any length, so short chunks waste time.
constexpr double kChunkSeconds = 0.24;

}  // namespace

EqualizedSource::EqualizedSource(std::unique_ptr<WavSource> wav, const EqualizerGains& gainsDb)
    : wav_(std::move(wav)),
      format_(wav_->getFormat()),
      filter_(format_, gainsDb),
      converter_(format_, /*leadingSilenceCount=*/0) {}

size_t EqualizedSource::readAt(int64_t offset, std::span<char> output) {
  if (offset < kWavHeaderSize || offset >= getSize()) return wav_->readAt(offset, output);
  const int64_t dataOffset = format_.getDataOffset(offset);
  const bool isSequential =
      !chunk_.empty() && dataOffset >= chunkOffset_ && dataOffset <= getChunkEndOffset();
  if (!isSequential) seekTo(dataOffset);
  if (dataOffset == getChunkEndOffset()) filterNextChunk();
  return copyBytes(std::span(chunk_).subspan(dataOffset - chunkOffset_),
                   output.first(std::min<size_t>(output.size(), getSize() - offset)));
}

// The filter needs no reset: what it holds of the earlier input only affects the samples before
// `dataOffset`, which are discarded.
void EqualizedSource::seekTo(int64_t dataOffset) {
  const int64_t prerollCount = std::lround(EqualizerFilter::kDelaySeconds * format_.sampleRate);
  inputPosition_ = dataOffset / format_.getBlockAlign() - prerollCount;
  do {
    filterNextChunk();
  } while (getChunkEndOffset() <= dataOffset);
  chunk_.erase(chunk_.begin(), chunk_.begin() + (dataOffset - chunkOffset_));
  chunkOffset_ = dataOffset;
}

void EqualizedSource::filterNextChunk() {
  const auto sampleCount = static_cast<int64_t>(std::ceil(kChunkSeconds * format_.sampleRate));
  const AVFrame& frame =
      filter_.filterSamples(readInput(inputPosition_, sampleCount), inputPosition_);
  inputPosition_ += sampleCount;
  chunk_ = converter_.convertFrame(frame);
  chunkOffset_ = frame.pts * format_.getBlockAlign();
}

// Reads beyond both ends of a sample range, so that consecutive ranges join without a click.
std::vector<char> EqualizedSource::readInput(int64_t position, int64_t sampleCount) {
  std::vector<char> pcm(sampleCount * format_.getBlockAlign());
  const int64_t dataOffset = position * format_.getBlockAlign();
  for (int64_t index = std::max<int64_t>(0, -dataOffset); index < std::ssize(pcm);) {
    index += wav_->readPcm(dataOffset + index, std::span(pcm).subspan(index));
  }
  return pcm;
}

std::unique_ptr<ByteSource> applyEqualizer(std::unique_ptr<WavSource> wav,
                                           const EqualizerGains& gainsDb) {
  if (gainsDb == EqualizerGains{}) return wav;
  return std::make_unique<EqualizedSource>(std::move(wav), gainsDb);
}

}  // namespace linnet
