#include "radio/HlsPlaylist.h"

#include <sstream>
#include <string_view>

namespace linnet {
namespace {

constexpr char kWhitespace[] = " \t\r";
constexpr std::string_view kUriAttribute = "URI=\"";

std::string trimLine(std::string line) {
  line.erase(line.find_last_not_of(kWhitespace) + 1);
  return line.erase(0, line.find_first_not_of(kWhitespace));
}

// `tag` is a line such as: #EXT-X-KEY:METHOD=AES-128,URI="key.bin"
std::string rewriteTag(std::string tag, const UriMapper& mapUri) {
  const size_t attributeIndex = tag.find(kUriAttribute);
  if (attributeIndex == std::string::npos) return tag;
  const size_t startIndex = attributeIndex + kUriAttribute.size();
  const size_t endIndex = tag.find('"', startIndex);
  if (endIndex == std::string::npos) return tag;
  const size_t uriSize = endIndex - startIndex;
  return tag.replace(startIndex, uriSize, mapUri(tag.substr(startIndex, uriSize)));
}

}  // namespace

std::string rewritePlaylistUris(const std::string& playlist, const UriMapper& mapUri) {
  std::istringstream input(playlist);
  std::string output;
  for (std::string rawLine; std::getline(input, rawLine);) {
    const std::string line = trimLine(rawLine);
    if (line.empty()) continue;
    output += line.starts_with('#') ? rewriteTag(line, mapUri) : mapUri(line);
    output += '\n';
  }
  return output;
}

}  // namespace linnet
