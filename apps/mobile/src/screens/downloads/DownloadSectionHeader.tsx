import type { DownloadState, DownloadTotals } from '@linnet/core/transfers';
import type { ReactNode } from 'react';
import {
  requestAllDownloadsDeletion,
  restartDownloads,
} from '../../components/downloads/downloadActions';
import { Button } from '../../components/ui/Button';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';

interface DownloadSectionHeaderProps {
  index: number;
  totals: DownloadTotals;
}

/** Renders the header of the section that starts at list `index`, if one does. */
export function DownloadSectionHeader({
  index,
  totals: { activeCount, failedCount },
}: DownloadSectionHeaderProps): ReactNode {
  const core = useCore();
  const { downloads } = core;

  function cancelAll(states: DownloadState[]): void {
    downloads
      .listTrackIds(states)
      .then(downloads.cancelDownloads)
      .then(() => showToast('Downloads cancelled'), showErrorToast);
  }

  if (index === activeCount + failedCount) {
    return (
      <SectionHeader title="Completed">
        <Button
          label="Delete all"
          variant="text"
          size="small"
          onPress={() => requestAllDownloadsDeletion(core)}
        />
      </SectionHeader>
    );
  }
  if (index === activeCount) {
    return (
      <SectionHeader title="Failed">
        <Button label="Clear" variant="text" size="small" onPress={() => cancelAll(['failed'])} />
        <Button
          label="Retry all"
          variant="text"
          size="small"
          onPress={() => restartDownloads(core, 'failed')}
        />
      </SectionHeader>
    );
  }
  if (index > 0) return null;
  return (
    <SectionHeader title="Downloading">
      <Button
        label="Cancel all"
        variant="text"
        size="small"
        onPress={() => cancelAll(['queued', 'running'])}
      />
    </SectionHeader>
  );
}
