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

  LoopbackResponse handleRequest(const LoopbackRequest& request) {
    // Any app on the phone can connect, so the comparison takes constant time.
    const bool hasToken =
        request.path.size() >= pathPrefix.size() &&
        CRYPTO_memcmp(request.path.data(), pathPrefix.data(), pathPrefix.size()) == 0;
    if (!hasToken) return {.status = httpStatus::kForbidden};
    const auto source = findSource(request.path);
    if (!source) return {.status = httpStatus::kNotFound};
    return source->handleRequest(request);
  }

  const std::string pathPrefix = "/" + generateToken() + "/";
  std::mutex mutex;
  std::map<std::string, std::shared_ptr<RegisteredSource>> sourcesByPath;
};

SourceServer::SourceServer() : routes_(std::make_shared<Routes>()) {}

std::string SourceServer::registerSource(SourceSettings settings) {
  const auto source = std::make_shared<RegisteredSource>(std::move(settings));
  // This runs on the JavaScript thread, and `ensureListening` holds the mutex for a whole probe.
  if (port_ == 0) {
    const std::lock_guard listenerLock(listenerMutex_);
    if (!listener_) startListener();
  }
  // AVPlayer needs the extension.
  const std::string path = routes_->pathPrefix + "sources/" + std::to_string(++sourceCount_) + "." +
                           source->getServedExtension();
  const std::lock_guard routesLock(routes_->mutex);
  routes_->sourcesByPath[path] = source;
  return std::string("http://") + kLoopbackHost + ":" + std::to_string(port_) + path;
}

void SourceServer::unregisterSource(const std::string& sourceUrl) {
  const std::lock_guard lock(routes_->mutex);
  const auto entry = routes_->sourcesByPath.extract(routes_->getPath(sourceUrl));
  if (entry) entry.mapped()->cancelRequests();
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

void SourceServer::startListener() {
  listener_.emplace(port_, std::bind_front(&Routes::handleRequest, routes_));
  port_ = listener_->getPort();
}

}  // namespace linnet
