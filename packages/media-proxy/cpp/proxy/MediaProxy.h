#pragma once

#include <functional>
#include <future>
#include <list>
#include <string>

#include "proxy/SourceServer.h"

namespace linnet {

struct CommandReply {
  // {"result": ...} or {"error": {"code", "message", "retryAfter", "fingerprint"}}
  std::string json;
  // The response body of `sendRequest`.
  std::string body;
};

// The entry point for the TurboModule and the Linux executable. Each command is a function of
// TypeScript's `MediaProxy`; src/mediaProxyClient.ts builds the arguments.
class MediaProxy {
 public:
  explicit MediaProxy(NetworkOptions options);
  ~MediaProxy();

  // Call from one thread. A command that waits for the network replies on a thread of its own; the
  // others reply before this function returns, so they apply in order.
  void runCommand(const std::string& name, const std::string& argumentsJson,
                  std::function<void(CommandReply)> onReply);

 private:
  struct RunningCommand {
    // Empty for a command that cannot be cancelled.
    std::string requestId;
    std::atomic_bool isCancelled = false;
    std::future<void> completion;
  };

  CommandReply executeCommand(const std::string& name, const std::string& argumentsJson,
                              const CancellationCheck& isCancelled);
  void cancelRequest(const std::string& requestId);

  const NetworkOptions networkOptions_;
  std::shared_ptr<RemoteServers> servers_;
  SourceServer sources_;
  // Declared last: destroying a future waits for its command, which uses the members above.
  std::list<RunningCommand> runningCommands_;
};

}  // namespace linnet
