import type { TopDirectory } from '@linnet/core/library';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { openCollectionMenu } from '../../components/collections/CollectionMenu';
import { joinDetails } from '../../components/items/itemLabels';
import { ScanProgressView } from '../../components/ScanProgressView';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { MenuButton } from '../../components/ui/MenuButton';
import { RowPressable } from '../../components/ui/RowPressable';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../messages/formatValues';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { describeLastScan } from '../../messages/scanMessages';
import { openScreen } from '../../navigation/openScreen';
import { useCore } from '../../stores/useCore';
import { useIsScanningRoot, useScanProgress } from '../../stores/useIsScanning';
import { sizes, spacing } from '../../theme/tokens';
import { createDirectoryCollection } from './createDirectoryCollection';
import { createRootActions } from './createRootActions';
import { DirectoryArtwork } from './DirectoryArtwork';
import { getDirectoryName, SOURCE_ICONS } from './directoryLabels';
import { requestFolderReconnection } from './folderActions';

function RootProgress({ rootId }: { rootId: string }): ReactNode {
  const { roots } = useCore();
  const progress = useScanProgress(rootId);
  if (!progress) return null;
  return (
    <View style={styles.footer}>
      <ScanProgressView progress={progress} onCancel={() => roots.cancelScan(rootId)} />
    </View>
  );
}

export function TopDirectoryCard({ directory }: { directory: TopDirectory }): ReactNode {
  const core = useCore();
  const { rootId, sourceId, sourceType, sourceName, path, trackCount, artworkPath } = directory;
  const root = useStore(core.roots.store, ({ roots }) => roots.find(({ id }) => id === rootId));
  const disconnectedFolder = useStore(core.folders.store, ({ folders }) =>
    folders.find(({ id, isDisconnected }) => id === sourceId && isDisconnected),
  );
  const isScanning = useIsScanningRoot(({ id }) => id === rootId);
  const name = getDirectoryName(directory, path);
  const summary = joinDetails([path !== '' && sourceName, formatCount(trackCount, 'song')]);

  function openMenu(): void {
    openCollectionMenu(
      core,
      createDirectoryCollection(core, directory, createRootActions(core, directory)),
    );
  }

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.header}>
        <RowPressable
          onPress={() => openScreen('Directory', { sourceId, path })}
          style={styles.summary}
        >
          {disconnectedFolder ? (
            <IconTile icon={FolderX} tone="error" size={sizes.rowArtwork} />
          ) : (
            <DirectoryArtwork artworkPath={artworkPath} icon={SOURCE_ICONS[sourceType]} />
          )}
          <View style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary" color={disconnectedFolder ? 'errorText' : 'textSecondary'}>
              {disconnectedFolder ? getErrorMessage('folder_access_revoked') : summary}
            </Text>
            {root && !disconnectedFolder && (
              <Text variant="caption" color="textTertiary">
                {describeLastScan(root.lastScanAt, isScanning)}
              </Text>
            )}
          </View>
        </RowPressable>
        <MenuButton name={name} onPress={openMenu} />
      </View>
      {root && <RootProgress rootId={root.id} />}
      {disconnectedFolder && !isScanning && (
        <View style={styles.footer}>
          <Button
            label="Reconnect folder"
            variant="filled"
            size="small"
            onPress={() => requestFolderReconnection(core, disconnectedFolder)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: { flex: 1, gap: 14, padding: 14, paddingRight: 0 },
  labels: { flex: 1 },
  footer: { paddingHorizontal: 14, paddingBottom: spacing.md },
});
