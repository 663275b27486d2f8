import { v4 as createUuid } from 'uuid';
import type { CoreContext, ItemReference } from '../context';
import { countListRows, countListRowsBefore } from '../database';
import { LinnetError } from '../errors';
import { selectItems } from '../items';
import type { ListQuery, TrackTotals } from '../library';
import type { PageRange, SqlDatabase, SqlStatement } from '../platform';
import {
  MAX_PLAYLIST_NAME_LENGTH,
  type PlaylistEntry,
  type PlaylistEntryReference,
  type PlaylistItem,
  type PlaylistSummary,
} from './Playlist';
import {
  buildItemInserts,
  buildItemMove,
  buildItemRemovals,
  buildItemRestoration,
  selectEntryIds,
  selectEntryReferences,
  selectEntryReferencesById,
  selectNextPosition,
  selectPlaylistItems,
  selectPlaylistTotals,
} from './playlistItemRepository';
import {
  buildPlaylistDeletion,
  buildPlaylistInsert,
  buildPlaylistRename,
  buildPlaylistTimestampUpdate,
  definePlaylistList,
  selectPlaylist,
  selectPlaylists,
} from './playlistRepository';

export interface PlaylistService {
  countPlaylists: (query: ListQuery) => Promise<number>;
  listPlaylists: (query: ListQuery, range: PageRange) => Promise<PlaylistSummary[]>;
  /** Resolves with the index at which `sortKey` belongs. `query` must sort by title. */
  findSortKeyIndex: (query: ListQuery, sortKey: string) => Promise<number>;
  getPlaylist: (playlistId: string) => Promise<PlaylistSummary | null>;
  /** Reads every track of the playlist, so a screen should not wait for it. */
  getTotals: (playlistId: string) => Promise<TrackTotals>;
  /** Resolves with the ids of all entries, in playlist order. */
  listEntryIds: (playlistId: string) => Promise<number[]>;
  /** Resolves with the entries whose id is within the inclusive bounds. */
  listEntries: (
    playlistId: string,
    firstEntryId: number,
    lastEntryId: number,
  ) => Promise<PlaylistEntry[]>;
  listReferences: (playlistId: string, range: PageRange) => Promise<PlaylistEntryReference[]>;
  /** Resolves with the new id. Rejects with `playlist_name_invalid`. */
  createPlaylist: (name: string, items?: readonly ItemReference[]) => Promise<string>;
  /** Rejects with `playlist_name_invalid`. */
  renamePlaylist: (playlistId: string, name: string) => Promise<void>;
  deletePlaylist: (playlistId: string) => Promise<void>;
  addItems: (playlistId: string, items: readonly ItemReference[]) => Promise<void>;
  /** Moves an entry to the index that `targetEntryId` has in the same playlist. */
  moveEntry: (entryId: number, targetEntryId: number) => Promise<void>;
  /** Resolves with the removed items, which `restoreEntries` puts back. */
  removeEntries: (playlistId: string, entryIds: readonly number[]) => Promise<PlaylistItem[]>;
  restoreEntries: (playlistId: string, items: readonly PlaylistItem[]) => Promise<void>;
}

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
function parseName(name: string): string {
  const trimmedName = name.trim();
  const characterCount = Array.from(trimmedName).length;
  if (characterCount === 0 || characterCount > MAX_PLAYLIST_NAME_LENGTH) {
    throw new LinnetError(
      'playlist_name_invalid',
      `name must have 1 to ${MAX_PLAYLIST_NAME_LENGTH} characters, received ${characterCount}`,
    );
  }
  return trimmedName;
}

function saveEdit(
  database: SqlDatabase,
  playlistId: string,
  statements: SqlStatement[],
): Promise<void> {
  return database.executeBatch([...statements, buildPlaylistTimestampUpdate(playlistId)]);
}

export function createPlaylistService({ database }: CoreContext): PlaylistService {
  async function createPlaylist(
    name: string,
    items: readonly ItemReference[] = [],
  ): Promise<string> {
    const playlistId = createUuid();
    await saveEdit(database, playlistId, [
      buildPlaylistInsert(playlistId, parseName(name)),
      ...buildItemInserts(playlistId, items, 0),
    ]);
    return playlistId;
  }

  async function renamePlaylist(playlistId: string, name: string): Promise<void> {
    await saveEdit(database, playlistId, [buildPlaylistRename(playlistId, parseName(name))]);
  }

  function addItems(playlistId: string, items: readonly ItemReference[]): Promise<void> {
    return database.runExclusively(async (connection) => {
      const firstPosition = await selectNextPosition(connection, playlistId);
      await saveEdit(connection, playlistId, buildItemInserts(playlistId, items, firstPosition));
    });
  }

  function moveEntry(entryId: number, targetEntryId: number): Promise<void> {
    return database.runExclusively(async (connection) => {
      const [item] = await selectPlaylistItems(connection, [entryId]);
      const [target] = await selectPlaylistItems(connection, [targetEntryId]);
      if (item && target) await saveEdit(connection, item.playlistId, buildItemMove(item, target));
    });
  }

  function removeEntries(playlistId: string, entryIds: readonly number[]): Promise<PlaylistItem[]> {
    return database.runExclusively(async (connection) => {
      const items = await selectPlaylistItems(connection, entryIds);
      await saveEdit(connection, playlistId, buildItemRemovals(entryIds));
      return items;
    });
  }

  async function listEntries(
    playlistId: string,
    firstEntryId: number,
    lastEntryId: number,
  ): Promise<PlaylistEntry[]> {
    const references = await selectEntryReferencesById(
      database,
      playlistId,
      firstEntryId,
      lastEntryId,
    );
    const items = await selectItems(database, references);
    return references.flatMap(({ entryId }, index) => {
      const item = items[index];
      return item ? [{ ...item, entryId }] : [];
    });
  }

  return {
    countPlaylists: (query) => countListRows(database, definePlaylistList(query)),
    listPlaylists: (query, range) => selectPlaylists(database, query, range),
    findSortKeyIndex: (query, sortKey) =>
      countListRowsBefore(database, definePlaylistList(query), sortKey),
    getPlaylist: (playlistId) => selectPlaylist(database, playlistId),
    getTotals: (playlistId) => selectPlaylistTotals(database, playlistId),
    listEntryIds: (playlistId) => selectEntryIds(database, playlistId),
    listEntries,
    listReferences: (playlistId, range) => selectEntryReferences(database, playlistId, range),
    createPlaylist,
    renamePlaylist,
    deletePlaylist: (playlistId) => database.executeBatch([buildPlaylistDeletion(playlistId)]),
    addItems,
    moveEntry,
    removeEntries,
    restoreEntries: (playlistId, items) =>
      saveEdit(database, playlistId, items.flatMap(buildItemRestoration)),
  };
}
