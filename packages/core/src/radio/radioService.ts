import { createStationReference, type CoreContext, type ItemReference } from '../context';
import type { PageRange, PickedFile } from '../platform';
import type { StationStream } from './resolvePlaylist';
import { resolveStream } from './resolveStream';
import type { Station, StationDraft } from './Station';
import { createStationEditor, type StationEditor } from './stationEditor';
import { importStations, renameStations } from './stationImport';
import { moveStoredPasswords } from './stationPasswords';
import {
  previewEncodedList,
  previewStationList,
  type EncodedStationList,
  type ImportOptions,
  type StationListPreview,
} from './stationPreview';
import {
  countStations,
  requireStation,
  selectStationIds,
  selectStationPage,
} from './stationRepository';

/** Adding, editing, importing and resolving reject with `premium_required` while locked. */
export interface RadioService extends StationEditor {
  /** `searchText` matches the name and the host. */
  countStations: (searchText: string) => Promise<number>;
  /** Lists favorites first, then by name. */
  listStations: (searchText: string, range: PageRange) => Promise<Station[]>;
  listStationReferences: (searchText: string, range: PageRange) => Promise<ItemReference[]>;
  /** Rejects with `station_not_found`. */
  getStation: (stationId: string) => Promise<Station>;
  /** Reads an M3U or PLS file without contacting any station. Rejects with `station_list_*`. */
  previewStationList: (file: PickedFile, options?: ImportOptions) => Promise<StationListPreview>;
  /** Previews the bytes of an earlier preview in another encoding. */
  previewEncodedList: (
    list: EncodedStationList,
    options?: ImportOptions,
  ) => Promise<StationListPreview>;
  /** Saves entries of a preview, except those that are already saved. */
  importStations: (drafts: readonly StationDraft[], options?: ImportOptions) => Promise<void>;
  /** Gives the saved stations of `drafts` the names of `drafts`. */
  renameStations: (drafts: readonly StationDraft[], options?: ImportOptions) => Promise<void>;
  /** Moves the passwords that version 1 stored in URLs to the keychain. */
  moveStoredPasswords: () => Promise<void>;
  /** Resolves with the stream to play. Rejects with a `station_*` code for the cause. */
  resolveStream: (station: Station) => Promise<StationStream>;
}

export function createRadioService(context: CoreContext): RadioService {
  const { database } = context;
  return {
    ...createStationEditor(context),
    countStations: (searchText) => countStations(database, searchText),
    listStations: (searchText, range) => selectStationPage(database, searchText, range),
    listStationReferences: async (searchText, range) =>
      (await selectStationIds(database, searchText, range)).map(createStationReference),
    getStation: (stationId) => requireStation(database, 'id', stationId),
    previewStationList: (file, options) => previewStationList(context, file, options),
    previewEncodedList: (list, options) => previewEncodedList(context, list, options),
    importStations: (drafts, options) => importStations(context, drafts, options),
    renameStations: (drafts, options) => renameStations(context, drafts, options),
    moveStoredPasswords: () => moveStoredPasswords(context),
    resolveStream: (station) => resolveStream(context, station),
  };
}
