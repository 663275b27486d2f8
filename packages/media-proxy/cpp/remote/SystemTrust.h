#pragma once

#include <functional>
#include <string>
#include <vector>

namespace linnet {

// DER certificates as the server presented them, the leaf first.
using CertificateChain = std::vector<std::vector<unsigned char>>;

// Tells whether the OS trusts `chain` for a TLS server. It is called on several threads. libcurl
// compares the leaf with the host name.
using SystemTrust = std::function<bool(const CertificateChain& chain, const std::string& host)>;

// android/ and ios/ each define this function.
bool isTrustedByPhone(const CertificateChain& chain, const std::string& host);

}  // namespace linnet
