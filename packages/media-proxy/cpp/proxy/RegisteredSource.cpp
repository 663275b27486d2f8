#include "proxy/RegisteredSource.h"

#include "decoding/EqualizedSource.h"
#include "proxy/ContentTypes.h"
#include "remote/HttpStatus.h"
#include "remote/RemoteSource.h"

namespace linnet {
namespace {

LoopbackResponse serveBytes(std::shared_ptr<ByteSource> source, const LoopbackRequest& request) {
  return {
      .status = request.headers.contains("range") ? httpStatus::kPartialContent : httpStatus::kOk,
      .resourceSize = source->getSize(),
      .readBody = std::bind_front(&ByteSource::readAt, source)};
}

LoopbackResponse relayRemoteFile(const RemoteFile& file, const LoopbackRequest& request) {
  const HttpHeaders rangeHeaders = selectHeaders(request.headers, {"range", "if-range"});
  const auto stream = std::make_shared<RemoteStream>(file, rangeHeaders, request.isCancelled);
  const int status = stream->getStatus();
  if (status == httpStatus::kRangeNotSatisfiable) {
    return {.status = status, .headers = selectHeaders(stream->getHeaders(), {"content-range"})};
  }
  // AVPlayer requires 206, so the range is cut from the body of a server that ignores Range. With
  // If-Range, a 200 means that the file has changed.
  const bool canSelectRange = request.headers.contains("range") &&
                              !request.headers.contains("if-range") && stream->getFileSize();
  return {.status = canSelectRange ? httpStatus::kPartialContent : status,
          .headers = selectHeaders(stream->getHeaders(), {"etag", "last-modified"}),
          .resourceSize = stream->getFileSize(),
          .readBody = std::bind_front(&RemoteStream::readAt, stream)};
}

}  // namespace

// A decoded source that several requests use in turn.
struct RegisteredSource::Decoder : ByteSource {
  int64_t getSize() const override { return wav->getSize(); }

  size_t readAt(int64_t offset, std::span<char> output) override {
    // An exception leaves `wav` in an undefined state.
    isReusable = false;
    const size_t byteCount = wav->readAt(offset, output);
    isReusable = true;
    return byteCount;
  }

  CancellationCheck isRequestCancelled;
  std::unique_ptr<ByteSource> wav;
  bool isReusable = true;
};

std::string RegisteredSource::getServedExtension() const {
  return settings_.decoding ? "wav" : settings_.extension;
}

LoopbackResponse RegisteredSource::handleRequest(LoopbackRequest request) {
  const auto self = shared_from_this();
  const auto isCancelled = [this, isClosed = request.isCancelled] {
    return !isAvailable() || isClosed();
  };
  request.isCancelled = isCancelled;
  {
    const std::lock_guard lock(mutex_);
    failure_.reset();
  }
  LoopbackResponse response;
  try {
    throwIfCancelled(isCancelled);
    response = openResponse(request);
  } catch (const std::exception& error) {
    recordFailure(error);
    return {.status = httpStatus::kBadGateway};
  }
  if (!response.readBody) return response;
  response.contentType = getContentType(getServedExtension());
  response.readBody = [self, isCancelled, readBody = response.readBody](
                          int64_t offset, std::span<char> output) -> std::optional<size_t> {
    try {
      throwIfCancelled(isCancelled);
      return readBody(offset, output);
    } catch (const std::exception& error) {
      self->recordFailure(error);
      return std::nullopt;
    }
  };
  return response;
}

std::optional<ProxyError> RegisteredSource::getFailure() const {
  const std::lock_guard lock(mutex_);
  return failure_;
}

LoopbackResponse RegisteredSource::openResponse(const LoopbackRequest& request) {
  if (settings_.decoding) return serveBytes(acquireDecoder(request.isCancelled), request);
  if (const auto* file = std::get_if<RemoteFile>(&settings_.location)) {
    return relayRemoteFile(*file, request);
  }
  return serveBytes(openEncodedSource(request.isCancelled), request);
}

std::unique_ptr<ByteSource> RegisteredSource::openEncodedSource(
    const CancellationCheck& isCancelled) const {
  const SourceLocation& location = settings_.location;
  if (const auto* file = std::get_if<RemoteFile>(&location)) {
    return std::make_unique<RemoteSource>(*file, isCancelled);
  }
  if (const auto* path = std::get_if<FilePath>(&location)) {
    return std::make_unique<FileSource>(std::make_shared<FileDescriptor>(path->value));
  }
  return std::make_unique<FileSource>(std::get<std::shared_ptr<const FileDescriptor>>(location));
}

// Releasing the returned pointer makes the decoder idle again.
std::shared_ptr<ByteSource> RegisteredSource::acquireDecoder(const CancellationCheck& isCancelled) {
  std::shared_ptr<Decoder> decoder;
  {
    const std::lock_guard lock(mutex_);
    decoder = idleDecoder_ ? std::exchange(idleDecoder_, nullptr) : std::make_shared<Decoder>();
  }
  decoder->isRequestCancelled = isCancelled;
  if (!decoder->wav) {
    const auto isCurrentRequestCancelled = [owner = decoder.get()] {
      return owner->isRequestCancelled();
    };
    auto wav = std::make_unique<WavSource>(openEncodedSource(isCurrentRequestCancelled),
                                           settings_.extension, *settings_.decoding,
                                           isCurrentRequestCancelled);
    decoder->wav = applyEqualizer(std::move(wav), settings_.decoding->equalizerGainsDb);
  }
  const auto releaseDecoder = [self = shared_from_this(), decoder](ByteSource*) {
    const std::lock_guard lock(self->mutex_);
    if (decoder->isReusable) self->idleDecoder_ = decoder;
  };
  return {decoder.get(), releaseDecoder};
}

bool RegisteredSource::isAvailable() const {
  const auto* file = std::get_if<RemoteFile>(&settings_.location);
  return !isUnregistered_ && (!file || file->servers->isRegistered(file->serverId));
}

void RegisteredSource::recordFailure(const std::exception& error) {
  const auto* proxyError = dynamic_cast<const ProxyError*>(&error);
  if (!proxyError || proxyError->code == errorCode::kProxyUnavailable) return;
  const std::lock_guard lock(mutex_);
  failure_ = *proxyError;
}

}  // namespace linnet
