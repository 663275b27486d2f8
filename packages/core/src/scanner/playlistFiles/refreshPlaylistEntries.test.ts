import { describe, expect, it, vi } from 'vitest';
import { createTestLibrary } from '../../../../../test/harness/testCore';
import {
  buildTrackFile,
  pickAndImport,
  readPlaylists,
  TWO_ALBUMS,
} from '../../../../../test/harness/testPlaylists';
import { createConnectedServer } from '../../../../../test/harness/testServer';
import { buildMissedFileCheck } from '../../playlists';
import { SOURCE_ROOT } from '../../sources';

const FILES = {
  ...TWO_ALBUMS,
  'Mix.m3u': 'Bo/Harbor/Café.flac\n#EXTINF:180,Ana - Wren\nGone.flac',
};

/** Returns a function that counts the queries that read every track from now on. */
function spyOnLibraryReads(database) {
  const { mock } = vi.spyOn(database, 'query');
  return () => mock.calls.filter(([sql]) => sql.includes('ORDER BY trackFiles.rowid LIMIT')).length;
}

describe('while an entry is unresolved', () => {
  it.each([
    ['Lark.flac', 0],
    ['Gone.flac', 1],
  ])('importing %s reads the whole library %i times', async (fileName, expectedCount) => {
    const { core, database } = await createTestLibrary(FILES);
    const countLibraryReads = spyOnLibraryReads(database);

    await pickAndImport(core, { [fileName]: buildTrackFile('Lark') });

    expect(countLibraryReads()).toBe(expectedCount);
  });

  it('a song that fits only its title and duration resolves it', async () => {
    const { core } = await createTestLibrary(FILES);

    await pickAndImport(core, { 'Other.flac': buildTrackFile('Wren') });

    expect(await readPlaylists(core)).toEqual({ Mix: ['Café', 'Wren'] });
  });

  it('streaming a new file does not wait for a pending pass', async () => {
    const { core, database, serverId } = await createConnectedServer({
      'Lark.flac': buildTrackFile('Lark'),
    });
    await pickAndImport(core, FILES);
    await database.executeBatch([buildMissedFileCheck({ lastRowId: 0 })]);
    const { trackFiles } = await core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT);
    const countLibraryReads = spyOnLibraryReads(database);

    await core.remoteBrowser.resolveTrackIds(serverId, {
      directoryPath: '',
      trackFiles,
      isInLibrary: false,
    });

    expect(countLibraryReads()).toBe(0);
  });
});
