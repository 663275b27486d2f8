import type { SqlDatabase } from '../../platform';
import { forEachInChunks, mapInChunks } from '../../scheduling';
import { selectAllItems } from '../playlistItemRepository';
import { isResolved, type MatchedEntry } from '../resolution/entryResolver';
import type { PlaylistContent } from './readPlaylistFile';

/** Resolves with whether a playlist has the same name, and the same entries in the same order. */
export async function hasEqualPlaylist(
  database: SqlDatabase,
  { name, entries }: PlaylistContent,
): Promise<boolean> {
  const playlists = await database.query<{ id: string }>(
    'SELECT id FROM playlists WHERE name = ? AND NOT isHidden',
    [name],
  );
  const targets = entries.map((entry) => entry.trackId ?? entry.stationId ?? entry.location);
  for (const { id } of playlists) {
    const items = await selectAllItems(database, id);
    const isEqual =
      items.length === targets.length &&
      items.every(
        (item, index) => (item.trackId ?? item.stationId ?? item.entryLocation) === targets[index],
      );
    if (isEqual) return true;
  }
  return false;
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
