#include "remote/Url.h"

#include <curl/curl.h>

#include <initializer_list>
#include <stdexcept>

#include "base/Handle.h"
#include "remote/HttpHeaders.h"

namespace linnet {
namespace {

std::string getUrlPart(CURLU* url, CURLUPart part, unsigned flags = 0) {
  char* text = nullptr;
  curl_url_get(url, part, &text, flags);
  return Handle<char, curl_free>(checkAllocation(text)).get();
}

// Each reference is resolved against the one before it.
std::optional<Url> resolveReferences(std::initializer_list<std::string> references) {
  const Handle<CURLU, curl_url_cleanup> url(checkAllocation(curl_url()));
  for (const std::string& reference : references) {
    // Some servers put raw spaces and UTF-8 in Location. Existing escapes are kept.
    constexpr unsigned kFlags = CURLU_ALLOW_SPACE | CURLU_URLENCODE;
    if (curl_url_set(url.get(), CURLUPART_URL, reference.c_str(), kFlags) != CURLUE_OK) {
      return std::nullopt;
    }
  }
  const std::string scheme = getUrlPart(url.get(), CURLUPART_SCHEME);
  if (scheme != "http" && scheme != "https") return std::nullopt;
  curl_url_set(url.get(), CURLUPART_USER, nullptr, 0);
  curl_url_set(url.get(), CURLUPART_PASSWORD, nullptr, 0);
  const std::string host = toLowercase(getUrlPart(url.get(), CURLUPART_HOST));
  const std::string port = getUrlPart(url.get(), CURLUPART_PORT, CURLU_DEFAULT_PORT);
  return Url{.href = getUrlPart(url.get(), CURLUPART_URL),
             .host = host,
             .origin = scheme + "://" + host + ":" + port,
             .isHttps = scheme == "https"};
}

}  // namespace

std::optional<Url> resolveUrl(const std::string& reference, const Url& base) {
  return resolveReferences({base.href, reference});
}

Url parseUrl(const std::string& text) {
  const std::optional<Url> url = resolveReferences({text});
  if (!url) throw std::invalid_argument("url must be a valid http or https URL");
  return *url;
}

}  // namespace linnet
