import { LinnetError } from '../../errors';
import { selectTracksByPath, type DirectoryEntry } from '../../library';
import type { SqlDatabase } from '../../platform';
import { groupByKey } from '../../scheduling';
import type { SourceLocation } from '../../sources';
import { createScanResult, mergeScanResults, type ScanResult } from '../jobs/ScanResult';

/** See `ScannerService.resolveEntries`. `readFiles` saves the tracks of one directory's files. */
export async function resolveEntries(
  database: SqlDatabase,
  sourceId: string,
  entries: readonly DirectoryEntry[],
  readFiles: (files: readonly SourceLocation[]) => Promise<ScanResult>,
): Promise<string[]> {
  const trackIdsByPath = new Map<string, string[]>();

  async function loadTrackIds(directoryPath: string): Promise<void> {
    for (const [path, tracks] of await selectTracksByPath(database, sourceId, directoryPath))
      trackIdsByPath.set(
        path,
        tracks.map(({ id }) => id),
      );
  }

  /** A running scan can have read the files since they were listed. */
  async function readDirectory(
    directoryPath: string,
    files: readonly DirectoryEntry[],
  ): Promise<ScanResult> {
    await loadTrackIds(directoryPath);
    const remainingFiles = files.filter(({ path }) => !trackIdsByPath.has(path));
    if (remainingFiles.length === 0) return createScanResult();
    const result = await readFiles(remainingFiles);
    await loadTrackIds(directoryPath);
    return result;
  }

  const unreadFiles = entries.filter(({ trackId }) => trackId === null);
  const groups = [...groupByKey(unreadFiles, ({ directoryPath }) => directoryPath)];
  const { interruption, failures } = mergeScanResults(
    await Promise.all(groups.map(([directoryPath, files]) => readDirectory(directoryPath, files))),
  );
  if (interruption) throw new LinnetError(interruption, `reading files of ${sourceId} failed`);

  const trackIds = entries.flatMap(
    ({ trackId, path }) => trackId ?? trackIdsByPath.get(path) ?? [],
  );
  if (trackIds.length === 0 && entries.length > 0)
    throw new LinnetError(
      failures[0]?.code ?? 'file_not_found',
      `none of ${entries.length} entries is readable`,
    );
  return trackIds;
}
