#include "proxy/LoopbackListener.h"

// The default of 5 delays simultaneous connections by a TCP retransmission.
#define CPPHTTPLIB_LISTEN_BACKLOG 64
#include <httplib.h>

#include <atomic>
#include <chrono>
#include <thread>

#include "remote/HttpStatus.h"

namespace linnet {
namespace {

using namespace std::chrono_literals;

// Each open connection occupies a thread.
constexpr size_t kThreadCount = 32;
constexpr size_t kWriteSize = 64 * 1024;
// A paused player stops reading but keeps its connection.
constexpr auto kWriteTimeout = 24h;
constexpr auto kProbeTimeout = 2s;
constexpr auto kShutdownTimeout = 500ms;

// cpp-httplib's default is SO_REUSEPORT, which would let another process share the port.
void setSocketOptions(int socket) {
  const int isEnabled = 1;
  setsockopt(socket, SOL_SOCKET, SO_REUSEADDR, &isEnabled, sizeof(isEnabled));
}

void setBody(const LoopbackResponse& source, httplib::Response& response) {
  const bool isChunked = !source.resourceSize;
  const auto writeBody = [readBody = source.readBody, isChunked](size_t offset, size_t maxSize,
                                                                 httplib::DataSink& sink) {
    char buffer[kWriteSize];
    const auto byteCount = readBody(offset, std::span(buffer, std::min(maxSize, kWriteSize)));
    if (!byteCount) return false;
    if (*byteCount > 0) return sink.write(buffer, *byteCount);
    if (isChunked) sink.done();
    return isChunked;
  };
  if (isChunked) {
    response.set_chunked_content_provider(source.contentType,
                                          [writeBody](size_t offset, httplib::DataSink& sink) {
                                            return writeBody(offset, kWriteSize, sink);
                                          });
  } else {
    response.set_content_provider(*source.resourceSize, source.contentType, writeBody);
  }
}

void sendResponse(const LoopbackResponse& source, const httplib::Request& request,
                  httplib::Response& response) {
  response.status = source.status;
  // cpp-httplib cuts even a 200 body to the requested range, as after a failed If-Range.
  if (source.status != httpStatus::kPartialContent || source.isVerbatim) {
    const_cast<httplib::Request&>(request).ranges.clear();
  }
  for (const auto& [name, value] : source.headers) response.set_header(name, value);
  if (!source.readBody) return;
  if (!source.isVerbatim) response.set_header("Accept-Ranges", "bytes");
  setBody(source, response);
}

}  // namespace

struct LoopbackListener::State {
  httplib::Server server;
  std::atomic_bool isStopping = false;
  std::atomic_bool isSocketClosed = false;
};

LoopbackListener::LoopbackListener(int preferredPort, RequestHandler handleRequest)
    : state_(std::make_shared<State>()) {
  State* state = state_.get();
  httplib::Server& server = state->server;
  server.new_task_queue = [] { return new httplib::ThreadPool(kThreadCount); };
  server.set_socket_options(setSocketOptions);
  server.set_tcp_nodelay(true);
  server.set_write_timeout(kWriteTimeout);
  server.set_error_logger([state](const httplib::Error& error, const httplib::Request* request) {
    // cpp-httplib reports this after `accept` fails and it has closed the listening socket.
    if (error == httplib::Error::Connection && !request) state->isSocketClosed = true;
  });
  // A route pattern would run std::regex, which recurses once for each character of the path.
  server.set_pre_routing_handler(
      [state, handleRequest](const httplib::Request& request, httplib::Response& response) {
        const auto isCancelled = [state, isDisconnected = request.is_connection_closed] {
          return state->isStopping || isDisconnected();
        };
        const HttpHeaders headers =
            selectHeaders(request.headers, {"range", "if-range", "icy-metadata"});
        sendResponse(handleRequest({request.path, request.target, headers, isCancelled}), request,
                     response);
        return httplib::Server::HandlerResponse::Handled;
      });

  if (preferredPort != 0 && server.bind_to_port(kLoopbackHost, preferredPort)) {
    port_ = preferredPort;
  } else {
    // After a failed bind, cpp-httplib refuses another until `stop` is called.
    server.stop();
    port_ = server.bind_to_any_port(kLoopbackHost);
  }
  if (port_ < 0) throw std::runtime_error("no loopback port is available");

  std::packaged_task<void()> listen([state = state_] { state->server.listen_after_bind(); });
  threadExit_ = listen.get_future();
  std::thread(std::move(listen)).detach();
  server.wait_until_ready();
}

LoopbackListener::~LoopbackListener() {
  state_->isStopping = true;
  // `stop` would close the descriptor a second time, when it may belong to another file.
  if (!state_->isSocketClosed) state_->server.stop();
  // A write to a paused player cannot be interrupted. It ends when the player reads or disconnects.
  threadExit_.wait_for(kShutdownTimeout);
}

bool LoopbackListener::isAccepting() const {
  httplib::Client client(kLoopbackHost, port_);
  client.set_connection_timeout(kProbeTimeout);
  client.set_read_timeout(kProbeTimeout);
  return !state_->isSocketClosed && client.Get("/");
}

}  // namespace linnet
