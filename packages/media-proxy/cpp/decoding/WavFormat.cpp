#include "decoding/WavFormat.h"

#include <climits>

namespace linnet {
namespace {

constexpr int kMaxChannelCount = 2;
constexpr int kMaxPcmSampleRate = 192'000;
// Gives 88.2 kHz, or 96 kHz for the DSD rates that are multiples of 48 kHz.
constexpr int kMaxDsdSampleRate = 96'000;
constexpr int kMaxStandardSampleRate = 48'000;
constexpr int kMaxSpeechSampleRate = 16'000;
constexpr int kBytesFor16Bit = 2;
constexpr int kBytesFor24Bit = 3;
constexpr int64_t kMaxDataSize = UINT32_MAX - kWavHeaderSize;

int64_t getMaxSampleCount(const WavFormat& format) {
  return kMaxDataSize / format.getBlockAlign();
}

void halveSampleRate(WavFormat& format) {
  format.sampleRate /= 2;
  // Rounding both ends down keeps consecutive ranges adjacent.
  format.sampleCount = format.getEndSample() / 2 - format.startSample / 2;
  format.startSample /= 2;
  format.decimationFactor *= 2;
}

// A WAV file ends at 4 GiB. A longer recording loses resolution before it loses its end.
void fitSizeLimit(WavFormat& format) {
  const auto isTooLarge = [&] { return format.sampleCount > getMaxSampleCount(format); };
  while (isTooLarge() && format.sampleRate > kMaxStandardSampleRate) halveSampleRate(format);
  if (isTooLarge()) format.bytesPerSample = kBytesFor16Bit;
  while (isTooLarge() && format.sampleRate > kMaxSpeechSampleRate) halveSampleRate(format);
  if (isTooLarge()) format.sampleCount = getMaxSampleCount(format);
}

template <typename Integer>
void appendLittleEndian(std::string& output, int64_t value) {
  for (size_t index = 0; index < sizeof(Integer); index++) {
    output.push_back(static_cast<char>(value >> (index * CHAR_BIT)));
  }
}

}  // namespace

WavFormat chooseWavFormat(const AudioDecoder& decoder, int64_t startPosition, int64_t endPosition) {
  if (startPosition < 0 || endPosition <= startPosition) {
    throw ProxyError(errorCode::kDecodeFailed, "the duration or the sample range is invalid");
  }
  const AVCodecContext& codec = decoder.getCodec();
  const bool isHighResolution =
      isLossless(codec.codec_id) && av_get_bytes_per_sample(codec.sample_fmt) > kBytesFor16Bit;
  WavFormat format{
      .sampleRate = decoder.getSampleRate(),
      .channelCount = std::clamp(decoder.getFrame().ch_layout.nb_channels, 1, kMaxChannelCount),
      .bytesPerSample = isHighResolution ? kBytesFor24Bit : kBytesFor16Bit,
      .startSample = startPosition,
      .sampleCount = endPosition - startPosition};
  const int maxSampleRate = isDsd(codec.codec_id) ? kMaxDsdSampleRate : kMaxPcmSampleRate;
  while (format.sampleRate > maxSampleRate) halveSampleRate(format);
  fitSizeLimit(format);
  return format;
}

std::string buildWavHeader(const WavFormat& format) {
  constexpr int kChunkHeaderSize = 8, kFormatChunkSize = 16, kPcmFormatTag = 1;
  std::string header = "RIFF";
  appendLittleEndian<uint32_t>(header, kWavHeaderSize - kChunkHeaderSize + format.getDataSize());
  header += "WAVEfmt ";
  appendLittleEndian<uint32_t>(header, kFormatChunkSize);
  appendLittleEndian<uint16_t>(header, kPcmFormatTag);
  appendLittleEndian<uint16_t>(header, format.channelCount);
  appendLittleEndian<uint32_t>(header, format.sampleRate);
  appendLittleEndian<uint32_t>(header, format.sampleRate * format.getBlockAlign());
  appendLittleEndian<uint16_t>(header, format.getBlockAlign());
  appendLittleEndian<uint16_t>(header, format.bytesPerSample * CHAR_BIT);
  header += "data";
  appendLittleEndian<uint32_t>(header, format.getDataSize());
  return header;
}

}  // namespace linnet
