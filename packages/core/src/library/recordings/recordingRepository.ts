import type { Database } from '../../database';
import type { SqlDatabase } from '../../platform';
import type { Chapter } from '../../tags';
import type { TrackSummary } from '../tracks/Track';
import { IS_AUDIOBOOK } from './audiobooks';
import { createRecording, type Recording } from './Recording';

export async function selectIsAudiobook(database: SqlDatabase, trackId: string): Promise<boolean> {
  const rows = await database.query(`SELECT 1 FROM tracks WHERE id = ? AND ${IS_AUDIOBOOK}`, [
    trackId,
  ]);
  return rows.length > 0;
}

/** The chapters are those of the track's preferred file. */
export async function selectRecording(
  database: SqlDatabase,
  { id, durationMs }: TrackSummary,
): Promise<Recording> {
  const [isAudiobook, chapters] = await Promise.all([
    selectIsAudiobook(database, id),
    database.query<Chapter>(
      `SELECT title, startMs FROM chapters
       WHERE fileId = (SELECT fileId FROM tracks WHERE id = ?) ORDER BY startMs`,
      [id],
    ),
  ]);
  return createRecording(isAudiobook, durationMs, chapters);
}

/** Reads in the write queue, so that it follows the save of a play that has just ended. */
export async function selectResumePosition(
  database: Database,
  trackId: string,
): Promise<number | null> {
  const [row] = await database.runExclusively((connection) =>
    connection.query<{ resumePositionMs: number | null }>(
      'SELECT resumePositionMs FROM trackStats WHERE trackId = ?',
      [trackId],
    ),
  );
  return row?.resumePositionMs ?? null;
}

export async function selectResumePositions(
  database: SqlDatabase,
): Promise<Partial<Record<string, number>>> {
  const rows = await database.query<{ trackId: string; resumePositionMs: number }>(
    'SELECT trackId, resumePositionMs FROM trackStats WHERE resumePositionMs IS NOT NULL',
  );
  return Object.fromEntries(rows.map((row) => [row.trackId, row.resumePositionMs]));
}

/** Does nothing when the track no longer exists. */
export function updateResumePosition(
  database: SqlDatabase,
  trackId: string,
  positionMs: number | null,
): Promise<void> {
  const sql = `INSERT INTO trackStats (resumePositionMs, trackId) SELECT ?, id FROM tracks WHERE id = ?
    ON CONFLICT (trackId) DO UPDATE SET resumePositionMs = excluded.resumePositionMs`;
  return database.executeBatch([{ sql, parameters: [positionMs, trackId] }]);
}
