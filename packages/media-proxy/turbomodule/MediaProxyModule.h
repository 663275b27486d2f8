#pragma once

#include <LinnetMediaProxySpecJSI.h>

#include <memory>
#include <string>

namespace linnet {
class MediaProxy;
}

// Autolinking expects the class in this namespace.
namespace facebook::react {

class MediaProxyModule : public NativeMediaProxyCxxSpec<MediaProxyModule> {
 public:
  explicit MediaProxyModule(std::shared_ptr<CallInvoker> jsInvoker);
  ~MediaProxyModule() override;

  // Returns a promise.
  jsi::Value runCommand(jsi::Runtime& runtime, std::string name, std::string argumentsJson);

 private:
  std::unique_ptr<linnet::MediaProxy> proxy_;
};

}  // namespace facebook::react
