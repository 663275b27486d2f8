#pragma once

#include <optional>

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
};

// FFmpeg seeks in DSD, WavPack and TAK by reading every byte up to the target. For these codecs,
// returns a point shortly before `timestamp`; for the others, nothing.
std::optional<SeekPoint> findSeekPoint(ByteSource& source, const AVStream& stream,
                                       const FirstPacket& firstPacket, int64_t timestamp);

}  // namespace linnet
