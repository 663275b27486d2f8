#pragma once

#include <span>
#include <string>
#include <string_view>

namespace linnet {

inline std::string encodeHex(std::span<const unsigned char> bytes) {
  constexpr std::string_view kDigits = "0123456789abcdef";
  std::string hex;
  for (const unsigned char byte : bytes) {
    hex += kDigits[byte / kDigits.size()];
    hex += kDigits[byte % kDigits.size()];
  }
  return hex;
}

}  // namespace linnet
