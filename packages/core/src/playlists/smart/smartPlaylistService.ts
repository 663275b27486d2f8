import { v4 as createUuid } from 'uuid';
import type { ItemReference } from '../../context';
import { buildUpdate, type Database } from '../../database';
import type { TrackTotals } from '../../library';
import type { PageRange } from '../../platform';
import { parsePlaylistName } from '../playlistNames';
import { buildEditRecord, buildPlaylistInsert, buildPlaylistRename } from '../playlistRepository';
import {
  selectDirectoryChoices,
  selectNameChoices,
  type DirectoryChoice,
  type NameChoice,
} from './choiceRepository';
import { selectSmartReferences, selectSmartTotals } from './smartListRepository';
import { parseSmartRules, type NameField, type SmartRules } from './SmartRules';

export interface SmartPlaylistService {
  /** Both functions reject with `playlist_name_invalid` or `smart_rules_invalid`. */
  createSmartPlaylist: (name: string, rules: SmartRules) => Promise<string>;
  updateSmartPlaylist: (playlistId: string, name: string, rules: SmartRules) => Promise<void>;
  /** Both functions evaluate rules that need not be saved. */
  getMatchTotals: (rules: SmartRules) => Promise<TrackTotals>;
  listMatches: (rules: SmartRules, range: PageRange) => Promise<ItemReference[]>;
  listNameChoices: (field: NameField) => Promise<NameChoice[]>;
  listDirectoryChoices: () => Promise<DirectoryChoice[]>;
}

function createRuleColumns(rules: SmartRules): { smartRules: string } {
  return { smartRules: JSON.stringify(parseSmartRules(rules)) };
}

export function createSmartPlaylistService(database: Database): SmartPlaylistService {
  return {
    async createSmartPlaylist(name, rules) {
      const playlistId = createUuid();
      await database.executeBatch([
        buildPlaylistInsert(playlistId, parsePlaylistName(name), createRuleColumns(rules)),
      ]);
      return playlistId;
    },
    async updateSmartPlaylist(playlistId, name, rules) {
      await database.executeBatch([
        buildPlaylistRename(playlistId, parsePlaylistName(name)),
        buildUpdate('playlists', playlistId, createRuleColumns(rules)),
        ...buildEditRecord(playlistId),
      ]);
    },
    getMatchTotals: async (rules) => selectSmartTotals(database, parseSmartRules(rules)),
    listMatches: async (rules, range) =>
      selectSmartReferences(database, parseSmartRules(rules), range),
    listNameChoices: (field) => selectNameChoices(database, field),
    listDirectoryChoices: () => selectDirectoryChoices(database),
  };
}
