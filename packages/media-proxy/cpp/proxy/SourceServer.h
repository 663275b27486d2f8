#pragma once

#include <atomic>

#include "proxy/RegisteredSource.h"
#include "radio/StationRelay.h"

namespace linnet {

// Serves each registered source at http://127.0.0.1:PORT/TOKEN/sources/ID.EXTENSION, and each
// station under /TOKEN/stations/ID/. Thread-safe.
class SourceServer {
 public:
  SourceServer();

  // Each starts the listener on first use, and returns the URL for the player.
  std::string registerSource(SourceSettings settings);
  std::string registerStation(const StationSettings& settings);
  // `sourceUrl` is the URL of a source or of a station.
  void unregisterSource(const std::string& sourceUrl);
  std::optional<ProxyError> getSourceFailure(const std::string& sourceUrl) const;
  // Returns true if the listener had to be restarted.
  bool ensureListening();

 private:
  struct Routes;

  std::string startListenerOnce();
  void startListener();

  std::shared_ptr<Routes> routes_;
  std::mutex listenerMutex_;
  std::optional<LoopbackListener> listener_;
  // 0 until the first start.
  std::atomic<int> port_ = 0;
  std::atomic<int64_t> sourceCount_ = 0;
};

}  // namespace linnet
