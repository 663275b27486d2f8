import type { AwaitedSource, RestorePreview } from '@linnet/core/backup';
import type { ImportProgress } from '@linnet/core/radio';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { formatCount, formatInteger } from '../../messages/formatValues';
import { navigationRef } from '../../navigation/openScreen';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';
import { BackupBanner } from './BackupBanner';
import { BackupBody } from './BackupBody';
import { ContentsGrid } from './ContentsGrid';

function FoundTracksCard({ foundTrackCount, waitingTrackCount }: RestorePreview): ReactNode {
  const trackCount = foundTrackCount + waitingTrackCount;
  if (trackCount === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{`${formatInteger(foundTrackCount)} of ${formatCount(trackCount, 'song')} found`}</Text>
      <ProgressBar label="Songs found" value={foundTrackCount} maxValue={trackCount} />
      <Text variant="secondary" color="textSecondary">
        {waitingTrackCount === 0
          ? 'Every song in this backup is in your library.'
          : 'A song that isn’t found keeps its place, and plays once you add its folder, server or file.'}
      </Text>
    </Card>
  );
}

interface RestoreReviewProps {
  preview: RestorePreview;
  onRestored: (sources: AwaitedSource[]) => void;
}

/** The restore continues if the user leaves the screen meanwhile. */
export function RestoreReview({ preview, onRestored }: RestoreReviewProps): ReactNode {
  const { backup } = useCore();
  const [includesSettings, setIncludesSettings] = useState(true);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const restore = useMutation({
    mutationFn: () =>
      backup.restoreBackup(preview.backup, { includesSettings, onProgress: setProgress }),
    onSuccess() {
      if (navigationRef.getCurrentRoute()?.name !== 'Restore') showToast('Backup restored');
    },
  });

  const footer = (
    <>
      {restore.isPending && (
        <ProgressBar
          label="Restoring"
          value={progress?.doneCount ?? 0}
          maxValue={progress?.totalCount ?? null}
        />
      )}
      <Button
        label={restore.isPending ? 'Restoring…' : 'Restore backup'}
        variant="filled"
        size="large"
        isBusy={restore.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess: onRestored })}
      />
    </>
  );
  return (
    <BackupBody footer={footer}>
      <BackupBanner
        icon={ArchiveRestore}
        title={`Backup of ${format(preview.backup.createdAt, 'PP')}`}
        message="It’s merged with what’s on this phone, so you lose nothing."
      />
      <ContentsGrid contents={preview.contents} />
      <FoundTracksCard {...preview} />
      {!restore.isPending && (
        <Card>
          <SwitchRow
            icon={Settings}
            title="Also restore settings"
            subtitle="Replaces those of this phone"
            isOn={includesSettings}
            onChange={setIncludesSettings}
          />
        </Card>
      )}
    </BackupBody>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
