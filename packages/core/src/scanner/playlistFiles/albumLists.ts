import { buildPlaceholders } from '../../database';
import { FILES_WITH_TRACKS } from '../../library';
import type { SqlDatabase } from '../../platform';
import { getParentPath } from '../../text';

/** No album is longer, and this many ids fit in one statement. */
const MAX_ALBUM_TRACK_COUNT = 900;

/**
 * Resolves with whether `entries` are exactly the tracks of one album's directory, or of its disc
 * directories, in album order. Rippers leave such a list beside each album.
 */
export async function isAlbumList(
  database: SqlDatabase,
  { sourceId, path }: { sourceId: string | null; path: string },
  entries: readonly { trackId: string | null }[],
): Promise<boolean> {
  if (entries.length > MAX_ALBUM_TRACK_COUNT) return false;
  const trackIds = entries.map(({ trackId }) => trackId);
  const tracks = await database.query<{ id: string; albumId: string; directoryPath: string }>(
    `SELECT tracks.id, albumId, directoryPath FROM ${FILES_WITH_TRACKS}
     WHERE files.sourceId = ? AND NOT isAbsent AND directoryPath IN (
       SELECT directoryPath FROM trackFiles CROSS JOIN files ON files.id = fileId
       WHERE sourceId = ? AND trackId IN (${buildPlaceholders(trackIds)}))
     ORDER BY albumOrderKey LIMIT ?`,
    [sourceId, sourceId, ...trackIds, trackIds.length + 1],
  );
  const [firstTrack] = tracks;
  // A playlist elsewhere that so far holds one single is not that single's list.
  if (tracks.length === 1 && firstTrack?.directoryPath !== getParentPath(path)) return false;
  return (
    tracks.length === trackIds.length &&
    tracks.every(
      ({ id, albumId }, index) => id === trackIds[index] && albumId === firstTrack?.albumId,
    )
  );
}
