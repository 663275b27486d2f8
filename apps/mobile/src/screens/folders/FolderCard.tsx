import type { MountedFolder } from '@linnet/core/sources';
import Folder from 'lucide-react-native/icons/folder';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { joinDetails } from '../../components/items/itemLabels';
import { ScanControls } from '../../components/ScanControls';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../messages/formatValues';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { describeLastScan } from '../../messages/scanMessages';
import { useCore } from '../../stores/useCore';
import { useDirectoryTotals } from '../../stores/useDirectoryTotals';
import { useIsScanningRoot, useScanProgress } from '../../stores/useIsScanning';
import { spacing } from '../../theme/tokens';
import {
  requestFolderReconnection,
  requestFolderRemoval,
  requestFolderRescan,
} from './folderActions';

interface FolderCardProps {
  folder: MountedFolder;
}

function FolderControls({ folder }: FolderCardProps): ReactNode {
  const core = useCore();
  const progress = useScanProgress(folder.id);
  const reconnection = {
    label: 'Reconnect folder',
    onPress: () => requestFolderReconnection(core, folder),
  };
  return (
    <ScanControls
      progress={progress ?? null}
      recoveryAction={folder.isDisconnected ? reconnection : null}
      onRescan={() => requestFolderRescan(core, folder)}
      onCancel={() => core.roots.cancelScan(folder.id)}
      onRemove={() => requestFolderRemoval(core, folder)}
    />
  );
}

export function FolderCard({ folder }: FolderCardProps): ReactNode {
  const root = useStore(useCore().roots.store, ({ roots }) =>
    roots.find(({ id }) => id === folder.id),
  );
  const totals = useDirectoryTotals(folder.id, '');
  const isScanning = useIsScanningRoot(({ id }) => id === folder.id);
  const { isDisconnected } = folder;
  const summary = joinDetails([
    totals && formatCount(totals.trackCount, 'song'),
    describeLastScan(root?.lastScanAt ?? null, isScanning),
  ]);

  return (
    <Card role="group" aria-label={folder.displayName} style={styles.card}>
      <View style={styles.header}>
        <IconTile
          icon={isDisconnected ? FolderX : Folder}
          tone={isDisconnected ? 'error' : 'accent'}
          size={44}
        />
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {folder.displayName}
          </Text>
          <Text variant="secondary" color={isDisconnected ? 'errorText' : 'textSecondary'}>
            {isDisconnected ? getErrorMessage('folder_access_revoked') : summary}
          </Text>
        </View>
      </View>
      <FolderControls folder={folder} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
