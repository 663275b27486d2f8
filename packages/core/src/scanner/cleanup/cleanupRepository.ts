import type { SqlRow } from '../../database';
import type { TrackSummary } from '../../library';
import type { PageRange, SqlDatabase } from '../../platform';
import { IS_PROTECTED } from './trackRemovalRepository';

export interface MissingTrack extends Pick<
  TrackSummary,
  'id' | 'title' | 'artist' | 'albumTitle' | 'artworkPath'
> {
  /** True for a favorite or a playlist item. */
  isProtected: boolean;
}

export interface MissingTrackCounts {
  missingCount: number;
  protectedCount: number;
}

export async function countMissingTracks(database: SqlDatabase): Promise<MissingTrackCounts> {
  const [counts] = await database.query<MissingTrackCounts>(
    `SELECT COUNT(*) AS missingCount, TOTAL(${IS_PROTECTED}) AS protectedCount FROM tracks WHERE missing = 1`,
  );
  return counts ?? { missingCount: 0, protectedCount: 0 };
}

/** Orders unprotected tracks first. */
export async function selectMissingTracks(
  database: SqlDatabase,
  { limit, offset }: PageRange,
): Promise<MissingTrack[]> {
  const rows = await database.query<SqlRow<MissingTrack>>(
    `SELECT id, title, artist, albumTitle, artworkPath, ${IS_PROTECTED} AS isProtected
     FROM tracks WHERE missing = 1 ORDER BY isProtected, titleSortKey, rowid LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map((row) => ({ ...row, isProtected: row.isProtected === 1 }));
}

export async function selectRemovableTrackIds(
  database: SqlDatabase,
  protectOnCleanup: boolean,
): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM tracks WHERE missing = 1 ${protectOnCleanup ? `AND NOT ${IS_PROTECTED}` : ''}`,
  );
  return rows.map((row) => row.id);
}

/** Omits the tracks of a removed scan root, which stay missing although their files exist. */
export async function selectMissingPaths(
  database: SqlDatabase,
  sourceId: string,
): Promise<string[]> {
  const rows = await database.query<{ path: string }>(
    `SELECT tracks.path FROM tracks JOIN scanRoots ON serverId = sourceId
     WHERE missing = 1 AND sourceId = ?
       AND (scanRoots.path = '' OR instr(tracks.path, scanRoots.path || '/') = 1)`,
    [sourceId],
  );
  return rows.map((row) => row.path);
}

/** Returns the names of the folders and scan roots that have tracks, none of which has a file. */
export async function selectEmptyRootNames(database: SqlDatabase): Promise<string[]> {
  const rows = await database.query<{ name: string }>(
    `WITH roots AS (
       SELECT id AS sourceId, '' AS pathPrefix, displayName AS name FROM folders
       UNION ALL
       SELECT serverId, ltrim(path || '/', '/'), rtrim(servers.name || '/' || path, '/')
       FROM scanRoots JOIN servers ON servers.id = serverId
     )
     SELECT name FROM roots JOIN tracks USING (sourceId)
     WHERE substr(path, 1, length(pathPrefix)) = pathPrefix
     GROUP BY sourceId, pathPrefix HAVING MIN(isAbsentFromSource) = 1 AND MAX(missing) = 1`,
  );
  return rows.map((row) => row.name);
}
