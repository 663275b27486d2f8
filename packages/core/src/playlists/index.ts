export { importPlaylistFile, type ImportedPlaylist } from './files/importPlaylistFile';
export { readPlaylistFile, type PlaylistContent } from './files/readPlaylistFile';
export { savePlaylistContent, type PlaylistReport } from './files/savePlaylistContent';
export { hasEqualPlaylist, keepKnownTracks } from './files/storedContent';
export type { Playlist, PlaylistEntry, PlaylistSummary, UnresolvedEntry } from './Playlist';
export { IS_IN_PLAYLIST, selectAllItems } from './playlistItemRepository';
export {
  buildKeptTrackQuery,
  buildPlaylistInsert,
  definePlaylistList,
  selectPlaylist,
} from './playlistRepository';
export { createPlaylistService, type PlaylistService } from './playlistService';
export { getEntryName, listEntrySearchTexts, splitEntryName } from './resolution/describeEntry';
export { createEntryResolver, type EntryResolver } from './resolution/entryResolver';
export { resolveWaitingEntries } from './resolution/resolveWaitingEntries';
export {
  createShuffleSeed,
  MAX_CONDITION_COUNT,
  MAX_NAMES_PER_CONDITION,
  MAX_RULE_NUMBER,
  parseSmartCondition,
  type NameField,
  type PeriodUnit,
  type RuleDirectory,
  type SmartCondition,
  type SmartField,
  type SmartOperator,
  type SmartOrder,
  type SmartRules,
} from './smart/SmartRules';
