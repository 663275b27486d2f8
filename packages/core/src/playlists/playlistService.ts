import type { CoreContext, ItemReference } from '../context';
import { countListRows, countListRowsBefore } from '../database';
import { selectItems } from '../items';
import type { ListQuery, TrackTotals } from '../library';
import type { PageRange, SqlDatabase } from '../platform';
import type { LegacyTagEncoding } from '../text';
import { exportFavorites, exportPlaylist } from './files/exportPlaylist';
import { reimportPlaylistFile, type ImportedPlaylist } from './files/importPlaylistFile';
import {
  getItemReference,
  getListEntry,
  type PlaylistEntry,
  type PlaylistSummary,
} from './Playlist';
import { createPlaylistEditor, type PlaylistEditor } from './playlistEditor';
import {
  selectEntryIds,
  selectEntryReferences,
  selectItemsInIdRange,
  selectPlaylistTotals,
  selectUnresolvedEntryIds,
} from './playlistItemRepository';
import { isNameInUse } from './playlistNames';
import {
  defineFilteredPlaylistList,
  selectPlaylist,
  selectPlaylists,
  selectSmartRules,
} from './playlistRepository';
import { selectSmartReferences, selectSmartTotals } from './smart/smartListRepository';
import {
  createSmartPlaylistService,
  type SmartPlaylistService,
} from './smart/smartPlaylistService';

export interface PlaylistService extends PlaylistEditor, SmartPlaylistService {
  countPlaylists: (query: ListQuery) => Promise<number>;
  listPlaylists: (query: ListQuery, range: PageRange) => Promise<PlaylistSummary[]>;
  /** Resolves with the index at which `sortKey` belongs. `query` must sort by title. */
  findSortKeyIndex: (query: ListQuery, sortKey: string) => Promise<number>;
  getPlaylist: (playlistId: string) => Promise<PlaylistSummary | null>;
  /** Resolves with whether a playlist other than `ownId` has `name`. */
  isNameInUse: (name: string, ownId: string | null) => Promise<boolean>;
  /** Reads every track of the playlist, so a screen should not wait for it. */
  getTotals: (playlistId: string) => Promise<TrackTotals>;
  /** Resolves with the ids of all entries, in playlist order. A smart playlist has none. */
  listEntryIds: (playlistId: string) => Promise<number[]>;
  listUnresolvedEntryIds: (playlistId: string) => Promise<number[]>;
  /** Resolves with the entries whose id is within the inclusive bounds. */
  listEntries: (
    playlistId: string,
    firstEntryId: number,
    lastEntryId: number,
  ) => Promise<PlaylistEntry[]>;
  /** Lists what the playlist plays, with each `entryId`. Unresolved entries are left out. */
  listReferences: (
    playlistId: string,
    range: PageRange,
  ) => Promise<(ItemReference & { entryId?: number })[]>;
  /** Both functions resolve with the text of an M3U8 file that calls itself `name`. */
  exportPlaylist: (playlistId: string, name: string) => Promise<string>;
  exportFavorites: (name: string) => Promise<string>;
  /** Decodes a picked file again, and replaces its playlist. */
  reimportPlaylist: (
    playlist: ImportedPlaylist,
    encoding: LegacyTagEncoding,
  ) => Promise<ImportedPlaylist>;
}

async function selectEntries(
  database: SqlDatabase,
  playlistId: string,
  firstEntryId: number,
  lastEntryId: number,
): Promise<PlaylistEntry[]> {
  const rows = await selectItemsInIdRange(database, playlistId, firstEntryId, lastEntryId);
  const items = await selectItems(
    database,
    rows.flatMap((row) => getItemReference(row) ?? []),
  );
  const itemsById = new Map(items.map((item) => [item?.itemId, item]));
  return rows.map((row) => {
    const item = itemsById.get(getItemReference(row)?.itemId);
    return { ...(item ?? { ...getListEntry(row), itemType: 'unresolved' }), entryId: row.entryId };
  });
}

export function createPlaylistService({ database }: CoreContext): PlaylistService {
  return {
    ...createPlaylistEditor(database),
    ...createSmartPlaylistService(database),
    countPlaylists: async (query) =>
      countListRows(database, await defineFilteredPlaylistList(database, query)),
    listPlaylists: (query, range) => selectPlaylists(database, query, range),
    findSortKeyIndex: async (query, sortKey) =>
      countListRowsBefore(database, await defineFilteredPlaylistList(database, query), sortKey),
    getPlaylist: (playlistId) => selectPlaylist(database, playlistId),
    isNameInUse: (name, ownId) => isNameInUse(database, name, ownId),
    async getTotals(playlistId) {
      const rules = await selectSmartRules(database, playlistId);
      return rules
        ? selectSmartTotals(database, rules)
        : selectPlaylistTotals(database, playlistId);
    },
    listEntryIds: (playlistId) => selectEntryIds(database, playlistId),
    listUnresolvedEntryIds: (playlistId) => selectUnresolvedEntryIds(database, playlistId),
    listEntries: (playlistId, firstEntryId, lastEntryId) =>
      selectEntries(database, playlistId, firstEntryId, lastEntryId),
    async listReferences(playlistId, range) {
      const rules = await selectSmartRules(database, playlistId);
      return rules
        ? selectSmartReferences(database, rules, range)
        : selectEntryReferences(database, playlistId, range);
    },
    exportPlaylist: (playlistId, name) => exportPlaylist(database, playlistId, name),
    exportFavorites: (name) => exportFavorites(database, name),
    reimportPlaylist: (playlist, encoding) => reimportPlaylistFile(database, playlist, encoding),
  };
}
