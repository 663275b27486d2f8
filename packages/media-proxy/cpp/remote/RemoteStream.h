#pragma once

#include <cstdint>

#include "remote/RemoteServers.h"

namespace linnet {

struct RemoteFile {
  std::shared_ptr<const RemoteServers> servers;
  std::string serverId;
  Url url;
};

// `endOffset` is exclusive.
HttpHeaders buildRangeHeader(int64_t startOffset, int64_t endOffset);

// A GET of a remote file. It reconnects when the server closes the connection, as most do while a
// player is paused, and fails if the file has changed by then.
class RemoteStream {
 public:
  // Throws unless the status is 200, 206 or 416.
  RemoteStream(RemoteFile file, const HttpHeaders& requestHeaders, CancellationCheck isCancelled);

  int getStatus() const { return transfer_->getStatus(); }
  HttpHeaders getHeaders() const { return transfer_->getHeaders(); }
  // Returns nothing for a chunked 200 response.
  std::optional<int64_t> getFileSize() const { return version_.fileSize; }

  // Replaces the response. The server can answer with the whole file.
  void requestRange(int64_t startOffset, int64_t endOffset);
  // Discards the response's bytes before `offset`. Returns 0 at the end of the file.
  size_t readAt(int64_t offset, std::span<char> output);

 private:
  using Clock = std::chrono::steady_clock;

  struct FileVersion {
    std::optional<int64_t> fileSize;
    std::string etag;
    bool operator==(const FileVersion&) const = default;
  };

  FileVersion sendRequest(const HttpHeaders& requestHeaders);
  size_t readNext(std::span<char> output);
  bool isConnectionLost(const ProxyError& error) const;

  RemoteFile file_;
  CancellationCheck isCancelled_;
  FileVersion version_;
  std::unique_ptr<HttpTransfer> transfer_;
  // The file offsets of the response's next byte and of its end.
  int64_t nextOffset_ = 0;
  int64_t endOffset_ = 0;
  int64_t requestedOffset_ = 0;
  Clock::time_point lastReadTime_;
  bool hasPaused_ = false;
};

}  // namespace linnet
