# React Native's autolinking adds this directory to the app's CMake build.
cmake_minimum_required(VERSION 3.22)

get_filename_component(ANDROID_DIRECTORY ${CMAKE_CURRENT_SOURCE_DIR} REALPATH)
get_filename_component(PACKAGE_DIRECTORY ${ANDROID_DIRECTORY} DIRECTORY)

if(ANDROID_ABI STREQUAL "arm64-v8a")
  set(TRIPLET arm64-android)
elseif(ANDROID_ABI STREQUAL "x86_64")
  set(TRIPLET x64-android)
else()
  message(FATAL_ERROR "ANDROID_ABI must be arm64-v8a or x86_64, received ${ANDROID_ABI}")
endif()

set(LIBRARY_PREFIX ${PACKAGE_DIRECTORY}/build/${TRIPLET}/${TRIPLET})
if(NOT EXISTS ${LIBRARY_PREFIX}/lib/libavformat.so)
  message(FATAL_ERROR
    "The media proxy's libraries are missing. In packages/media-proxy, run\n"
    "  vcpkg install --triplet ${TRIPLET} --x-install-root build/${TRIPLET}\n"
    "or set LINNET_MEDIA_PROXY=off for a debug build. See docs/media-proxy.md.")
endif()

file(GLOB_RECURSE SOURCES CONFIGURE_DEPENDS
  ${PACKAGE_DIRECTORY}/cpp/*.cpp ${PACKAGE_DIRECTORY}/turbomodule/*.cpp)
add_library(linnet_media_proxy STATIC ${SOURCES} src/main/cpp/AndroidTrust.cpp)
target_compile_reactnative_options(linnet_media_proxy PRIVATE)
target_include_directories(linnet_media_proxy
  PUBLIC ${PACKAGE_DIRECTORY}/turbomodule
  PRIVATE ${PACKAGE_DIRECTORY}/cpp)
target_include_directories(linnet_media_proxy SYSTEM PRIVATE ${LIBRARY_PREFIX}/include)

# React Native links this target without PUBLIC or PRIVATE, and CMake forbids mixing the two forms.
target_link_libraries(linnet_media_proxy
  fbjni jsi reactnative react_codegen_LinnetMediaProxySpec
  ${LIBRARY_PREFIX}/lib/libcurl.a
  ${LIBRARY_PREFIX}/lib/libssl.a
  ${LIBRARY_PREFIX}/lib/libcrypto.a
  z)

# Gradle packages imported shared libraries with the app.
foreach(LIBRARY avfilter avformat avcodec swresample avutil)
  add_library(${LIBRARY} SHARED IMPORTED GLOBAL)
  set_target_properties(${LIBRARY} PROPERTIES
    IMPORTED_LOCATION ${LIBRARY_PREFIX}/lib/lib${LIBRARY}.so)
  target_link_libraries(linnet_media_proxy ${LIBRARY})
endforeach()
