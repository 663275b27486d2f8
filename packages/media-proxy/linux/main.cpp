// Usage: linnet-media-proxy [--timeout-ms NUMBER] [--trust-anchors PEM]
//
// Reads one command a line from standard input, and exits when that closes.
//   Command: ID <tab> NAME <tab> ARGUMENTS_JSON
//   Reply:   ID <tab> REPLY_JSON <tab> BODY_BASE64

#include <openssl/evp.h>
#include <sys/socket.h>

#include <csignal>
#include <filesystem>
#include <iostream>

#include "OpenSslTrust.h"
#include "proxy/MediaProxy.h"

namespace {

linnet::NetworkOptions parseOptions(std::span<char*> arguments) {
  linnet::NetworkOptions options;
  std::string trustAnchors;
  for (size_t index = 1; index + 1 < arguments.size(); index += 2) {
    const std::string name = arguments[index], value = arguments[index + 1];
    if (name == "--timeout-ms") options.timeout = std::chrono::milliseconds(std::stoi(value));
    if (name == "--trust-anchors") trustAnchors = value;
  }
  options.isTrustedBySystem = linnet::createOpenSslTrust(trustAnchors);
  return options;
}

std::string encodeBase64(const std::string& bytes) {
  std::string text(EVP_ENCODE_LENGTH(bytes.size()), '\0');
  text.resize(EVP_EncodeBlock(reinterpret_cast<unsigned char*>(text.data()),
                              reinterpret_cast<const unsigned char*>(bytes.data()), bytes.size()));
  return text;
}

void writeReply(const std::string& commandId, const linnet::CommandReply& reply) {
  static std::mutex outputMutex;
  const std::string body = encodeBase64(reply.body);
  const std::lock_guard lock(outputMutex);
  std::cout << commandId << '\t' << reply.json << '\t' << body << std::endl;
}

// Makes `accept` fail, as iOS does when it reclaims the sockets of a suspended app.
void simulateSuspension() {
  for (const auto& entry : std::filesystem::directory_iterator("/proc/self/fd")) {
    const int descriptor = std::stoi(entry.path().filename());
    int isListening = 0;
    socklen_t size = sizeof(isListening);
    getsockopt(descriptor, SOL_SOCKET, SO_ACCEPTCONN, &isListening, &size);
    if (isListening) shutdown(descriptor, SHUT_RDWR);
  }
}

}  // namespace

int main(int argumentCount, char** arguments) {
  std::signal(SIGPIPE, SIG_IGN);
  // Reading would otherwise flush std::cout without holding its mutex.
  std::cin.tie(nullptr);
  linnet::MediaProxy proxy(parseOptions(std::span(arguments, argumentCount)));
  std::string commandId, name, argumentsJson;
  while (std::cin >> commandId >> name && std::getline(std::cin, argumentsJson)) {
    if (name == "simulateSuspension") {
      simulateSuspension();
      writeReply(commandId, {});
    } else {
      proxy.runCommand(name, argumentsJson, std::bind_front(writeReply, commandId));
    }
  }
}
