import { getWaitReason, type ListedDownload } from '@linnet/core/transfers';
import Signal from 'lucide-react-native/icons/signal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { restartDownloads } from '../../components/downloads/downloadActions';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';

interface MobileDataCardProps {
  downloads: ListedDownload[];
}

/** Offers to continue on mobile data while one of `downloads` waits for Wi-Fi. */
export function MobileDataCard({ downloads }: MobileDataCardProps): ReactNode {
  const core = useCore();
  const conditions = { ...useStore(core.availability), ...useStore(core.network) };
  const isWaitingForWifi = downloads.some(
    (download) => download.state === 'queued' && getWaitReason(download, conditions) === 'wifi',
  );
  if (!isWaitingForWifi) return null;

  return (
    <Card style={styles.card}>
      <CardRow
        icon={Signal}
        title="Use mobile data"
        subtitle="Continue without Wi-Fi"
        onPress={() => restartDownloads(core, 'queued')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.sm },
});
