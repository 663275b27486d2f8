#pragma once

#include "decoding/SeekPoints.h"

namespace linnet {

// Computes the frame at `timestamp` in an MP3 file with a constant bit rate. Returns nothing for
// any other file, because a frame does not state its own time.
std::optional<SeekPoint> findMp3SeekPoint(ByteSource& source, const FirstPacket& firstPacket,
                                          int64_t timestamp);

}  // namespace linnet
