#pragma once

#include "decoding/Demuxer.h"

namespace linnet {

// A cursor over the decoded frames of a file. Positions count samples per channel from the start.
class AudioDecoder {
 public:
  // Decodes the first frame. `source` must outlive this object.
  AudioDecoder(ByteSource& source, const std::string& extension, CancellationCheck isCancelled);

  const AVCodecContext& getCodec() const { return *codec_; }
  int getSampleRate() const { return sampleRate_; }
  // Returns nothing if the container states no reliable duration.
  std::optional<int64_t> getSampleCount() const;

  const AVFrame& getFrame() const { return *frame_; }
  int64_t getFramePosition() const { return framePosition_; }
  int64_t getFrameEndPosition() const { return frameEndPosition_; }

  // Skips damaged packets. Returns false at the end of the file.
  bool decodeNextFrame();
  // Decodes a frame near `position`, normally before it. Returns false on failure.
  bool seekTo(int64_t position);

 private:
  void openCodec();
  bool receiveFrame();

  Demuxer demuxer_;
  Handle<AVCodecContext, avcodec_free_context> codec_;
  Handle<AVPacket, av_packet_free> packet_;
  Handle<AVFrame, av_frame_free> frame_;
  int sampleRate_ = 0;
  int64_t firstTimestamp_ = 0;
  int64_t framePosition_ = 0;
  int64_t frameEndPosition_ = 0;
  // Timestamps can be rounded to milliseconds, so consecutive frames are counted instead.
  bool isConsecutive_ = true;
  bool isDraining_ = false;
};

}  // namespace linnet
