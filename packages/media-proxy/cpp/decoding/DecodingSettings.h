#pragma once

#include <array>
#include <cstdint>
#include <optional>

namespace linnet {

// The part of a file that one track of a CUE sheet covers.
struct SampleRange {
  int64_t start = 0;
  // Exclusive. Without it, the range extends to the end of the file.
  std::optional<int64_t> end;
  // The rate at which both are counted. For DSD, it is eight times the decoder's.
  int sampleRate = 0;
};

inline constexpr int kEqualizerBandCount = 10;
// In dB, for the octaves from 31.25 Hz to 16 kHz.
using EqualizerGains = std::array<double, kEqualizerBandCount>;

struct DecodingSettings {
  // The duration of the whole file, used if the container states none; 0 means unknown.
  int64_t tagDurationMs = 0;
  // Without it, the whole file is decoded.
  std::optional<SampleRange> sampleRange;
  EqualizerGains equalizerGainsDb{};
};

}  // namespace linnet
