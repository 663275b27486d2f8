import { queryByValues } from '../../database';
import type { SqlDatabase } from '../../platform';
import { createStationDraft } from '../../radio';
import { selectAllPages } from '../selectAllPages';
import { isNetworkUrl } from './entryPaths';

/** One file of a track, which an entry can name. */
export interface Candidate {
  rowId: number;
  trackId: string;
  /** What `path` is relative to: the id of its source, or of its import. */
  scopeId: string;
  path: string;
  isAbsent: number;
  artist: string;
  title: string;
  albumTitle: string;
  durationMs: number;
  /** Null unless the track is part of an image. */
  startSample: number | null;
}

const CANDIDATE_QUERY = `SELECT trackFiles.rowid AS rowId, trackId, path, isAbsent, artist, title,
    albumTitle, trackFiles.durationMs, startSample,
    CASE files.sourceId WHEN 'imported' THEN directoryPath ELSE files.sourceId END AS scopeId
  FROM trackFiles CROSS JOIN files ON files.id = trackFiles.fileId
  CROSS JOIN tracks ON tracks.id = trackId`;

/** Orders the result by `rowId`. */
export function selectCandidates(database: SqlDatabase): Promise<Candidate[]> {
  return selectAllPages<Candidate>(({ limit }, lastCandidate) =>
    database.query(
      `${CANDIDATE_QUERY} WHERE trackFiles.rowid > ? ORDER BY trackFiles.rowid LIMIT ?`,
      [lastCandidate?.rowId ?? 0, limit],
    ),
  );
}

export function selectFileCandidates(
  database: SqlDatabase,
  fileIds: readonly number[],
): Promise<Candidate[]> {
  return queryByValues<Candidate>(
    database,
    fileIds,
    (ids) => `${CANDIDATE_QUERY} WHERE trackFiles.fileId IN (${ids})`,
  );
}

/** Includes the empty path, which is the root of each folder and of the imported files. */
export async function selectRootPaths(database: SqlDatabase): Promise<string[]> {
  const rows = await database.query<{ path: string }>(
    "SELECT '' AS path UNION SELECT path FROM libraryRoots",
  );
  return rows.map(({ path }) => path);
}

/** Resolves with one element per location: the id of the saved station with that URL, or null. */
export async function selectStationIdsByUrl(
  database: SqlDatabase,
  locations: readonly string[],
): Promise<(string | null)[]> {
  const urlKeys = locations.map((url) =>
    isNetworkUrl(url) ? createStationDraft({ name: '', url })?.urlKey : undefined,
  );
  const stations = await queryByValues<{ id: string; urlKey?: string }>(
    database,
    urlKeys.filter((urlKey) => urlKey !== undefined),
    (keys) => `SELECT id, urlKey FROM stations WHERE urlKey IN (${keys})`,
  );
  const idsByUrlKey = new Map(stations.map(({ id, urlKey }) => [urlKey, id]));
  return urlKeys.map((urlKey) => idsByUrlKey.get(urlKey) ?? null);
}
