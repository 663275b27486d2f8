import { buildPlaceholders, type SqlCondition } from '../database';
import { ALBUM_COLUMNS, type Album } from '../library';
import type { SqlDatabase } from '../platform';
import { buildDailyOrder, getUnplayedCutoff } from './calendarDay';
import {
  buildMusicAlbumCondition,
  buildPlayableAlbumCondition,
  type PlayableTracks,
} from './playableTracks';

export type RailName = 'recentlyAdded' | 'recentlyPlayed' | 'mostPlayed' | 'rediscover';

/** The number of covers in a rail. */
export const RAIL_LENGTH = 12;

const NEWEST_FIRST = 'albums.addedAt DESC, albums.titleSortKey, albums.id';

/** Albums without a recent play, except the new ones that Recently added shows. */
function buildRediscoverClauses(playable: PlayableTracks, dayNumber: number): SqlCondition {
  const cutoff = getUnplayedCutoff(dayNumber);
  const isMusic = buildMusicAlbumCondition(playable);
  const isPlayable = buildPlayableAlbumCondition(playable);
  // Shuffling first lets SQLite stop at the rail's last album, instead of testing every album.
  const sql = `FROM (
      SELECT rowid AS albumRowId FROM albums ORDER BY ${buildDailyOrder('rowid', dayNumber)} LIMIT -1
    ) CROSS JOIN albums ON albums.rowid = albumRowId
    WHERE ${isMusic.sql} AND (
      albums.id IN (SELECT albumId FROM rediscoverAlbums WHERE dayNumber = ${dayNumber})
      OR albums.id NOT IN (
        SELECT id FROM albums WHERE addedAt >= ? AND ${isPlayable.sql}
        ORDER BY ${NEWEST_FIRST} LIMIT ${RAIL_LENGTH}
      ) AND NOT EXISTS (
        SELECT 1 FROM tracks CROSS JOIN trackStats ON trackId = tracks.id
        WHERE tracks.albumId = albums.id AND lastPlayedAt >= ?
      )
    )`;
  return { sql, parameters: [...isMusic.parameters, cutoff, ...isPlayable.parameters, cutoff] };
}

/** Returns the rail's query from its FROM clause on. */
function buildRailClauses(
  rail: RailName,
  playable: PlayableTracks,
  dayNumber: number,
): SqlCondition {
  if (rail === 'rediscover') return buildRediscoverClauses(playable, dayNumber);
  const { sql: isPlayable, parameters } = buildPlayableAlbumCondition(playable);
  const clauses = {
    recentlyAdded: `FROM albums WHERE ${isPlayable} ORDER BY ${NEWEST_FIRST}`,
    recentlyPlayed: `FROM (
        SELECT albumId AS playedAlbumId, MAX(playEvents.id) AS lastEventId
        FROM playEvents CROSS JOIN tracks ON tracks.id = trackId GROUP BY +albumId
      ) CROSS JOIN albums ON albums.id = playedAlbumId
      WHERE ${isPlayable} ORDER BY lastEventId DESC`,
    mostPlayed: `FROM albums WHERE playCount > 0 AND ${isPlayable}
      ORDER BY playCount DESC, titleSortKey, id`,
  };
  return { sql: clauses[rail], parameters };
}

export function selectRailAlbums(
  database: SqlDatabase,
  rail: RailName,
  playable: PlayableTracks,
  dayNumber: number,
  limit: number,
): Promise<Album[]> {
  const { sql, parameters } = buildRailClauses(rail, playable, dayNumber);
  return database.query<Album>(`SELECT ${ALBUM_COLUMNS} ${sql} LIMIT ${limit}`, parameters);
}

/** Keeps `albums` in Rediscover until `dayNumber` ends, even when they are played. */
export async function saveRediscoverAlbums(
  database: SqlDatabase,
  albums: readonly Album[],
  dayNumber: number,
): Promise<void> {
  const parameters = albums.map(({ id }) => id);
  const unsavedAlbums = `SELECT id, ${dayNumber} FROM albums WHERE id IN (${buildPlaceholders(parameters)})
    AND id NOT IN (SELECT albumId FROM rediscoverAlbums WHERE dayNumber = ${dayNumber})`;
  if ((await database.query(unsavedAlbums, parameters)).length === 0) return;
  await database.executeBatch([
    { sql: `DELETE FROM rediscoverAlbums WHERE dayNumber != ${dayNumber}` },
    { sql: `INSERT INTO rediscoverAlbums (albumId, dayNumber) ${unsavedAlbums}`, parameters },
  ]);
}
