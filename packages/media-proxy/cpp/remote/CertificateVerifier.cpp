#include "remote/CertificateVerifier.h"

#include <openssl/sha.h>
#include <openssl/ssl.h>

#include <array>

#include "base/Hex.h"
#include "base/ProxyError.h"
#include "remote/CurlOptions.h"

namespace linnet {
namespace {

std::string computeFingerprint(X509* certificate) {
  std::array<unsigned char, SHA256_DIGEST_LENGTH> digest{};
  if (!X509_digest(certificate, EVP_sha256(), digest.data(), nullptr)) {
    throw std::runtime_error("X509_digest failed");
  }
  return encodeHex(digest);
}

CertificateChain encodeChain(X509_STORE_CTX* storeContext) {
  CertificateChain chain;
  // In a TLS handshake, the untrusted stack is the whole presented chain.
  const auto* certificates = X509_STORE_CTX_get0_untrusted(storeContext);
  for (int index = 0; index < sk_X509_num(certificates); index++) {
    X509* certificate = sk_X509_value(certificates, index);
    unsigned char* output = chain.emplace_back(i2d_X509(certificate, nullptr)).data();
    i2d_X509(certificate, &output);
  }
  return chain;
}

}  // namespace

void CertificateVerifier::attachTo(CURL* transfer) {
  constexpr long kVerifyHostName = 2;
  setCurlOption(transfer, CURLOPT_SSL_VERIFYPEER, 1L);
  setCurlOption(transfer, CURLOPT_SSL_VERIFYHOST, policy_.pinnedFingerprint ? 0L : kVerifyHostName);
  setCurlOption(transfer, CURLOPT_SSL_CTX_FUNCTION, &configureContext);
  setCurlOption(transfer, CURLOPT_SSL_CTX_DATA, this);
  // verifyCertificate replaces libcurl's own trust store.
  setCurlOption<const char*>(transfer, CURLOPT_CAINFO, nullptr);
  setCurlOption<const char*>(transfer, CURLOPT_CAPATH, nullptr);
  // A resumed session skips verifyCertificate, and would hide a replaced certificate.
  setCurlOption(transfer, CURLOPT_SSL_SESSIONID_CACHE, 0L);
}

void CertificateVerifier::throwIfRejected(CURLcode result) const {
  if (callbackError_) std::rethrow_exception(callbackError_);
  if (result != CURLE_PEER_FAILED_VERIFICATION || !presentedFingerprint_) return;
  throw ProxyError(
      policy_.pinnedFingerprint ? errorCode::kCertificateChanged : errorCode::kCertificateUntrusted,
      "certificate " + *presentedFingerprint_ + " is not trusted", presentedFingerprint_);
}

CURLcode CertificateVerifier::configureContext(CURL*, void* sslContext, void* verifier) {
  auto* context = static_cast<SSL_CTX*>(sslContext);
  SSL_CTX_set_cert_verify_callback(context, verifyCertificate, verifier);
  // A pooled connection outlives `verifier`, so it must never start a second handshake.
  SSL_CTX_set_options(context, SSL_OP_NO_RENEGOTIATION);
  return CURLE_OK;
}

int CertificateVerifier::verifyCertificate(X509_STORE_CTX* storeContext, void* verifier) {
  auto* self = static_cast<CertificateVerifier*>(verifier);
  try {
    if (self->isTrusted(storeContext)) return 1;
  } catch (...) {
    // An exception must not unwind through OpenSSL.
    self->callbackError_ = std::current_exception();
  }
  X509_STORE_CTX_set_error(storeContext, X509_V_ERR_CERT_REJECTED);
  return 0;
}

bool CertificateVerifier::isTrusted(X509_STORE_CTX* storeContext) {
  presentedFingerprint_ = computeFingerprint(X509_STORE_CTX_get0_cert(storeContext));
  if (policy_.pinnedFingerprint) return presentedFingerprint_ == policy_.pinnedFingerprint;
  return policy_.isTrustedBySystem(encodeChain(storeContext), policy_.host);
}

}  // namespace linnet
