import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import type { CoreContext } from '../CoreContext';
import { selectItems } from '../database/itemRepository';
import { countListRows } from '../database/orderedList';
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
} from '../database/playlistItemRepository';
import {
  buildPlaylistDeletion,
  buildPlaylistInsert,
  buildPlaylistRename,
  buildPlaylistTimestampUpdate,
  definePlaylistList,
  selectPlaylist,
  selectPlaylists,
} from '../database/playlistRepository';
import { LinnetError } from '../errors/LinnetError';
import type { ItemReference } from '../model/ItemReference';
import type { ListQuery, PageRange } from '../model/ListQuery';
import {
  MAX_PLAYLIST_NAME_LENGTH,
  type PlaylistEntry,
  type PlaylistEntryReference,
  type PlaylistItem,
  type PlaylistSummary,
} from '../model/Playlist';
import type { TrackTotals } from '../model/TrackTotals';
import type { SqlStatement } from '../platform/SqlDatabase';

export interface PlaylistService {
  countPlaylists: (query: ListQuery) => Promise<number>;
  listPlaylists: (query: ListQuery, range: PageRange) => Promise<PlaylistSummary[]>;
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

export function createPlaylistService({ database, events }: CoreContext): PlaylistService {
  // An edit reads positions before it writes them, so edits must not overlap.
  const runSerially = pLimit(1);

  async function saveEdit(playlistId: string, statements: SqlStatement[]): Promise<void> {
    await database.executeBatch([...statements, buildPlaylistTimestampUpdate(playlistId)]);
    events.emit('dataChanged', 'playlists');
  }

  async function createPlaylist(
    name: string,
    items: readonly ItemReference[] = [],
  ): Promise<string> {
    const playlistId = createUuid();
    await saveEdit(playlistId, [
      buildPlaylistInsert(playlistId, parseName(name)),
      ...buildItemInserts(playlistId, items, 0),
    ]);
    return playlistId;
  }

  async function renamePlaylist(playlistId: string, name: string): Promise<void> {
    await saveEdit(playlistId, [buildPlaylistRename(playlistId, parseName(name))]);
  }

  async function addItems(playlistId: string, items: readonly ItemReference[]): Promise<void> {
    const firstPosition = await selectNextPosition(database, playlistId);
    await saveEdit(playlistId, buildItemInserts(playlistId, items, firstPosition));
  }

  async function moveEntry(entryId: number, targetEntryId: number): Promise<void> {
    const [item] = await selectPlaylistItems(database, [entryId]);
    const [target] = await selectPlaylistItems(database, [targetEntryId]);
    if (item && target) await saveEdit(item.playlistId, buildItemMove(item, target));
  }

  async function removeEntries(
    playlistId: string,
    entryIds: readonly number[],
  ): Promise<PlaylistItem[]> {
    const items = await selectPlaylistItems(database, entryIds);
    await saveEdit(playlistId, buildItemRemovals(entryIds));
    return items;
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
    getPlaylist: (playlistId) => selectPlaylist(database, playlistId),
    getTotals: (playlistId) => selectPlaylistTotals(database, playlistId),
    listEntryIds: (playlistId) => selectEntryIds(database, playlistId),
    listEntries,
    listReferences: (playlistId, range) => selectEntryReferences(database, playlistId, range),
    createPlaylist,
    renamePlaylist,
    deletePlaylist: (playlistId) =>
      runSerially(saveEdit, playlistId, [buildPlaylistDeletion(playlistId)]),
    addItems: (playlistId, items) => runSerially(addItems, playlistId, items),
    moveEntry: (entryId, targetEntryId) => runSerially(moveEntry, entryId, targetEntryId),
    removeEntries: (playlistId, entryIds) => runSerially(removeEntries, playlistId, entryIds),
    restoreEntries: (playlistId, items) =>
      runSerially(saveEdit, playlistId, items.flatMap(buildItemRestoration)),
  };
}
