import type { Core } from '@linnet/core';
import { createTrackReference } from '@linnet/core/context';
import type { SqlDatabase } from '@linnet/core/platform';

const TRACKS_WITH_PATHS = '(SELECT tracks.*, path FROM tracks JOIN files ON files.id = fileId)';

/** Makes the track a favorite, adds it to a new playlist, and records one play. */
export async function linkTrack(
  { core, database }: { core: Core; database: SqlDatabase },
  trackId: string,
) {
  const reference = createTrackReference(trackId);
  await core.items.setFavorite([reference], true);
  await core.playlists.createPlaylist('Mix', [reference]);
  await database.executeBatch([
    {
      sql: "INSERT INTO playEvents (trackId, playedAt) VALUES (?, '2026-01-01T00:00:00Z')",
      parameters: [trackId],
    },
  ]);
}

/** Returns `column` of the track behind each link; null for a link whose track is gone. */
export async function readLinks(database: SqlDatabase, column: string) {
  const selectValues = async (sql: string) =>
    (await database.query<{ value: unknown }>(sql)).map((row) => row.value);
  const selectLinked = (table: string) =>
    selectValues(
      `SELECT linked.${column} AS value FROM ${table}
      LEFT JOIN ${TRACKS_WITH_PATHS} AS linked ON linked.id = trackId ORDER BY ${table}.rowid`,
    );
  return {
    favorites: await selectValues(
      `SELECT ${column} AS value FROM ${TRACKS_WITH_PATHS} WHERE isFavorite = 1 ORDER BY value`,
    ),
    playlistItems: await selectLinked('playlistItems'),
    playEvents: await selectLinked('playEvents'),
  };
}

export function buildExpectedLinks(...values: unknown[]) {
  return { favorites: values, playlistItems: values, playEvents: values };
}
