set(VCPKG_BUILD_TYPE release)
set(VCPKG_CRT_LINKAGE dynamic)

# The LGPL requires that a user can replace FFmpeg.
if(PORT STREQUAL "ffmpeg")
  set(VCPKG_LIBRARY_LINKAGE dynamic)
else()
  set(VCPKG_LIBRARY_LINKAGE static)
endif()
