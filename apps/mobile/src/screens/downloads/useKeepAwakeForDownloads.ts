import { getWaitReason, type ListedDownload } from '@linnet/core/transfers';
import { useDownloadConditions } from '../../components/downloads/useDownloadConditions';
import { useKeepAwake } from '../../hooks/useKeepAwake';

/** Keeps the display on while one of `downloads` can run. */
export function useKeepAwakeForDownloads(downloads: readonly ListedDownload[]): void {
  const conditions = useDownloadConditions();
  useKeepAwake(downloads.some((download) => getWaitReason(download, conditions) === null));
}
