#include "radio/StationRelay.h"

#include "base/ByteSource.h"
#include "radio/HlsPlaylist.h"
#include "remote/HttpStatus.h"

namespace linnet {
namespace {

constexpr char kServerId[] = "station";
constexpr char kPlaylistSignature[] = "#EXTM3U";
// Leaves room for a byte order mark and blank lines before the signature.
constexpr size_t kSignatureWindowSize = 16;
constexpr size_t kMaxPlaylistSize = 8 * 1024 * 1024;

// Returns fewer than `maxSize` bytes only at the end of the body.
std::string readText(HttpTransfer& transfer, size_t maxSize) {
  constexpr size_t kReadSize = 16 * 1024;
  std::string text;
  while (text.size() < maxSize) {
    char buffer[kReadSize];
    const size_t readSize = std::min(kReadSize, maxSize - text.size());
    const size_t byteCount = transfer.readBody(std::span(buffer, readSize));
    if (byteCount == 0) break;
    text.append(buffer, byteCount);
  }
  return text;
}

// `bodyStart` holds the bytes that have already been read from `transfer`.
LoopbackResponse relayResponse(std::shared_ptr<HttpTransfer> transfer, std::string bodyStart) {
  const HttpHeaders headers = transfer->getHeaders();
  const auto readBody = [transfer, bodyStart](int64_t offset,
                                              std::span<char> output) -> std::optional<size_t> {
    if (offset < std::ssize(bodyStart)) {
      return copyBytes(std::span(bodyStart).subspan(offset), output);
    }
    try {
      return transfer->readBody(output);
    } catch (const std::exception&) {
      return std::nullopt;
    }
  };
  return {.status = transfer->getStatus(),
          .headers = selectHeaders(headers, {"accept-ranges", "content-range", "icy-metaint"}),
          .contentType = headers.contains("content-type") ? headers.at("content-type")
                                                          : "application/octet-stream",
          .resourceSize = transfer->getContentLength(),
          .readBody = readBody,
          .isVerbatim = true};
}

}  // namespace

StationRelay::StationRelay(StationSettings settings, std::string pathPrefix)
    : origin_(settings.url.origin),
      pathPrefix_(std::move(pathPrefix)),
      servers_(std::move(settings.networkOptions)) {
  ServerSettings server;
  server.origin = origin_;
  server.authorization = std::move(settings.authorization);
  servers_.registerServer(kServerId, std::move(server));
}

std::string StationRelay::getLoopbackTarget(const Url& url) const {
  const size_t authorityIndex = url.href.find("//") + 2;
  return pathPrefix_ + url.href.substr(url.href.find('/', authorityIndex));
}

LoopbackResponse StationRelay::handleRequest(const LoopbackRequest& request) const {
  try {
    return openResponse(request);
  } catch (const std::exception&) {
    return {.status = httpStatus::kBadGateway};
  }
}

void StationRelay::cancelRequests() {
  servers_.unregisterServer(kServerId);
}

LoopbackResponse StationRelay::openResponse(const LoopbackRequest& request) const {
  const HttpRequest stationRequest{
      .method = "GET",
      .url = parseUrl(origin_ + request.target.substr(pathPrefix_.size())),
      .headers = selectHeaders(request.headers, {"range", "icy-metadata"}),
      .body = std::nullopt};
  auto transfer = servers_.openTransfer(kServerId, stationRequest, request.isCancelled);
  const int status = transfer->getStatus();
  if (status != httpStatus::kOk && status != httpStatus::kPartialContent) return {.status = status};

  const std::string bodyStart = readText(*transfer, kSignatureWindowSize);
  const size_t signatureIndex = bodyStart.find(kPlaylistSignature);
  if (signatureIndex == std::string::npos) return relayResponse(std::move(transfer), bodyStart);
  const std::string bodyRest = readText(*transfer, kMaxPlaylistSize);
  if (bodyRest.size() == kMaxPlaylistSize) return {.status = httpStatus::kBadGateway};
  return servePlaylist(bodyStart.substr(signatureIndex) + bodyRest, transfer->getUrl());
}

// A URI on the station's origin leads back here. The player requests any other by itself.
LoopbackResponse StationRelay::servePlaylist(const std::string& playlist,
                                             const Url& playlistUrl) const {
  const std::string body = rewritePlaylistUris(playlist, [&](const std::string& uri) {
    const std::optional<Url> url = resolveUrl(uri, playlistUrl);
    if (!url) return uri;
    return url->origin == origin_ ? getLoopbackTarget(*url) : url->href;
  });
  const auto readBody = [body](int64_t offset, std::span<char> output) {
    return copyBytes(std::span(body).subspan(offset), output);
  };
  return {.status = httpStatus::kOk,
          .contentType = "application/vnd.apple.mpegurl",
          .resourceSize = std::ssize(body),
          .readBody = readBody};
}

}  // namespace linnet
