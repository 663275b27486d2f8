import type { Core } from '@linnet/core';
import type { PickedFile } from '@linnet/core/platform';
import type {
  EncodedStationList,
  ImportOptions,
  ImportProgress,
  StationListPreview,
} from '@linnet/core/radio';
import { create } from 'zustand';

type StationImportState =
  | { step: 'reading'; fileName: string; progress: ImportProgress | null }
  | { step: 'failed'; fileName: string; error: unknown }
  | { step: 'ready'; fileName: string; preview: StationListPreview };

export const useStationImportStore = create<StationImportState>(() => ({
  step: 'reading',
  fileName: '',
  progress: null,
}));

let abortController = new AbortController();

/** Stops reading, and releases the preview's entries. */
export function resetStationImport(): void {
  abortController.abort();
  abortController = new AbortController();
  useStationImportStore.setState(useStationImportStore.getInitialState(), true);
}

function startPreview(
  fileName: string,
  loadPreview: (options: ImportOptions) => Promise<StationListPreview>,
): void {
  resetStationImport();
  const { signal } = abortController;
  function publishState(state: StationImportState): void {
    if (!signal.aborted) useStationImportStore.setState(state, true);
  }

  publishState({ step: 'reading', fileName, progress: null });
  loadPreview({
    signal,
    onProgress: (progress) => publishState({ step: 'reading', fileName, progress }),
  }).then(
    (preview) => publishState({ step: 'ready', fileName, preview }),
    (error: unknown) => publishState({ step: 'failed', fileName, error }),
  );
}

export function readStationList({ radio }: Core, file: PickedFile): void {
  startPreview(file.name, (options) => radio.previewStationList(file, options));
}

/** Opens the picker and starts reading the picked list. Resolves with false when it is cancelled. */
export async function pickStationList(core: Core): Promise<boolean> {
  const [file] = await core.services.documentPicker.pickFiles({ allowMultiple: false });
  if (!file) return false;
  readStationList(core, file);
  return true;
}

/** Replaces the preview with that of `list`, after the user has chosen another language. */
export function decodeStationList(
  { radio }: Core,
  fileName: string,
  list: EncodedStationList,
): void {
  startPreview(fileName, (options) => radio.previewEncodedList(list, options));
}
