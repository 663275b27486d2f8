#!/usr/bin/env bash
# Wraps the libraries that vcpkg built for iOS as XCFrameworks in build/frameworks.
# The App Store accepts a dynamic library only inside a framework.
set -euo pipefail
cd "$(dirname "$0")/../build"

readonly DEVICE_TRIPLET=arm64-ios
readonly SIMULATOR_TRIPLET=arm64-ios-simulator
readonly FFMPEG_LIBRARIES=(libavcodec libavfilter libavformat libavutil libswresample)

create_framework() {
  local triplet=$1 library=$2 platform=$3
  local framework="frameworks/$triplet/$library.framework"
  local binary="$framework/$library" plist="$framework/Info.plist"
  mkdir -p "$framework"
  cp -L "$triplet/$triplet/lib/$library.dylib" "$binary"

  install_name_tool -id "@rpath/$library.framework/$library" "$binary"
  for dependency in "${FFMPEG_LIBRARIES[@]}"; do
    for install_name in $(otool -L "$binary" | awk "/$dependency[.0-9]*dylib/ { print \$1 }"); do
      install_name_tool -change "$install_name" "@rpath/$dependency.framework/$dependency" "$binary"
    done
  done

  plutil -create xml1 "$plist"
  plutil -insert CFBundleExecutable -string "$library" "$plist"
  plutil -insert CFBundleIdentifier -string "org.ffmpeg.$library" "$plist"
  plutil -insert CFBundlePackageType -string FMWK "$plist"
  plutil -insert CFBundleShortVersionString -string 1.0 "$plist"
  plutil -insert CFBundleVersion -string 1 "$plist"
  plutil -insert CFBundleSupportedPlatforms -json "[\"$platform\"]" "$plist"
  plutil -insert MinimumOSVersion -string 15.1 "$plist"

  # The App Store requires a reason in the bundle of each binary that calls stat, fstat or lstat.
  if nm -u "$binary" | grep -E '^_[fl]?stat$' >/dev/null; then
    cp ../ios/FFmpegPrivacyInfo.xcprivacy "$framework/PrivacyInfo.xcprivacy"
  fi
}

rm -rf frameworks
for library in "${FFMPEG_LIBRARIES[@]}"; do
  create_framework "$DEVICE_TRIPLET" "$library" iPhoneOS
  create_framework "$SIMULATOR_TRIPLET" "$library" iPhoneSimulator
  xcodebuild -create-xcframework -output "frameworks/$library.xcframework" \
    -framework "frameworks/$DEVICE_TRIPLET/$library.framework" \
    -framework "frameworks/$SIMULATOR_TRIPLET/$library.framework"
done
for library in libcurl libssl libcrypto; do
  xcodebuild -create-xcframework -output "frameworks/$library.xcframework" \
    -library "$DEVICE_TRIPLET/$DEVICE_TRIPLET/lib/$library.a" \
    -library "$SIMULATOR_TRIPLET/$SIMULATOR_TRIPLET/lib/$library.a"
done
