import { buildUpserts, countRows } from '../database';
import type { SqlDatabase } from '../platform';
import type { PlaylistItem } from './Playlist';
import { selectEntryIds, selectPlaylistItems } from './playlistItemRepository';
import { buildItemRemovals, buildRowInserts } from './playlistItemStatements';
import { buildEditRecord } from './playlistRepository';

/** What Undo needs to put removed entries back. */
export interface EntryRemoval {
  items: PlaylistItem[];
  /** The ids of all entries before the removal, in order. */
  previousEntryIds: number[];
}

export async function removeEntries(
  connection: SqlDatabase,
  playlistId: string,
  entryIds: readonly number[],
): Promise<EntryRemoval> {
  const items = await selectPlaylistItems(connection, entryIds);
  const previousEntryIds = await selectEntryIds(connection, playlistId);
  await connection.executeBatch([...buildItemRemovals(entryIds), ...buildEditRecord(playlistId)]);
  return { items, previousEntryIds };
}

/**
 * Inserts each removed entry after the nearest remaining entry that preceded it, wherever that one
 * is now. Entries that had none go before the entry that followed them.
 */
function mergeRemovedIds(currentIds: readonly number[], removal: EntryRemoval): number[] {
  const removedIds = new Set(removal.items.map(({ entryId }) => entryId));
  const groups = new Map(currentIds.map((entryId) => [entryId, [entryId]]));
  const leadingIds: number[] = [];
  let lastGroup: number[] | undefined;
  for (const entryId of removal.previousEntryIds) {
    if (groups.has(entryId)) {
      if (!lastGroup) groups.set(entryId, [...leadingIds.splice(0), entryId]);
      lastGroup = groups.get(entryId);
    } else if (removedIds.has(entryId)) {
      (lastGroup ?? leadingIds).push(entryId);
    }
  }
  return [leadingIds, ...groups.values()].flat();
}

/** Does nothing when the playlist no longer exists, and skips the entries that are present. */
export async function restoreEntries(
  connection: SqlDatabase,
  playlistId: string,
  removal: EntryRemoval,
): Promise<void> {
  const condition = { sql: 'id = ?', parameters: [playlistId] };
  if ((await countRows(connection, 'playlists', condition)) === 0) return;
  const currentIds = await selectEntryIds(connection, playlistId);
  const absentItems = new Map(removal.items.map((item) => [item.entryId, item]));
  for (const entryId of currentIds) absentItems.delete(entryId);

  const restoredRows: PlaylistItem[] = [];
  const movedRows: Pick<PlaylistItem, 'entryId' | 'playlistId' | 'position'>[] = [];
  mergeRemovedIds(currentIds, removal).forEach((entryId, position) => {
    const item = absentItems.get(entryId);
    if (item) restoredRows.push({ ...item, position });
    else movedRows.push({ entryId, playlistId, position });
  });
  await connection.executeBatch([
    ...buildUpserts('playlistItems', movedRows, ['entryId'], ['playlistId']),
    ...buildRowInserts(playlistId, restoredRows),
    ...buildEditRecord(playlistId),
  ]);
}
