#pragma once

#include <vector>

#include "decoding/WavFormat.h"

namespace linnet {

// Converts consecutive decoded frames to the rate, channels and sample size of a WavFormat.
class PcmConverter {
 public:
  // `leadingSilenceCount` samples, at the source rate, are inserted before the first frame.
  PcmConverter(const WavFormat& format, int leadingSilenceCount);

  std::vector<char> convertFrame(const AVFrame& frame);
  // Returns the samples that the resampler holds after the last frame.
  std::vector<char> drainSamples();

 private:
  struct InputFormat {
    int sampleFormat = 0;
    int sampleRate = 0;
    int channelCount = 0;
    bool operator==(const InputFormat&) const = default;
  };

  void openResampler(const AVFrame& frame);
  std::vector<char> convertSamples(uint8_t** planes, int sampleCount);

  WavFormat format_;
  AVSampleFormat outputSampleFormat_;
  int leadingSilenceCount_;
  InputFormat inputFormat_;
  Handle<SwrContext, swr_free> resampler_;
};

}  // namespace linnet
