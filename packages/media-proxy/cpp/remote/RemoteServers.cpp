#include "remote/RemoteServers.h"

#include <algorithm>

#include "remote/HttpStatus.h"

namespace linnet {
namespace {

constexpr int kMaxRedirects = 5;

bool isRedirect(const HttpTransfer& transfer) {
  return std::ranges::count(httpStatus::kRedirects, transfer.getStatus()) > 0 &&
         transfer.getHeaders().contains("location");
}

bool isRedirectAllowed(const HttpRequest& request, const Url& target,
                       const ServerSettings& server) {
  if (request.method == "PROPFIND") return target.origin == server.origin;
  return target.isHttps || !request.url.isHttps;
}

}  // namespace

RemoteServers::RemoteServers(NetworkOptions options) : options_(std::move(options)) {
  static const CURLcode initResult = curl_global_init(CURL_GLOBAL_DEFAULT);
  if (initResult != CURLE_OK) throw std::runtime_error(curl_easy_strerror(initResult));
}

void RemoteServers::registerServer(const std::string& serverId, ServerSettings settings) {
  const std::lock_guard lock(mutex_);
  Server& server = serversById_[serverId];
  // A pooled connection was verified with the previous pin, or belongs to the previous network.
  server.pool = std::make_shared<ConnectionPool>();
  server.settings = std::move(settings);
}

void RemoteServers::unregisterServer(const std::string& serverId) {
  const std::lock_guard lock(mutex_);
  if (const auto entry = serversById_.extract(serverId)) *entry.mapped().isUnregistered = true;
}

bool RemoteServers::isRegistered(const std::string& serverId) const {
  const std::lock_guard lock(mutex_);
  return serversById_.contains(serverId);
}

bool RemoteServers::isOwnOrigin(const std::string& serverId, const Url& url) const {
  return getServer(serverId).settings.origin == url.origin;
}

std::unique_ptr<HttpTransfer> RemoteServers::openTransfer(
    const std::string& serverId, HttpRequest request, const CancellationCheck& isCancelled) const {
  const Server server = getServer(serverId);
  if (request.url.origin != server.settings.origin) {
    throw ProxyError(errorCode::kServerUnreachable, "the server has another address now");
  }
  for (int redirectCount = 0; redirectCount <= kMaxRedirects; redirectCount++) {
    auto transfer = sendOnce(server, request, isCancelled);
    if (!isRedirect(*transfer)) return transfer;
    const auto target = resolveUrl(transfer->getHeaders().at("location"), request.url);
    if (!target || !isRedirectAllowed(request, *target, server.settings)) {
      throw ProxyError(errorCode::kRedirectRefused,
                       "the " + request.method + " redirect is not allowed");
    }
    request.url = *target;
  }
  throw ProxyError(errorCode::kTooManyRedirects,
                   "more than " + std::to_string(kMaxRedirects) + " redirects");
}

RemoteServers::Server RemoteServers::getServer(const std::string& serverId) const {
  const std::lock_guard lock(mutex_);
  const auto entry = serversById_.find(serverId);
  if (entry == serversById_.end()) {
    throw ProxyError(errorCode::kProxyUnavailable, "server " + serverId + " is not registered");
  }
  return entry->second;
}

std::unique_ptr<HttpTransfer> RemoteServers::sendOnce(const Server& server, HttpRequest request,
                                                      const CancellationCheck& isCancelled) const {
  const bool isServerOrigin = request.url.origin == server.settings.origin;
  const ServerSettings settings = isServerOrigin ? server.settings : ServerSettings{};
  if (settings.authorization) request.headers["authorization"] = *settings.authorization;
  const auto isUnregistered = server.isUnregistered;
  TransferOptions options{
      .credentials = settings.credentials,
      .trustPolicy = {request.url.host, settings.pinnedFingerprint, options_.isTrustedBySystem},
      .timeout = options_.timeout,
      .isCancelled = [isUnregistered, isCancelled] { return *isUnregistered || isCancelled(); },
      .pool = server.pool};
  auto transfer = std::make_unique<HttpTransfer>(request, std::move(options));
  try {
    transfer->waitForHeaders();
  } catch (const ProxyError& error) {
    if (isServerOrigin || !error.fingerprint) throw;
    // Another origin's fingerprint must never be offered as this server's.
    throw ProxyError(errorCode::kRedirectRefused, "the redirect target is not trusted");
  }
  return transfer;
}

}  // namespace linnet
