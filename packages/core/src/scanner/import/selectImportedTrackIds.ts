import type { SqlDatabase } from '../../platform';
import type { ImportedTrack } from './pickedCovers';

export async function selectImportedTrackIds(
  database: SqlDatabase,
  tracks: readonly ImportedTrack[],
): Promise<string[]> {
  const trackIds: string[] = [];
  for (const { file } of tracks) {
    const rows = await database.query<{ trackId: string }>(
      `SELECT trackId FROM files JOIN trackFiles ON fileId = files.id
      WHERE contentHash = ? AND sourceId = ? AND path = ? ORDER BY startSample`,
      [file.contentHash, file.sourceId, file.path],
    );
    trackIds.push(...rows.map(({ trackId }) => trackId));
  }
  return trackIds;
}
