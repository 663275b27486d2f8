import type { ReindexProgress } from '@linnet/core/scanner';
import type { ReactNode } from 'react';
import { AppIcon } from '../components/AppMark';
import { IllustratedState } from '../components/ui/EmptyState';
import { ProgressBar } from '../components/ui/ProgressBar';
import { Text } from '../components/ui/Text';
import { formatCount, formatInteger } from '../messages/formatValues';

interface MigrationScreenProps {
  /** Null until the amount of work is known. */
  progress: ReindexProgress | null;
}

/** Shown at launch while the data of an earlier release is migrated. */
export function MigrationScreen({ progress }: MigrationScreenProps): ReactNode {
  return (
    <IllustratedState
      illustration={<AppIcon size={80} />}
      title="Updating your library"
      message="This happens once. Your favorites, playlists and downloads are kept."
    >
      <ProgressBar
        label="Update progress"
        value={progress?.doneCount ?? 0}
        maxValue={progress?.totalCount ?? null}
      />
      <Text variant="secondary" color="textSecondary" isCentered isTabular>
        {progress
          ? `${formatInteger(progress.doneCount)} of ${formatCount(progress.totalCount, 'song')}`
          : 'Getting ready…'}
      </Text>
    </IllustratedState>
  );
}
