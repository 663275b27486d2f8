import type { Core } from '@linnet/core';
import { runInBackground } from '@linnet/core/context';
import NativeDataSync from '@linnet/platform-modules/NativeDataSyncAndroid';
import { useImportStore } from '../../stores/importStore';
import { createWorkDescriber, type WorkDescription } from './workDescription';
import { requestNotificationPermission } from './requestNotificationPermission';

const UPDATE_INTERVAL_MS = 1000;
/** Work that ends sooner does not justify a permission prompt. */
const PERMISSION_DELAY_MS = 5000;
/** Outlasts a tunnel. A longer wait, such as one for Wi-Fi, must not keep the phone awake. */
const MAX_WAIT_MS = 5 * 60_000;
const INDETERMINATE_PERCENT = -1;

function showProgress({ title, text, doneFraction }: WorkDescription): void {
  const percent = doneFraction === null ? INDETERMINATE_PERCENT : Math.floor(doneFraction * 100);
  NativeDataSync?.showProgress(title, text, percent);
}

/** Resolves when no work is left, or when all of it has waited for `MAX_WAIT_MS`. */
async function showProgressUntilIdle(core: Core): Promise<void> {
  const describeWork = createWorkDescriber(core);
  let runningMs = 0;
  let waitingMs = 0;
  while (waitingMs < MAX_WAIT_MS) {
    await new Promise<void>((resolve) => setTimeout(resolve, UPDATE_INTERVAL_MS));
    const work = await describeWork();
    if (!work || (work.isWaiting && runningMs === 0)) return;
    showProgress(work);
    waitingMs = work.isWaiting ? waitingMs + UPDATE_INTERVAL_MS : 0;
    runningMs += UPDATE_INTERVAL_MS;
    if (runningMs === PERMISSION_DELAY_MS)
      runInBackground(core, requestNotificationPermission(core.services.keyValueStore));
  }
}

/** Runs Android's `dataSync` foreground service whenever an import, a scan or a download runs. */
export function startDataSyncUpdates(core: Core): void {
  let isUpdating = false;

  function startUpdates(): void {
    if (isUpdating) return;
    isUpdating = true;
    // The last update's timer must fire after the work has ended its own task.
    const endTask = core.services.backgroundTasks.beginTask('dataSync');
    const updates = showProgressUntilIdle(core).finally(() => {
      NativeDataSync?.stopService();
      endTask();
      isUpdating = false;
    });
    runInBackground(core, updates);
  }

  core.roots.progressStore.subscribe(startUpdates);
  core.downloads.progressStore.subscribe(startUpdates);
  useImportStore.subscribe(startUpdates);
}
