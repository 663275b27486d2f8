#pragma once

namespace linnet::httpStatus {

inline constexpr int kOk = 200;
inline constexpr int kPartialContent = 206;
inline constexpr int kRedirects[] = {301, 302, 303, 307, 308};
inline constexpr int kUnauthorized = 401;
inline constexpr int kForbidden = 403;
inline constexpr int kNotFound = 404;
inline constexpr int kGone = 410;
inline constexpr int kRangeNotSatisfiable = 416;
inline constexpr int kBadGateway = 502;
inline constexpr int kTransientFailures[] = {408, 429, 502, 503, 504};

}  // namespace linnet::httpStatus
