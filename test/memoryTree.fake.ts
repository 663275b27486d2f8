import { getParentPath, isPathWithin } from '@linnet/core/text';
import type { ServedEntry, ServedTree } from '../dev/webdav/webDavResponses';

/** The files of a fake server. A directory exists while it contains a file. */
export function createMemoryTree() {
  const files = new Map<string, { content: Uint8Array; modifiedAtMs: number }>();
  let clockMs = Date.UTC(2026, 0, 1);
  const getPathsWithin = (directoryPath: string) =>
    [...files.keys()].filter((path) => isPathWithin(path, directoryPath));

  function findEntry(path: string): ServedEntry | undefined {
    const file = files.get(path);
    if (file)
      return {
        path,
        isDirectory: false,
        size: file.content.length,
        modifiedAtMs: file.modifiedAtMs,
      };
    const isDirectory = path === '' || getPathsWithin(path).length > 0;
    return isDirectory ? { path, isDirectory, size: 0, modifiedAtMs: 0 } : undefined;
  }

  function getMemberPath(directoryPath: string, path: string): string {
    return getParentPath(path) === directoryPath
      ? path
      : getMemberPath(directoryPath, getParentPath(path));
  }

  const tree: ServedTree = {
    findEntry,
    listDirectory(directoryPath) {
      const memberPaths = getPathsWithin(directoryPath).map((path) =>
        getMemberPath(directoryPath, path),
      );
      return [...new Set(memberPaths)].flatMap((path) => findEntry(path) ?? []);
    },
    readRange: async (path, start, end) =>
      files.get(path)?.content.subarray(start, end) ?? new Uint8Array(),
  };

  return {
    tree,
    /** Each write gets a later modification time. */
    writeFile(path: string, content: Uint8Array | string) {
      clockMs += 1000;
      files.set(path, { content: Buffer.from(content), modifiedAtMs: clockMs });
    },
    deletePath: (path: string) =>
      getPathsWithin(path).forEach((filePath) => files.delete(filePath)),
    movePath(sourcePath: string, targetPath: string) {
      for (const [path, file] of [...files].filter(([path]) => isPathWithin(path, sourcePath))) {
        files.delete(path);
        files.set(targetPath + path.slice(sourcePath.length), file);
      }
    },
  };
}
