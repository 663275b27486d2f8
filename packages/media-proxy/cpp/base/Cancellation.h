#pragma once

#include <functional>

#include "base/ProxyError.h"

namespace linnet {

// Blocking operations poll this function, and throw once it returns true.
using CancellationCheck = std::function<bool()>;

inline void throwIfCancelled(const CancellationCheck& isCancelled) {
  if (isCancelled()) throw ProxyError(errorCode::kProxyUnavailable, "the transfer was cancelled");
}

}  // namespace linnet
