import type { Core } from '@linnet/core';
import type { ImportProgress, StationListPreview } from '@linnet/core/radio';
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

/** Opens the picker and starts reading the picked list. Resolves with false when it is cancelled. */
export async function pickStationList({ radio, services }: Core): Promise<boolean> {
  const [file] = await services.documentPicker.pickFiles({ allowMultiple: false });
  if (!file) return false;
  resetStationImport();
  const { signal } = abortController;
  const fileName = file.name;

  function publishState(state: StationImportState): void {
    if (!signal.aborted) useStationImportStore.setState(state, true);
  }

  publishState({ step: 'reading', fileName, progress: null });
  radio
    .previewStationList(file, {
      signal,
      onProgress: (progress) => publishState({ step: 'reading', fileName, progress }),
    })
    .then(
      (preview) => publishState({ step: 'ready', fileName, preview }),
      (error: unknown) => publishState({ step: 'failed', fileName, error }),
    );
  return true;
}
