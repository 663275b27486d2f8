import { findContainingRoot } from '@linnet/core/scanner';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { joinDetails } from '../../../components/items/itemLabels';
import { ScanProgressView } from '../../../components/ScanProgressView';
import { showScanToast } from '../../../components/showScanToast';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../messages/formatValues';
import { showErrorToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { useScanProgress } from '../../../stores/useIsScanning';
import { sizes, spacing } from '../../../theme/tokens';
import type { RemoteDirectory } from './RemoteDirectory';

interface LibraryPanelProps {
  directory: RemoteDirectory;
}

/** Adds the directory to the library, and shows the progress of the scan that covers it. */
export function LibraryPanel({ directory }: LibraryPanelProps): ReactNode {
  const { server, location, directories, trackFiles } = directory;
  const { roots } = useCore();
  const root = useStore(roots.store, ({ roots }) =>
    findContainingRoot(roots, server.id, location.path),
  );

  const progress = useScanProgress(root?.id);

  if (root && progress) {
    return (
      <Card style={[styles.panel, styles.progress]}>
        <ScanProgressView progress={progress} onCancel={() => roots.cancelScan(root.id)} />
      </Card>
    );
  }
  return (
    <View style={[styles.panel, styles.summary]}>
      <Text variant="secondary" color="textSecondary" style={styles.counts}>
        {joinDetails([
          directories.length > 0 && formatCount(directories.length, 'folder'),
          trackFiles.length > 0 && formatCount(trackFiles.length, 'song'),
        ])}
      </Text>
      {root?.lastScanAt ? (
        <Badge label="In your library" icon={Check} tone="accent" />
      ) : (
        <Button
          label={root ? 'Finish adding' : 'Add to library'}
          icon={Plus}
          variant="filled"
          size="small"
          onPress={() =>
            void roots.addServerDirectory(server.id, location).then(showScanToast, showErrorToast)
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
  progress: { padding: spacing.lg },
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  counts: { flex: 1 },
});
