import { v4 as createUuid } from 'uuid';
import type { ItemReference } from '../context';
import type { Database } from '../database';
import type { SqlDatabase, SqlStatement } from '../platform';
import { removeEntries, restoreEntries, type EntryRemoval } from './entryRemoval';
import { selectNextPosition, selectPlaylistItems } from './playlistItemRepository';
import { buildItemInserts, buildItemMove, buildItemResolution } from './playlistItemStatements';
import { parsePlaylistName } from './playlistNames';
import {
  buildEditRecord,
  buildPlaylistDeletion,
  buildPlaylistInsert,
  buildPlaylistRename,
} from './playlistRepository';

/** After any of these, a playlist no longer follows its file. The file itself is never changed. */
export interface PlaylistEditor {
  /** Resolves with the new id. Rejects with `playlist_name_invalid`. */
  createPlaylist: (name: string, items?: readonly ItemReference[]) => Promise<string>;
  /** Rejects with `playlist_name_invalid`. */
  renamePlaylist: (playlistId: string, name: string) => Promise<void>;
  deletePlaylist: (playlistId: string) => Promise<void>;
  addItems: (playlistId: string, items: readonly ItemReference[]) => Promise<void>;
  /** Moves an entry to the index that `targetEntryId` has in the same playlist. */
  moveEntry: (entryId: number, targetEntryId: number) => Promise<void>;
  /** Points an unresolved entry to the track that the user chose. */
  resolveEntry: (playlistId: string, entryId: number, trackId: string) => Promise<void>;
  removeEntries: (playlistId: string, entryIds: readonly number[]) => Promise<EntryRemoval>;
  /** Puts the removed entries back beside their old neighbors. */
  restoreEntries: (playlistId: string, removal: EntryRemoval) => Promise<void>;
}

function saveEdit(
  database: SqlDatabase,
  playlistId: string,
  statements: SqlStatement[],
): Promise<void> {
  return database.executeBatch([...statements, ...buildEditRecord(playlistId)]);
}

export function createPlaylistEditor(database: Database): PlaylistEditor {
  return {
    async createPlaylist(name, items = []) {
      const playlistId = createUuid();
      await database.executeBatch([
        buildPlaylistInsert(playlistId, parsePlaylistName(name)),
        ...buildItemInserts(playlistId, items, 0),
      ]);
      return playlistId;
    },
    async renamePlaylist(playlistId, name) {
      await saveEdit(database, playlistId, [
        buildPlaylistRename(playlistId, parsePlaylistName(name)),
      ]);
    },
    deletePlaylist: (playlistId) => database.executeBatch(buildPlaylistDeletion(playlistId)),
    addItems: (playlistId, items) =>
      database.runExclusively(async (connection) => {
        const firstPosition = await selectNextPosition(connection, playlistId);
        await saveEdit(connection, playlistId, buildItemInserts(playlistId, items, firstPosition));
      }),
    moveEntry: (entryId, targetEntryId) =>
      database.runExclusively(async (connection) => {
        const [item] = await selectPlaylistItems(connection, [entryId]);
        const [target] = await selectPlaylistItems(connection, [targetEntryId]);
        if (item && target && item.entryId !== target.entryId)
          await saveEdit(connection, item.playlistId, buildItemMove(item, target));
      }),
    resolveEntry: (playlistId, entryId, trackId) =>
      saveEdit(database, playlistId, [buildItemResolution(entryId, trackId)]),
    removeEntries: (playlistId, entryIds) =>
      database.runExclusively((connection) => removeEntries(connection, playlistId, entryIds)),
    restoreEntries: (playlistId, removal) =>
      database.runExclusively((connection) => restoreEntries(connection, playlistId, removal)),
  };
}
