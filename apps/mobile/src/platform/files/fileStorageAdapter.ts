import ImageResizer from '@bam.tech/react-native-image-resizer';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { LinnetError } from '@linnet/core/errors';
import type { FileStorage, PickedFile, StoredFile } from '@linnet/core/platform';
import NativeDirectoryAccess from '@linnet/platform-modules/NativeDirectoryAccess';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createErrorConverter, getErrorField } from '../nativeErrors';
import {
  createParentDirectory,
  FILE_URI_PREFIX,
  getAbsolutePath,
  getFileUri,
} from './storagePaths';

const THUMBNAIL_QUALITY = 85;
/** iOS reports a full disk without a code, so a write that fails below this free space counts. */
const MIN_FREE_BYTES = 32 * 1024 * 1024;

const { fs } = BlobUtil;
const throwFileError = createErrorConverter(['file_not_found'], 'file_io_failed');
const throwImageError = createErrorConverter([], 'artwork_unreadable');

async function getFreeBytes(): Promise<number> {
  // iOS sets `free` to a number, and Android sets `internal_free` to a string.
  const space = await fs.df().catch(throwFileError);
  return Number(space.free ?? space.internal_free);
}

async function requireFile(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) return;
  throw new LinnetError('file_not_found', `${absolutePath} does not exist`);
}

async function writeToPath(
  path: string,
  write: (absolutePath: string) => Promise<unknown>,
): Promise<void> {
  try {
    await createParentDirectory(path);
    await write(getAbsolutePath(path));
  } catch (cause) {
    const message = getErrorField(cause, 'message');
    if (message.includes('ENOSPC') || (await getFreeBytes()) < MIN_FREE_BYTES) {
      throw new LinnetError('storage_full', message, { cause });
    }
    if (cause instanceof LinnetError) throw cause;
    throwFileError(cause);
  }
}

async function replaceFile(absoluteSourcePath: string, absoluteTargetPath: string): Promise<void> {
  await requireFile(absoluteSourcePath);
  // blob-util's `mv` fails on iOS when the target exists, and on Android deletes the target first.
  await NativeDirectoryAccess.renameFile(absoluteSourcePath, absoluteTargetPath);
}

/** iOS picks a `file://` copy that the app owns. Android picks the user's own `content://` file. */
async function storePickedFile({ uri }: PickedFile, absoluteTargetPath: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await replaceFile(decodeURIComponent(uri.slice(FILE_URI_PREFIX.length)), absoluteTargetPath);
  } else {
    await fs.cp(uri, absoluteTargetPath);
  }
}

/** Resolves with the absolute path of a new file in the cache directory. */
async function resizeImage(imagePath: string, sizePx: number): Promise<string> {
  const { path } = await ImageResizer.createResizedImage(
    getFileUri(imagePath),
    sizePx,
    sizePx,
    'JPEG',
    THUMBNAIL_QUALITY,
  ).catch(throwImageError);
  return path;
}

async function listFiles(directoryPath: string): Promise<StoredFile[]> {
  if (!(await fs.exists(getAbsolutePath(directoryPath)))) return [];
  // `lstat` would need one call, but it crashes on iOS when a file is removed while it runs.
  const names = await fs.ls(getAbsolutePath(directoryPath)).catch(throwFileError);
  const files = await Promise.all(
    names.map(async (name) => ({ name, size: await getFileSize(`${directoryPath}/${name}`) })),
  );
  return files.filter((file): file is StoredFile => file.size !== null);
}

/** blob-util's `stat` and `unlink` errors have no code that tells a missing file from a failure. */
async function ignoreMissingFile(path: string, cause: unknown): Promise<null> {
  return (await fs.exists(getAbsolutePath(path))) ? throwFileError(cause) : null;
}

function getFileSize(path: string): Promise<number | null> {
  return fs.stat(getAbsolutePath(path)).then(
    ({ size }) => size,
    (cause: unknown) => ignoreMissingFile(path, cause),
  );
}

/** blob-util encodes `text` off the JavaScript thread. */
export function writeTextFile(path: string, text: string): Promise<void> {
  return writeToPath(path, (target) => fs.writeFile(target, text, 'utf8'));
}

export function createFileStorageAdapter(): FileStorage {
  return {
    getUri: getFileUri,
    listFiles,
    getFileSize,
    getFreeBytes,
    // blob-util has no ranged read.
    readRange: (path, start, end) =>
      NativeDirectoryAccess.readFileRange(getFileUri(path), start, end - start)
        .then((base64) => fromBase64(base64))
        .catch(throwFileError),
    async hashFile(path) {
      await requireFile(getAbsolutePath(path));
      return fs.hash(getAbsolutePath(path), 'sha256').catch(throwFileError);
    },
    writeFile: (path, bytes) =>
      writeToPath(path, (target) => fs.writeFile(target, toBase64(bytes), 'base64')),
    importFile: (file, path) => writeToPath(path, (target) => storePickedFile(file, target)),
    writeThumbnail: (imagePath, thumbnailPath, sizePx) =>
      writeToPath(thumbnailPath, async (target) =>
        replaceFile(await resizeImage(imagePath, sizePx), target),
      ),
    moveFile: (sourcePath, targetPath) =>
      writeToPath(targetPath, (target) => replaceFile(getAbsolutePath(sourcePath), target)),
    async deleteFile(path) {
      await fs
        .unlink(getAbsolutePath(path))
        .catch((cause: unknown) => ignoreMissingFile(path, cause));
    },
  };
}
