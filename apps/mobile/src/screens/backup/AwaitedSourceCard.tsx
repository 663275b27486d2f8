import type { Core } from '@linnet/core';
import type { AwaitedSource, AwaitedSourceSummary } from '@linnet/core/backup';
import type { WebDavServer } from '@linnet/core/sources';
import FileMusic from 'lucide-react-native/icons/file-music';
import Folder from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { requestConfirmation } from '../../components/ui/requestConfirmation';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import type { LabeledAction } from '../../navigation/screenActions';
import { pickFileImport, pickFolderImport } from '../../stores/importStore';
import { showErrorToast, showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';
import { startImport } from '../import/openImportSheet';
import { useServer } from '../servers/useServer';

const SOURCE_ICONS = { imported: FileMusic, folder: Folder, webdav: Server };

function getConnectAction(
  core: Core,
  type: AwaitedSource['type'],
  server: WebDavServer | undefined,
): LabeledAction {
  if (type === 'imported')
    return { label: 'Import files', onPress: () => startImport(core, pickFileImport) };
  if (type === 'folder')
    return { label: 'Add folder', onPress: () => startImport(core, pickFolderImport) };
  if (!server)
    return { label: 'Add server', onPress: () => openScreen('ServerForm', { serverId: null }) };
  return {
    label: server.status === 'auth_failed' ? 'Sign in' : 'Open server',
    onPress: () => openScreen('Server', { serverId: server.id }),
  };
}

async function stopWaiting(
  { backup }: Core,
  { id, waitingTrackCount }: AwaitedSourceSummary,
): Promise<void> {
  const songs = formatCount(waitingTrackCount, 'song');
  const isConfirmed = await requestConfirmation({
    title: `Forget ${songs}?`,
    message:
      'A forgotten song leaves your playlists, favorites and history. Restoring the backup again brings it back.',
    confirmLabel: 'Forget',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await backup.deleteWaitingTracks(id);
  showToast(`${songs} removed`);
}

export function AwaitedSourceCard({ source }: { source: AwaitedSourceSummary }): ReactNode {
  const core = useCore();
  const server = useServer(source.serverId);
  const { type, name, waitingTrackCount } = source;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={SOURCE_ICONS[type]} size={40} />
        <View style={styles.flexible}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {type === 'imported' ? 'Imported files' : name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {waitingTrackCount > 0
              ? `${formatCount(waitingTrackCount, 'song')} waiting`
              : 'Not connected yet'}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Button {...getConnectAction(core, type, server)} size="small" style={styles.flexible} />
        {waitingTrackCount > 0 && (
          <Button
            label="Forget"
            variant="text"
            size="small"
            onPress={() => void stopWaiting(core, source).catch(showErrorToast)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
});
