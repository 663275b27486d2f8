import { existsSync, statSync } from 'node:fs';
import { access, readdir, realpath } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { LinnetError } from '@linnet/core/errors';
import type { DirectoryAccess } from '@linnet/core/platform';
import type { DirectoryEntry } from '../../packages/core/src/platform/DirectoryAccess';
import { readFileRange, runFileOperation } from './fileOperations';

function accessDocument<Result>(
  bookmark: string,
  documentId: string,
  operation: (absolutePath: string) => Promise<Result>,
): Promise<Result> {
  if (!existsSync(bookmark))
    return Promise.reject(new LinnetError('folder_access_revoked', `${bookmark} does not exist`));
  return runFileOperation(() => operation(join(bookmark, documentId)));
}

/** Returns no entry for a broken symbolic link. */
function describeEntry(bookmark: string, documentId: string): DirectoryEntry[] {
  const stats = statSync(join(bookmark, documentId), { throwIfNoEntry: false });
  if (!stats) return [];
  return [
    {
      name: basename(documentId),
      documentId,
      isDirectory: stats.isDirectory(),
      isPlaceholder: false,
      size: stats.size,
      modifiedAtMs: stats.mtimeMs,
    },
  ];
}

/** A bookmark is an absolute path, and a document id is a path relative to it. */
export function createNodeDirectoryAccess(): DirectoryAccess {
  return {
    openDirectory: (bookmark) =>
      accessDocument(bookmark, '', async (path) => ({
        bookmark,
        displayName: basename(path),
        location: await realpath(path),
        rootDocumentId: '',
      })),
    listDirectory: (bookmark, documentId) =>
      accessDocument(bookmark, documentId, async (path) =>
        (await readdir(path)).flatMap((name) => describeEntry(bookmark, join(documentId, name))),
      ),
    readRange: (bookmark, documentId, start, end) =>
      accessDocument(bookmark, documentId, (path) => readFileRange(path, start, end)),
    getPlaybackUri: (bookmark, documentId) =>
      accessDocument(bookmark, documentId, async (path) => {
        await access(path);
        return pathToFileURL(path).href;
      }),
  };
}
