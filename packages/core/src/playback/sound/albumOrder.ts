import { selectTrackSummaries, type TrackSummary } from '../../library';
import type { SqlDatabase } from '../../platform';
import type { QueueEntry } from '../PlaybackState';

/** Maps an entry's id to whether the entry plays as a part of its album, in the album's order. */
export type AlbumOrder = ReadonlyMap<number, boolean>;

/** Tracks without numbers count as ordered, and so do those around a gap in the numbers. */
function areInAlbumOrder(
  first: TrackSummary | undefined,
  second: TrackSummary | undefined,
): boolean {
  if (!first?.albumId || first.albumId !== second?.albumId || first.id === second.id) return false;
  const discStep = (second.discNo ?? 1) - (first.discNo ?? 1);
  return (discStep || (second.trackNo ?? 0) - (first.trackNo ?? 0)) >= 0;
}

/** Compares the entry at each of `indexes` with its two neighbors. */
export async function readAlbumOrder(
  database: SqlDatabase,
  entries: readonly QueueEntry[],
  indexes: readonly number[],
): Promise<AlbumOrder> {
  const nearbyEntries = indexes.flatMap((index) =>
    entries.slice(Math.max(0, index - 1), index + 2),
  );
  const trackIds = nearbyEntries.map(({ itemId }) => itemId);
  const tracks = await selectTrackSummaries(database, trackIds);
  const getTrack = (index: number): TrackSummary | undefined =>
    tracks.find(({ id }) => id === entries[index]?.itemId);
  const continuesAlbum = (index: number): boolean =>
    areInAlbumOrder(getTrack(index - 1), getTrack(index));

  const albumOrder = new Map<number, boolean>();
  for (const index of indexes) {
    const entry = entries[index];
    if (entry) albumOrder.set(entry.entryId, continuesAlbum(index) || continuesAlbum(index + 1));
  }
  return albumOrder;
}
