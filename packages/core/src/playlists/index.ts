export { importPlaylistFile, type ImportedPlaylist } from './files/importPlaylistFile';
export { readPlaylistFile, type PlaylistContent } from './files/readPlaylistFile';
export { savePlaylistContent, type PlaylistReport } from './files/savePlaylistContent';
export { hasEqualPlaylist, keepKnownTracks, selectEqualPlaylistIds } from './files/storedContent';
export {
  getItemReference,
  getListEntry,
  type Playlist,
  type PlaylistEntry,
  type PlaylistItem,
  type PlaylistSummary,
  type UnresolvedEntry,
} from './Playlist';
export { IS_IN_PLAYLIST, selectAllItems, selectNextPosition } from './playlistItemRepository';
export {
  buildEntryExpansion,
  buildRowInserts,
  type PlaylistItemRow,
} from './playlistItemStatements';
export { truncatePlaylistName } from './playlistNames';
export {
  buildKeptTrackQuery,
  buildPlaylistDeletion,
  buildPlaylistInsert,
  definePlaylistList,
  selectPlaylist,
  selectSmartRules,
} from './playlistRepository';
export { createPlaylistService, type PlaylistService } from './playlistService';
export { getEntryName, listEntrySearchTexts, splitEntryName } from './resolution/describeEntry';
export { createEntryResolver, type EntryResolver } from './resolution/entryResolver';
export { buildMissedFileCheck, resolveWaitingEntries } from './resolution/resolveWaitingEntries';
export { selectAllPages } from './selectAllPages';
export {
  createShuffleSeed,
  MAX_CONDITION_COUNT,
  MAX_NAMES_PER_CONDITION,
  MAX_RULE_NUMBER,
  parseSmartCondition,
  SMART_RULES_SCHEMA,
  type NameField,
  type PeriodUnit,
  type RuleDirectory,
  type SmartCondition,
  type SmartField,
  type SmartOperator,
  type SmartOrder,
  type SmartRules,
} from './smart/SmartRules';
