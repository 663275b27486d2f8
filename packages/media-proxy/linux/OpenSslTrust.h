#pragma once

#include "remote/SystemTrust.h"

namespace linnet {

// Trusts the PEM certificates in `trustAnchors`, or OpenSSL's default store if it is empty.
SystemTrust createOpenSslTrust(const std::string& trustAnchors);

}  // namespace linnet
