#include "proxy/MediaProxy.h"

#include <nlohmann/json.hpp>

#include "decoding/Ffmpeg.h"

namespace linnet {
namespace {

using Json = nlohmann::json;

constexpr size_t kReadSize = 64 * 1024;

// The message of a parse error would quote the input, which can contain a password.
Json parseArguments(const std::string& argumentsJson) {
  return Json::parse(argumentsJson, nullptr, /*allow_exceptions=*/false);
}

std::string parseRequestId(const Json& arguments) {
  const auto requestId = arguments.find("requestId");
  const bool isPresent = requestId != arguments.end() && requestId->is_string();
  return isPresent ? requestId->get<std::string>() : "";
}

std::optional<std::string> parseNullableString(const Json& value) {
  if (value.is_null()) return std::nullopt;
  return value.get<std::string>();
}

ServerSettings parseServerSettings(const Json& arguments) {
  ServerSettings settings;
  settings.origin = parseUrl(arguments.at("baseUrl")).origin;
  settings.pinnedFingerprint = parseNullableString(arguments.at("pinnedFingerprint"));
  if (const Json& credentials = arguments.at("credentials"); !credentials.is_null()) {
    settings.credentials = Credentials{credentials.at("username"), credentials.at("password"),
                                       credentials.at("scheme") == "digest"};
  }
  return settings;
}

SourceLocation parseLocation(const Json& location, std::shared_ptr<const RemoteServers> servers) {
  if (location.contains("descriptor")) {
    return std::make_shared<const FileDescriptor>(location.at("descriptor").get<int>());
  }
  if (location.contains("path")) return FilePath{location.at("path").get<std::string>()};
  return RemoteFile{std::move(servers), location.at("serverId"), parseUrl(location.at("url"))};
}

SampleRange parseSampleRange(const Json& range) {
  const Json& end = range.at("end");
  return {.start = range.at("start").get<int64_t>(),
          .end = end.is_null() ? std::nullopt : std::optional(end.get<int64_t>()),
          .sampleRate = range.at("sampleRate").get<int>()};
}

DecodingSettings parseDecodingSettings(const Json& decoding) {
  DecodingSettings settings;
  settings.tagDurationMs = decoding.at("durationMs").get<int64_t>();
  if (decoding.contains("sampleRange")) {
    settings.sampleRange = parseSampleRange(decoding.at("sampleRange"));
  }
  settings.equalizerGainsDb = decoding.value("equalizerGainsDb", EqualizerGains{});
  return settings;
}

SourceSettings parseSourceSettings(const Json& arguments,
                                   std::shared_ptr<const RemoteServers> servers) {
  SourceSettings settings;
  settings.location = parseLocation(arguments.at("location"), std::move(servers));
  settings.extension = arguments.at("extension").get<std::string>();
  if (const Json& decoding = arguments.at("decoding"); !decoding.is_null()) {
    settings.decoding = parseDecodingSettings(decoding);
  }
  return settings;
}

HttpRequest parseHttpRequest(const Json& arguments) {
  return {.method = arguments.at("method"),
          .url = parseUrl(arguments.at("url")),
          .headers = selectHeaders(arguments.at("headers").get<HttpHeaders>(),
                                   {"depth", "content-type", "range", "if-range"}),
          .body = parseNullableString(arguments.at("body"))};
}

Json serializeError(const ProxyError& error) {
  return {{"code", error.code},
          {"message", error.what()},
          {"retryAfter", error.retryAfter},
          {"fingerprint", error.fingerprint ? Json(*error.fingerprint) : Json(nullptr)}};
}

CommandReply buildReply(const char* key, const Json& value, std::string body = {}) {
  constexpr int kNoIndent = -1;
  // A response header can contain bytes that are not UTF-8.
  return {Json{{key, value}}.dump(kNoIndent, ' ', /*ensure_ascii=*/true,
                                  Json::error_handler_t::replace),
          std::move(body)};
}

CommandReply readResponse(HttpTransfer& transfer, size_t maxBodyBytes) {
  std::string body;
  while (body.size() <= maxBodyBytes) {
    char buffer[kReadSize];
    const size_t byteCount = transfer.readBody(buffer);
    if (byteCount == 0) break;
    body.append(buffer, byteCount);
  }
  const bool isTruncated = body.size() > maxBodyBytes;
  if (isTruncated) body.resize(maxBodyBytes);
  const Json response{{"status", transfer.getStatus()},
                      {"headers", transfer.getHeaders()},
                      {"isTruncated", isTruncated},
                      {"finalUrl", transfer.getUrl().href}};
  return buildReply("result", response, std::move(body));
}

}  // namespace

MediaProxy::MediaProxy(NetworkOptions options)
    : networkOptions_(std::move(options)),
      servers_(std::make_shared<RemoteServers>(networkOptions_)) {
  av_log_set_level(AV_LOG_QUIET);
}

MediaProxy::~MediaProxy() {
  for (RunningCommand& command : runningCommands_) command.isCancelled = true;
}

void MediaProxy::runCommand(const std::string& name, const std::string& argumentsJson,
                            std::function<void(CommandReply)> onReply) {
  if (name != "sendRequest" && name != "ensureListening") {
    return onReply(executeCommand(name, argumentsJson, [] { return false; }));
  }
  runningCommands_.remove_if([](const RunningCommand& command) {
    return command.completion.wait_for(std::chrono::seconds(0)) == std::future_status::ready;
  });
  RunningCommand& command = runningCommands_.emplace_back();
  command.requestId = parseRequestId(parseArguments(argumentsJson));
  command.completion = std::async(std::launch::async, [=, this, &command] {
    onReply(executeCommand(name, argumentsJson, [&command] { return command.isCancelled.load(); }));
  });
}

void MediaProxy::cancelRequest(const std::string& requestId) {
  for (RunningCommand& command : runningCommands_) {
    if (command.requestId == requestId) command.isCancelled = true;
  }
}

CommandReply MediaProxy::executeCommand(const std::string& name, const std::string& argumentsJson,
                                        const CancellationCheck& isCancelled) {
  try {
    const Json arguments = parseArguments(argumentsJson);
    if (name == "sendRequest") {
      const auto transfer = servers_->openTransfer(arguments.at("serverId"),
                                                   parseHttpRequest(arguments), isCancelled);
      return readResponse(*transfer, arguments.at("maxBodyBytes"));
    }
    Json result;
    if (name == "registerServer") {
      servers_->registerServer(arguments.at("serverId"), parseServerSettings(arguments));
    } else if (name == "unregisterServer") {
      servers_->unregisterServer(arguments.at("serverId"));
    } else if (name == "cancelRequest") {
      cancelRequest(arguments.at("requestId"));
    } else if (name == "registerSource") {
      result = sources_.registerSource(parseSourceSettings(arguments, servers_));
    } else if (name == "registerStation") {
      result = sources_.registerStation({.url = parseUrl(arguments.at("url")),
                                         .authorization = arguments.at("authorization"),
                                         .networkOptions = networkOptions_});
    } else if (name == "unregisterSource") {
      sources_.unregisterSource(arguments.at("sourceUrl"));
    } else if (name == "getSourceFailure") {
      const auto failure = sources_.getSourceFailure(arguments.at("sourceUrl"));
      if (failure) result = serializeError(*failure);
    } else if (name == "ensureListening") {
      result["wasRestarted"] = sources_.ensureListening();
    } else {
      throw std::invalid_argument("command " + name + " does not exist");
    }
    return buildReply("result", result);
  } catch (const ProxyError& error) {
    return buildReply("error", serializeError(error));
  } catch (const std::exception& error) {
    return buildReply("error", serializeError({errorCode::kProxyUnavailable, error.what()}));
  }
}

}  // namespace linnet
