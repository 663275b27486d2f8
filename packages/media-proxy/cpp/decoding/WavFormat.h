#pragma once

#include <cstdint>
#include <string>

#include "decoding/AudioDecoder.h"

namespace linnet {

inline constexpr int64_t kWavHeaderSize = 44;

struct WavFormat {
  int sampleRate = 0;
  int channelCount = 0;
  int bytesPerSample = 0;
  // The source's sample rate divided by `sampleRate`.
  int decimationFactor = 1;
  int64_t sampleCount = 0;

  // The size of one sample of every channel.
  int getBlockAlign() const { return channelCount * bytesPerSample; }
  int64_t getDataSize() const { return sampleCount * getBlockAlign(); }
};

WavFormat chooseWavFormat(const AudioDecoder& decoder, int64_t sourceSampleCount);

std::string buildWavHeader(const WavFormat& format);

}  // namespace linnet
