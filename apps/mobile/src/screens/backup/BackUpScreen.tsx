import type { PreparedBackup } from '@linnet/core/backup';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { ErrorState } from '../../components/ui/ErrorState';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { BackupBanner } from './BackupBanner';
import { BackupBody } from './BackupBody';
import { LAST_BACKUP_QUERY_KEY } from './backupQueries';
import { ContentsGrid } from './ContentsGrid';

function createFileName({ createdAt }: PreparedBackup): string {
  return `Linnet backup ${formatISO(createdAt, { representation: 'date' })}.json`;
}

function SaveButton({ prepared }: { prepared: PreparedBackup | undefined }): ReactNode {
  const { backup } = useCore();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const save = useMutation({
    mutationFn: (file: PreparedBackup) => backup.saveBackup(file, createFileName(file)),
  });

  function finishSave(isSaved: boolean): void {
    if (!isSaved) return;
    void queryClient.invalidateQueries({ queryKey: LAST_BACKUP_QUERY_KEY });
    showToast('Backup saved');
    navigation.goBack();
  }

  return (
    <Button
      label={prepared ? 'Save backup' : 'Preparing…'}
      variant="filled"
      size="large"
      isBusy={!prepared || save.isPending}
      onPress={() => prepared && save.mutate(prepared, { onSuccess: finishSave })}
    />
  );
}

export function BackUpScreen(): ReactNode {
  const { backup } = useCore();
  const {
    mutate: prepareBackup,
    data: prepared,
    error,
  } = useMutation({
    mutationFn: backup.prepareBackup,
    // The screen shows the error, so it needs no toast.
    onError: undefined,
  });
  useEffect(() => prepareBackup(), [prepareBackup]);

  return (
    <Screen title="Back up">
      {error ? (
        <ErrorState title="The backup couldn’t be made" error={error} onRetry={prepareBackup} />
      ) : (
        <BackupBody footer={<SaveButton prepared={prepared} />}>
          <BackupBanner
            icon={Archive}
            title="One file, any phone"
            message="It holds all of this, with your listening history and settings."
          />
          <ContentsGrid contents={prepared?.contents} />
          <Notice
            icon={ShieldCheck}
            message="The file has no music, passwords or purchase in it. Keep your own copy of the songs you imported."
          />
        </BackupBody>
      )}
    </Screen>
  );
}
