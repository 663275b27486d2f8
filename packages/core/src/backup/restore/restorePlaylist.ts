import { countRows } from '../../database';
import type { SqlDatabase, SqlStatement } from '../../platform';
import {
  buildMissedFileCheck,
  buildPlaylistDeletion,
  buildPlaylistInsert,
  buildRowInserts,
  selectAllItems,
  selectEqualPlaylistIds,
  selectNextPosition,
  type PlaylistItem,
  type PlaylistItemRow,
} from '../../playlists';
import { groupByKey, mapInChunks } from '../../scheduling';
import type { BackupEntry, BackupItem, BackupPlaylist } from '../format/Backup';

/** Returns the id that the track or station has on this phone. */
export type GetItemId = (item: BackupItem) => string;

/** Returns several ids for an image that this phone has split into tracks. */
export type GetItemIds = (item: BackupItem) => string[];

type EntryColumns = Omit<PlaylistItemRow, 'entryId' | 'position'>;

const EMPTY_COLUMNS: EntryColumns = {
  trackId: null,
  stationId: null,
  entryLocation: null,
  entryTitle: null,
  entryDurationMs: null,
};

function createEntryColumns(entry: BackupEntry, getItemIds: GetItemIds): EntryColumns[] {
  if ('track' in entry) return getItemIds(entry).map((trackId) => ({ ...EMPTY_COLUMNS, trackId }));
  if ('station' in entry)
    return getItemIds(entry).map((stationId) => ({ ...EMPTY_COLUMNS, stationId }));
  const { location: entryLocation, title: entryTitle, durationMs: entryDurationMs } = entry;
  return [{ ...EMPTY_COLUMNS, entryLocation, entryTitle, entryDurationMs }];
}

/**
 * Each stored item accounts for one entry, because a playlist can hold a track twice. Locations
 * come first, because an unresolved entry can have been resolved since an earlier restore.
 */
function omitStoredEntries(
  entries: readonly EntryColumns[],
  storedItems: readonly PlaylistItem[],
): EntryColumns[] {
  const newEntries = new Set(entries);
  const unpairedItems = new Set(storedItems);
  for (const column of ['entryLocation', 'trackId', 'stationId'] as const) {
    const itemsByValue = groupByKey([...unpairedItems], (item) => item[column]);
    itemsByValue.delete(null);
    for (const entry of newEntries) {
      const item = itemsByValue.get(entry[column])?.pop();
      if (!item) continue;
      unpairedItems.delete(item);
      newEntries.delete(entry);
    }
  }
  return [...newEntries];
}

function buildReplacement(replacedId: string, restoredId: string): SqlStatement[] {
  return [
    {
      sql: "UPDATE OR IGNORE keepRules SET collectionId = ? WHERE type = 'playlist' AND collectionId = ?",
      parameters: [restoredId, replacedId],
    },
    ...buildPlaylistDeletion(replacedId),
  ];
}

/**
 * A playlist that exists keeps its name, rules and entries, and gains the entries that it lacks. A
 * new one replaces an equal one that is not among `backupPlaylistIds`, such as its own M3U export.
 */
export async function restorePlaylist(
  connection: SqlDatabase,
  { id, name, createdAt, updatedAt, smartRules, entries }: BackupPlaylist,
  getItemIds: GetItemIds,
  backupPlaylistIds: ReadonlySet<string>,
): Promise<void> {
  const isNew =
    (await countRows(connection, 'playlists', { sql: 'id = ?', parameters: [id] })) === 0;
  const newEntries = omitStoredEntries(
    (await mapInChunks(entries, (entry) => createEntryColumns(entry, getItemIds))).flat(),
    await selectAllItems(connection, id),
  );
  const firstPosition = await selectNextPosition(connection, id);
  const rows = await mapInChunks(newEntries.entries(), ([index, columns]) => ({
    ...columns,
    entryId: null,
    position: firstPosition + index,
  }));
  const columns = { createdAt, updatedAt, smartRules: smartRules && JSON.stringify(smartRules) };
  const equalIds = isNew && !smartRules ? await selectEqualPlaylistIds(connection, name, rows) : [];
  const replacedId = equalIds.find((equalId) => !backupPlaylistIds.has(equalId));
  await connection.executeBatch([
    ...(isNew ? [buildPlaylistInsert(id, name, columns)] : []),
    ...buildRowInserts(id, rows),
    ...(replacedId ? buildReplacement(replacedId, id) : []),
    // This phone can have the song of an entry that was unresolved on the other one.
    ...(rows.some((row) => row.entryLocation !== null)
      ? [buildMissedFileCheck({ lastRowId: 0 })]
      : []),
  ]);
}
