#include "decoding/Mp3SeekPoint.h"

#include "decoding/PaddedRead.h"

namespace linnet {
namespace {

// The sync code with MPEG-1 Layer III. The rate mask adds the bit rate and the sample rate.
constexpr uint32_t kLayerMask = 0xFFFE0000, kLayerBits = 0xFFFA0000, kRateMask = 0xFFFEFC00;
constexpr int kBitRateShift = 12, kSampleRateShift = 10;
constexpr int kKilobitRates[] = {0,   32,  40,  48,  56,  64,  80,  96,
                                 112, 128, 160, 192, 224, 256, 320, 0};
constexpr int kSampleRates[] = {44'100, 48'000, 32'000, 0};
constexpr int64_t kSamplesPerFrame = 1152, kBytesPerKilobit = 125;
// Encoders differ in which frames get a padding byte.
constexpr int64_t kMaxOffsetError = 2;

// Returns the offset of frame `frameIndex` if a header is where a constant bit rate puts it.
std::optional<int64_t> findFrameOffset(ByteSource& source, const FirstPacket& firstPacket,
                                       int64_t frameIndex) {
  const int kilobitRate =
      kKilobitRates[(firstPacket.prefix >> kBitRateShift) % std::size(kKilobitRates)];
  const int sampleRate =
      kSampleRates[(firstPacket.prefix >> kSampleRateShift) % std::size(kSampleRates)];
  if (kilobitRate == 0 || sampleRate == 0 || frameIndex <= 0) return std::nullopt;
  const int64_t distance =
      av_rescale(frameIndex, kSamplesPerFrame * kilobitRate * kBytesPerKilobit, sampleRate);
  if (distance <= 0 || distance >= source.getSize()) return std::nullopt;

  const int64_t startOffset = firstPacket.offset + distance - kMaxOffsetError;
  const std::string bytes =
      readPaddedBytes(source, startOffset, 2 * kMaxOffsetError + sizeof(uint32_t));
  for (int64_t index = 0; index <= 2 * kMaxOffsetError; index++) {
    if (((AV_RB32(&bytes[index]) ^ firstPacket.prefix) & kRateMask) == 0)
      return startOffset + index;
  }
  return std::nullopt;
}

}  // namespace

std::optional<SeekPoint> findMp3SeekPoint(ByteSource& source, const FirstPacket& firstPacket,
                                          int64_t timestamp) {
  if ((firstPacket.prefix & kLayerMask) != kLayerBits || firstPacket.duration <= 0)
    return std::nullopt;
  const int64_t frameIndex = timestamp / firstPacket.duration;
  // With a variable bit rate, one header can be at the computed offset by chance.
  if (!findFrameOffset(source, firstPacket, frameIndex / 2)) return std::nullopt;
  const std::optional<int64_t> offset = findFrameOffset(source, firstPacket, frameIndex);
  if (!offset) return std::nullopt;
  return SeekPoint{*offset, frameIndex * firstPacket.duration};
}

}  // namespace linnet
