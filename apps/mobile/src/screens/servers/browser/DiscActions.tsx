import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { spacing } from '../../../theme/tokens';
import type { RemoteDirectory, RemoteFile } from './RemoteDirectory';
import { downloadFiles, streamFile } from './remoteFileActions';

interface DiscActionsProps {
  directory: RemoteDirectory;
}

/** Plays or downloads an album whose songs are all in disc directories. */
export function DiscActions({ directory }: DiscActionsProps): ReactNode {
  const core = useCore();

  async function runWithFiles(
    runAction: (files: RemoteFile[], firstFile: RemoteFile) => Promise<void>,
  ): Promise<void> {
    const files = await core.remoteBrowser.listDiscFiles(directory.server.id, directory.discs);
    if (files[0]) await runAction(files, files[0]);
    else showToast('These folders contain no songs.', { tone: 'info' });
  }

  const playback = useMutation({
    mutationFn: () =>
      runWithFiles((trackFiles, firstFile) =>
        streamFile(core, { ...directory, trackFiles }, firstFile),
      ),
  });
  const download = useMutation({
    mutationFn: () => runWithFiles((trackFiles) => downloadFiles(core, directory, trackFiles)),
  });

  return (
    <View style={styles.buttons}>
      <Button
        label="Play"
        icon={Play}
        isIconFilled
        isBusy={playback.isPending}
        onPress={playback.mutate}
        style={styles.button}
      />
      <Button
        label="Download"
        icon={Download}
        isBusy={download.isPending}
        onPress={download.mutate}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.page,
    marginBottom: spacing.sm,
  },
  button: { flex: 1 },
});
