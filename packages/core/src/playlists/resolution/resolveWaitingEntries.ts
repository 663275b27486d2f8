import { buildPlaceholders } from '../../database';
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
import { createEntryFilter, type EntryFilter } from './entryFilter';
import { createEntryResolver, type EntryResolver, type MatchedEntry } from './entryResolver';

// While an entry is unresolved, triggers add the id of each new or changed file as a stale key. The
// key 'pending' stands for every file. 'running' replaces the keys during a pass, so neither a
// termination nor a file that arrives meanwhile is forgotten.
const IS_ENTRY_KEY = "kind = 'playlistEntries'";
/** With this many changed files, every entry is looked for. */
const MAX_FILTERED_FILE_COUNT = 500;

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
  { id, sourceId, path }: WaitingPlaylist,
  isAffected: EntryFilter,
  getResolver: () => Promise<EntryResolver>,
): Promise<number> {
  const directory = sourceId && path ? { scopeId: sourceId, path: getParentPath(path) } : null;
  const unresolvedIds = await selectUnresolvedEntryIds(database, id);
  let resolvedCount = 0;
  await processInChunks(unresolvedIds, async (entryIds) => {
    const unresolvedItems = await selectPlaylistItems(database, entryIds);
    const items = unresolvedItems.filter((item) => isAffected(getListEntry(item)));
    if (items.length === 0) return;
    const resolver = await getResolver();
    const matches = await resolver.resolveEntries(items.map(getListEntry), directory);
    const resolutions = items.map(({ entryId }, index) => buildResolution(entryId, matches[index]));
    await database.executeBatch(resolutions.flat());
    resolvedCount += resolutions.filter((statements) => statements.length > 0).length;
  });
  return unresolvedIds.length - resolvedCount;
}

/** Consumes the stale keys, and resolves with a filter for their entries, or null without a key. */
async function startPass(database: SqlDatabase): Promise<EntryFilter | null> {
  const rows = await database.query<{ staleKey: string }>(
    `SELECT staleKey FROM staleKeys WHERE ${IS_ENTRY_KEY} LIMIT ${MAX_FILTERED_FILE_COUNT}`,
  );
  if (rows.length === 0) return null;
  const keys = rows.map(({ staleKey }) => staleKey);
  const fileIds = keys.map(Number);
  const isFullPass = keys.length === MAX_FILTERED_FILE_COUNT || fileIds.some(Number.isNaN);
  await database.executeBatch([
    isFullPass
      ? { sql: `DELETE FROM staleKeys WHERE ${IS_ENTRY_KEY}` }
      : {
          sql: `DELETE FROM staleKeys WHERE ${IS_ENTRY_KEY} AND staleKey IN (${buildPlaceholders(keys)})`,
          parameters: keys,
        },
    { sql: "INSERT OR IGNORE INTO staleKeys VALUES ('playlistEntries', 'running')" },
  ]);
  return isFullPass ? () => true : createEntryFilter(database, fileIds);
}

/**
 * Looks for the songs of unresolved entries among the files that have arrived or changed since the
 * last call. Resolves with the ids of the playlists that this completed.
 */
export async function resolveWaitingEntries(database: SqlDatabase): Promise<string[]> {
  const isAffected = await startPass(database);
  if (!isAffected) return [];
  const playlists = await database.query<WaitingPlaylist>(
    `SELECT playlists.id, sourceId, path
     FROM playlists LEFT JOIN playlistFiles ON playlistFiles.playlistId = playlists.id
     WHERE EXISTS (SELECT 1 FROM ${UNRESOLVED_ITEMS} AND playlistItems.playlistId = playlists.id)`,
  );
  const completedIds: string[] = [];
  let resolver: Promise<EntryResolver> | undefined;
  const getResolver = (): Promise<EntryResolver> => (resolver ??= createEntryResolver(database));
  for (const playlist of playlists) {
    const unresolvedCount = await resolvePlaylist(database, playlist, isAffected, getResolver);
    if (unresolvedCount === 0) completedIds.push(playlist.id);
  }
  await database.executeBatch([
    { sql: `DELETE FROM staleKeys WHERE ${IS_ENTRY_KEY} AND staleKey = 'running'` },
  ]);
  return completedIds;
}
