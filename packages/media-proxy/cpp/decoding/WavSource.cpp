#include "decoding/WavSource.h"

namespace linnet {
namespace {

constexpr int kMillisecondsPerSecond = 1000;
// Decoding starts this far before a seek target, so that overlapping windows and filters settle.
constexpr int kLossyPrerollMs = 300;
constexpr int kLosslessPrerollMs = 10;
constexpr int kPrerollGrowthFactor = 4;
// Decoding forward over a shorter distance is faster than a seek.
constexpr int kMinSeekSeconds = 1;
// A stated duration can exceed the audio slightly. A larger shortfall means a truncated file.
constexpr int kMaxPaddingSeconds = 2;

size_t writeSilence(std::span<char> output, int64_t maxByteCount) {
  const size_t byteCount = std::min<size_t>(output.size(), maxByteCount);
  std::fill_n(output.begin(), byteCount, 0);
  return byteCount;
}

}  // namespace

WavSource::WavSource(std::unique_ptr<ByteSource> encoded, std::string extension,
                     const DecodingSettings& settings, CancellationCheck isCancelled)
    : encoded_(std::move(encoded)),
      extension_(std::move(extension)),
      isCancelled_(std::move(isCancelled)) {
  openDecoder();
  format_ = chooseFormat(settings);
  restartConversion();
}

size_t WavSource::readAt(int64_t offset, std::span<char> output) {
  if (offset >= getSize()) return 0;
  if (offset < kWavHeaderSize) return copyBytes(buildWavHeader(format_).substr(offset), output);
  return readPcm(format_.getDataOffset(offset),
                 output.first(std::min<size_t>(output.size(), getSize() - offset)));
}

size_t WavSource::readPcm(int64_t dataOffset, std::span<char> output) {
  const size_t byteCount = readData(dataOffset, output);
  nextReadOffset_ = dataOffset + byteCount;
  return byteCount;
}

size_t WavSource::readData(int64_t dataOffset, std::span<char> output) {
  const int64_t bytesPerSecond = format_.sampleRate * format_.getBlockAlign();
  const int64_t endOffset = format_.getEndSample() * format_.getBlockAlign();
  const bool isNearChunk = dataOffset >= chunkOffset_ &&
                           dataOffset < getChunkEndOffset() + kMinSeekSeconds * bytesPerSecond;
  if (dataOffset != nextReadOffset_ && !isNearChunk) seekTo(dataOffset);
  while (dataOffset >= getChunkEndOffset()) {
    if (convertNextChunk()) continue;
    if (endOffset - getChunkEndOffset() > kMaxPaddingSeconds * bytesPerSecond) {
      throw ProxyError(errorCode::kDecodeFailed, "the audio ends before its stated duration");
    }
    return writeSilence(output, std::ssize(output));
  }
  // A damaged packet leaves a gap before the chunk.
  if (dataOffset < chunkOffset_) return writeSilence(output, chunkOffset_ - dataOffset);
  return copyBytes(std::span(chunk_).subspan(dataOffset - chunkOffset_), output);
}

WavFormat WavSource::chooseFormat(const DecodingSettings& settings) {
  const std::optional<SampleRange>& range = settings.sampleRange;
  const auto getPosition = [&](int64_t sample) {
    return av_rescale(sample, decoder_->getSampleRate(), range->sampleRate);
  };
  const int64_t startPosition = range ? getPosition(range->start) : 0;
  const int64_t endPosition =
      range && range->end ? getPosition(*range->end) : measureSampleCount(settings.tagDurationMs);
  return chooseWavFormat(*decoder_, startPosition, endPosition);
}

int64_t WavSource::measureSampleCount(int64_t tagDurationMs) {
  if (const auto sampleCount = decoder_->getSampleCount()) return *sampleCount;
  if (tagDurationMs > 0) {
    return av_rescale(tagDurationMs, decoder_->getSampleRate(), kMillisecondsPerSecond);
  }
  // A Matroska file that was recorded live has no duration anywhere.
  while (decoder_->decodeNextFrame()) continue;
  const int64_t sampleCount = decoder_->getFrameEndPosition();
  openDecoder();
  return sampleCount;
}

void WavSource::openDecoder() {
  decoder_.emplace(encoded_, extension_, isCancelled_);
}

void WavSource::seekTo(int64_t dataOffset) {
  const int64_t position = dataOffset / format_.getBlockAlign() * format_.decimationFactor;
  if (!seekDecoderBefore(position)) openDecoder();
  restartConversion();
}

// Returns false if decoding must restart at the first packet, where only a new decoder removes the
// encoder delay.
bool WavSource::seekDecoderBefore(int64_t position) {
  const int prerollMs =
      isLossless(decoder_->getCodec().codec_id) ? kLosslessPrerollMs : kLossyPrerollMs;
  const int64_t minPreroll =
      av_rescale_rnd(prerollMs, decoder_->getSampleRate(), kMillisecondsPerSecond, AV_ROUND_UP);
  // A demuxer can land after the requested position.
  for (int64_t preroll = minPreroll; preroll < position; preroll *= kPrerollGrowthFactor) {
    if (!decoder_->seekTo(position - preroll)) continue;
    const int64_t framePosition = decoder_->getFramePosition();
    if (framePosition <= position - minPreroll / 2) return framePosition > 0;
  }
  return false;
}

void WavSource::restartConversion() {
  // Starting at a multiple of the factor gives the same samples as conversion from the start.
  const int64_t position = decoder_->getFramePosition();
  converter_.emplace(format_, static_cast<int>(position % format_.decimationFactor));
  chunkOffset_ = std::min(position / format_.decimationFactor, format_.getEndSample()) *
                 format_.getBlockAlign();
  chunk_ = converter_->convertFrame(decoder_->getFrame());
}

// Returns false after the last sample.
bool WavSource::convertNextChunk() {
  const int64_t expectedPosition = decoder_->getFrameEndPosition();
  const bool hasFrame = decoder_->decodeNextFrame();
  if (hasFrame && decoder_->getFramePosition() != expectedPosition) {
    restartConversion();
    return true;
  }
  chunkOffset_ = getChunkEndOffset();
  chunk_ = hasFrame ? converter_->convertFrame(decoder_->getFrame()) : converter_->drainSamples();
  return hasFrame || !chunk_.empty();
}

}  // namespace linnet
