#pragma once

#include <cctype>
#include <initializer_list>
#include <map>
#include <string>

namespace linnet {

// Names are lowercase.
using HttpHeaders = std::map<std::string, std::string>;

inline std::string toLowercase(std::string text) {
  for (char& character : text) {
    character = static_cast<char>(std::tolower(static_cast<unsigned char>(character)));
  }
  return text;
}

// `headers` is any collection of name and value pairs, in any letter case.
template <typename Headers>
HttpHeaders selectHeaders(const Headers& headers, std::initializer_list<const char*> names) {
  HttpHeaders selection;
  for (const auto& [name, value] : headers) {
    for (const char* selectedName : names) {
      if (toLowercase(name) == selectedName) selection[selectedName] = value;
    }
  }
  return selection;
}

}  // namespace linnet
