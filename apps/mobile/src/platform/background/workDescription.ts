import type { Core } from '@linnet/core';
import type { ScanProgress } from '@linnet/core/scanner';
import { formatBytes, formatCount } from '../../messages/formatValues';
import { describeScanStatus } from '../../messages/scanMessages';
import { useImportStore } from '../../stores/importStore';

/** Downloads start from the front of their queue. */
const CHECKED_DOWNLOAD_COUNT = 100;

/** The content of Android's progress notification. */
export interface WorkDescription {
  title: string;
  text: string;
  /** From 0 to 1. Null while the amount of work is unknown. */
  doneFraction: number | null;
  isWaiting: boolean;
}

function describeScan(title: string, progress: ScanProgress): WorkDescription {
  const { processedCount, totalCount, waitReason } = progress;
  return {
    title,
    text: describeScanStatus(progress),
    doneFraction: totalCount ? processedCount / totalCount : null,
    isWaiting: Boolean(waitReason),
  };
}

async function isDownloadRunning({ downloads }: Core): Promise<boolean> {
  const queue = await downloads.listDownloads('active', {
    offset: 0,
    limit: CHECKED_DOWNLOAD_COUNT,
  });
  return queue.some(({ state }) => state === 'running');
}

/** The returned function describes one import, scan or download queue, preferably a running one. */
export function createWorkDescriber(core: Core): () => Promise<WorkDescription | undefined> {
  /** The downloads' progress is measured from the largest size that their queue has had. */
  let maxActiveBytes = 1;

  async function describeDownloads(): Promise<WorkDescription | null> {
    const { activeTrackCount, activeBytes } = await core.downloads.getTotals();
    if (activeTrackCount === 0 || core.settings.store.getState().areDownloadsPaused) return null;
    maxActiveBytes = Math.max(maxActiveBytes, activeBytes);
    return {
      title: 'Downloading',
      text: `${formatCount(activeTrackCount, 'song')} left · ${formatBytes(activeBytes)}`,
      doneFraction: 1 - activeBytes / maxActiveBytes,
      isWaiting: !(await isDownloadRunning(core)),
    };
  }

  return async () => {
    const importState = useImportStore.getState();
    const scans = Object.values(core.roots.progressStore.getState());
    const descriptions = [
      importState.step === 'running' ? describeScan('Adding music', importState.progress) : null,
      ...scans.map((progress) => (progress ? describeScan('Scanning your music', progress) : null)),
      await describeDownloads(),
    ].filter((description) => description !== null);
    return descriptions.find(({ isWaiting }) => !isWaiting) ?? descriptions[0];
  };
}
