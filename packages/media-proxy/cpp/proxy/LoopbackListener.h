#pragma once

#include <cstdint>
#include <future>
#include <memory>
#include <optional>
#include <span>

#include "base/Cancellation.h"
#include "remote/HttpHeaders.h"

namespace linnet {

inline constexpr char kLoopbackHost[] = "127.0.0.1";

struct LoopbackRequest {
  std::string path;
  // The path and the query, not percent-decoded.
  std::string target;
  // Only Range, If-Range and Icy-MetaData.
  HttpHeaders headers;
  CancellationCheck isCancelled;
};

// Returns 0 at the end of the resource, and nothing to drop the connection. It must not throw.
using BodyReader = std::function<std::optional<size_t>(int64_t offset, std::span<char> output)>;

struct LoopbackResponse {
  // For 206, the listener selects the requested range from the resource.
  int status = 0;
  HttpHeaders headers = {};
  std::string contentType = {};
  // The size of the whole resource. Without it, the body is chunked.
  std::optional<int64_t> resourceSize = {};
  BodyReader readBody = {};
  // The server has already answered Range: `resourceSize` is the size of this body, all of which is
  // sent, and `headers` has any Content-Range and Accept-Ranges.
  bool isVerbatim = false;
};

// Called on several threads. It must not throw.
using RequestHandler = std::function<LoopbackResponse(const LoopbackRequest&)>;

// A read-only HTTP server on 127.0.0.1.
class LoopbackListener {
 public:
  // Chooses a free port if `preferredPort` is 0 or in use. `handleRequest` must own what it uses,
  // because the connection of a paused player can outlive this object.
  LoopbackListener(int preferredPort, RequestHandler handleRequest);
  ~LoopbackListener();

  int getPort() const { return port_; }
  bool isAccepting() const;

 private:
  struct State;

  std::shared_ptr<State> state_;
  std::future<void> threadExit_;
  int port_ = 0;
};

}  // namespace linnet
