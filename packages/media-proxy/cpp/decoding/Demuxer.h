#pragma once

#include <exception>
#include <optional>

#include "base/ByteSource.h"
#include "base/Cancellation.h"
#include "decoding/Ffmpeg.h"
#include "decoding/SeekPoints.h"

namespace linnet {

// Reads the packets of one audio stream from a ByteSource.
class Demuxer {
 public:
  // `source` must outlive this object.
  Demuxer(ByteSource& source, const std::string& extension, CancellationCheck isCancelled);
  Demuxer(const Demuxer&) = delete;
  Demuxer& operator=(const Demuxer&) = delete;

  const AVStream& getStream() const { return *stream_; }
  // Returns nothing if the container does not state its duration.
  std::optional<int64_t> getSampleCount(int sampleRate) const;
  // Returns false at the end of the file.
  bool readPacket(AVPacket& packet);
  // Moves to a packet near `timestamp`, normally before it. Returns false on failure.
  bool seekTo(int64_t timestamp);

 private:
  static int readInput(void* demuxer, uint8_t* output, int capacity);
  static int64_t seekInput(void* demuxer, int64_t offset, int whence);
  static void freeInput(AVIOContext* input);
  void openFormat(const std::string& extension);
  void selectAudioStream();
  void rethrowInputError() const;

  ByteSource& source_;
  CancellationCheck isCancelled_;
  int64_t inputOffset_ = 0;
  std::exception_ptr inputError_;
  Handle<AVIOContext, freeInput> input_;
  Handle<AVFormatContext, avformat_close_input> format_;
  AVStream* stream_ = nullptr;
  // The input's offset after the header was read.
  int64_t dataOffset_ = 0;
  std::optional<FirstPacket> firstPacket_;
};

}  // namespace linnet
