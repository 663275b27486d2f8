import type { SqlDatabase } from '../../platform';
import { forEachInChunks, mapInChunks } from '../../scheduling';
import type { PlaylistItem } from '../Playlist';
import { selectAllItems } from '../playlistItemRepository';
import { isResolved, type MatchedEntry } from '../resolution/entryResolver';
import type { PlaylistContent } from './readPlaylistFile';

type StoredEntry = Pick<PlaylistItem, 'trackId' | 'stationId' | 'entryLocation'>;

function getTarget({ trackId, stationId, entryLocation }: StoredEntry): string | null {
  return trackId ?? stationId ?? entryLocation;
}

/** Resolves with the playlists that have `name`, and `entries` in the same order. */
export async function selectEqualPlaylistIds(
  database: SqlDatabase,
  name: string,
  entries: readonly StoredEntry[],
): Promise<string[]> {
  const playlists = await database.query<{ id: string }>(
    'SELECT id FROM playlists WHERE name = ? AND NOT isHidden AND smartRules IS NULL',
    [name],
  );
  const targets = entries.map(getTarget);
  const equalIds: string[] = [];
  for (const { id } of playlists) {
    const items = await selectAllItems(database, id);
    const isEqual =
      items.length === targets.length &&
      items.every((item, index) => getTarget(item) === targets[index]);
    if (isEqual) equalIds.push(id);
  }
  return equalIds;
}

export async function hasEqualPlaylist(
  database: SqlDatabase,
  { name, entries }: PlaylistContent,
): Promise<boolean> {
  const storedEntries = await mapInChunks(entries, ({ trackId, stationId, location }) => ({
    trackId,
    stationId,
    entryLocation: location,
  }));
  return (await selectEqualPlaylistIds(database, name, storedEntries)).length > 0;
}

/**
 * Gives each unresolved entry the track that its location had in the playlist so far. The song has
 * then been renamed, and the file still lists its old name.
 */
export async function keepKnownTracks(
  database: SqlDatabase,
  playlistId: string,
  { name, entries }: PlaylistContent,
): Promise<PlaylistContent> {
  const trackIdsByLocation = new Map<string | null, string | null>();
  await forEachInChunks(
    await selectAllItems(database, playlistId),
    ({ entryLocation, trackId }) => {
      // The CUE tracks of an image share a location, which therefore identifies none of them.
      const isShared =
        trackIdsByLocation.has(entryLocation) && trackIdsByLocation.get(entryLocation) !== trackId;
      trackIdsByLocation.set(entryLocation, isShared ? null : trackId);
    },
  );
  const linkEntry = (entry: MatchedEntry): MatchedEntry =>
    isResolved(entry)
      ? entry
      : { ...entry, trackId: trackIdsByLocation.get(entry.location) ?? null };
  return { name, entries: await mapInChunks(entries, linkEntry) };
}
