#pragma once

extern "C" {
#include <libavcodec/avcodec.h>
#include <libavformat/avformat.h>
#include <libavutil/intreadwrite.h>
#include <libavutil/opt.h>
#include <libswresample/swresample.h>
}

#include <string>

#include "base/Handle.h"
#include "base/ProxyError.h"

namespace linnet {

// Returns `result` unless it is an FFmpeg error.
inline int checkFfmpegResult(int result, const std::string& functionName) {
  if (result >= 0) return result;
  char reason[AV_ERROR_MAX_STRING_SIZE] = {};
  av_strerror(result, reason, sizeof(reason));
  throw ProxyError(errorCode::kDecodeFailed, functionName + " failed: " + reason);
}

inline bool isUncompressedDsd(AVCodecID codecId) {
  return codecId == AV_CODEC_ID_DSD_LSBF || codecId == AV_CODEC_ID_DSD_LSBF_PLANAR ||
         codecId == AV_CODEC_ID_DSD_MSBF || codecId == AV_CODEC_ID_DSD_MSBF_PLANAR;
}

inline bool isDsd(AVCodecID codecId) {
  return isUncompressedDsd(codecId) || codecId == AV_CODEC_ID_DST;
}

inline bool isLossless(AVCodecID codecId) {
  return isDsd(codecId) || (avcodec_descriptor_get(codecId)->props & AV_CODEC_PROP_LOSSLESS);
}

}  // namespace linnet
