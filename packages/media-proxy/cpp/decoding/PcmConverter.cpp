#include "decoding/PcmConverter.h"

#include <bit>
#include <utility>

namespace linnet {
namespace {

static_assert(std::endian::native == std::endian::little, "WAV samples are little-endian");

// FFmpeg has no 24-bit sample format, so each 32-bit sample loses its lowest byte.
void packTo24Bit(std::vector<char>& bytes) {
  size_t packedSize = 0;
  for (size_t index = 0; index < bytes.size(); index++) {
    if (index % sizeof(int32_t) != 0) bytes[packedSize++] = bytes[index];
  }
  bytes.resize(packedSize);
}

}  // namespace

PcmConverter::PcmConverter(const WavFormat& format, int leadingSilenceCount)
    : format_(format),
      outputSampleFormat_(format.bytesPerSample == sizeof(int16_t) ? AV_SAMPLE_FMT_S16
                                                                   : AV_SAMPLE_FMT_S32),
      leadingSilenceCount_(leadingSilenceCount) {}

std::vector<char> PcmConverter::convertFrame(const AVFrame& frame) {
  // The format can change within a chained Ogg file.
  const InputFormat frameFormat{frame.format, frame.sample_rate, frame.ch_layout.nb_channels};
  if (frameFormat != inputFormat_) {
    openResampler(frame);
    inputFormat_ = frameFormat;
  }
  return convertSamples(frame.extended_data, frame.nb_samples);
}

std::vector<char> PcmConverter::drainSamples() {
  return convertSamples(nullptr, 0);
}

void PcmConverter::openResampler(const AVFrame& frame) {
  AVChannelLayout outputLayout{};
  av_channel_layout_default(&outputLayout, format_.channelCount);
  // FFmpeg 5.1 declares the layout parameters without const.
  AVChannelLayout inputLayout = frame.ch_layout;
  SwrContext* resampler = nullptr;
  checkFfmpegResult(
      swr_alloc_set_opts2(&resampler, &outputLayout, outputSampleFormat_, format_.sampleRate,
                          &inputLayout, static_cast<AVSampleFormat>(frame.format),
                          frame.sample_rate, 0, nullptr),
      "swr_alloc_set_opts2");
  resampler_.reset(resampler);
  checkFfmpegResult(swr_init(resampler), "swr_init");
  checkFfmpegResult(swr_inject_silence(resampler, std::exchange(leadingSilenceCount_, 0)),
                    "swr_inject_silence");
}

std::vector<char> PcmConverter::convertSamples(uint8_t** planes, int sampleCount) {
  const size_t blockAlign = format_.channelCount * av_get_bytes_per_sample(outputSampleFormat_);
  const int capacity =
      checkFfmpegResult(swr_get_out_samples(resampler_.get(), sampleCount), "swr_get_out_samples");
  std::vector<char> bytes(capacity * blockAlign);
  auto* output = reinterpret_cast<uint8_t*>(bytes.data());
  const int convertedCount =
      checkFfmpegResult(swr_convert(resampler_.get(), &output, capacity,
                                    const_cast<const uint8_t**>(planes), sampleCount),
                        "swr_convert");
  bytes.resize(convertedCount * blockAlign);
  if (outputSampleFormat_ == AV_SAMPLE_FMT_S32) packTo24Bit(bytes);
  return bytes;
}

}  // namespace linnet
