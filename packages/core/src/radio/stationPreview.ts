import type { CoreContext } from '../context';
import { LinnetError, throwIfAborted } from '../errors';
import { isNote, MAX_LIST_BYTES } from '../listFiles';
import type { PickedFile } from '../platform';
import { assertPremium } from '../premium';
import { processInChunks, yieldToEventLoop } from '../scheduling';
import { readPickedFile } from '../sources';
import { decodeText, isAudioFileName, type LegacyTagEncoding } from '../text';
import { parseStationList } from './parseStationList';
import type { StationDraft } from './Station';
import { createStationDraft, type StationInput } from './stationDraft';
import { selectNamesByUrlKey } from './stationRepository';

/** Matches "rtsp://" and "mms://", but not "file://" or "C:\". */
const NETWORK_SCHEME = /^(?!file:)[a-z]{2,}:\/\//i;

export interface PreviewEntry extends StationDraft {
  isAlreadyAdded: boolean;
  /** The name of the saved station, when the list gives it another one. */
  previousName: string | null;
}

export interface EncodedStationList {
  bytes: Uint8Array;
  encoding: LegacyTagEncoding;
}

export interface StationListPreview extends EncodedStationList {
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

function createPreviewEntry(draft: StationDraft, savedName: string | null): PreviewEntry {
  const hasOtherName = draft.name !== savedName && draft.name !== draft.host;
  return {
    ...draft,
    isAlreadyAdded: savedName !== null,
    previousName: hasOtherName ? savedName : null,
  };
}

export async function previewEncodedList(
  context: CoreContext,
  { bytes, encoding }: EncodedStationList,
  { signal, onProgress }: ImportOptions = {},
): Promise<StationListPreview> {
  const text = decodeText(bytes, encoding);
  await yieldToEventLoop();
  const inputs = await parseStationList(text, signal);

  const entriesByUrlKey = new Map<string, PreviewEntry>();
  let unsupportedCount = 0;
  let doneCount = 0;

  async function addEntries(chunk: StationInput[]): Promise<void> {
    throwIfAborted(signal);
    const drafts: StationDraft[] = [];
    for (const input of chunk) {
      const draft = createStationDraft(input);
      if (draft) drafts.push(draft);
      else if (!isNote({ location: input.url, title: input.name })) unsupportedCount++;
    }
    const urlKeys = drafts.map((draft) => draft.urlKey);
    const savedNames = await selectNamesByUrlKey(context.database, urlKeys);
    for (const draft of drafts) {
      if (entriesByUrlKey.has(draft.urlKey)) continue;
      const savedName = savedNames.get(draft.urlKey) ?? null;
      entriesByUrlKey.set(draft.urlKey, createPreviewEntry(draft, savedName));
    }
    doneCount += chunk.length;
    onProgress?.({ doneCount, totalCount: inputs.length });
  }

  await processInChunks(inputs, addEntries);
  if (entriesByUrlKey.size === 0) throw createNoStationsError(inputs);
  return { bytes, encoding, entries: [...entriesByUrlKey.values()], unsupportedCount };
}

export async function previewStationList(
  context: CoreContext,
  file: PickedFile,
  options?: ImportOptions,
): Promise<StationListPreview> {
  assertPremium(context);
  const bytes = await readPickedFile(context.services.fileStorage, file, {
    maxBytes: MAX_LIST_BYTES,
    limitCode: 'station_list_too_large',
  });
  const encoding = context.settings.store.getState().legacyTagEncoding;
  return previewEncodedList(context, { bytes, encoding }, options);
}
