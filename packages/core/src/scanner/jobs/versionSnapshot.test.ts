import { describe, expect, it } from 'vitest';
import { createTestCore } from '../../../../../test/harness/testCore';
import { insertUnreadFiles } from './fileRepository';
import { selectVersionSnapshot } from './versionSnapshot';

/** Resolves with the number of versions per directory. */
async function countVersions(fileCountsByPath: Record<string, number>, rootPath: string) {
  const { database } = await createTestCore();
  const trackFiles = Object.entries(fileCountsByPath).flatMap(([directoryPath, length]) =>
    Array.from({ length }, (_, index) => ({
      directoryPath,
      audio: { path: `${directoryPath}/${index}.flac`, documentId: null, size: 1, modifiedAt: '' },
    })),
  );
  await insertUnreadFiles(database, 'imported', trackFiles);
  const snapshot = await selectVersionSnapshot(database, 'imported', rootPath);
  return Object.fromEntries([...snapshot].map(([path, text]) => [path, text.split('\n').length]));
}

describe('selectVersionSnapshot', () => {
  it('has every file of directories that span several queries', async () => {
    const fileCounts = { A: 700, B: 1400, '🎵': 2 };

    expect(await countVersions(fileCounts, '')).toEqual(fileCounts);
  });

  it('covers a root and its descendants only', async () => {
    const versionCounts = await countVersions({ A: 1, B: 2, 'B/CD1': 3, C: 1 }, 'B');

    expect(versionCounts).toEqual({ B: 2, 'B/CD1': 3 });
  });
});
