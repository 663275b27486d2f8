import type { LibraryRoot, ScanProgress } from '@linnet/core/scanner';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ScanProgressBar } from '../../../components/ScanProgressBar';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { describeScanStatus } from '../../../messages/scanMessages';
import { openScreen } from '../../../navigation/openScreen';
import { useImportStore } from '../../../stores/importStore';
import { useCore } from '../../../stores/useCore';
import { openImportSheet } from '../../import/openImportSheet';
import { StatusCard } from './StatusCard';

interface ProgressCardProps {
  title: string;
  progress: ScanProgress;
  onPress: () => void;
}

function ProgressCard({ progress, ...cardProps }: ProgressCardProps): ReactNode {
  useKeepAwake(!progress.waitReason);
  return (
    <StatusCard
      {...cardProps}
      icon={progress.waitReason ? Hourglass : FolderSearch}
      tone={progress.waitReason ? 'neutral' : 'accent'}
      message={describeScanStatus(progress)}
    >
      <ScanProgressBar progress={progress} height={3} />
    </StatusCard>
  );
}

/** The check at each launch usually reads no file, and a card for it would only make Home jump. */
function shouldShowScan(root: LibraryRoot, progress: ScanProgress | undefined): boolean {
  return progress !== undefined && (root.lastScanAt === null || progress.processedCount > 0);
}

/** Shows the running import, or else the first running scan. */
export function ScanStatusCard(): ReactNode {
  const core = useCore();
  const importState = useImportStore();
  const { roots } = useStore(core.roots.store);
  const progressByRootId = useStore(core.roots.progressStore);
  const { folders } = useStore(core.folders.store);
  const { servers } = useStore(core.servers.store);
  if (importState.step === 'running')
    return (
      <ProgressCard
        title="Adding music"
        progress={importState.progress}
        onPress={() => openImportSheet(core)}
      />
    );

  const root = roots.find((candidate) => shouldShowScan(candidate, progressByRootId[candidate.id]));
  const progress = root && progressByRootId[root.id];
  if (!progress) return null;
  const sourceName =
    folders.find(({ id }) => id === root.sourceId)?.displayName ??
    servers.find(({ id }) => id === root.sourceId)?.name;
  return (
    <ProgressCard
      title={`Scanning ${sourceName ?? 'your music'}`}
      progress={progress}
      onPress={() => openScreen('Folders')}
    />
  );
}
