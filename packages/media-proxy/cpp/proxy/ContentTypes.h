#pragma once

#include <string>
#include <string_view>
#include <utility>

namespace linnet {

// AVPlayer rejects the application/octet-stream that some servers send for audio.
inline std::string getContentType(std::string_view extension) {
  constexpr std::pair<std::string_view, const char*> kContentTypes[] = {
      {"aac", "audio/aac"},   {"aif", "audio/aiff"}, {"aifc", "audio/aiff"}, {"aiff", "audio/aiff"},
      {"flac", "audio/flac"}, {"m4a", "audio/mp4"},  {"m4b", "audio/mp4"},   {"mp3", "audio/mpeg"},
      {"oga", "audio/ogg"},   {"ogg", "audio/ogg"},  {"opus", "audio/ogg"},  {"wav", "audio/wav"},
  };
  for (const auto& [knownExtension, contentType] : kContentTypes) {
    if (knownExtension == extension) return contentType;
  }
  return "application/octet-stream";
}

}  // namespace linnet
