# vcpkg hashes only the triplet file itself, and would reuse cached libraries after an edit here.
list(APPEND VCPKG_HASH_ADDITIONAL_FILES ${CMAKE_CURRENT_LIST_FILE})

set(VCPKG_BUILD_TYPE release)
set(VCPKG_CRT_LINKAGE dynamic)

# The LGPL requires that a user can replace FFmpeg.
if(PORT STREQUAL "ffmpeg")
  set(VCPKG_LIBRARY_LINKAGE dynamic)
else()
  set(VCPKG_LIBRARY_LINKAGE static)
endif()
