#pragma once

#include <atomic>
#include <map>
#include <mutex>

#include "remote/HttpTransfer.h"

namespace linnet {

struct ServerSettings {
  // The other members apply only to this origin.
  std::string origin;
  std::optional<Credentials> credentials;
  // A complete Authorization header value, in place of `credentials`.
  std::optional<std::string> authorization;
  std::optional<std::string> pinnedFingerprint;
};

struct NetworkOptions {
  SystemTrust isTrustedBySystem;
  std::chrono::milliseconds timeout = std::chrono::seconds(15);
};

// The registered servers, and the redirect and credential rules for their requests. Thread-safe.
class RemoteServers {
 public:
  explicit RemoteServers(NetworkOptions options);

  std::chrono::milliseconds getTimeout() const { return options_.timeout; }
  void registerServer(const std::string& serverId, ServerSettings settings);
  void unregisterServer(const std::string& serverId);
  bool isRegistered(const std::string& serverId) const;
  bool isOwnOrigin(const std::string& serverId, const Url& url) const;
  // Follows redirects, and returns when the final response's headers have arrived.
  std::unique_ptr<HttpTransfer> openTransfer(const std::string& serverId, HttpRequest request,
                                             const CancellationCheck& isCancelled) const;

 private:
  struct Server {
    ServerSettings settings;
    std::shared_ptr<ConnectionPool> pool;
    std::shared_ptr<std::atomic_bool> isUnregistered = std::make_shared<std::atomic_bool>(false);
  };

  Server getServer(const std::string& serverId) const;
  std::unique_ptr<HttpTransfer> sendOnce(const Server& server, HttpRequest request,
                                         const CancellationCheck& isCancelled) const;

  const NetworkOptions options_;
  mutable std::mutex mutex_;
  std::map<std::string, Server> serversById_;
};

}  // namespace linnet
