#include "OpenSslTrust.h"

#include <openssl/pem.h>
#include <openssl/x509v3.h>

#include "base/Handle.h"

namespace linnet {
namespace {

void freeCertificates(STACK_OF(X509) * certificates) {
  sk_X509_pop_free(certificates, X509_free);
}

void addTrustAnchors(X509_STORE* store, const std::string& pem) {
  const Handle<BIO, BIO_free> input(checkAllocation(BIO_new_mem_buf(pem.data(), pem.size())));
  while (const Handle<X509, X509_free> anchor{
      PEM_read_bio_X509(input.get(), nullptr, nullptr, nullptr)}) {
    X509_STORE_add_cert(store, anchor.get());
  }
}

bool isChainTrusted(X509_STORE* store, const CertificateChain& chain) {
  const Handle<STACK_OF(X509), freeCertificates> certificates(checkAllocation(sk_X509_new_null()));
  for (const auto& der : chain) {
    const unsigned char* input = der.data();
    sk_X509_push(certificates.get(), checkAllocation(d2i_X509(nullptr, &input, der.size())));
  }
  const Handle<X509_STORE_CTX, X509_STORE_CTX_free> context(checkAllocation(X509_STORE_CTX_new()));
  X509* leaf = sk_X509_value(certificates.get(), 0);
  return X509_STORE_CTX_init(context.get(), store, leaf, certificates.get()) == 1 &&
         X509_STORE_CTX_set_purpose(context.get(), X509_PURPOSE_SSL_SERVER) == 1 &&
         X509_verify_cert(context.get()) == 1;
}

}  // namespace

SystemTrust createOpenSslTrust(const std::string& trustAnchors) {
  const std::shared_ptr<X509_STORE> store(checkAllocation(X509_STORE_new()), X509_STORE_free);
  if (trustAnchors.empty()) {
    // The directory is read on demand; parsing the default bundle would delay every start.
    X509_STORE_load_path(store.get(), X509_get_default_cert_dir());
  } else {
    addTrustAnchors(store.get(), trustAnchors);
  }
  return [store](const CertificateChain& chain, const std::string&) {
    return isChainTrusted(store.get(), chain);
  };
}

}  // namespace linnet
