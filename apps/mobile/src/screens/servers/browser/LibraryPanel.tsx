import type { TrackSummary } from '@linnet/core/library';
import { findContainingRoot } from '@linnet/core/scanner';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { joinDetails } from '../../../components/items/itemLabels';
import { ScanProgressView } from '../../../components/ScanProgressView';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../messages/formatValues';
import { useCore } from '../../../stores/useCore';
import { useCoreQuery } from '../../../stores/useCoreQuery';
import { useScanProgress } from '../../../stores/useIsScanning';
import { sizes, spacing } from '../../../theme/tokens';
import { requestServerScan } from '../serverScanActions';
import type { RemoteDirectory } from './RemoteDirectory';

interface LibraryPanelProps {
  directory: RemoteDirectory;
  /** Undefined during the first load. */
  tracksByPath: ReadonlyMap<string, TrackSummary[]> | undefined;
}

/** Adds the directory to the library, and shows the progress of the scan that covers it. */
export function LibraryPanel({ directory, tracksByPath }: LibraryPanelProps): ReactNode {
  const { server, location, directories, trackFiles } = directory;
  const core = useCore();
  const { roots } = core;
  const root = useStore(roots.store, ({ roots }) =>
    findContainingRoot(roots, server.id, location.path),
  );

  const progress = useScanProgress(root?.id);
  const { data: hasLibraryTracks = true } = useCoreQuery({
    key: ['hasLibraryTracks', server.id, location.path],
    topics: ['tracks'],
    load: () => core.remoteBrowser.hasLibraryTracks(server.id, location.path),
  });
  const hasNewFiles =
    tracksByPath && trackFiles.some(({ audio }) => !tracksByPath.get(audio.path)?.[0]?.isInLibrary);
  const trackCount = trackFiles.reduce(
    (sum, { audio }) => sum + (tracksByPath?.get(audio.path)?.length ?? 1),
    0,
  );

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
          trackCount > 0 && formatCount(trackCount, 'song'),
        ])}
      </Text>
      {root?.lastScanAt && hasLibraryTracks && !hasNewFiles ? (
        <Badge label="In your library" icon={Check} tone="accent" />
      ) : (
        <Button
          label={root?.lastScanAt === null ? 'Finish adding' : 'Add to library'}
          icon={Plus}
          variant="filled"
          size="small"
          onPress={() => requestServerScan(core, server.id, location)}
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
