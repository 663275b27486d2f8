#include "decoding/Demuxer.h"

#include <climits>
#include <cstdio>

#include "decoding/PaddedRead.h"

namespace linnet {
namespace {

constexpr int kInputBufferSize = 16 * 1024;
constexpr int64_t kUnreachableTimestamp = INT64_MAX / 2;
// FFmpeg detects the format from the content, and a playlist format would open other files or URLs.
constexpr char kAllowedFormats[] =
    "aac,aiff,ape,asf,dsf,flac,iff,matroska,mov,mp3,mpc,mpc8,ogg,tak,tta,wav,wv";

// FFmpeg gives the second entry of a Musepack SV8 seek table a timestamp that is 1.7 s early.
bool isIndexEntryWrong(AVStream& stream, int64_t timestamp) {
  return stream.codecpar->codec_id == AV_CODEC_ID_MUSEPACK8 &&
         av_index_search_timestamp(&stream, timestamp, AVSEEK_FLAG_BACKWARD) == 1;
}

// FFmpeg sets no duration for DSF or DFF. It decodes one sample from each byte of a channel.
int64_t readDsdSampleCount(ByteSource& source, std::string_view formatName, int64_t dataOffset,
                           int channelCount) {
  constexpr int64_t kDsfBitCountOffset = 64;
  const bool isDsf = formatName == "dsf";
  // In DFF, the size of the data chunk precedes the data.
  const int64_t fieldOffset = isDsf ? kDsfBitCountOffset : dataOffset - sizeof(uint64_t);
  const std::string field = readPaddedBytes(source, fieldOffset, sizeof(uint64_t));
  return isDsf ? AV_RL64(field.data()) / CHAR_BIT : AV_RB64(field.data()) / channelCount;
}

}  // namespace

Demuxer::Demuxer(ByteSource& source, const std::string& extension, CancellationCheck isCancelled)
    : source_(source), isCancelled_(std::move(isCancelled)) {
  auto* buffer = static_cast<unsigned char*>(checkAllocation(av_malloc(kInputBufferSize)));
  input_.reset(checkAllocation(avio_alloc_context(buffer, kInputBufferSize, /*write_flag=*/0, this,
                                                  readInput, nullptr, seekInput)));
  openFormat(extension);
  dataOffset_ = avio_tell(input_.get());
  selectAudioStream();
}

void Demuxer::openFormat(const std::string& extension) {
  AVFormatContext* format = checkAllocation(avformat_alloc_context());
  format->pb = input_.get();
  // DFF declares 32-bit timestamps, which DSD256 exceeds after 50 minutes.
  format->correct_ts_overflow = 0;
  av_opt_set(format, "format_whitelist", kAllowedFormats, 0);
  av_opt_set(format, "protocol_whitelist", "none", 0);
  // A failure frees `format` and sets it to null.
  const int result =
      avformat_open_input(&format, ("source." + extension).c_str(), nullptr, nullptr);
  format_.reset(format);
  rethrowInputError();
  checkFfmpegResult(result, "avformat_open_input");
}

// avformat_find_stream_info, which av_find_best_stream depends on, would read seconds of audio.
void Demuxer::selectAudioStream() {
  const auto isDefault = [](const AVStream* stream) {
    return (stream->disposition & AV_DISPOSITION_DEFAULT) != 0;
  };
  for (AVStream* stream : std::span(format_->streams, format_->nb_streams)) {
    stream->discard = AVDISCARD_ALL;
    if (stream->codecpar->codec_type != AVMEDIA_TYPE_AUDIO) continue;
    if (!stream_ || (isDefault(stream) && !isDefault(stream_))) stream_ = stream;
  }
  if (!stream_) throw ProxyError(errorCode::kDecodeFailed, "the file has no audio stream");
  stream_->discard = AVDISCARD_DEFAULT;
}

std::optional<int64_t> Demuxer::getSampleCount(int sampleRate) const {
  const AVCodecParameters& codec = *stream_->codecpar;
  if (isUncompressedDsd(codec.codec_id)) {
    return readDsdSampleCount(source_, format_->iformat->name, dataOffset_,
                              codec.ch_layout.nb_channels);
  }
  if (stream_->duration > 0)
    return av_rescale_q(stream_->duration, stream_->time_base, {1, sampleRate});
  if (format_->duration > 0) return av_rescale(format_->duration, sampleRate, AV_TIME_BASE);
  return std::nullopt;
}

bool Demuxer::readPacket(AVPacket& packet) {
  do {
    av_packet_unref(&packet);
    const int result = av_read_frame(format_.get(), &packet);
    rethrowInputError();
    // Several demuxers report a trailing tag as invalid data, so any error counts as the end.
    if (result < 0) return false;
  } while (packet.stream_index != stream_->index);
  if (!firstPacket_) {
    const uint32_t prefix = packet.size >= 4 ? AV_RB32(packet.data) : 0;
    firstPacket_ = FirstPacket{packet.pos, packet.duration, prefix};
  }
  return true;
}

bool Demuxer::seekTo(int64_t timestamp) {
  if (isIndexEntryWrong(*stream_, timestamp)) return false;
  if (const auto point = findSeekPoint(source_, format_->iformat->name, *stream_,
                                       firstPacket_.value(), timestamp)) {
    av_add_index_entry(stream_, point->offset, point->timestamp, 0, 0, AVINDEX_KEYFRAME);
    // FFmpeg reads forward from the last index entry, so the index needs one after `point`.
    av_add_index_entry(stream_, source_.getSize(), kUnreachableTimestamp, 0, 0, AVINDEX_KEYFRAME);
    timestamp = point->timestamp;
  }
  const int result = av_seek_frame(format_.get(), stream_->index, timestamp, AVSEEK_FLAG_BACKWARD);
  rethrowInputError();
  return result >= 0;
}

void Demuxer::rethrowInputError() const {
  if (inputError_) std::rethrow_exception(inputError_);
}

int Demuxer::readInput(void* demuxer, uint8_t* output, int capacity) {
  auto* self = static_cast<Demuxer*>(demuxer);
  if (self->inputError_) return AVERROR_EXTERNAL;
  try {
    throwIfCancelled(self->isCancelled_);
    const size_t byteCount = self->source_.readAt(
        self->inputOffset_, std::span(reinterpret_cast<char*>(output), capacity));
    self->inputOffset_ += byteCount;
    return byteCount == 0 ? AVERROR_EOF : static_cast<int>(byteCount);
  } catch (...) {
    // An exception must not unwind through FFmpeg.
    self->inputError_ = std::current_exception();
    return AVERROR_EXTERNAL;
  }
}

int64_t Demuxer::seekInput(void* demuxer, int64_t offset, int whence) {
  auto* self = static_cast<Demuxer*>(demuxer);
  if (whence & AVSEEK_SIZE) return self->source_.getSize();
  // avio_seek converts every other origin to SEEK_SET.
  if ((whence & ~AVSEEK_FORCE) != SEEK_SET || offset < 0) return AVERROR(EINVAL);
  self->inputOffset_ = std::min(offset, self->source_.getSize());
  return offset;
}

void Demuxer::freeInput(AVIOContext* input) {
  av_freep(&input->buffer);
  avio_context_free(&input);
}

}  // namespace linnet
