#pragma once

#include <optional>
#include <string_view>

#include "base/ByteSource.h"
#include "decoding/Ffmpeg.h"

namespace linnet {

// A packet at which decoding can start. `timestamp` is in the stream's time base.
struct SeekPoint {
  int64_t offset;
  int64_t timestamp;
};

struct FirstPacket {
  int64_t offset;
  int64_t duration;
  // Its first four bytes, as a big-endian number.
  uint32_t prefix;
};

// FFmpeg seeks in DSD, MP3, WavPack and TAK by reading every byte up to the target, and in FLAC
// with many requests. For these formats, returns a point shortly before `timestamp`; for the
// others, nothing.
std::optional<SeekPoint> findSeekPoint(ByteSource& source, std::string_view formatName,
                                       const AVStream& stream, const FirstPacket& firstPacket,
                                       int64_t timestamp);

}  // namespace linnet
