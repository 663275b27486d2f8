import { countRows, IS_WAITING, type SqlRow } from '../../database';
import { buildSubtreeCondition, FILES_WITH_TRACKS, type TrackSummary } from '../../library';
import type { PageRange, SqlDatabase } from '../../platform';
import { IS_IN_PLAYLIST } from '../../playlists';
import type { SourceLocation } from '../../sources';
import { haveSameAudio, haveSameTags } from '../matching/FileIdentity';
import { selectFilesOfTracks, selectMatchCandidates } from '../matching/matchRepository';
import type { LibraryRoot } from '../roots/rootRepository';
import { buildLinkDeletions, buildUnlinkedFileUpdates } from '../saving/imageStatements';
import { IS_PROTECTED } from '../saving/removeFiles';
import { buildTrackMerge } from '../saving/trackMerge';

/** A restored track that waits for its source has not lost its file, so Cleanup leaves it alone. */
const IS_CANDIDATE = `missing = 1 AND NOT ${IS_WAITING}`;

export interface MissingTrack extends Pick<
  TrackSummary,
  'id' | 'title' | 'artist' | 'albumTitle' | 'artworkPath' | 'isFavorite'
> {
  isInPlaylist: boolean;
  /** The only other track that holds the same song, to which the links can be moved. */
  match: { trackId: string; path: string; format: string } | null;
}

export interface MissingTrackCounts {
  missingCount: number;
  protectedCount: number;
}

export async function countMissingTracks(database: SqlDatabase): Promise<MissingTrackCounts> {
  const [counts] = await database.query<MissingTrackCounts>(
    `SELECT COUNT(*) AS missingCount, TOTAL(${IS_PROTECTED}) AS protectedCount
    FROM tracks WHERE ${IS_CANDIDATE}`,
  );
  return counts ?? { missingCount: 0, protectedCount: 0 };
}

async function findOnlyMatch(
  database: SqlDatabase,
  trackId: string,
): Promise<MissingTrack['match']> {
  const files = await selectFilesOfTracks(database, [trackId]);
  const matches = (await selectMatchCandidates(database, files)).filter(
    (stored) =>
      !stored.isAbsent &&
      stored.isInLibrary &&
      files.some((file) => haveSameAudio(file, stored) || haveSameTags(file, stored)),
  );
  const [match] = matches;
  if (!match || matches.some((other) => other.trackId !== match.trackId)) return null;
  return { trackId: match.trackId, path: match.path, format: match.format };
}

/** Orders favorites and playlist tracks first, because they need the user's attention. */
export async function selectMissingTracks(
  database: SqlDatabase,
  { limit, offset }: PageRange,
): Promise<MissingTrack[]> {
  const rows = await database.query<SqlRow<Omit<MissingTrack, 'match'>>>(
    `SELECT id, title, artist, albumTitle, artworkPath, isFavorite,
      ${IS_IN_PLAYLIST} AS isInPlaylist
    FROM tracks WHERE ${IS_CANDIDATE}
    ORDER BY NOT (isFavorite OR isInPlaylist), titleSortKey, rowid LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      isFavorite: row.isFavorite === 1,
      isInPlaylist: row.isInPlaylist === 1,
      match: row.isFavorite || row.isInPlaylist ? await findOnlyMatch(database, row.id) : null,
    })),
  );
}

export async function selectMissingTrackIds(database: SqlDatabase): Promise<string[]> {
  const rows = await database.query<{ id: string }>(`SELECT id FROM tracks WHERE ${IS_CANDIDATE}`);
  return rows.map(({ id }) => id);
}

export function selectMissingFiles(
  database: SqlDatabase,
  root: LibraryRoot,
): Promise<SourceLocation[]> {
  const { sql, parameters } = buildSubtreeCondition(root.sourceId, root.path);
  return database.query<SourceLocation>(
    `SELECT DISTINCT path, documentId FROM ${FILES_WITH_TRACKS}
    WHERE ${sql} AND isAbsent AND missing`,
    parameters,
  );
}

/** Resolves with whether the root has missing tracks and no present file. */
export async function isRootEmptied(database: SqlDatabase, root: LibraryRoot): Promise<boolean> {
  const { sql, parameters } = buildSubtreeCondition(root.sourceId, root.path);
  const [row] = await database.query<{ isEmptied: number | null }>(
    `SELECT MIN(isAbsent) AND MAX(missing) AS isEmptied FROM ${FILES_WITH_TRACKS} WHERE ${sql}`,
    parameters,
  );
  return row?.isEmptied === 1;
}

/** Resolves with false, and changes nothing, when either track has changed in the meantime. */
export async function moveMissingTrackLinks(
  database: SqlDatabase,
  missingId: string,
  matchId: string,
): Promise<boolean> {
  const trackCount = await countRows(database, 'tracks', {
    sql: '(id = ? AND missing) OR (id = ? AND NOT missing)',
    parameters: [missingId, matchId],
  });
  if (trackCount < 2) return false;
  const missingFiles = await selectFilesOfTracks(database, [missingId]);
  await database.executeBatch([
    ...buildLinkDeletions(missingFiles),
    ...buildUnlinkedFileUpdates(missingFiles.map(({ fileId }) => fileId)),
    ...buildTrackMerge(missingId, matchId),
  ]);
  return true;
}
