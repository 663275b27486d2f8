cmake_minimum_required(VERSION 3.22)
project(LinnetMediaProxy LANGUAGES CXX)

option(LINNET_SANITIZE "Build with AddressSanitizer and UndefinedBehaviorSanitizer" OFF)

find_package(Threads REQUIRED)
find_package(PkgConfig REQUIRED)
pkg_check_modules(LIBRARIES REQUIRED IMPORTED_TARGET
  libavcodec>=59.37 libavfilter libavformat libavutil libswresample
  libcurl>=7.87 openssl>=3 nlohmann_json)

set(PACKAGE_DIRECTORY ${CMAKE_CURRENT_SOURCE_DIR}/..)

# Only this header is taken from the conda-forge environment. Its include directory also holds
# OpenSSL headers that do not match the system's libraries.
find_file(HTTPLIB_HEADER httplib.h HINTS ${LINNET_CONDA_PREFIX}/include NO_CACHE REQUIRED)
configure_file(${HTTPLIB_HEADER} httplib/httplib.h COPYONLY)

file(GLOB_RECURSE SOURCES CONFIGURE_DEPENDS ${PACKAGE_DIRECTORY}/cpp/*.cpp)
add_executable(linnet-media-proxy ${SOURCES} main.cpp OpenSslTrust.cpp)
target_compile_features(linnet-media-proxy PRIVATE cxx_std_20)
target_compile_options(linnet-media-proxy PRIVATE -Wall -Wextra)
target_include_directories(linnet-media-proxy PRIVATE ${PACKAGE_DIRECTORY}/cpp)
target_include_directories(linnet-media-proxy SYSTEM PRIVATE ${CMAKE_CURRENT_BINARY_DIR}/httplib)
target_link_libraries(linnet-media-proxy PRIVATE PkgConfig::LIBRARIES Threads::Threads)

if(LINNET_SANITIZE)
  set(SANITIZER_FLAGS -fsanitize=address,undefined -fno-sanitize-recover=all)
  target_compile_options(linnet-media-proxy PRIVATE ${SANITIZER_FLAGS} -g1 -Werror)
  target_compile_definitions(linnet-media-proxy PRIVATE _GLIBCXX_ASSERTIONS)
  target_link_options(linnet-media-proxy PRIVATE ${SANITIZER_FLAGS})
else()
  target_compile_options(linnet-media-proxy PRIVATE -O2)
endif()
