include(${CMAKE_CURRENT_LIST_DIR}/shared/ios.cmake)
set(VCPKG_OSX_SYSROOT iphonesimulator)
