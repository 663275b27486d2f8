import { buildUpdate } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { processInChunks } from '../../scheduling';
import { buildRowInserts } from '../playlistItemStatements';
import { buildPlaylistRename, buildPlaylistTimestampUpdate } from '../playlistRepository';
import { isResolved, type EntryResolver } from '../resolution/entryResolver';
import { buildMissedFileCheck } from '../resolution/resolveWaitingEntries';
import type { PlaylistContent } from './readPlaylistFile';

/** What a summary says about one playlist file. */
export interface PlaylistReport {
  playlistId: string;
  name: string;
  entryCount: number;
  foundCount: number;
}

/**
 * Replaces the name and entries of a playlist, and then shows it. A long list takes several
 * transactions, so that none blocks the UI; `finalStatements` are part of the last one.
 */
export async function savePlaylistContent(
  connection: SqlDatabase,
  playlistId: string,
  { name, entries }: PlaylistContent,
  resolver: EntryResolver,
  finalStatements: readonly SqlStatement[] = [],
): Promise<PlaylistReport> {
  await connection.executeBatch([
    { sql: 'DELETE FROM playlistItems WHERE playlistId = ?', parameters: [playlistId] },
  ]);
  await processInChunks(entries.entries(), (chunk) => {
    const rows = chunk.map(([position, { trackId, stationId, location, title, durationMs }]) => ({
      entryId: null,
      position,
      trackId,
      stationId,
      entryLocation: location,
      entryTitle: title,
      entryDurationMs: durationMs,
    }));
    return connection.executeBatch(buildRowInserts(playlistId, rows));
  });
  await connection.executeBatch([
    buildPlaylistRename(playlistId, name),
    buildPlaylistTimestampUpdate(playlistId),
    buildUpdate('playlists', playlistId, { isHidden: false }),
    buildMissedFileCheck(resolver),
    ...finalStatements,
  ]);
  return {
    playlistId,
    name,
    entryCount: entries.length,
    foundCount: entries.filter(isResolved).length,
  };
}
