#include "remote/ConnectionPool.h"

namespace linnet {
namespace {

// Twenty scan requests, three downloads, and the current and next track.
constexpr size_t kMaxIdleHandles = 25;

}  // namespace

MultiHandle ConnectionPool::acquireHandle() {
  const std::lock_guard lock(mutex_);
  if (idleHandles_.empty()) return MultiHandle(checkAllocation(curl_multi_init()));
  MultiHandle handle = std::move(idleHandles_.back());
  idleHandles_.pop_back();
  return handle;
}

void ConnectionPool::releaseHandle(MultiHandle handle) {
  const std::lock_guard lock(mutex_);
  if (idleHandles_.size() < kMaxIdleHandles) idleHandles_.push_back(std::move(handle));
}

}  // namespace linnet
