#include "MediaProxyModule.h"

#include <algorithm>

#include "proxy/MediaProxy.h"

namespace facebook::react {

template <>
struct Bridging<linnet::CommandReply> {
  static jsi::Object toJs(jsi::Runtime& runtime, const linnet::CommandReply& reply) {
    // The garbage collector accounts for the size of a buffer that JavaScript allocates.
    jsi::ArrayBuffer body = runtime.global()
                                .getPropertyAsFunction(runtime, "ArrayBuffer")
                                .callAsConstructor(runtime, static_cast<double>(reply.body.size()))
                                .asObject(runtime)
                                .getArrayBuffer(runtime);
    std::ranges::copy(reply.body, body.data(runtime));
    jsi::Object result(runtime);
    result.setProperty(runtime, "json", jsi::String::createFromUtf8(runtime, reply.json));
    result.setProperty(runtime, "body", std::move(body));
    return result;
  }
};

MediaProxyModule::MediaProxyModule(std::shared_ptr<CallInvoker> jsInvoker)
    : NativeMediaProxyCxxSpec(std::move(jsInvoker)),
      proxy_(std::make_unique<linnet::MediaProxy>(
          linnet::NetworkOptions{.isTrustedBySystem = linnet::isTrustedByPhone})) {}

MediaProxyModule::~MediaProxyModule() = default;

jsi::Value MediaProxyModule::runCommand(jsi::Runtime& runtime, std::string name,
                                        std::string argumentsJson) {
  AsyncPromise<linnet::CommandReply> promise(runtime, jsInvoker_);
  proxy_->runCommand(name, argumentsJson, [promise](linnet::CommandReply reply) mutable {
    promise.resolve(std::move(reply));
  });
  return promise.get(runtime);
}

}  // namespace facebook::react
