include(${CMAKE_CURRENT_LIST_DIR}/linkage.cmake)
list(APPEND VCPKG_HASH_ADDITIONAL_FILES ${CMAKE_CURRENT_LIST_FILE})
set(VCPKG_CMAKE_SYSTEM_NAME iOS)
set(VCPKG_TARGET_ARCHITECTURE arm64)
set(VCPKG_OSX_DEPLOYMENT_TARGET 15.1)
# Leaves room for the longer install names that package-frameworks.sh writes.
set(VCPKG_LINKER_FLAGS "-Wl,-headerpad_max_install_names")
