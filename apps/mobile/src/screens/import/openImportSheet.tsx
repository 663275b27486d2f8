import type { Core } from '@linnet/core';
import { showScanToast } from '../../components/showScanToast';
import {
  clearFinishedImport,
  runImport,
  useImportStore,
  type ImportTask,
} from '../../stores/importStore';
import { openOverlay } from '../../stores/overlayStore';
import { showErrorToast } from '../../stores/toasts';
import { ImportSheet } from './ImportSheet';

type PickImport = (core: Core) => Promise<ImportTask | null>;

let isSheetOpen = false;

function showSheet(core: Core): void {
  if (isSheetOpen) return;
  isSheetOpen = true;
  openOverlay(<ImportSheet onPick={(pickImport) => startImport(core, pickImport)} />, () => {
    isSheetOpen = false;
  });
}

/** Call it only while no import is running. */
export async function runImportInSheet(core: Core, task: ImportTask): Promise<void> {
  const pendingResult = runImport(task);
  showSheet(core);
  const result = await pendingResult;
  if (!isSheetOpen) showScanToast(result);
}

async function pickAndRunImport(core: Core, pickImport: PickImport): Promise<void> {
  const task = await pickImport(core);
  if (task) await runImportInSheet(core, task);
}

/** Opens a picker, then shows the import's progress. Shows the running import if there is one. */
export function startImport(core: Core, pickImport: PickImport): void {
  if (useImportStore.getState().step === 'running') showSheet(core);
  else pickAndRunImport(core, pickImport).catch(showErrorToast);
}

export function openImportSheet(core: Core): void {
  clearFinishedImport();
  showSheet(core);
}
