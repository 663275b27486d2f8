#pragma once

#include <curl/curl.h>

#include <stdexcept>
#include <string>

namespace linnet {

// Throws if libcurl lacks `option`, as a build without OpenSSL lacks the certificate callback.
template <typename Value>
void setCurlOption(CURL* transfer, CURLoption option, Value value) {
  const CURLcode result = curl_easy_setopt(transfer, option, value);
  if (result != CURLE_OK) {
    throw std::runtime_error("libcurl rejected option " + std::to_string(option) + ": " +
                             curl_easy_strerror(result));
  }
}

}  // namespace linnet
