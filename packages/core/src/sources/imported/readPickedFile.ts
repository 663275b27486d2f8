import { v4 as createUuid } from 'uuid';
import { LinnetError, type ErrorCode } from '../../errors';
import { TEMPORARY_DIRECTORY, type FileStorage, type PickedFile } from '../../platform';

/** The phone decodes each read from base64 on the JavaScript thread. */
const READ_SIZE_BYTES = 128 * 1024;

interface SizeLimit {
  maxBytes: number;
  /** The code of the rejection for a larger file. */
  limitCode: ErrorCode;
}

function assertSize(byteCount: number, { maxBytes, limitCode }: SizeLimit): void {
  if (byteCount > maxBytes)
    throw new LinnetError(limitCode, `byteCount ${byteCount} exceeds ${maxBytes}`);
}

/** Call at most once per `file`, because iOS moves its source. */
export async function readPickedFile(
  fileStorage: FileStorage,
  file: PickedFile,
  limit: SizeLimit,
): Promise<Uint8Array> {
  assertSize(file.size ?? 0, limit);
  const path = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  try {
    await fileStorage.importFile(file, path);
    // A cloud provider can report no size before the file is copied.
    const byteCount = (await fileStorage.getFileSize(path)) ?? 0;
    assertSize(byteCount, limit);
    const bytes = new Uint8Array(byteCount);
    for (let offset = 0; offset < byteCount; offset += READ_SIZE_BYTES) {
      bytes.set(await fileStorage.readRange(path, offset, offset + READ_SIZE_BYTES), offset);
    }
    return bytes;
  } finally {
    await fileStorage.deleteFile(path);
  }
}
