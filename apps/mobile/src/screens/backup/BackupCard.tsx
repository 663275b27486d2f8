import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { formatTimeAgo } from '../../messages/formatTimeAgo';
import { formatCount } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import { useCore } from '../../stores/useCore';
import { countWaitingTracks, useAwaitedSources, useLastBackupTime } from './backupQueries';
import { startRestore } from './pickBackup';

/** The backup rows of Settings. */
export function BackupCard(): ReactNode {
  const core = useCore();
  const { data: lastBackupAt } = useLastBackupTime();
  const waitingTrackCount = countWaitingTracks(useAwaitedSources().data ?? []);

  return (
    <Card>
      <CardRow
        icon={Archive}
        title="Back up"
        subtitle={
          lastBackupAt
            ? `Last saved ${formatTimeAgo(lastBackupAt)}`
            : 'Save playlists, favorites and more to a file'
        }
        onPress={() => openScreen('BackUp')}
      />
      <CardRow
        icon={ArchiveRestore}
        title="Restore"
        subtitle="From an iPhone or Android backup"
        onPress={() => startRestore(core)}
      />
      {waitingTrackCount > 0 && (
        <CardRow
          icon={Hourglass}
          title="Waiting songs"
          subtitle={`${formatCount(waitingTrackCount, 'restored song')} not found yet`}
          onPress={() => openScreen('WaitingTracks')}
        />
      )}
    </Card>
  );
}
