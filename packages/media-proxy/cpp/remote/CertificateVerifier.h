#pragma once

#include <curl/curl.h>
#include <openssl/types.h>

#include <exception>
#include <optional>
#include <string>

#include "remote/SystemTrust.h"

namespace linnet {

struct TrustPolicy {
  std::string host;
  // When set, it replaces both system trust and the host name check.
  std::optional<std::string> pinnedFingerprint;
  SystemTrust isTrustedBySystem;
};

// Checks the certificate during the handshake, so a rejected server receives no request.
class CertificateVerifier {
 public:
  explicit CertificateVerifier(TrustPolicy policy) : policy_(std::move(policy)) {}

  // This object must outlive `transfer`.
  void attachTo(CURL* transfer);
  // Throws a ProxyError with the presented fingerprint if `result` is a certificate failure.
  void throwIfRejected(CURLcode result) const;

 private:
  static CURLcode configureContext(CURL* transfer, void* sslContext, void* verifier);
  static int verifyCertificate(X509_STORE_CTX* storeContext, void* verifier);
  bool isTrusted(X509_STORE_CTX* storeContext);

  TrustPolicy policy_;
  std::optional<std::string> presentedFingerprint_;
  std::exception_ptr callbackError_;
};

}  // namespace linnet
