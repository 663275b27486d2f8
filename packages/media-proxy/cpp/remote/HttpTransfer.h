#pragma once

#include <chrono>
#include <memory>
#include <optional>
#include <span>
#include <string>

#include "base/Cancellation.h"
#include "remote/CertificateVerifier.h"
#include "remote/ConnectionPool.h"
#include "remote/HttpHeaders.h"
#include "remote/Url.h"

namespace linnet {

struct HttpRequest {
  std::string method;
  Url url;
  HttpHeaders headers;
  std::optional<std::string> body;
};

struct Credentials {
  std::string username;
  std::string password;
  bool usesDigest = false;
};

struct TransferOptions {
  std::optional<Credentials> credentials;
  TrustPolicy trustPolicy;
  // Runs only while a call waits for the server, so a paused reader never times out.
  std::chrono::milliseconds timeout;
  CancellationCheck isCancelled;
  std::shared_ptr<ConnectionPool> pool;
};

// The connection failed or was closed, as opposed to a timeout.
struct ConnectionError : ProxyError {
  explicit ConnectionError(const std::string& message)
      : ProxyError(errorCode::kServerUnreachable, message) {}
};

// One request and its response. The body is received only as fast as readBody is called.
class HttpTransfer {
 public:
  HttpTransfer(HttpRequest request, TransferOptions options);
  HttpTransfer(const HttpTransfer&) = delete;
  HttpTransfer& operator=(const HttpTransfer&) = delete;
  ~HttpTransfer();

  void waitForHeaders();
  const Url& getUrl() const { return request_.url; }
  int getStatus() const;
  HttpHeaders getHeaders() const;
  std::optional<int64_t> getContentLength() const;
  // Returns 0 at the end of the body.
  size_t readBody(std::span<char> output);

 private:
  static size_t receiveHeaderLine(char* data, size_t, size_t byteCount, void* transfer);
  static size_t receiveBody(char* data, size_t, size_t byteCount, void* transfer);
  void configureRequest();
  void runUntil(const std::function<bool()>& isReady);
  void throwIfFailed() const;

  HttpRequest request_;
  TransferOptions options_;
  CertificateVerifier verifier_;
  std::string buffer_;
  size_t bufferOffset_ = 0;
  bool hasHeaders_ = false;
  std::optional<CURLcode> result_;
  Handle<curl_slist, curl_slist_free_all> headerList_;
  Handle<curl_slist, curl_slist_free_all> statusAliases_;
  MultiHandle multi_;
  Handle<CURL, curl_easy_cleanup> easy_;
};

}  // namespace linnet
