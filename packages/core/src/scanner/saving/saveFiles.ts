import type { CoreContext } from '../../context';
import { buildForEachChunk } from '../../database';
import { LinnetError } from '../../errors';
import type { SqlDatabase } from '../../platform';
import { getLocationKey } from '../matching/FileIdentity';
import { matchFiles } from '../matching/matchFiles';
import { selectMatchCandidates, type MatchCandidate } from '../matching/matchRepository';
import type { ScannedFile } from '../reading/ScannedFile';
import { buildImageSplits } from './imageStatements';
import { planFileWrites, type FileWrite } from './planFileWrites';
import { buildWriteStatements } from './writeStatements';

interface SaveOptions {
  /** One time for a whole job, so that an album stays in order when sorted by date added. */
  addedAt: string;
  /** See `matchFiles`. */
  omittedPaths?: ReadonlySet<string>;
}

async function selectLastFileId(database: SqlDatabase, sourceId: string): Promise<number> {
  const [row] = await database.query<{ lastFileId: number | null }>(
    'SELECT (SELECT MAX(id) FROM files) AS lastFileId FROM sources WHERE id = ? AND NOT isRemoved',
    [sourceId],
  );
  if (!row) throw new LinnetError('source_removed', `sourceId ${sourceId} has been removed`);
  return row.lastFileId ?? 0;
}

/** Returns the stored files whose path now holds another file, and that none of `writes` continues. */
function findReplacedFileIds(
  writes: readonly FileWrite[],
  candidates: readonly MatchCandidate[],
): number[] {
  const locationKeys = new Set(writes.map(({ file }) => getLocationKey(file)));
  const writtenIds = new Set(writes.map(({ fileId }) => fileId));
  return candidates
    .filter((stored) => locationKeys.has(getLocationKey(stored)) && !writtenIds.has(stored.fileId))
    .map(({ fileId }) => fileId);
}

/**
 * Matches `files`, which are of one source, and saves them in one transaction. Every file enters the
 * library through here. Pass all tracks of an image together, and call `refreshDerivedRows`
 * afterwards.
 */
export async function saveFiles(
  { database, events }: Pick<CoreContext, 'database' | 'events'>,
  files: readonly ScannedFile[],
  { addedAt, omittedPaths }: SaveOptions,
): Promise<FileWrite[]> {
  const sourceId = files[0]?.sourceId;
  if (sourceId === undefined) return [];

  return database.runExclusively(async (connection) => {
    const lastFileId = await selectLastFileId(connection, sourceId);
    const candidates = await selectMatchCandidates(connection, files);
    const writes = planFileWrites(
      matchFiles(files, candidates, omittedPaths),
      candidates,
      lastFileId,
    );
    await connection.executeBatch([
      ...buildWriteStatements(sourceId, writes, addedAt),
      ...(await buildImageSplits(connection, writes)),
      ...buildForEachChunk(
        findReplacedFileIds(writes, candidates),
        (ids) => `UPDATE files SET isAbsent = 1 WHERE id IN (${ids})`,
      ),
    ]);
    for (const { trackId, mergedTrackIds, splitTrack } of writes) {
      for (const droppedId of mergedTrackIds) events.emit('tracksMerged', droppedId, trackId);
      if (splitTrack?.hasOtherFile === false)
        events.emit('tracksMerged', splitTrack.trackId, trackId);
    }
    return writes;
  });
}
