#pragma once

#include <curl/curl.h>

#include <mutex>
#include <vector>

#include "base/Handle.h"

namespace linnet {

// A multi handle keeps its connections open between transfers, but serves one thread at a time.
using MultiHandle = Handle<CURLM, curl_multi_cleanup>;

// Never makes a caller wait, so a scan and downloads cannot delay a stream.
class ConnectionPool {
 public:
  MultiHandle acquireHandle();
  void releaseHandle(MultiHandle handle);

 private:
  std::mutex mutex_;
  std::vector<MultiHandle> idleHandles_;
};

}  // namespace linnet
