import type { Core } from '@linnet/core';
import {
  createInterruptedResult,
  INITIAL_SCAN_PROGRESS,
  type ScanOptions,
  type ScanProgress,
  type ScanResult,
} from '@linnet/core/scanner';
import { create } from 'zustand';

type ImportState =
  | { step: 'choosing' }
  | { step: 'running'; progress: ScanProgress; cancelImport: () => void }
  | { step: 'finished'; result: ScanResult };

/** Outlives the import sheet, so an import continues when the sheet is closed. */
export const useImportStore = create<ImportState>(() => ({ step: 'choosing' }));

export type ImportTask = (options: ScanOptions) => Promise<ScanResult>;

/** Opens the file picker. Resolves with null when the user cancels it. */
export async function pickFileImport({ services, scanner }: Core): Promise<ImportTask | null> {
  const files = await services.documentPicker.pickFiles({ allowMultiple: true });
  return files.length === 0 ? null : (options) => scanner.importFiles(files, options);
}

/** Opens the directory picker. Resolves with null when the user cancels it. */
export async function pickFolderImport({ services, roots }: Core): Promise<ImportTask | null> {
  const directory = await services.documentPicker.pickDirectory();
  return directory && ((options) => roots.addFolder(directory, options));
}

export async function runImport(task: ImportTask): Promise<ScanResult> {
  const abortController = new AbortController();
  const cancelImport = (): void => abortController.abort();
  const onProgress = (progress: ScanProgress): void =>
    useImportStore.setState({ step: 'running', progress, cancelImport }, true);

  onProgress(INITIAL_SCAN_PROGRESS);
  const result = await task({ signal: abortController.signal, onProgress }).catch(
    createInterruptedResult,
  );
  useImportStore.setState({ step: 'finished', result }, true);
  return result;
}

export async function waitUntilImportEnds(): Promise<void> {
  if (useImportStore.getState().step !== 'running') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = useImportStore.subscribe(({ step }) => {
      if (step === 'running') return;
      unsubscribe();
      resolve();
    });
  });
}

export function clearFinishedImport(): void {
  if (useImportStore.getState().step === 'finished')
    useImportStore.setState({ step: 'choosing' }, true);
}
