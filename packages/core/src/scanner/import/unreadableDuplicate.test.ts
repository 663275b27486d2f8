import { expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { createTestLibrary } from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import { LinnetError } from '../../errors';

const FILES = { 'a.flac': buildFlacFile({ title: 'Tide' }) };

/** Imports a copy of a mounted file, whose every read rejects with `error`. */
async function importCopy(error: Error) {
  const { core, fakes, storage } = await createTestLibrary(FILES);
  const directory = await createTestDirectory(FILES);
  vi.spyOn(fakes.directoryAccess, 'readRange').mockRejectedValue(error);
  return { storage, result: await core.scanner.importFiles([directory.pickFile('a.flac')]) };
}

it('stores a copy of a mounted file that cannot be read', async () => {
  const { storage } = await importCopy(new LinnetError('folder_access_revoked', 'simulated'));

  expect(storage.listNames('imports')).toHaveLength(1);
});

it('reports a TypeError of the comparison as unexpected', async () => {
  const { result } = await importCopy(new TypeError('simulated'));

  expect(result.interruption).toBe('unexpected');
});
