#include "proxy/SourceServer.h"

#include <openssl/crypto.h>
#include <openssl/rand.h>

#include <array>

#include "base/Hex.h"
#include "remote/HttpStatus.h"

namespace linnet {
namespace {

constexpr int kTokenSize = 16;

std::string generateToken() {
  std::array<unsigned char, kTokenSize> bytes{};
  if (RAND_bytes(bytes.data(), kTokenSize) != 1) throw std::runtime_error("RAND_bytes failed");
  return encodeHex(bytes);
}

}  // namespace

struct SourceServer::Routes {
  std::string getPath(const std::string& sourceUrl) const {
    return sourceUrl.substr(std::min(sourceUrl.find(pathPrefix), sourceUrl.size()));
  }

  std::shared_ptr<RegisteredSource> findSource(const std::string& path) {
    const std::lock_guard lock(mutex);
    const auto entry = sourcesByPath.find(path);
    return entry == sourcesByPath.end() ? nullptr : entry->second;
  }

  // Returns "/TOKEN/stations/7" for "/TOKEN/stations/7/hls/live.m3u8?id=1".
  std::string getStationPrefix(const std::string& target) const {
    return target.substr(0, target.find('/', stationsPath.size()));
  }

  std::shared_ptr<StationRelay> findStation(const std::string& target) {
    const std::lock_guard lock(mutex);
    const auto entry = stationsByPrefix.find(getStationPrefix(target));
    return entry == stationsByPrefix.end() ? nullptr : entry->second;
  }

  LoopbackResponse handleRequest(const LoopbackRequest& request) {
    // Any app on the phone can connect, so the comparison takes constant time.
    const bool hasToken =
        request.path.size() >= pathPrefix.size() &&
        CRYPTO_memcmp(request.path.data(), pathPrefix.data(), pathPrefix.size()) == 0;
    if (!hasToken) return {.status = httpStatus::kForbidden};
    if (const auto station = findStation(request.target)) return station->handleRequest(request);
    const auto source = findSource(request.path);
    if (!source) return {.status = httpStatus::kNotFound};
    return source->handleRequest(request);
  }

  const std::string pathPrefix = "/" + generateToken() + "/";
  const std::string stationsPath = pathPrefix + "stations/";
  std::mutex mutex;
  std::map<std::string, std::shared_ptr<StationRelay>> stationsByPrefix;
  std::map<std::string, std::shared_ptr<RegisteredSource>> sourcesByPath;
};

SourceServer::SourceServer() : routes_(std::make_shared<Routes>()) {}

std::string SourceServer::registerSource(SourceSettings settings) {
  const auto source = std::make_shared<RegisteredSource>(std::move(settings));
  const std::string origin = startListenerOnce();
  // AVPlayer needs the extension.
  const std::string path = routes_->pathPrefix + "sources/" + std::to_string(++sourceCount_) + "." +
                           source->getServedExtension();
  const std::lock_guard routesLock(routes_->mutex);
  routes_->sourcesByPath[path] = source;
  return origin + path;
}

std::string SourceServer::registerStation(const StationSettings& settings) {
  const std::string origin = startListenerOnce();
  const std::string prefix = routes_->stationsPath + std::to_string(++sourceCount_);
  const auto station = std::make_shared<StationRelay>(settings, prefix);
  const std::lock_guard routesLock(routes_->mutex);
  routes_->stationsByPrefix[prefix] = station;
  return origin + station->getLoopbackTarget(settings.url);
}

void SourceServer::unregisterSource(const std::string& sourceUrl) {
  const std::lock_guard lock(routes_->mutex);
  const std::string path = routes_->getPath(sourceUrl);
  const auto source = routes_->sourcesByPath.extract(path);
  if (source) source.mapped()->cancelRequests();
  const auto station = routes_->stationsByPrefix.extract(routes_->getStationPrefix(path));
  if (station) station.mapped()->cancelRequests();
}

std::optional<ProxyError> SourceServer::getSourceFailure(const std::string& sourceUrl) const {
  const auto source = routes_->findSource(routes_->getPath(sourceUrl));
  return source ? source->getFailure() : std::nullopt;
}

bool SourceServer::ensureListening() {
  const std::lock_guard lock(listenerMutex_);
  const bool wasStarted = port_ != 0;
  if (!wasStarted || (listener_ && listener_->isAccepting())) return false;
  startListener();
  return true;
}

// Returns the listener's origin.
std::string SourceServer::startListenerOnce() {
  // This runs on the JavaScript thread, and `ensureListening` holds the mutex for a whole probe.
  if (port_ == 0) {
    const std::lock_guard listenerLock(listenerMutex_);
    if (!listener_) startListener();
  }
  return std::string("http://") + kLoopbackHost + ":" + std::to_string(port_);
}

void SourceServer::startListener() {
  listener_.emplace(port_, std::bind_front(&Routes::handleRequest, routes_));
  port_ = listener_->getPort();
}

}  // namespace linnet
