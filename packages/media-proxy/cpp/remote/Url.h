#pragma once

#include <optional>
#include <string>

namespace linnet {

// An http or https URL without user information.
struct Url {
  std::string href;
  std::string host;
  // The scheme, the lowercase host and the port.
  std::string origin;
  bool isHttps = false;
};

// Returns nothing for an invalid `reference` or another scheme.
std::optional<Url> resolveUrl(const std::string& reference, const Url& base);

// Throws std::invalid_argument for an invalid `text` or another scheme.
Url parseUrl(const std::string& text);

}  // namespace linnet
