import type { ItemReference } from '../../context';
import { buildPlaceholders, countRows, queryInChunks, type SqlCondition } from '../../database';
import {
  ALBUM_COLUMNS,
  defineAlbumTrackList,
  IS_AUDIOBOOK,
  selectListTrackReferences,
  type Album,
  type WorkTags,
} from '../../library';
import type { SqlDatabase } from '../../platform';
import { buildMusicAlbumCondition, type PlayableTracks } from '../playableTracks';

/** Tracks are read joined by commas, in rows of limited size. The start of a key is distinct enough. */
const SHORT_ARTIST_KEY = "replace(substr(tracks.artistKey, 1, 60), ',', ' ')";
const MIX_TRACK_COLUMNS = `tracks.id, ${SHORT_ARTIST_KEY} AS artistKey, albumId`;

export interface MixTrack {
  id: string;
  /** Only for comparing the artists of two tracks. */
  artistKey: string;
}

type MixAlbumTrack = MixTrack & { albumId: string | null };

export type MixMovement = MixAlbumTrack & WorkTags;

/** A mix holds the `playable` tracks that meet `condition`, without audiobooks. */
export interface MixSource {
  database: SqlDatabase;
  playable: PlayableTracks;
  condition: SqlCondition;
}

/** Includes the tracks outside the library, which can be favorites. */
export async function countStoredTracks(database: SqlDatabase): Promise<number> {
  const sql = 'SELECT COUNT(*) AS trackCount FROM tracks';
  const [row] = await database.query<{ trackCount: number }>(sql);
  return row?.trackCount ?? 0;
}

/** `LIMIT -1` keeps SQLite from dropping the order of a subquery. */
function buildShuffledRowIdSelect(condition: SqlCondition): string {
  return `SELECT rowid AS value FROM tracks WHERE ${condition.sql} ORDER BY random() LIMIT -1`;
}

/** Returns up to `limit` tracks of the mix, in random order. */
export function selectRandomTracks(
  { database, playable: { isPlayable }, condition }: MixSource,
  limit: number,
): Promise<MixAlbumTrack[]> {
  // Shuffling the row ids first limits the costlier tests to the tracks that are drawn.
  return database.query<MixAlbumTrack>(
    `SELECT ${MIX_TRACK_COLUMNS} FROM (${buildShuffledRowIdSelect(condition)})
     CROSS JOIN tracks ON tracks.rowid = value
     WHERE ${isPlayable.sql} AND NOT ${IS_AUDIOBOOK} LIMIT ${limit}`,
    [...condition.parameters, ...isPlayable.parameters],
  );
}

/**
 * Divides the tracks of the mix, and the audiobooks that meet `condition`, at random into groups of
 * about `groupSize`. That is much faster than sorting them. Read a group with `parseTrackGroup`.
 */
export async function selectRandomTrackGroups(
  { database, playable: { isPlayable }, condition }: MixSource,
  groupSize: number,
): Promise<string[]> {
  const sql = `${condition.sql} AND ${isPlayable.sql}`;
  const parameters = [...condition.parameters, ...isPlayable.parameters];
  const trackCount = await countRows(database, 'tracks', { sql, parameters });
  const rows = await database.query<{ joinedTracks: string }>(
    `SELECT GROUP_CONCAT(id || ' ' || ${SHORT_ARTIST_KEY}) AS joinedTracks FROM tracks
     WHERE ${sql} GROUP BY abs(random() % ${Math.ceil(trackCount / groupSize)})`,
    parameters,
  );
  return rows.map(({ joinedTracks }) => joinedTracks);
}

/** The order of the result is not random. */
export function parseTrackGroup(joinedTracks: string): MixTrack[] {
  return joinedTracks.split(',').map((value) => {
    const separatorIndex = value.indexOf(' ');
    return { id: value.slice(0, separatorIndex), artistKey: value.slice(separatorIndex + 1) };
  });
}

function buildMovementSelect(
  { playable: { isPlayable }, condition }: MixSource,
  from: string,
): SqlCondition {
  return {
    sql: `SELECT ${MIX_TRACK_COLUMNS}, tracks.title, work, movement FROM ${from}
      WHERE (work IS NOT NULL OR instr(title, ':') > 0 OR instr(title, '：') > 0)
        AND ${condition.sql} AND ${isPlayable.sql} AND NOT ${IS_AUDIOBOOK}
      ORDER BY albumId, albumOrderKey`,
    parameters: [...condition.parameters, ...isPlayable.parameters],
  };
}

/** Returns the tracks of the mix that may be movements, in album order. */
export function selectAllPossibleMovements(source: MixSource): Promise<MixMovement[]> {
  const { sql, parameters } = buildMovementSelect(source, 'tracks NOT INDEXED');
  return source.database.query<MixMovement>(sql, parameters);
}

/** Like `selectAllPossibleMovements`, within the albums `albumIds`. */
export function selectPossibleMovements(
  source: MixSource,
  albumIds: readonly string[],
): Promise<MixMovement[]> {
  return queryInChunks<MixMovement>(source.database, albumIds, (ids) => {
    const condition = {
      sql: `albumId IN (${buildPlaceholders(ids)}) AND ${source.condition.sql}`,
      parameters: [...ids, ...source.condition.parameters],
    };
    return buildMovementSelect({ ...source, condition }, 'tracks INDEXED BY tracksOfAlbum');
  });
}

export async function selectRandomAlbum(
  database: SqlDatabase,
  playable: PlayableTracks,
): Promise<Album | undefined> {
  const { sql, parameters } = buildMusicAlbumCondition(playable);
  const [album] = await database.query<Album>(
    `SELECT ${ALBUM_COLUMNS} FROM (SELECT rowid AS albumRowId FROM albums ORDER BY random() LIMIT -1)
     CROSS JOIN albums ON albums.rowid = albumRowId WHERE ${sql} LIMIT 1`,
    parameters,
  );
  return album;
}

export function selectPlayableAlbumTracks(
  database: SqlDatabase,
  { isPlayable }: PlayableTracks,
  albumId: string,
): Promise<ItemReference[]> {
  const list = defineAlbumTrackList(albumId);
  const condition = {
    sql: `${list.condition.sql} AND ${isPlayable.sql} AND NOT ${IS_AUDIOBOOK}`,
    parameters: [...list.condition.parameters, ...isPlayable.parameters],
  };
  return selectListTrackReferences(database, { ...list, condition }, { offset: 0, limit: -1 });
}
