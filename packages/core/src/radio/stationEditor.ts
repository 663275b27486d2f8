import { createStationReference, type CoreContext, type ItemReference } from '../context';
import { LinnetError, throwIfAborted } from '../errors';
import { assertPremium } from '../premium';
import { processInChunks } from '../scheduling';
import { probeStream } from './probeStream';
import type { Station, StationDraft, StreamFormat } from './Station';
import { createStationDraft, encodeStationUrl, type StationInput } from './stationDraft';
import { deleteStations, insertStations, selectStation, updateStation } from './stationRepository';
import { getFormatFromUrl } from './streamFormat';

interface SaveOptions {
  /** Saves without contacting the station, which is then probed at playback. */
  skipsProbe?: boolean;
  /** Aborting during the probe saves nothing. */
  signal?: AbortSignal;
}

/**
 * Adding and editing reject with `station_url_invalid` or `station_already_added`, and their probe
 * with `station_unreachable` or `station_not_audio`.
 */
export interface StationEditor {
  addStation: (input: StationInput, options?: SaveOptions) => Promise<Station>;
  /** Keeps the station's id, and with it every link. Probes only a changed URL. */
  editStation: (stationId: string, input: StationInput, options?: SaveOptions) => Promise<Station>;
  /** Also removes the stations from playlists, history and the queue. */
  deleteStations: (stationIds: readonly string[]) => Promise<void>;
}

function validateInput(input: StationInput): StationDraft {
  const draft = createStationDraft(input);
  if (!draft) throw new LinnetError('station_url_invalid', 'url must be an http or https URL');
  return draft;
}

export function createStationEditor(context: CoreContext): StationEditor {
  const { database, events, services } = context;

  /** Resolves with whether the station `ownId` already has the URL. Rejects when another has it. */
  async function checkUrlOwner(draft: StationDraft, ownId: string | null): Promise<boolean> {
    const owner = await selectStation(database, 'urlKey', draft.urlKey);
    if (owner && owner.id !== ownId) {
      throw new LinnetError('station_already_added', `station ${owner.id} has the same urlKey`);
    }
    return owner !== null;
  }

  async function detectFormat(
    url: string,
    { skipsProbe, signal }: SaveOptions,
  ): Promise<StreamFormat> {
    if (skipsProbe) return getFormatFromUrl(url);
    const format = await probeStream(services.streamProbe, encodeStationUrl(url));
    throwIfAborted(signal);
    return format;
  }

  async function saveStation(
    stationId: string | null,
    input: StationInput,
    options: SaveOptions = {},
  ): Promise<Station> {
    assertPremium(context);
    const draft = validateInput(input);
    const isUrlUnchanged = await checkUrlOwner(draft, stationId);
    const format = isUrlUnchanged ? null : await detectFormat(draft.url, options);
    await database.runExclusively(async (connection) => {
      // Another save can take the URL while the probe runs.
      await checkUrlOwner(draft, stationId);
      if (stationId === null) await insertStations(connection, [{ ...draft, ...format }]);
      else await updateStation(connection, stationId, draft, format);
    });
    const station = await selectStation(database, 'urlKey', draft.urlKey);
    if (!station) throw new LinnetError('station_not_found', 'the station was deleted');
    return station;
  }

  return {
    addStation: (input, options) => saveStation(null, input, options),
    editStation: saveStation,
    async deleteStations(stationIds) {
      const deletedItems: ItemReference[] = [];
      try {
        await processInChunks(stationIds, async (chunk) => {
          await deleteStations(database, chunk);
          deletedItems.push(...chunk.map(createStationReference));
        });
      } finally {
        events.emit('itemsDeleted', deletedItems);
      }
    },
  };
}
