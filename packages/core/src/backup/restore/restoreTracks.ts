import { buildForEachChunk, buildInserts, type Database } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { groupByKey } from '../../scheduling';
import type { AwaitedSource } from '../awaitedSources';
import type { BackupTrack } from '../format/Backup';
import { getElement } from './getElement';
import { matchBatch, planMatchBatches, type BackupFile } from './matchTracks';
import { planWaitingTracks } from './waitingTracks';

/** Maximums make a repeated restore change nothing. The later play has the valid resume position. */
const MERGE_STATS = `ON CONFLICT (trackId) DO UPDATE SET
  playCount = MAX(playCount, excluded.playCount),
  lastPlayedAt = NULLIF(MAX(IFNULL(lastPlayedAt, ''), IFNULL(excluded.lastPlayedAt, '')), ''),
  resumePositionMs = CASE
    WHEN lastPlayedAt > excluded.lastPlayedAt THEN resumePositionMs
    WHEN lastPlayedAt < excluded.lastPlayedAt THEN excluded.resumePositionMs
    ELSE COALESCE(resumePositionMs, excluded.resumePositionMs) END`;

/** All tracks of a split image get its favorite, the first its plays, and none its position. */
function buildUserDataMerge(trackIdsByFile: ReadonlyMap<BackupFile, string[]>): SqlStatement[] {
  const tracks = [...trackIdsByFile].map(([{ track }, trackIds]) => ({
    ...track,
    trackIds,
    resumePositionMs: trackIds.length > 1 ? null : track.resumePositionMs,
  }));
  const favoriteIds = tracks
    .filter(({ isFavorite }) => isFavorite)
    .flatMap(({ trackIds }) => trackIds);
  const stats = tracks
    .filter(({ playCount, resumePositionMs }) => playCount > 0 || resumePositionMs !== null)
    .map(({ trackIds, playCount, lastPlayedAt, resumePositionMs }) => ({
      trackId: getElement(trackIds, 0),
      playCount,
      lastPlayedAt,
      resumePositionMs,
    }));
  return [
    ...buildForEachChunk(
      favoriteIds,
      (ids) => `UPDATE tracks SET isFavorite = 1 WHERE id IN (${ids})`,
    ),
    ...buildInserts('trackStats', stats, MERGE_STATS),
  ];
}

/** Saves `files` in one transaction, and resolves with the tracks of each. */
async function restoreBatch(
  connection: SqlDatabase,
  files: readonly BackupFile[],
  sources: readonly AwaitedSource[],
  takenTrackIds: Set<string>,
): Promise<Map<BackupFile, string[]>> {
  const trackIdsByFile = await matchBatch(connection, files, takenTrackIds);
  const unmatchedFiles = files.filter((file) => !trackIdsByFile.has(file));
  const [row] = await connection.query<{ id: number | null }>('SELECT MAX(id) AS id FROM files');
  let lastFileId = row?.id ?? 0;
  const statements: SqlStatement[] = [];
  for (const [sourceIndex, group] of groupByKey(unmatchedFiles, ({ track }) => track.file.source)) {
    const plan = planWaitingTracks(group, getElement(sources, sourceIndex), lastFileId);
    lastFileId += group.length;
    statements.push(...plan.statements);
    for (const [index, trackId] of plan.trackIds.entries()) {
      trackIdsByFile.set(getElement(group, index), [trackId]);
      takenTrackIds.add(trackId);
    }
  }
  await connection.executeBatch([...statements, ...buildUserDataMerge(trackIdsByFile)]);
  return trackIdsByFile;
}

/** Resolves with the ids for each of `tracks`. `sources` has one element per source of the backup. */
export async function restoreTracks(
  database: Database,
  tracks: readonly BackupTrack[],
  sources: readonly AwaitedSource[],
  onSaved: (trackCount: number) => void,
): Promise<string[][]> {
  const trackIds = tracks.map((): string[] => []);
  const takenTrackIds = new Set<string>();
  for (const files of await planMatchBatches(tracks)) {
    const trackIdsByFile = await database.runExclusively((connection) =>
      restoreBatch(connection, files, sources, takenTrackIds),
    );
    for (const [{ trackIndex }, ids] of trackIdsByFile) trackIds[trackIndex] = ids;
    onSaved(files.length);
  }
  return trackIds;
}
