import { createHash } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { LinnetError } from '@linnet/core/errors';
import type { FileStorage, StoredFile } from '@linnet/core/platform';
import sharp from 'sharp';
import { readFileRange, runFileOperation } from './fileOperations';

export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (path: string): string => join(rootDirectory, path);
  const getSize = (path: string): number | null =>
    statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null;

  function listFiles(directoryPath: string): StoredFile[] {
    if (!existsSync(resolvePath(directoryPath))) return [];
    return readdirSync(resolvePath(directoryPath)).map((name) => ({
      name,
      size: getSize(`${directoryPath}/${name}`) ?? 0,
    }));
  }

  function writeToPath(
    path: string,
    write: (absolutePath: string) => Promise<void>,
  ): Promise<void> {
    return runFileOperation(async () => {
      await mkdir(dirname(resolvePath(path)), { recursive: true });
      await write(resolvePath(path));
    });
  }

  async function resizeImage(imagePath: string, sizePx: number): Promise<Uint8Array> {
    try {
      const image = sharp(await readFile(resolvePath(imagePath)));
      return await image
        .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 85 })
        .toBuffer();
    } catch (cause) {
      throw new LinnetError('artwork_unreadable', `${imagePath} is not an image`, { cause });
    }
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    listFiles: (directoryPath) => Promise.resolve(listFiles(directoryPath)),
    getFileSize: (path) => Promise.resolve(getSize(path)),
    readRange: (path, start, end) =>
      runFileOperation(() => readFileRange(resolvePath(path), start, end)),
    hashFile: (path) =>
      runFileOperation(async () =>
        createHash('sha256')
          .update(await readFile(resolvePath(path)))
          .digest('hex'),
      ),
    writeFile: (path, bytes) => writeToPath(path, (target) => writeFile(target, bytes)),
    importFile: (file, path) => writeToPath(path, (target) => copyFile(new URL(file.uri), target)),
    writeThumbnail: (imagePath, thumbnailPath, sizePx) =>
      writeToPath(thumbnailPath, async (target) =>
        writeFile(target, await resizeImage(imagePath, sizePx)),
      ),
    moveFile: (sourcePath, targetPath) =>
      writeToPath(targetPath, (target) => rename(resolvePath(sourcePath), target)),
    deleteFile: (path) => runFileOperation(() => rm(resolvePath(path), { force: true })),
    async getFreeBytes() {
      await mkdir(rootDirectory, { recursive: true });
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
