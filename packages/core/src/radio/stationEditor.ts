import type { CoreContext } from '../context';
import { LinnetError, throwIfAborted } from '../errors';
import type { SqlStatement } from '../platform';
import { assertPremium } from '../premium';
import { processInChunks } from '../scheduling';
import { isSameOrigin } from '../sources';
import { parseHttpUrl } from '../text';
import { probeStream } from './probeStream';
import { resolvePlaylist } from './resolvePlaylist';
import type { Station, StationDraft, StreamFormat } from './Station';
import { parseStationInput, type StationInput } from './stationDraft';
import { deleteUnusedPasswords, readStationPassword, saveWithPasswords } from './stationPasswords';
import { requireStation, selectPasswordRefs, selectStation } from './stationRepository';
import {
  buildStationInserts,
  buildStationUpdate,
  deleteStations,
  type StationRow,
} from './stationWrites';
import { getFormatFromUrl } from './streamFormat';
import { createStreamRequest } from './streamRequest';

interface SaveOptions {
  /** Saves without contacting the station, which is then probed at playback. */
  skipsProbe?: boolean;
  /** Aborting during the probe saves nothing. */
  signal?: AbortSignal;
}

/**
 * Adding and editing reject with `station_url_invalid` or `station_already_added`, and their probe
 * as `resolveStream` does.
 */
export interface StationEditor {
  addStation: (input: StationInput, options?: SaveOptions) => Promise<Station>;
  /**
   * Keeps the station's id, and with it every link. Probes only a changed URL or password. The
   * saved password stays while the origin and the username do.
   */
  editStation: (stationId: string, input: StationInput, options?: SaveOptions) => Promise<Station>;
  /** Also removes the stations from playlists, history and the queue. */
  deleteStations: (stationIds: readonly string[]) => Promise<void>;
}

function haveSameAccount(firstUrl: string, secondUrl: string): boolean {
  return (
    isSameOrigin(firstUrl, secondUrl) &&
    parseHttpUrl(firstUrl)?.username === parseHttpUrl(secondUrl)?.username
  );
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
    { url, password }: StationDraft,
    { skipsProbe, signal }: SaveOptions,
  ): Promise<StreamFormat> {
    if (skipsProbe) return getFormatFromUrl(url);
    const request = createStreamRequest(url, password);
    const format = await probeStream(services.streamProbe, request);
    if (format.isPlaylist) await resolvePlaylist(services.streamProbe, request);
    throwIfAborted(signal);
    return format;
  }

  async function writeStation(
    stationId: string | null,
    draft: StationDraft,
    buildStatements: (rows: StationRow[]) => SqlStatement[],
  ): Promise<Station> {
    await saveWithPasswords(context, [draft], (rows) =>
      database.runExclusively(async (connection) => {
        // Another save can take the URL while the probe runs.
        await checkUrlOwner(draft, stationId);
        await connection.executeBatch(buildStatements(rows));
      }),
    );
    return requireStation(database, 'urlKey', draft.urlKey);
  }

  return {
    async addStation(input, options = {}) {
      assertPremium(context);
      const draft = parseStationInput(input);
      await checkUrlOwner(draft, null);
      const format = await detectFormat(draft, options);
      return writeStation(null, { ...draft, ...format }, buildStationInserts);
    },

    async editStation(stationId, input, options = {}) {
      assertPremium(context);
      const draft = parseStationInput(input);
      const { url: savedUrl } = await requireStation(database, 'id', stationId);
      const savedRefs = await selectPasswordRefs(database, 'id', [stationId]);
      const isAddressUnchanged = (await checkUrlOwner(draft, stationId)) && draft.password === null;
      if (haveSameAccount(savedUrl, draft.url))
        draft.password ??= await readStationPassword(context, stationId);
      const format = isAddressUnchanged ? null : await detectFormat(draft, options);
      const station = await writeStation(stationId, draft, (rows) =>
        rows.map((row) => buildStationUpdate(stationId, row, format)),
      );
      await deleteUnusedPasswords(context, savedRefs);
      return station;
    },

    async deleteStations(stationIds) {
      const deletedIds = new Set<string>();
      try {
        await processInChunks(stationIds, async (chunk) => {
          const passwordRefs = await selectPasswordRefs(database, 'id', chunk);
          await deleteStations(database, chunk);
          for (const stationId of chunk) deletedIds.add(stationId);
          await deleteUnusedPasswords(context, passwordRefs);
        });
      } finally {
        events.emit('itemsDeleted', 'station', deletedIds);
      }
    },
  };
}
