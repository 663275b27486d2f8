import type { ItemReference } from '../context';
import { buildInsert } from '../database';
import type { SqlDatabase } from '../platform';

interface PlayEvent extends ItemReference {
  id: number;
  playedAt: string;
}

const MAX_PLAY_EVENTS = 100;

/** Also deletes the oldest events beyond `MAX_PLAY_EVENTS`. */
export function insertPlayEvent(
  database: SqlDatabase,
  { itemType, itemId }: ItemReference,
  playedAt: string,
): Promise<void> {
  return database.executeBatch([
    buildInsert('playEvents', { itemType, itemId, playedAt }),
    {
      sql: `DELETE FROM playEvents
            WHERE id NOT IN (SELECT id FROM playEvents ORDER BY id DESC LIMIT ${MAX_PLAY_EVENTS})`,
    },
  ]);
}

/** Returns the newest event first. */
export function selectPlayEvents(database: SqlDatabase): Promise<PlayEvent[]> {
  return database.query<PlayEvent>(
    'SELECT id, itemType, itemId, playedAt FROM playEvents ORDER BY id DESC',
  );
}
