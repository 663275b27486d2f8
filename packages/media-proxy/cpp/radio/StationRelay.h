#pragma once

#include "proxy/LoopbackListener.h"
#include "remote/RemoteServers.h"

namespace linnet {

struct StationSettings {
  Url url;
  // The value of the Authorization header for the origin of `url`.
  std::string authorization;
  NetworkOptions networkOptions;
};

// Serves the origin of a station under `pathPrefix` and adds its password to each request, so the
// OS player never has the password. Thread-safe.
class StationRelay {
 public:
  // `pathPrefix` has no trailing slash.
  StationRelay(StationSettings settings, std::string pathPrefix);

  // Returns the loopback path and query of `url`, which is on the station's origin.
  std::string getLoopbackTarget(const Url& url) const;
  LoopbackResponse handleRequest(const LoopbackRequest& request) const;
  void cancelRequests();

 private:
  LoopbackResponse openResponse(const LoopbackRequest& request) const;
  LoopbackResponse servePlaylist(const std::string& playlist, const Url& playlistUrl) const;

  const std::string origin_;
  const std::string pathPrefix_;
  RemoteServers servers_;
};

}  // namespace linnet
