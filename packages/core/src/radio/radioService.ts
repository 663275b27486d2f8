import { createStationReference, type CoreContext, type ItemReference } from '../context';
import { LinnetError } from '../errors';
import type { PageRange, PickedFile } from '../platform';
import { resolveStream, type StationStream } from './resolveStream';
import type { Station, StationDraft } from './Station';
import { createStationEditor, type StationEditor } from './stationEditor';
import {
  importStations,
  previewStationList,
  type ImportOptions,
  type StationListPreview,
} from './stationImport';
import {
  countStations,
  selectStation,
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
  /** Saves entries of a preview, except those that are already saved. */
  importStations: (drafts: readonly StationDraft[], options?: ImportOptions) => Promise<void>;
  /**
   * Resolves with what the OS player should open. Rejects with `station_unreachable`,
   * `station_not_audio` or `station_list_too_deep`.
   */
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
    async getStation(stationId) {
      const station = await selectStation(database, 'id', stationId);
      if (!station) throw new LinnetError('station_not_found', `no station has id ${stationId}`);
      return station;
    },
    previewStationList: (file, options) => previewStationList(context, file, options),
    importStations: (drafts, options) => importStations(context, drafts, options),
    resolveStream: (station) => resolveStream(context, station),
  };
}
