import { buildPlaceholders, splitIntoChunks, type SqlCondition, type SqlRow } from '../../database';
import type { SqlDatabase } from '../../platform';
import { CANDIDATE_RANGE_MS, type FileIdentity, type StoredFile } from './FileIdentity';

/** A `StoredFile` with what saving a match needs. */
export interface MatchCandidate extends StoredFile {
  checksum: number | null;
  parserVersion: number;
  format: string;
  isSourceRemoved: boolean;
  hasLocalCopy: boolean;
  /** Both belong to the track. */
  artworkPath: string | null;
  artistImagePath: string | null;
}

/** Each file takes up to six of a statement's 999 parameters. */
const FILES_PER_QUERY = 150;

/** Returns all files of the tracks that `trackIds` selects, those of the oldest track first. */
async function selectFilesWhere(
  database: SqlDatabase,
  trackIds: SqlCondition,
): Promise<MatchCandidate[]> {
  const rows = await database.query<SqlRow<MatchCandidate>>(
    `SELECT trackId, files.id AS fileId, files.sourceId, sources.type AS sourceType, directoryPath,
      path, documentId, files.fileSize, modifiedAt, files.isInLibrary, isAbsent, contentHash,
      audioKey, tagKey, trackFiles.durationMs, albumTitleKey, trackFiles.discNo, trackFiles.trackNo,
      startSample, endSample, checksum, parserVersion, files.format, artworkPath, artistImagePath,
      isRemoved AS isSourceRemoved,
      EXISTS (SELECT 1 FROM localCopies WHERE localCopies.fileId = files.id) AS hasLocalCopy
    FROM tracks CROSS JOIN trackFiles ON trackId = tracks.id
    CROSS JOIN files ON files.id = trackFiles.fileId CROSS JOIN sources ON sources.id = files.sourceId
    WHERE tracks.id IN (${trackIds.sql}) ORDER BY addedAt, tracks.rowid`,
    trackIds.parameters,
  );
  return rows.map((row) => ({
    ...row,
    isInLibrary: row.isInLibrary === 1,
    isAbsent: row.isAbsent === 1,
    isSourceRemoved: row.isSourceRemoved === 1,
    hasLocalCopy: row.hasLocalCopy === 1,
  }));
}

/** Accepts at most 999 `trackIds`. */
export function selectFilesOfTracks(
  database: SqlDatabase,
  trackIds: string[],
): Promise<MatchCandidate[]> {
  return selectFilesWhere(database, { sql: buildPlaceholders(trackIds), parameters: trackIds });
}

function buildCandidateSelect(files: readonly FileIdentity[]): SqlCondition {
  const listValues = (field: 'directoryPath' | 'path' | 'contentHash' | 'audioKey'): string[] => [
    ...new Set(files.flatMap((file) => file[field] ?? [])),
  ];
  const directoryPaths = listValues('directoryPath');
  const paths = listValues('path');
  const contentHashes = listValues('contentHash');
  const audioKeys = listValues('audioKey');
  return {
    sql: `SELECT trackId FROM trackFiles WHERE fileId IN (
        SELECT id FROM files WHERE sourceId = ?
          AND directoryPath IN (${buildPlaceholders(directoryPaths)})
          AND path IN (${buildPlaceholders(paths)})
        UNION ALL SELECT id FROM files WHERE contentHash IN (${buildPlaceholders(contentHashes)})
        UNION ALL SELECT id FROM files WHERE audioKey IN (${buildPlaceholders(audioKeys)})
      )
      UNION ALL SELECT trackId FROM (VALUES ${files.map(() => '(?, ?)').join(', ')})
        CROSS JOIN trackFiles ON tagKey = column1
          AND durationMs BETWEEN column2 - ${CANDIDATE_RANGE_MS} AND column2 + ${CANDIDATE_RANGE_MS}`,
    parameters: [
      files[0]?.sourceId ?? '',
      directoryPaths,
      paths,
      contentHashes,
      audioKeys,
      files.flatMap(({ tagKey, durationMs }) => [tagKey ?? '', durationMs]),
    ].flat(),
  };
}

/** Returns the stored files that `matchFiles` needs for `files`, which are of one source. */
export async function selectMatchCandidates(
  database: SqlDatabase,
  files: readonly FileIdentity[],
): Promise<MatchCandidate[]> {
  const candidatesById = new Map<string, MatchCandidate>();
  for (const chunk of splitIntoChunks(files, FILES_PER_QUERY)) {
    for (const candidate of await selectFilesWhere(database, buildCandidateSelect(chunk)))
      candidatesById.set(`${candidate.fileId} ${candidate.trackId}`, candidate);
  }
  return [...candidatesById.values()];
}
