#include "remote/HttpTransfer.h"

#include "base/ByteSource.h"
#include "remote/CurlOptions.h"
#include "remote/HttpStatus.h"

namespace linnet {
namespace {

constexpr int kCancellationPollMs = 50;
// An older connection may belong to a network that the phone has left.
constexpr long kMaxIdleSeconds = 30;
// SHOUTcast 1 sends this instead of "HTTP/1.0 200".
constexpr char kShoutcastStatusLine[] = "ICY 200";

Handle<curl_slist, curl_slist_free_all> buildHeaderList(const HttpHeaders& headers) {
  // An empty value removes libcurl's own Expect header.
  Handle<curl_slist, curl_slist_free_all> list(
      checkAllocation(curl_slist_append(nullptr, "Expect:")));
  for (const auto& [name, value] : headers) {
    if (value.find_first_of("\r\n") != std::string::npos) {
      throw std::invalid_argument("header " + name + " must not contain a line break");
    }
    checkAllocation(curl_slist_append(list.get(), (name + ": " + value).c_str()));
  }
  return list;
}

}  // namespace

HttpTransfer::HttpTransfer(HttpRequest request, TransferOptions options)
    : request_(std::move(request)),
      options_(std::move(options)),
      verifier_(options_.trustPolicy),
      headerList_(buildHeaderList(request_.headers)),
      statusAliases_(checkAllocation(curl_slist_append(nullptr, kShoutcastStatusLine))),
      multi_(options_.pool->acquireHandle()),
      easy_(checkAllocation(curl_easy_init())) {
  configureRequest();
  verifier_.attachTo(easy_.get());
  if (curl_multi_add_handle(multi_.get(), easy_.get()) != CURLM_OK) {
    throw std::runtime_error("curl_multi_add_handle failed");
  }
}

HttpTransfer::~HttpTransfer() {
  // This closes the connection of an unfinished transfer, and keeps that of a finished one.
  curl_multi_remove_handle(multi_.get(), easy_.get());
  easy_.reset();
  options_.pool->releaseHandle(std::move(multi_));
}

void HttpTransfer::configureRequest() {
  CURL* easy = easy_.get();
  setCurlOption(easy, CURLOPT_URL, request_.url.href.c_str());
  setCurlOption(easy, CURLOPT_CUSTOMREQUEST, request_.method.c_str());
  setCurlOption(easy, CURLOPT_HTTPHEADER, headerList_.get());
  setCurlOption(easy, CURLOPT_HTTP200ALIASES, statusAliases_.get());
  setCurlOption(easy, CURLOPT_USERAGENT, "Linnet");
  setCurlOption<long>(easy, CURLOPT_HTTP_VERSION, CURL_HTTP_VERSION_1_1);
  setCurlOption(easy, CURLOPT_MAXAGE_CONN, kMaxIdleSeconds);
  setCurlOption(easy, CURLOPT_NOSIGNAL, 1L);
  // Ignores the proxy environment variables.
  setCurlOption(easy, CURLOPT_PROXY, "");
  // Without this, a cancelled transfer waits for its DNS lookup.
  setCurlOption(easy, CURLOPT_QUICK_EXIT, 1L);
  setCurlOption(easy, CURLOPT_HEADERFUNCTION, &receiveHeaderLine);
  setCurlOption(easy, CURLOPT_HEADERDATA, this);
  setCurlOption(easy, CURLOPT_WRITEFUNCTION, &receiveBody);
  setCurlOption(easy, CURLOPT_WRITEDATA, this);
  if (request_.body) setCurlOption(easy, CURLOPT_POSTFIELDS, request_.body->c_str());
  // A file is never requested compressed, because its byte offsets would change.
  if (request_.method == "PROPFIND") setCurlOption(easy, CURLOPT_ACCEPT_ENCODING, "gzip");
  if (options_.credentials) {
    setCurlOption<long>(easy, CURLOPT_HTTPAUTH,
                        options_.credentials->usesDigest ? CURLAUTH_DIGEST : CURLAUTH_BASIC);
    setCurlOption(easy, CURLOPT_USERNAME, options_.credentials->username.c_str());
    setCurlOption(easy, CURLOPT_PASSWORD, options_.credentials->password.c_str());
  }
}

void HttpTransfer::waitForHeaders() {
  runUntil([this] { return hasHeaders_; });
  if (hasHeaders_) return;
  throwIfFailed();
  if (getStatus() == httpStatus::kUnauthorized) return;
  throw ConnectionError("the connection closed within the response headers");
}

int HttpTransfer::getStatus() const {
  long status = 0;
  curl_easy_getinfo(easy_.get(), CURLINFO_RESPONSE_CODE, &status);
  return static_cast<int>(status);
}

HttpHeaders HttpTransfer::getHeaders() const {
  constexpr int kLastRequest = -1;
  HttpHeaders headers;
  curl_header* header = nullptr;
  while ((header = curl_easy_nextheader(easy_.get(), CURLH_HEADER, kLastRequest, header))) {
    std::string& value = headers[toLowercase(header->name)];
    if (!value.empty()) value += ", ";
    value += header->value;
  }
  return headers;
}

std::optional<int64_t> HttpTransfer::getContentLength() const {
  curl_off_t length = -1;
  curl_easy_getinfo(easy_.get(), CURLINFO_CONTENT_LENGTH_DOWNLOAD_T, &length);
  if (length < 0) return std::nullopt;
  return length;
}

size_t HttpTransfer::readBody(std::span<char> output) {
  if (bufferOffset_ == buffer_.size()) {
    buffer_.clear();
    bufferOffset_ = 0;
    runUntil([this] { return !buffer_.empty(); });
    if (buffer_.empty()) throwIfFailed();
  }
  const size_t byteCount = copyBytes(std::span(buffer_).subspan(bufferOffset_), output);
  bufferOffset_ += byteCount;
  return byteCount;
}

// Also returns when the transfer has ended.
void HttpTransfer::runUntil(const std::function<bool()>& isReady) {
  const auto deadline = std::chrono::steady_clock::now() + options_.timeout;
  while (!result_) {
    throwIfCancelled(options_.isCancelled);
    int remainingCount = 0;
    curl_multi_perform(multi_.get(), &remainingCount);
    if (const CURLMsg* message = curl_multi_info_read(multi_.get(), &remainingCount)) {
      result_ = message->data.result;
    }
    if (result_ || isReady()) return;
    if (std::chrono::steady_clock::now() >= deadline) {
      throw ProxyError(errorCode::kServerUnreachable,
                       "no data arrived for " + std::to_string(options_.timeout.count()) + " ms");
    }
    curl_multi_poll(multi_.get(), nullptr, 0, kCancellationPollMs, nullptr);
  }
}

void HttpTransfer::throwIfFailed() const {
  if (result_ == CURLE_OK) return;
  verifier_.throwIfRejected(result_.value());
  if (result_ == CURLE_BAD_CONTENT_ENCODING || result_ == CURLE_AUTH_ERROR) {
    throw ProxyError(errorCode::kServerError, curl_easy_strerror(result_.value()));
  }
  throw ConnectionError(curl_easy_strerror(result_.value()));
}

size_t HttpTransfer::receiveHeaderLine(char* data, size_t, size_t byteCount, void* transfer) {
  auto* self = static_cast<HttpTransfer*>(transfer);
  const std::string_view line(data, byteCount);
  // The blank line after a 1xx status does not end the headers.
  if ((line != "\r\n" && line != "\n") || self->getStatus() < httpStatus::kOk) return byteCount;
  // libcurl answers a Digest challenge itself. Only a body, or the end, shows that a 401 is final.
  const auto& credentials = self->options_.credentials;
  const bool usesDigest = credentials && credentials->usesDigest;
  self->hasHeaders_ = !usesDigest || self->getStatus() != httpStatus::kUnauthorized;
  return byteCount;
}

size_t HttpTransfer::receiveBody(char* data, size_t, size_t byteCount, void* transfer) {
  auto* self = static_cast<HttpTransfer*>(transfer);
  self->hasHeaders_ = true;
  self->buffer_.append(data, byteCount);
  return byteCount;
}

}  // namespace linnet
