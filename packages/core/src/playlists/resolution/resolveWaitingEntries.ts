import { countRows } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import { processInChunks } from '../../scheduling';
import { getParentPath } from '../../text';
import { getListEntry } from '../Playlist';
import {
  selectPlaylistItems,
  selectUnresolvedEntryIds,
  UNRESOLVED_ITEMS,
} from '../playlistItemRepository';
import { buildEntryExpansion, buildItemResolution } from '../playlistItemStatements';
import { createEntryResolver, type EntryResolver, type MatchedEntry } from './entryResolver';

// Triggers add the stale key 'pending' when a file arrives while an entry is unresolved. It becomes
// 'running' during a pass, so neither a termination nor a file that arrives meanwhile is forgotten.
const IS_ENTRY_KEY = "kind = 'playlistEntries'";

interface WaitingPlaylist {
  id: string;
  /** Of the file that the playlist came from, even if it no longer follows it. */
  sourceId: string | null;
  path: string | null;
}

/** Asks for another pass if a concurrent scan has saved a file that `resolver` does not have. */
export function buildMissedFileCheck({
  lastRowId,
}: Pick<EntryResolver, 'lastRowId'>): SqlStatement {
  return {
    sql: `INSERT OR IGNORE INTO staleKeys SELECT 'playlistEntries', 'pending'
      WHERE EXISTS (SELECT 1 FROM trackFiles WHERE rowid > ?)`,
    parameters: [lastRowId],
  };
}

function buildResolution(entryId: number, match: MatchedEntry | undefined): SqlStatement[] {
  const imageTrackIds = match?.imageTracks?.map(({ trackId }) => trackId);
  if (imageTrackIds) return buildEntryExpansion(entryId, imageTrackIds);
  const itemId = match?.trackId ?? match?.stationId;
  return itemId ? [buildItemResolution(entryId, itemId)] : [];
}

/** Resolves with the number of entries that stay unresolved. */
async function resolvePlaylist(
  database: SqlDatabase,
  resolver: EntryResolver,
  { id, sourceId, path }: WaitingPlaylist,
): Promise<number> {
  const directory = sourceId && path ? { scopeId: sourceId, path: getParentPath(path) } : null;
  let unresolvedCount = 0;
  await processInChunks(await selectUnresolvedEntryIds(database, id), async (entryIds) => {
    const items = await selectPlaylistItems(database, entryIds);
    const matches = await resolver.resolveEntries(items.map(getListEntry), directory);
    const resolutions = items.map(({ entryId }, index) => buildResolution(entryId, matches[index]));
    await database.executeBatch(resolutions.flat());
    unresolvedCount += resolutions.filter((statements) => statements.length === 0).length;
  });
  return unresolvedCount;
}

/**
 * Looks for the songs of all unresolved entries, if a file has arrived or changed since the last
 * call. Resolves with the ids of the playlists that this completed.
 */
export async function resolveWaitingEntries(database: SqlDatabase): Promise<string[]> {
  if ((await countRows(database, 'staleKeys', { sql: IS_ENTRY_KEY, parameters: [] })) === 0)
    return [];
  await database.executeBatch([
    { sql: `UPDATE OR REPLACE staleKeys SET staleKey = 'running' WHERE ${IS_ENTRY_KEY}` },
  ]);
  const playlists = await database.query<WaitingPlaylist>(
    `SELECT playlists.id, sourceId, path
     FROM playlists LEFT JOIN playlistFiles ON playlistFiles.playlistId = playlists.id
     WHERE EXISTS (SELECT 1 FROM ${UNRESOLVED_ITEMS} AND playlistItems.playlistId = playlists.id)`,
  );
  const completedIds: string[] = [];
  let resolver: EntryResolver | undefined;
  for (const playlist of playlists) {
    resolver ??= await createEntryResolver(database);
    if ((await resolvePlaylist(database, resolver, playlist)) === 0) completedIds.push(playlist.id);
  }
  await database.executeBatch([
    { sql: `DELETE FROM staleKeys WHERE ${IS_ENTRY_KEY} AND staleKey = 'running'` },
  ]);
  return completedIds;
}
