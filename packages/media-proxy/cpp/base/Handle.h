#pragma once

#include <memory>
#include <new>
#include <type_traits>

namespace linnet {

template <auto freeFunction>
struct HandleDeleter {
  template <typename Object>
  void operator()(Object* object) const {
    // FFmpeg's functions take the pointer's address; libcurl's and OpenSSL's take the pointer.
    if constexpr (std::is_invocable_v<decltype(freeFunction), Object*>) {
      freeFunction(object);
    } else {
      freeFunction(&object);
    }
  }
};

// Owns an object of a C library.
template <typename Object, auto freeFunction>
using Handle = std::unique_ptr<Object, HandleDeleter<freeFunction>>;

template <typename Object>
Object* checkAllocation(Object* object) {
  if (!object) throw std::bad_alloc();
  return object;
}

}  // namespace linnet
