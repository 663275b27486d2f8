#pragma once

#include <atomic>

#include "proxy/RegisteredSource.h"

namespace linnet {

// Serves each registered source at http://127.0.0.1:PORT/TOKEN/sources/ID.EXTENSION. Thread-safe.
class SourceServer {
 public:
  SourceServer();

  // Starts the listener on first use, and returns the source's URL.
  std::string registerSource(SourceSettings settings);
  void unregisterSource(const std::string& sourceUrl);
  std::optional<ProxyError> getSourceFailure(const std::string& sourceUrl) const;
  // Returns true if the listener had to be restarted.
  bool ensureListening();

 private:
  struct Routes;

  void startListener();

  std::shared_ptr<Routes> routes_;
  std::mutex listenerMutex_;
  std::optional<LoopbackListener> listener_;
  // 0 until the first start.
  std::atomic<int> port_ = 0;
  std::atomic<int64_t> sourceCount_ = 0;
};

}  // namespace linnet
