#pragma once

#include <memory>
#include <string>

#include "base/ByteSource.h"

namespace linnet {

class FileDescriptor {
 public:
  // Takes ownership of `descriptor`.
  explicit FileDescriptor(int descriptor) : descriptor_(descriptor) {}
  explicit FileDescriptor(const std::string& path);
  FileDescriptor(const FileDescriptor&) = delete;
  FileDescriptor& operator=(const FileDescriptor&) = delete;
  ~FileDescriptor();

  int get() const { return descriptor_; }

 private:
  int descriptor_;
};

// Reads with pread, so concurrent requests can share one descriptor.
class FileSource : public ByteSource {
 public:
  explicit FileSource(std::shared_ptr<const FileDescriptor> descriptor);

  int64_t getSize() const override { return size_; }
  size_t readAt(int64_t offset, std::span<char> output) override;

 private:
  std::shared_ptr<const FileDescriptor> descriptor_;
  int64_t size_ = 0;
};

}  // namespace linnet
