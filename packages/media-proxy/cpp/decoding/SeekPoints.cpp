#include "decoding/SeekPoints.h"

extern "C" {
#include <libavutil/crc.h>
}

#include <bit>
#include <functional>

#include "decoding/Mp3SeekPoint.h"

namespace linnet {
namespace {

// Holds a WavPack block header or a TAK or FLAC frame header.
constexpr size_t kHeaderSize = 32;
constexpr size_t kScanStepSize = 16 * 1024;
constexpr size_t kMaxScanSize = 2 * 1024 * 1024;
constexpr int kMaxProbeCount = 12;
constexpr uint32_t kFlacFixedBlockSyncCode = 0xFFF8;

// Returns the timestamp if `header` starts a packet at which decoding can start.
using HeaderParser = std::function<std::optional<int64_t>(std::string_view header)>;

std::optional<int64_t> parseWavPackHeader(std::string_view header) {
  constexpr size_t kVersionOffset = 8, kBlockIndexOffset = 16, kSampleCountOffset = 20,
                   kFlagsOffset = 24;
  constexpr int kMinVersion = 0x402, kMaxVersion = 0x410;
  constexpr uint32_t kInitialBlockFlag = 0x800;
  if (!header.starts_with("wvpk")) return std::nullopt;
  const int version = AV_RL16(&header[kVersionOffset]);
  const bool isInitialBlock = AV_RL32(&header[kFlagsOffset]) & kInitialBlockFlag;
  const bool hasSamples = AV_RL32(&header[kSampleCountOffset]) > 0;
  if (version < kMinVersion || version > kMaxVersion || !isInitialBlock || !hasSamples) {
    return std::nullopt;
  }
  return static_cast<int64_t>(AV_RL32(&header[kBlockIndexOffset]));
}

// A key frame starts with the sync word, 3 flag bits, a 21-bit frame number and the stream info.
std::optional<int64_t> parseTakHeader(std::string_view header, const AVCodecParameters& codec,
                                      int64_t frameDuration) {
  constexpr size_t kFlagsOffset = 2, kStreamInfoOffset = 5;
  constexpr int kFlagBitCount = 3, kStreamInfoSize = 10;
  if (!header.starts_with("\xFF\xA0") || codec.extradata_size < kStreamInfoSize)
    return std::nullopt;
  const std::string_view streamInfo(reinterpret_cast<const char*>(codec.extradata),
                                    kStreamInfoSize);
  if (!header.substr(kStreamInfoOffset).starts_with(streamInfo)) return std::nullopt;
  return (AV_RL24(&header[kFlagsOffset]) >> kFlagBitCount) * frameDuration;
}

// With a fixed block size, a frame header has the prefix of the first one but for its stereo mode.
// The frame number follows in UTF-8, then an uncommon block size or sample rate, and a CRC-8.
std::optional<int64_t> parseFlacHeader(std::string_view header, const FirstPacket& firstPacket) {
  constexpr uint32_t kStereoModeMask = 0xF0;
  constexpr size_t kCodesOffset = 2, kNumberOffset = 4;
  constexpr int kBitsPerContinuationByte = 6, kContinuationMask = 0x3F;
  constexpr uint8_t kBlockSizeBytesByCode[] = {0, 0, 0, 0, 0, 0, 1, 2, 0, 0, 0, 0, 0, 0, 0, 0};
  constexpr uint8_t kSampleRateBytesByCode[] = {0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2, 2, 0};
  const auto* bytes = reinterpret_cast<const uint8_t*>(header.data());
  const bool hasSamePrefix = ((AV_RB32(bytes) ^ firstPacket.prefix) & ~kStereoModeMask) == 0;
  if (!hasSamePrefix) return std::nullopt;

  size_t offset = kNumberOffset;
  const int leadingOneCount = std::countl_one(bytes[offset]);
  int64_t frameNumber = bytes[offset++] & (UINT8_MAX >> leadingOneCount);
  for (int index = 1; index < leadingOneCount; index++) {
    frameNumber = frameNumber << kBitsPerContinuationByte | (bytes[offset++] & kContinuationMask);
  }
  offset += kBlockSizeBytesByCode[bytes[kCodesOffset] >> 4];
  offset += kSampleRateBytesByCode[bytes[kCodesOffset] & 0xF];
  if (av_crc(av_crc_get_table(AV_CRC_8_ATM), 0, bytes, offset) != bytes[offset])
    return std::nullopt;
  return frameNumber * firstPacket.duration;
}

// Returns the first seek point that starts at or after `startOffset`, and before `endOffset`.
std::optional<SeekPoint> scanForward(ByteSource& source, int64_t startOffset, int64_t endOffset,
                                     const HeaderParser& parseHeader) {
  const size_t scanSize = std::min<size_t>(endOffset - startOffset, kMaxScanSize);
  std::string bytes;
  for (size_t index = 0; index < scanSize; index++) {
    while (bytes.size() < index + kHeaderSize) {
      char chunk[kScanStepSize];
      const size_t byteCount = source.readAt(startOffset + bytes.size(), chunk);
      if (byteCount == 0) return std::nullopt;
      bytes.append(chunk, byteCount);
    }
    if (const auto timestamp = parseHeader(std::string_view(bytes).substr(index, kHeaderSize))) {
      return SeekPoint{startOffset + static_cast<int64_t>(index), *timestamp};
    }
  }
  return std::nullopt;
}

// An interpolation search. `tolerance` is the longest expected distance between two seek points.
SeekPoint searchSeekPoint(ByteSource& source, SeekPoint lower, SeekPoint upper, int64_t timestamp,
                          int64_t tolerance, const HeaderParser& parseHeader) {
  for (int probeCount = 0; probeCount < kMaxProbeCount; probeCount++) {
    // Decoding a short distance is faster than another probe.
    if (timestamp - lower.timestamp <= 2 * tolerance) break;
    // The scan runs forward, so the probe aims before `timestamp`.
    const int64_t probeOffset =
        lower.offset + 1 +
        av_rescale(timestamp - tolerance - lower.timestamp, upper.offset - lower.offset,
                   upper.timestamp - lower.timestamp);
    if (probeOffset >= upper.offset) break;
    const auto point = scanForward(source, probeOffset, upper.offset, parseHeader);
    if (!point) {
      upper.offset = probeOffset;
    } else if (point->timestamp > timestamp) {
      upper = *point;
    } else {
      lower = *point;
    }
  }
  return lower;
}

// One timestamp unit is one byte of each channel.
SeekPoint computeDsdSeekPoint(int64_t dataOffset, int channelCount, int64_t timestamp) {
  // DSF interleaves the channels in blocks of this size. DFF can start at any byte.
  constexpr int64_t kBlockSize = 4096;
  const int64_t blockTimestamp = timestamp - timestamp % kBlockSize;
  return {dataOffset + blockTimestamp * channelCount, blockTimestamp};
}

// Returns nothing if no near frame was recognized, as with a variable block size.
std::optional<SeekPoint> findFlacSeekPoint(ByteSource& source, const AVStream& stream,
                                           const FirstPacket& firstPacket, int64_t timestamp) {
  const int64_t oneSecond = av_rescale_q(1, {1, 1}, stream.time_base);
  if (firstPacket.prefix >> 16 != kFlacFixedBlockSyncCode) return std::nullopt;
  const SeekPoint point = searchSeekPoint(
      source, {firstPacket.offset, 0}, {source.getSize(), stream.duration}, timestamp,
      oneSecond / 2, [&](std::string_view header) { return parseFlacHeader(header, firstPacket); });
  if (timestamp - point.timestamp > oneSecond) return std::nullopt;
  return point;
}

}  // namespace

std::optional<SeekPoint> findSeekPoint(ByteSource& source, std::string_view formatName,
                                       const AVStream& stream, const FirstPacket& firstPacket,
                                       int64_t timestamp) {
  if (firstPacket.offset < 0) return std::nullopt;
  const AVCodecParameters& codec = *stream.codecpar;
  if (isUncompressedDsd(codec.codec_id)) {
    return computeDsdSeekPoint(firstPacket.offset, codec.ch_layout.nb_channels, timestamp);
  }
  if (formatName == "mp3") return findMp3SeekPoint(source, firstPacket, timestamp);
  if (timestamp >= stream.duration) return std::nullopt;
  const SeekPoint start{firstPacket.offset, 0};
  const SeekPoint end{source.getSize(), stream.duration};
  const int64_t oneSecond = codec.sample_rate;
  if (codec.codec_id == AV_CODEC_ID_WAVPACK) {
    return searchSeekPoint(source, start, end, timestamp, oneSecond, parseWavPackHeader);
  }
  // FLAC within Ogg or Matroska has the same codec id, but its container does the seeking.
  if (formatName == "flac") return findFlacSeekPoint(source, stream, firstPacket, timestamp);
  if (codec.codec_id == AV_CODEC_ID_TAK) {
    return searchSeekPoint(source, start, end, timestamp, oneSecond, [&](std::string_view header) {
      return parseTakHeader(header, codec, firstPacket.duration);
    });
  }
  return std::nullopt;
}

}  // namespace linnet
