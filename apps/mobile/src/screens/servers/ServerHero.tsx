import type { WebDavServer } from '@linnet/core/sources';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../components/items/itemLabels';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount, formatInteger } from '../../messages/formatValues';
import { useDirectoryTotals } from '../../stores/useDirectoryTotals';
import { spacing } from '../../theme/tokens';
import { ServerActionButton } from './ServerActionButton';
import { useServerCondition } from './serverCondition';

interface ServerHeroProps {
  server: WebDavServer;
}

export function ServerHero({ server }: ServerHeroProps): ReactNode {
  const { label, icon, tone, problem } = useServerCondition(server);
  useAnnouncement(label);
  const totals = useDirectoryTotals(server.id, '');
  const trackCount = totals?.trackCount ?? 0;
  const downloadCount = totals?.downloadedTrackIds.length ?? 0;
  const summary = joinDetails([
    trackCount > 0 ? formatCount(trackCount, 'song') : 'Ready to stream',
    downloadCount > 0 && `${formatInteger(downloadCount)} downloaded`,
  ]);

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <IconTile icon={Server} tone={tone} size={72} isRound />
        <Badge label={label} icon={icon} tone={tone} />
        <Text color="textSecondary" isCentered>
          {problem?.message ?? summary}
        </Text>
      </View>
      <ServerActionButton server={server} variant="filled" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  status: { alignItems: 'center', gap: spacing.md },
});
