#pragma once

#include <atomic>
#include <mutex>
#include <variant>

#include "decoding/DecodingSettings.h"
#include "file/FileSource.h"
#include "proxy/LoopbackListener.h"
#include "remote/RemoteStream.h"

namespace linnet {

struct FilePath {
  std::string value;
};

using SourceLocation = std::variant<FilePath, std::shared_ptr<const FileDescriptor>, RemoteFile>;

struct SourceSettings {
  SourceLocation location;
  std::string extension;
  // When set, the source is decoded and served as WAV.
  std::optional<DecodingSettings> decoding;
};

// Answers the requests for one source, and records why the last one failed. Thread-safe.
class RegisteredSource : public std::enable_shared_from_this<RegisteredSource> {
 public:
  explicit RegisteredSource(SourceSettings settings) : settings_(std::move(settings)) {}

  std::string getServedExtension() const;
  LoopbackResponse handleRequest(LoopbackRequest request);
  std::optional<ProxyError> getFailure() const;
  void cancelRequests() { isUnregistered_ = true; }

 private:
  struct Decoder;

  LoopbackResponse openResponse(const LoopbackRequest& request);
  std::unique_ptr<ByteSource> openEncodedSource(const CancellationCheck& isCancelled) const;
  std::shared_ptr<ByteSource> acquireDecoder(const CancellationCheck& isCancelled);
  bool isAvailable() const;
  void recordFailure(const std::exception& error);

  const SourceSettings settings_;
  std::atomic_bool isUnregistered_ = false;
  mutable std::mutex mutex_;
  std::optional<ProxyError> failure_;
  // AVPlayer reads a file in many ranges. The next request continues with the previous decoder.
  std::shared_ptr<Decoder> idleDecoder_;
};

}  // namespace linnet
