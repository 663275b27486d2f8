import type { AwaitedSource } from '@linnet/core/backup';
import type { PickedFile } from '@linnet/core/platform';
import type { ImportProgress } from '@linnet/core/radio';
import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { useAbortOnUnmount } from '../../hooks/useAbortOnUnmount';
import { describeError } from '../../messages/getErrorMessage';
import type { RouteOf } from '../../navigation/routes';
import { useCore } from '../../stores/useCore';
import { pickBackup } from './pickBackup';
import { RestoreReview } from './RestoreReview';
import { RestoreSummary } from './RestoreSummary';

function RestoreSteps(): ReactNode {
  const core = useCore();
  const firstFile = useRoute<RouteOf<'Restore'>>().params;
  const createAbortSignal = useAbortOnUnmount();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [restoredSources, setRestoredSources] = useState<AwaitedSource[] | null>(null);
  const {
    mutate: readFile,
    data: preview,
    error,
    variables: file = firstFile,
  } = useMutation({
    mutationFn: (pickedFile: PickedFile) =>
      core.backup.previewRestore(pickedFile, {
        signal: createAbortSignal(),
        onProgress: setProgress,
      }),
    // The screen shows the error, so it needs no toast.
    onError: () => setProgress(null),
  });
  useEffect(() => readFile(firstFile), [readFile, firstFile]);

  if (restoredSources) return <RestoreSummary restoredSources={restoredSources} />;
  if (preview) return <RestoreReview preview={preview} onRestored={setRestoredSources} />;
  if (error) {
    return (
      <EmptyState
        icon={FileX}
        tone="error"
        title={`“${file.name}” can’t be restored`}
        message={`${describeError(error)} Nothing was changed.`}
      >
        <Button
          label="Choose another file"
          variant="filled"
          onPress={() => pickBackup(core, readFile)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={ArchiveRestore}
      title="Reading your backup"
      message="Linnet checks the file and looks for its songs. Nothing changes yet."
    >
      <ProgressBar
        label="Reading the backup"
        value={progress?.doneCount ?? 0}
        maxValue={progress?.totalCount ?? null}
      />
    </EmptyState>
  );
}

export function RestoreScreen(): ReactNode {
  return (
    <Screen title="Restore">
      <RestoreSteps />
    </Screen>
  );
}
