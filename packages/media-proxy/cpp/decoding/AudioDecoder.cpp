#include "decoding/AudioDecoder.h"

namespace linnet {

AudioDecoder::AudioDecoder(ByteSource& source, const std::string& extension,
                           CancellationCheck isCancelled)
    : demuxer_(source, extension, std::move(isCancelled)),
      packet_(checkAllocation(av_packet_alloc())),
      frame_(checkAllocation(av_frame_alloc())) {
  openCodec();
  if (!receiveFrame() || frame_->sample_rate <= 0) {
    throw ProxyError(errorCode::kDecodeFailed, "the file has no decodable audio");
  }
  sampleRate_ = frame_->sample_rate;
  firstTimestamp_ = frame_->pts == AV_NOPTS_VALUE ? 0 : frame_->pts;
  frameEndPosition_ = frame_->nb_samples;
  isConsecutive_ = true;
}

void AudioDecoder::openCodec() {
  const AVStream& stream = demuxer_.getStream();
  const AVCodec* decoder = avcodec_find_decoder(stream.codecpar->codec_id);
  if (!decoder) checkFfmpegResult(AVERROR_DECODER_NOT_FOUND, "avcodec_find_decoder");
  codec_.reset(checkAllocation(avcodec_alloc_context3(decoder)));
  checkFfmpegResult(avcodec_parameters_to_context(codec_.get(), stream.codecpar),
                    "avcodec_parameters_to_context");
  codec_->pkt_timebase = stream.time_base;
  checkFfmpegResult(avcodec_open2(codec_.get(), decoder, nullptr), "avcodec_open2");
}

std::optional<int64_t> AudioDecoder::getSampleCount() const {
  // FFmpeg rounds the duration of Musepack SV8 down to whole packets, which loses up to 1.7 s.
  if (codec_->codec_id == AV_CODEC_ID_MUSEPACK8) return std::nullopt;
  return demuxer_.getSampleCount(sampleRate_);
}

bool AudioDecoder::decodeNextFrame() {
  do {
    if (!receiveFrame()) return false;
  } while (!isConsecutive_ && frame_->pts == AV_NOPTS_VALUE);
  if (isConsecutive_) {
    framePosition_ = frameEndPosition_;
  } else {
    const int64_t timestamp = av_sat_sub64(frame_->pts, firstTimestamp_);
    framePosition_ =
        std::max<int64_t>(0, av_rescale_q(timestamp, codec_->pkt_timebase, {1, sampleRate_}));
  }
  frameEndPosition_ = av_sat_add64(framePosition_, frame_->nb_samples);
  isConsecutive_ = true;
  return true;
}

bool AudioDecoder::seekTo(int64_t position) {
  const int64_t timestamp = av_rescale_q(position, {1, sampleRate_}, codec_->pkt_timebase);
  if (!demuxer_.seekTo(av_sat_add64(firstTimestamp_, timestamp))) return false;
  avcodec_flush_buffers(codec_.get());
  isConsecutive_ = false;
  isDraining_ = false;
  return decodeNextFrame();
}

bool AudioDecoder::receiveFrame() {
  while (true) {
    const int result = avcodec_receive_frame(codec_.get(), frame_.get());
    if (result == 0) return true;
    if (isDraining_) return false;
    if (result != AVERROR(EAGAIN)) {
      // Drops the rest of the damaged packet.
      avcodec_flush_buffers(codec_.get());
      isConsecutive_ = false;
    }
    isDraining_ = !demuxer_.readPacket(*packet_);
    if (avcodec_send_packet(codec_.get(), isDraining_ ? nullptr : packet_.get()) < 0) {
      isConsecutive_ = false;
    }
  }
}

}  // namespace linnet
