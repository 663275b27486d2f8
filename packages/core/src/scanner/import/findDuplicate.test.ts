import { expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { createTestLibrary } from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import { HEAD_BYTES } from '../../tags/contentHash';

/** Builds files of one size and `contentHash`, which differ only in `lastByte`. */
function buildFile(lastByte: number) {
  return Buffer.concat([buildFlacFile(), Buffer.alloc(HEAD_BYTES, 1), Buffer.of(lastByte)]);
}

async function createLibraryAndPickedFile(lastByte: number) {
  const library = await createTestLibrary({ 'a.flac': buildFile(1) });
  const directory = await createTestDirectory({ 'b.flac': buildFile(lastByte) });
  const importFile = () => library.core.scanner.importFiles([directory.pickFile('b.flac')]);
  return { ...library, importFile };
}

it('does not store a copy of a mounted file', async () => {
  const { storage, importFile } = await createLibraryAndPickedFile(1);

  await importFile();

  expect(storage.listNames('imports')).toEqual([]);
});

it('stores a file that differs from a mounted one only after its head', async () => {
  const { storage, importFile } = await createLibraryAndPickedFile(2);

  await importFile();

  expect(storage.listNames('imports')).toHaveLength(1);
});
