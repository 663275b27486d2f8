#include "decoding/EqualizerFilter.h"

extern "C" {
#include <libavfilter/buffersink.h>
#include <libavfilter/buffersrc.h>
}

#include <climits>

namespace linnet {
namespace {

// Maps the frequency `f` to a band index. `getResponseDb` in TypeScript draws the same curve.
constexpr char kGainExpression[] = "cubic_interpolate(log(f / 31.25) / log(2))";

// For example "entry(0,-3.000000);entry(1,0.000000)".
std::string formatGainEntries(const EqualizerGains& gainsDb) {
  std::string entries;
  for (size_t index = 0; index < gainsDb.size(); index++) {
    if (index > 0) entries += ";";
    entries += "entry(" + std::to_string(index) + "," + std::to_string(gainsDb[index]) + ")";
  }
  return entries;
}

// Returns a value from -1 to 1.
float readSample(const char* bytes, int bytesPerSample) {
  constexpr float kFullScale = -static_cast<float>(INT32_MIN);
  const uint32_t bits = bytesPerSample == sizeof(int16_t) ? AV_RL16(bytes) : AV_RL24(bytes);
  const size_t unusedBitCount = (sizeof(bits) - bytesPerSample) * CHAR_BIT;
  return static_cast<float>(static_cast<int32_t>(bits << unusedBitCount)) / kFullScale;
}

}  // namespace

EqualizerFilter::EqualizerFilter(const WavFormat& format, const EqualizerGains& gainsDb)
    : format_(format),
      graph_(checkAllocation(avfilter_graph_alloc())),
      frame_(checkAllocation(av_frame_alloc())) {
  // The default starts a thread for each core, which these filters do not use.
  graph_->nb_threads = 1;
  const std::string sampleRate = std::to_string(format.sampleRate);
  source_ = addFilter("abuffer", {{"channel_layout", format.channelCount == 1 ? "mono" : "stereo"},
                                  {"sample_fmt", "fltp"},
                                  {"sample_rate", sampleRate},
                                  {"time_base", "1/" + sampleRate}});
  AVFilterContext* equalizer =
      addFilter("firequalizer", {{"delay", std::to_string(kDelaySeconds)},
                                 {"gain", kGainExpression},
                                 {"gain_entry", formatGainEntries(gainsDb)},
                                 {"wfunc", "tukey"},
                                 {"zero_phase", "on"}});
  sink_ = addFilter("abuffersink", {});
  checkFfmpegResult(avfilter_link(source_, 0, equalizer, 0), "avfilter_link");
  checkFfmpegResult(avfilter_link(equalizer, 0, sink_, 0), "avfilter_link");
  checkFfmpegResult(avfilter_graph_config(graph_.get(), nullptr), "avfilter_graph_config");
}

const AVFrame& EqualizerFilter::filterSamples(std::span<const char> pcm, int64_t position) {
  fillFrame(pcm);
  frame_->pts = position;
  checkFfmpegResult(av_buffersrc_add_frame(source_, frame_.get()), "av_buffersrc_add_frame");
  checkFfmpegResult(av_buffersink_get_frame(sink_, frame_.get()), "av_buffersink_get_frame");
  return *frame_;
}

AVFilterContext* EqualizerFilter::addFilter(const char* name,
                                            const std::map<std::string, std::string>& options) {
  const AVFilter* filter = avfilter_get_by_name(name);
  if (!filter) checkFfmpegResult(AVERROR_FILTER_NOT_FOUND, "avfilter_get_by_name");
  AVFilterContext* context =
      checkAllocation(avfilter_graph_alloc_filter(graph_.get(), filter, name));
  for (const auto& [key, value] : options) {
    checkFfmpegResult(av_opt_set(context, key.c_str(), value.c_str(), AV_OPT_SEARCH_CHILDREN),
                      "av_opt_set");
  }
  checkFfmpegResult(avfilter_init_str(context, nullptr), "avfilter_init_str");
  return context;
}

void EqualizerFilter::fillFrame(std::span<const char> pcm) {
  av_frame_unref(frame_.get());
  frame_->format = AV_SAMPLE_FMT_FLTP;
  frame_->sample_rate = format_.sampleRate;
  frame_->nb_samples = static_cast<int>(pcm.size()) / format_.getBlockAlign();
  av_channel_layout_default(&frame_->ch_layout, format_.channelCount);
  checkFfmpegResult(av_frame_get_buffer(frame_.get(), 0), "av_frame_get_buffer");
  for (int channel = 0; channel < format_.channelCount; channel++) {
    auto* plane = reinterpret_cast<float*>(frame_->data[channel]);
    for (int index = 0; index < frame_->nb_samples; index++) {
      const int offset = index * format_.getBlockAlign() + channel * format_.bytesPerSample;
      plane[index] = readSample(&pcm[offset], format_.bytesPerSample);
    }
  }
}

}  // namespace linnet
