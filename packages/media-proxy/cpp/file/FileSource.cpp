#include "file/FileSource.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <cerrno>
#include <system_error>

#include "base/ProxyError.h"

namespace linnet {
namespace {

[[noreturn]] void throwFileError(const char* functionName) {
  const std::string reason = std::generic_category().message(errno);
  throw ProxyError(errorCode::kFileNotFound, std::string(functionName) + " failed: " + reason);
}

}  // namespace

FileDescriptor::FileDescriptor(const std::string& path)
    : descriptor_(open(path.c_str(), O_RDONLY | O_CLOEXEC)) {
  if (descriptor_ < 0) throwFileError("open");
}

FileDescriptor::~FileDescriptor() {
  close(descriptor_);
}

FileSource::FileSource(std::shared_ptr<const FileDescriptor> descriptor)
    : descriptor_(std::move(descriptor)) {
  struct stat status = {};
  if (fstat(descriptor_->get(), &status) != 0) throwFileError("fstat");
  if (!S_ISREG(status.st_mode)) {
    throw ProxyError(errorCode::kFileNotFound, "the descriptor is not a regular file");
  }
  size_ = status.st_size;
}

size_t FileSource::readAt(int64_t offset, std::span<char> output) {
  while (true) {
    const ssize_t byteCount = pread(descriptor_->get(), output.data(), output.size(), offset);
    if (byteCount >= 0) return byteCount;
    if (errno != EINTR) throwFileError("pread");
  }
}

}  // namespace linnet
