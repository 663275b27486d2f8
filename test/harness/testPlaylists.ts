import type { Core } from '@linnet/core';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { buildFlacFile } from '../builders/buildFlacFile';
import { FIRST_PAGE, getItemTitle } from './seededCore';
import { createTestDirectory, type FileTree } from './testDirectory';

/** A song by Ana on the album Tide, three minutes long unless `durationMs` is given. */
export function buildTrackFile(title: string, tags = {}, durationMs?: number) {
  return buildFlacFile(
    { title, artist: 'Ana', album: 'Tide', ...tags },
    { audio: title, durationMs },
  );
}

/** Two albums whose file names overlap. */
export const TWO_ALBUMS: FileTree = {
  'Ana/Tide/01.flac': buildTrackFile('Ebb'),
  'Ana/Tide/02.flac': buildTrackFile('Flow'),
  'Bo/Harbor/01.flac': buildTrackFile('Dock', { artist: 'Bo', album: 'Harbor' }),
  'Bo/Harbor/Café.flac': buildTrackFile('Café', { artist: 'Bo', album: 'Harbor' }),
};

export function listPlaylists({ playlists }: Core) {
  return playlists.listPlaylists(DEFAULT_LIST_QUERY, FIRST_PAGE);
}

async function listEntryTitles({ playlists }: Core, playlistId: string) {
  const entries = await playlists.listEntries(playlistId, 0, Number.MAX_SAFE_INTEGER);
  const titlesById = new Map(
    entries.map((entry) => [
      entry.entryId,
      entry.itemType === 'unresolved' ? null : getItemTitle(entry),
    ]),
  );
  return (await playlists.listEntryIds(playlistId)).map((entryId) => titlesById.get(entryId));
}

/** Maps each playlist's name to the titles of its entries. An unresolved entry is null. */
export async function readPlaylists(core: Core) {
  const playlists = await listPlaylists(core);
  return Object.fromEntries(
    await Promise.all(
      playlists.map(async ({ id, name }) => [name, await listEntryTitles(core, id)]),
    ),
  );
}

/** Imports all of `files` in one pick. */
export async function pickAndImport({ scanner }: Core, files: FileTree) {
  const directory = await createTestDirectory(files);
  return scanner.importFiles(Object.keys(files).map(directory.pickFile));
}
