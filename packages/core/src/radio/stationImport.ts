import type { CoreContext } from '../context';
import { LinnetError, throwIfAborted } from '../errors';
import type { PickedFile } from '../platform';
import { assertPremium } from '../premium';
import { processInChunks } from '../scheduling';
import { readPickedFile } from '../sources';
import { isAudioFileName } from '../tags';
import { decodeText } from '../text';
import { parseStationList } from './parseStationList';
import type { StationDraft } from './Station';
import { createStationDraft, type StationInput } from './stationDraft';
import { insertStations, selectSavedUrlKeys } from './stationRepository';

const LIST_SIZE_LIMIT = {
  maxBytes: 20 * 1024 * 1024,
  limitCode: 'station_list_too_large',
} as const;
/** Matches "rtsp://" and "mms://", but not "file://" or "C:\". */
const NETWORK_SCHEME = /^(?!file:)[a-z]{2,}:\/\//i;

export interface PreviewEntry extends StationDraft {
  isAlreadyAdded: boolean;
}

export interface StationListPreview {
  /** In file order. A URL that the file repeats appears once. */
  entries: PreviewEntry[];
  /** The number of entries that were left out because their URL is not valid http or https. */
  unsupportedCount: number;
}

export interface ImportOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

export interface ImportProgress {
  doneCount: number;
  totalCount: number;
}

function createNoStationsError(inputs: readonly StationInput[]): LinnetError {
  return inputs.some(({ url }) => !NETWORK_SCHEME.test(url) && isAudioFileName(url))
    ? new LinnetError('station_list_is_local_files', 'the file is a playlist of local files')
    : new LinnetError('station_list_empty', 'no entry has an http or https URL');
}

export async function previewStationList(
  context: CoreContext,
  file: PickedFile,
  { signal, onProgress }: ImportOptions = {},
): Promise<StationListPreview> {
  assertPremium(context);
  const bytes = await readPickedFile(context.services.fileStorage, file, LIST_SIZE_LIMIT);
  const { legacyTagEncoding } = context.settings.store.getState();
  const inputs = await parseStationList(decodeText(bytes, legacyTagEncoding), signal);
  const entriesByUrlKey = new Map<string, PreviewEntry>();
  let unsupportedCount = 0;
  let doneCount = 0;

  async function addEntries(chunk: StationInput[]): Promise<void> {
    throwIfAborted(signal);
    const drafts: StationDraft[] = [];
    for (const input of chunk) {
      const draft = createStationDraft(input);
      if (draft) drafts.push(draft);
      // A line without a name or a path separator is a heading or a note, not an entry.
      else if (input.name !== '' || /[/\\]/.test(input.url)) unsupportedCount++;
    }
    const urlKeys = drafts.map((draft) => draft.urlKey);
    const savedUrlKeys = await selectSavedUrlKeys(context.database, urlKeys);
    for (const draft of drafts) {
      if (entriesByUrlKey.has(draft.urlKey)) continue;
      entriesByUrlKey.set(draft.urlKey, {
        ...draft,
        isAlreadyAdded: savedUrlKeys.has(draft.urlKey),
      });
    }
    doneCount += chunk.length;
    onProgress?.({ doneCount, totalCount: inputs.length });
  }

  await processInChunks(inputs, addEntries);
  if (entriesByUrlKey.size === 0) throw createNoStationsError(inputs);
  return { entries: [...entriesByUrlKey.values()], unsupportedCount };
}

/** Each chunk is one transaction, so an interrupted import keeps its work and can be repeated. */
export async function importStations(
  context: CoreContext,
  drafts: readonly StationDraft[],
  { signal, onProgress }: ImportOptions = {},
): Promise<void> {
  assertPremium(context);
  let doneCount = 0;

  async function saveChunk(chunk: StationDraft[]): Promise<void> {
    throwIfAborted(signal);
    await insertStations(context.database, chunk);
    doneCount += chunk.length;
    onProgress?.({ doneCount, totalCount: drafts.length });
  }

  await processInChunks(drafts, saveChunk);
}
