#pragma once

#include <functional>
#include <string>

namespace linnet {

using UriMapper = std::function<std::string(const std::string& uri)>;

// Replaces each URI line, and the URI attribute of each tag, with the result of `mapUri`.
std::string rewritePlaylistUris(const std::string& playlist, const UriMapper& mapUri);

}  // namespace linnet
