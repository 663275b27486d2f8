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
  // The position in the source of the first served sample, counted at `sampleRate`.
  int64_t startSample = 0;
  int64_t sampleCount = 0;

  // The size of one sample of every channel.
  int getBlockAlign() const { return channelCount * bytesPerSample; }
  int64_t getDataSize() const { return sampleCount * getBlockAlign(); }
  int64_t getEndSample() const { return startSample + sampleCount; }
  // Converts an offset in the served file to one in the samples of the whole source.
  int64_t getDataOffset(int64_t fileOffset) const {
    return startSample * getBlockAlign() + fileOffset - kWavHeaderSize;
  }
};

// `startPosition` and the exclusive `endPosition` count the samples of `decoder`.
WavFormat chooseWavFormat(const AudioDecoder& decoder, int64_t startPosition, int64_t endPosition);

std::string buildWavHeader(const WavFormat& format);

}  // namespace linnet
