import type { DownloadSection } from '@linnet/core/transfers';
import type { ReactNode } from 'react';
import {
  requestAllDownloadsDeletion,
  requestDownloadRestart,
} from '../../components/downloads/downloadActions';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';

function TextButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button variant="text" size="small" {...props} />;
}

export function DownloadSectionHeader({ section }: { section: DownloadSection }): ReactNode {
  const core = useCore();

  function cancelAll(scope: DownloadSection): void {
    core.downloads
      .cancelDownloads(scope)
      .then(() => showToast('Downloads cancelled'), showErrorToast);
  }

  switch (section) {
    case 'active':
      return (
        <SectionHeader title="Downloading">
          <TextButton label="Cancel all" onPress={() => cancelAll('active')} />
        </SectionHeader>
      );
    case 'failed':
      return (
        <SectionHeader title="Failed">
          <TextButton label="Clear" onPress={() => cancelAll('failed')} />
          <TextButton label="Retry all" onPress={() => requestDownloadRestart(core, 'failed')} />
        </SectionHeader>
      );
    case 'single':
      return (
        <SectionHeader title="Single songs">
          <TextButton
            label="Delete all"
            onPress={() => requestAllDownloadsDeletion(core, 'single')}
          />
        </SectionHeader>
      );
  }
}
