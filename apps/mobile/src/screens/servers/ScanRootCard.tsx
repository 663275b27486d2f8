import type { LibraryRoot } from '@linnet/core/scanner';
import type { WebDavServer } from '@linnet/core/sources';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../components/items/itemLabels';
import { ScanControls } from '../../components/ScanControls';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { formatCount } from '../../messages/formatValues';
import { describeLastScan } from '../../messages/scanMessages';
import { useCore } from '../../stores/useCore';
import { useDirectoryTotals } from '../../stores/useDirectoryTotals';
import { useScanProgress } from '../../stores/useIsScanning';
import { spacing } from '../../theme/tokens';
import { requestRootRemoval } from './dialogs/removalDialogs';
import { getDirectoryTitle } from './serverLabels';
import { requestServerScan } from './serverScanActions';

interface ScanRootCardProps {
  server: WebDavServer;
  root: LibraryRoot;
}

export function ScanRootCard({ server, root }: ScanRootCardProps): ReactNode {
  const core = useCore();
  const { roots } = core;
  const navigation = useNavigation();
  const { id, sourceId: serverId, path, documentId } = root;
  const progress = useScanProgress(id) ?? null;
  const totals = useDirectoryTotals(serverId, path);
  const removal = useMutation({ mutationFn: () => requestRootRemoval(core, server, root) });
  const title = getDirectoryTitle(server, path);

  return (
    <Card role="group" aria-label={title}>
      <CardRow
        icon={Folder}
        title={title}
        subtitle={joinDetails([
          totals && formatCount(totals.trackCount, 'song'),
          describeLastScan(root.lastScanAt, progress !== null && !progress.waitReason),
        ])}
        onPress={() => navigation.navigate('RemoteBrowser', { serverId, path, documentId })}
      />
      <View style={styles.controls}>
        <ScanControls
          progress={progress}
          isRemoving={removal.isPending}
          onRescan={() => requestServerScan(core, serverId, root)}
          onCancel={() => roots.cancelScan(id)}
          onRemove={removal.mutate}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
