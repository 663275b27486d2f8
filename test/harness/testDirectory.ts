import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { PickedFile } from '@linnet/core/platform';
import { onTestFinished } from 'vitest';

export type FileTree = Record<string, Uint8Array | string>;
export type TestDirectory = Awaited<ReturnType<typeof createTestDirectory>>;

/** Creates a temporary directory with `files`, and deletes it after the test. */
export async function createTestDirectory(files: FileTree = {}) {
  const rootPath = await mkdtemp(join(tmpdir(), 'linnet-test-'));
  onTestFinished(() => rm(rootPath, { recursive: true, force: true, maxRetries: 3 }));
  const resolvePath = (path: string) => join(rootPath, path);
  let modifiedAtSeconds = Date.UTC(2026, 0, 1) / 1000;

  async function createParent(path: string) {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  const directory = {
    rootPath,
    /** Makes this object a `PickedDirectory`. */
    bookmark: rootPath,
    resolvePath,
    /** Each write gets a later modification time. */
    async writeFile(path: string, content: Uint8Array | string) {
      await writeFile(await createParent(path), content);
      modifiedAtSeconds++;
      await utimes(resolvePath(path), modifiedAtSeconds, modifiedAtSeconds);
    },
    movePath: async (sourcePath: string, targetPath: string) =>
      rename(resolvePath(sourcePath), await createParent(targetPath)),
    deletePath: (path: string) => rm(resolvePath(path), { recursive: true }),
    listNames: (path: string) =>
      existsSync(resolvePath(path)) ? readdirSync(resolvePath(path)) : [],
    pickFile: (path: string): PickedFile => ({
      name: basename(path),
      uri: pathToFileURL(resolvePath(path)).href,
      size: statSync(resolvePath(path)).size,
    }),
  };
  for (const [path, content] of Object.entries(files)) await directory.writeFile(path, content);
  return directory;
}
