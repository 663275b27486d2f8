include(${CMAKE_CURRENT_LIST_DIR}/linkage.cmake)
list(APPEND VCPKG_HASH_ADDITIONAL_FILES ${CMAKE_CURRENT_LIST_FILE})
set(VCPKG_CMAKE_SYSTEM_NAME Android)
# The app's minSdkVersion.
set(VCPKG_CMAKE_SYSTEM_VERSION 30)
# Google Play requires support for 16 KB memory pages.
set(VCPKG_LINKER_FLAGS "-Wl,-z,max-page-size=16384")
