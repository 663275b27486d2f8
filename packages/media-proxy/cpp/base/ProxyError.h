#pragma once

#include <optional>
#include <stdexcept>
#include <string>
#include <string_view>
#include <utility>

namespace linnet {

// The values of TypeScript's `ProxyFailureCode`, and `proxy_unavailable`.
namespace errorCode {
inline constexpr std::string_view kServerUnreachable = "server_unreachable";
inline constexpr std::string_view kServerBusy = "server_busy";
inline constexpr std::string_view kCertificateUntrusted = "certificate_untrusted";
inline constexpr std::string_view kCertificateChanged = "certificate_changed";
inline constexpr std::string_view kRedirectRefused = "redirect_refused";
inline constexpr std::string_view kTooManyRedirects = "too_many_redirects";
inline constexpr std::string_view kAuthFailed = "auth_failed";
inline constexpr std::string_view kAccessDenied = "access_denied";
inline constexpr std::string_view kFileNotFound = "file_not_found";
inline constexpr std::string_view kServerError = "server_error";
inline constexpr std::string_view kDecodeFailed = "decode_failed";
// Says nothing about the source or its server.
inline constexpr std::string_view kProxyUnavailable = "proxy_unavailable";
}  // namespace errorCode

// `message` must contain no URL or credential.
struct ProxyError : std::runtime_error {
  ProxyError(std::string_view code, const std::string& message,
             std::optional<std::string> fingerprint = std::nullopt)
      : std::runtime_error(message), code(code), fingerprint(std::move(fingerprint)) {}

  std::string_view code;
  std::optional<std::string> fingerprint;
  // The Retry-After header of the response; empty when there is none.
  std::string retryAfter;
};

}  // namespace linnet
