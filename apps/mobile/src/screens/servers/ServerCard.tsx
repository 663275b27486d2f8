import type { WebDavServer } from '@linnet/core/sources';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { RowPressable } from '../../components/ui/RowPressable';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../messages/formatValues';
import { useCore } from '../../stores/useCore';
import { useDirectoryTotals } from '../../stores/useDirectoryTotals';
import { useIsScanningRoot } from '../../stores/useIsScanning';
import { sizes, spacing } from '../../theme/tokens';
import { ServerActionButton } from './ServerActionButton';
import { useServerCondition } from './serverCondition';
import { formatServerAddress } from './serverLabels';

interface ServerCardProps {
  server: WebDavServer;
}

export function ServerCard({ server }: ServerCardProps): ReactNode {
  const { servers } = useCore();
  const navigation = useNavigation();
  const { label, icon, tone } = useServerCondition(server);
  const trackCount = useDirectoryTotals(server.id, '')?.trackCount ?? 0;
  const isScanning = useIsScanningRoot((root) => root.sourceId === server.id);

  function openServer(): void {
    void servers.checkStatus(server.id);
    navigation.navigate('Server', { serverId: server.id });
  }

  return (
    <Card role="group" aria-label={server.name}>
      <RowPressable onPress={openServer} style={styles.summary}>
        <IconTile icon={Server} tone={tone} size={sizes.rowArtwork} />
        <View style={styles.labels}>
          <View style={styles.titleRow}>
            <Text variant="title" numberOfLines={1} style={styles.title}>
              {server.name}
            </Text>
            <Icon icon={ChevronRight} size={18} color="textTertiary" />
          </View>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {formatServerAddress(server)}
          </Text>
          <View style={styles.badges}>
            <Badge label={label} icon={icon} tone={tone} />
            {isScanning && <Badge label="Scanning" icon={RefreshCw} />}
            {trackCount > 0 && <Badge label={formatCount(trackCount, 'song')} />}
          </View>
        </View>
      </RowPressable>
      <ServerActionButton server={server} size="small" style={styles.action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
  action: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
