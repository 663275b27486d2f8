import { expect, it, vi } from 'vitest';
import { createSeededCore } from '../../../../../test/harness/seededCore';
import { IMPORTED_SOURCE_ID } from '../../sources';
import { selectFileVersions } from './fileRepository';

const FILE_COUNT = 501;

it('reads each file of a source once, in pages, although the files share one path', async () => {
  const { database } = await createSeededCore(Array.from({ length: FILE_COUNT }, () => ({})));
  await database.executeBatch([{ sql: "UPDATE files SET path = 'a.flac'" }]);
  const query = vi.fn(database.query);

  const files = await selectFileVersions({ ...database, query }, IMPORTED_SOURCE_ID);

  expect(new Set(files.map(({ id }) => id)).size).toBe(FILE_COUNT);
  expect(files).toHaveLength(FILE_COUNT);
  expect(query).toHaveBeenCalledTimes(2);
});
