#pragma once

#include <map>
#include <span>
#include <string>

#include "decoding/DecodingSettings.h"
#include "decoding/WavFormat.h"

extern "C" {
#include <libavfilter/avfilter.h>
}

namespace linnet {

// A linear-phase FIR filter whose response is a monotone cubic curve through the gains of the
// bands. Unlike that of a chain of biquad filters, the response is equal at every sample rate.
class EqualizerFilter {
 public:
  // An output sample depends on the input within this time before and after it. FFmpeg rejects a
  // longer delay at 192 kHz, and a shorter one cannot separate the two lowest bands.
  static constexpr double kDelaySeconds = 0.11;

  EqualizerFilter(const WavFormat& format, const EqualizerGains& gainsDb);

  // `pcm` holds the WAV samples from the sample `position` on. The result has as many samples, from
  // the earlier position in its `pts`, and is valid until the next call.
  const AVFrame& filterSamples(std::span<const char> pcm, int64_t position);

 private:
  AVFilterContext* addFilter(const char* name, const std::map<std::string, std::string>& options);
  void fillFrame(std::span<const char> pcm);

  WavFormat format_;
  Handle<AVFilterGraph, avfilter_graph_free> graph_;
  Handle<AVFrame, av_frame_free> frame_;
  AVFilterContext* source_ = nullptr;
  AVFilterContext* sink_ = nullptr;
};

}  // namespace linnet
