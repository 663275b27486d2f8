import { ITEM_REFERENCE_COLUMNS, JOIN_EXISTING_ITEM, type ItemReference } from '../../context';
import { buildPlaceholders } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';

interface PlayEvent extends ItemReference {
  id: number;
  playedAt: string;
}

export const MAX_PLAY_EVENTS = 100;

/** Skips an item that no longer exists. */
export function buildPlayEventInsert(itemId: string, playedAt: string): SqlStatement {
  return {
    sql: `INSERT INTO playEvents (playedAt, trackId, stationId)
          SELECT ?, tracks.id, stations.id FROM (SELECT ? AS itemId) ${JOIN_EXISTING_ITEM}`,
    parameters: [playedAt, itemId],
  };
}

/** Also counts the play of a track, and deletes the oldest events beyond `MAX_PLAY_EVENTS`. */
export function insertPlayEvent(
  database: SqlDatabase,
  { itemId }: ItemReference,
  playedAt: string,
): Promise<void> {
  return database.executeBatch([
    buildPlayEventInsert(itemId, playedAt),
    {
      sql: `INSERT INTO trackStats (lastPlayedAt, trackId, playCount)
        SELECT ?, id, 1 FROM tracks WHERE id = ?
        ON CONFLICT (trackId) DO UPDATE
        SET playCount = playCount + 1, lastPlayedAt = excluded.lastPlayedAt`,
      parameters: [playedAt, itemId],
    },
    {
      sql: `DELETE FROM playEvents
            WHERE id NOT IN (SELECT id FROM playEvents ORDER BY id DESC LIMIT ${MAX_PLAY_EVENTS})`,
    },
  ]);
}

/** Returns the newest event first. */
export function selectPlayEvents(database: SqlDatabase): Promise<PlayEvent[]> {
  return database.query<PlayEvent>(
    `SELECT id, playedAt, ${ITEM_REFERENCE_COLUMNS} FROM playEvents ORDER BY id DESC`,
  );
}

export function deletePlayEvents(database: SqlDatabase, playIds: number[]): Promise<void> {
  const sql = `DELETE FROM playEvents WHERE id IN (${buildPlaceholders(playIds)})`;
  return database.executeBatch([{ sql, parameters: playIds }]);
}

export function deleteAllPlayEvents(database: SqlDatabase): Promise<void> {
  return database.executeBatch([{ sql: 'DELETE FROM playEvents' }]);
}
