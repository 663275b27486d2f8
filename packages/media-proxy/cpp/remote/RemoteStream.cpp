#include "remote/RemoteStream.h"

#include <algorithm>
#include <cinttypes>
#include <cstdio>
#include <limits>

#include "remote/HttpStatus.h"

namespace linnet {
namespace {

struct BodyRange {
  int64_t startOffset = 0;
  int64_t endOffset = std::numeric_limits<int64_t>::max();
  std::optional<int64_t> fileSize;
};

std::string_view getStatusErrorCode(int status, bool isOwnOrigin) {
  if (std::ranges::count(httpStatus::kTransientFailures, status) > 0) return errorCode::kServerBusy;
  switch (status) {
    case httpStatus::kUnauthorized:
      return isOwnOrigin ? errorCode::kAuthFailed : errorCode::kAccessDenied;
    case httpStatus::kForbidden:
      return errorCode::kAccessDenied;
    case httpStatus::kNotFound:
    case httpStatus::kGone:
      return errorCode::kFileNotFound;
    default:
      return errorCode::kServerError;
  }
}

// A field width of 18 digits keeps each number within int64_t.
BodyRange parseContentLength(const std::string& value) {
  int64_t length = 0;
  if (std::sscanf(value.c_str(), "%18" SCNd64, &length) != 1) return {};
  return {0, length, length};
}

BodyRange parseContentRange(const std::string& value) {
  int64_t first = 0, last = 0, size = 0;
  const int fieldCount = std::sscanf(value.c_str(), "bytes %18" SCNd64 "-%18" SCNd64 "/%18" SCNd64,
                                     &first, &last, &size);
  if (fieldCount != 3 || first < 0 || first > last || first >= size) {
    throw ProxyError(errorCode::kServerError, "Content-Range is invalid: " + value);
  }
  return {first, std::min(last + 1, size), size};
}

// Apache marks the ETag as weak during the second in which the file was modified.
std::string removeWeakPrefix(const std::string& etag) {
  constexpr std::string_view kWeakPrefix = "W/";
  return etag.starts_with(kWeakPrefix) ? etag.substr(kWeakPrefix.size()) : etag;
}

}  // namespace

HttpHeaders buildRangeHeader(int64_t startOffset, int64_t endOffset) {
  return {{"range", "bytes=" + std::to_string(startOffset) + "-" + std::to_string(endOffset - 1)}};
}

RemoteStream::RemoteStream(RemoteFile file, const HttpHeaders& requestHeaders,
                           CancellationCheck isCancelled)
    : file_(std::move(file)), isCancelled_(std::move(isCancelled)) {
  version_ = sendRequest(requestHeaders);
  requestedOffset_ = nextOffset_;
}

void RemoteStream::requestRange(int64_t startOffset, int64_t endOffset) {
  requestedOffset_ = startOffset;
  if (sendRequest(buildRangeHeader(startOffset, endOffset)) != version_) {
    throw ProxyError(errorCode::kServerError, "the file changed during the transfer");
  }
  if (startOffset < nextOffset_ || startOffset >= endOffset_) {
    throw ProxyError(errorCode::kServerError,
                     "the response does not contain offset " + std::to_string(startOffset));
  }
}

size_t RemoteStream::readAt(int64_t offset, std::span<char> output) {
  const std::optional<int64_t> fileSize = version_.fileSize;
  if (fileSize && offset >= *fileSize) return 0;
  if (offset < nextOffset_ || offset >= endOffset_) requestRange(offset, fileSize.value());
  while (true) {
    try {
      while (nextOffset_ < offset) {
        const size_t discardSize = std::min<size_t>(output.size(), offset - nextOffset_);
        if (readNext(output.first(discardSize)) == 0) return 0;
      }
      return readNext(output);
    } catch (const ProxyError& error) {
      const bool hasProgressed = offset > requestedOffset_;
      if (!fileSize || !hasProgressed || !isConnectionLost(error)) throw;
      requestRange(offset, endOffset_);
    }
  }
}

size_t RemoteStream::readNext(std::span<char> output) {
  if (Clock::now() - lastReadTime_ > file_.servers->getTimeout()) hasPaused_ = true;
  const size_t byteCount = transfer_->readBody(output);
  if (byteCount == 0 && version_.fileSize) throw ConnectionError("the response ended early");
  nextOffset_ += byteCount;
  lastReadTime_ = Clock::now();
  return byteCount;
}

// A router can drop a paused connection silently, which shows only as a timeout.
bool RemoteStream::isConnectionLost(const ProxyError& error) const {
  return dynamic_cast<const ConnectionError*>(&error) ||
         (hasPaused_ && error.code == errorCode::kServerUnreachable);
}

RemoteStream::FileVersion RemoteStream::sendRequest(const HttpHeaders& requestHeaders) {
  // Returns the previous connection to the pool, so that this request can use it.
  transfer_.reset();
  transfer_ = file_.servers->openTransfer(
      file_.serverId, {"GET", file_.url, requestHeaders, std::nullopt}, isCancelled_);
  const int status = getStatus();
  HttpHeaders headers = getHeaders();
  BodyRange range;
  if (status == httpStatus::kOk) {
    range = parseContentLength(headers["content-length"]);
  } else if (status == httpStatus::kPartialContent) {
    range = parseContentRange(headers["content-range"]);
  } else if (status == httpStatus::kRangeNotSatisfiable) {
    range = {0, 0, 0};
  } else {
    const bool isOwnOrigin = file_.servers->isOwnOrigin(file_.serverId, transfer_->getUrl());
    ProxyError error(getStatusErrorCode(status, isOwnOrigin),
                     "the server answered with status " + std::to_string(status));
    error.retryAfter = headers["retry-after"];
    throw error;
  }
  hasPaused_ = false;
  lastReadTime_ = Clock::now();
  nextOffset_ = range.startOffset;
  endOffset_ = range.endOffset;
  // Some gateways send the current time as Last-Modified, so only the ETag is compared.
  return {range.fileSize, removeWeakPrefix(headers["etag"])};
}

}  // namespace linnet
