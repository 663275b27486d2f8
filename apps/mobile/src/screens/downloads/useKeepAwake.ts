import { getWaitReason, type ListedDownload } from '@linnet/core/transfers';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDownloadConditions } from '../../components/downloads/useDownloadConditions';
import { useNativeUi } from '../../hooks/useNativeUi';

/**
 * Keeps the display on while the screen is focused and one of `downloads` can run, because the OS
 * suspends the app soon after the phone locks.
 */
export function useKeepAwake(downloads: readonly ListedDownload[]): void {
  const { setKeepAwake } = useNativeUi();
  const conditions = useDownloadConditions();
  const isDownloading = downloads.some((download) => getWaitReason(download, conditions) === null);
  useFocusEffect(
    useCallback(() => {
      setKeepAwake(isDownloading);
      return () => setKeepAwake(false);
    }, [isDownloading, setKeepAwake]),
  );
}
