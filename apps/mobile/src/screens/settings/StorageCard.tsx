import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { requestAllDownloadsDeletion } from '../../components/downloads/downloadActions';
import { LegendDot, StorageBar } from '../../components/downloads/StorageBar';
import { useStorageUsage } from '../../components/downloads/useStorageUsage';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { formatBytes } from '../../messages/formatValues';
import { describeError } from '../../messages/getErrorMessage';
import { useCore } from '../../stores/useCore';
import { CHART_COLORS } from '../../theme/palettes';
import { spacing } from '../../theme/tokens';

export function StorageCard(): ReactNode {
  const core = useCore();
  const { data: usage, error } = useStorageUsage();
  const segments = [
    { label: 'Imported songs', color: CHART_COLORS.green, byteCount: usage?.importedBytes ?? 0 },
    { label: 'Downloads', color: CHART_COLORS.blue, byteCount: usage?.downloadedBytes ?? 0 },
    { label: 'Cache', color: CHART_COLORS.violet, byteCount: usage?.cachedBytes ?? 0 },
    { label: 'Artwork', color: CHART_COLORS.amber, byteCount: usage?.artworkBytes ?? 0 },
  ];
  const usedBytes = segments.reduce((sum, segment) => sum + segment.byteCount, 0);
  const formatMeasuredBytes = (byteCount: number): string => (usage ? formatBytes(byteCount) : '…');

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <Text variant="hero" style={styles.label}>
          {formatMeasuredBytes(usedBytes)}
        </Text>
        {usage && (
          <Text
            variant="secondary"
            color="textSecondary"
          >{`${formatBytes(usage.freeBytes)} free`}</Text>
        )}
      </View>
      <StorageBar segments={segments} />
      {segments.map(({ label, color, byteCount }) => (
        <View key={label} accessible style={styles.legendRow}>
          <LegendDot color={color} />
          <Text variant="secondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="secondary" color="textSecondary" isTabular>
            {formatMeasuredBytes(byteCount)}
          </Text>
        </View>
      ))}
      {error && (
        <Text variant="secondary" color="errorText">
          {describeError(error)}
        </Text>
      )}
      {usage !== undefined && usage.downloadedBytes > 0 && (
        <Button
          label="Delete all downloads"
          variant="destructive"
          size="small"
          onPress={() => requestAllDownloadsDeletion(core, 'all')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  totals: { flexDirection: 'row', alignItems: 'baseline' },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
