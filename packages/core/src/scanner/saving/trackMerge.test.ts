import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildExpectedLinks, linkTrack, readLinks } from '../../../../../test/harness/libraryLinks';
import {
  buildTaggedFiles,
  createTaggedLibrary,
  importFileTree,
} from '../../../../../test/harness/taggedLibrary';
import { createTestCore, findTrack, listTracks } from '../../../../../test/harness/testCore';
import { buildInserts } from '../../database';
import { buildTrackMerge } from './trackMerge';

/** They repeat the tags of the dropped track, and the kept track has its own. */
const DROPPED_TABLES = ['trackCredits', 'trackGenres'];

it('writes to every table that refers to a track, except those that it drops on purpose', async () => {
  const { database } = await createTestCore();
  const tables = await database.query<{ name: string }>(
    `SELECT DISTINCT tables.name FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name)
    WHERE tables.type = 'table' AND "table" = 'tracks' ORDER BY tables.name`,
  );

  const writtenTables = buildTrackMerge('dropped', 'kept').map(
    ({ sql }) => /^\s*(?:UPDATE|INSERT)(?: OR \w+)?(?: INTO)? (\w+)/.exec(sql)?.[1],
  );

  expect(tables.map(({ name }) => name).filter((name) => !writtenTables.includes(name))).toEqual(
    DROPPED_TABLES,
  );
});

describe('two tracks that turn out to be one', () => {
  const TIDE = { title: 'Tide', artist: 'Ana', album: 'Harbor' };

  /** The older track is an untagged file in a folder, and the newer one an import. */
  async function createTwoTracks() {
    const library = await createTaggedLibrary({ 'a.flac': {} });
    await importFileTree(library.core, buildTaggedFiles({ 'b.flac': { ...TIDE, lyrics: 'La' } }));
    return {
      ...library,
      olderId: (await findTrack(library.core, 'a')).id,
      newerId: (await findTrack(library.core, 'Tide')).id,
      async tagOlderFile() {
        await library.directory.writeFile('a.flac', buildFlacFile(TIDE, { audio: 'a.flac' }));
        await library.rescanFolder();
      },
    };
  }

  it('leave the links of both on the older id', async () => {
    const library = await createTwoTracks();
    const { database, newerId, olderId, tagOlderFile } = library;
    await linkTrack(library, newerId);

    await tagOlderFile();

    expect(await readLinks(database, 'id')).toEqual(buildExpectedLinks(olderId));
  });

  it('keep the lyrics that only the newer one had', async () => {
    const { core, tagOlderFile } = await createTwoTracks();

    await tagOlderFile();

    expect(await listTracks(core)).toMatchObject([{ lyricsText: 'La' }]);
  });

  it('add up their plays', async () => {
    const { core, database, newerId, olderId, tagOlderFile } = await createTwoTracks();
    await database.executeBatch(
      buildInserts('trackStats', [
        { trackId: olderId, playCount: 2, lastPlayedAt: '2026-01-01' },
        { trackId: newerId, playCount: 3, lastPlayedAt: '2026-02-01' },
      ]),
    );

    await tagOlderFile();

    expect(await listTracks(core)).toMatchObject([{ playCount: 5, lastPlayedAt: '2026-02-01' }]);
  });
});
