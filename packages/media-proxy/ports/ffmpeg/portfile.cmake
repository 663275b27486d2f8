# Replaces vcpkg's own port, which patches FFmpeg and builds every video codec.
# Add no patch: the app's license screen says that FFmpeg is unmodified.
vcpkg_from_github(
  OUT_SOURCE_PATH SOURCE_PATH
  REPO ffmpeg/ffmpeg
  REF "n${VERSION}"
  SHA512 07f011a15b40b3620dddd438be595952858c10868c799a50fda2adc14dbf605a47fe2819db387d9bf6fbf960b7182b6f1648bd933b5bf62f6f6db7153a0fe822)

set(DEMUXERS aac aiff ape asf dsf flac iff matroska mov mp3 mpc mpc8 ogg tak tta wav wv)
set(DECODERS
  aac adpcm_ima_qt adpcm_ima_wav adpcm_ms alac ape dsd_* dst flac gsm_ms mp1float mp2float mp3float
  mpc7 mpc8 opus pcm_* speex tak tta vorbis wavpack wmalossless wmapro wmav1 wmav2 wmavoice)
set(PARSERS aac flac mpegaudio opus tak vorbis)
list(TRANSFORM DEMUXERS PREPEND --enable-demuxer= OUTPUT_VARIABLE DEMUXER_OPTIONS)
list(TRANSFORM DECODERS PREPEND --enable-decoder= OUTPUT_VARIABLE DECODER_OPTIONS)
list(TRANSFORM PARSERS PREPEND --enable-parser= OUTPUT_VARIABLE PARSER_OPTIONS)

if(VCPKG_TARGET_IS_ANDROID)
  set(TARGET_OPTIONS --target-os=android)
else()
  set(TARGET_OPTIONS --target-os=darwin --install-name-dir=@rpath)
endif()
if(VCPKG_TARGET_ARCHITECTURE STREQUAL "x64")
  list(APPEND TARGET_OPTIONS --arch=x86_64)
else()
  list(APPEND TARGET_OPTIONS --arch=aarch64)
endif()

# The flags name the target and its SDK. They quote paths, and `configure` would keep the quotes.
vcpkg_cmake_get_vars(TOOLCHAIN_VARIABLES_FILE)
include("${TOOLCHAIN_VARIABLES_FILE}")
string(REPLACE "\"" "" COMPILER_FLAGS "${VCPKG_COMBINED_C_FLAGS_RELEASE}")
string(REPLACE "\"" "" LINKER_FLAGS "${VCPKG_COMBINED_SHARED_LINKER_FLAGS_RELEASE}")

set(BUILD_DIRECTORY "${CURRENT_BUILDTREES_DIR}/${TARGET_TRIPLET}-rel")
file(REMOVE_RECURSE "${BUILD_DIRECTORY}")
file(MAKE_DIRECTORY "${BUILD_DIRECTORY}")

vcpkg_execute_required_process(
  COMMAND sh "${SOURCE_PATH}/configure" "--prefix=${CURRENT_PACKAGES_DIR}"
    --enable-cross-compile ${TARGET_OPTIONS} --host-cc=/usr/bin/cc
    "--cc=${VCPKG_DETECTED_CMAKE_C_COMPILER}" "--cxx=${VCPKG_DETECTED_CMAKE_CXX_COMPILER}"
    "--ar=${VCPKG_DETECTED_CMAKE_AR}" "--nm=${VCPKG_DETECTED_CMAKE_NM}"
    "--ranlib=${VCPKG_DETECTED_CMAKE_RANLIB}"
    "--extra-cflags=${COMPILER_FLAGS}" "--extra-ldflags=${LINKER_FLAGS}"
    --enable-shared --disable-static --enable-pic --disable-asm --disable-debug --disable-stripping
    --disable-everything --disable-autodetect --disable-network --disable-programs --disable-doc
    --disable-avdevice --disable-swscale
    ${DEMUXER_OPTIONS} ${DECODER_OPTIONS} ${PARSER_OPTIONS} --enable-filter=firequalizer
  WORKING_DIRECTORY "${BUILD_DIRECTORY}"
  LOGNAME "configure-${TARGET_TRIPLET}"
  SAVE_LOG_FILES ffbuild/config.log)
vcpkg_execute_required_process(
  COMMAND make "-j${VCPKG_CONCURRENCY}" install-libs install-headers
  WORKING_DIRECTORY "${BUILD_DIRECTORY}"
  LOGNAME "build-${TARGET_TRIPLET}")

# The app's builds name each library by its path.
file(REMOVE_RECURSE "${CURRENT_PACKAGES_DIR}/lib/pkgconfig")
vcpkg_install_copyright(FILE_LIST "${SOURCE_PATH}/COPYING.LGPLv2.1")
