import { measureStorageUsage } from '@linnet/core/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { requestAllDownloadsDeletion } from '../../components/downloads/downloadActions';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { formatBytes } from '../../messages/formatValues';
import { describeError } from '../../messages/getErrorMessage';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { CHART_COLORS } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

export function StorageCard(): ReactNode {
  const core = useCore();
  const styles = useStyles();
  const { data: usage, error } = useCoreQuery({
    key: ['storageUsage'],
    topics: ['downloads'],
    load: () => measureStorageUsage(core.services.fileStorage),
  });
  const segments = [
    { label: 'Imported songs', color: CHART_COLORS.green, byteCount: usage?.importedBytes ?? 0 },
    { label: 'Downloads', color: CHART_COLORS.blue, byteCount: usage?.downloadedBytes ?? 0 },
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
      <View aria-hidden style={styles.bar}>
        {segments
          .filter(({ byteCount }) => byteCount > 0)
          .map(({ label, color, byteCount }) => (
            <View
              key={label}
              style={[styles.segment, { flexGrow: byteCount / usedBytes, backgroundColor: color }]}
            />
          ))}
      </View>
      {segments.map(({ label, color, byteCount }) => (
        <View key={label} accessible style={styles.legendRow}>
          <View style={[styles.dot, { backgroundColor: color }]} />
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
          onPress={() => requestAllDownloadsDeletion(core)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { gap: spacing.md, padding: spacing.lg },
  totals: { flexDirection: 'row', alignItems: 'baseline' },
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.controlBackground,
  },
  segment: { minWidth: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flex: 1 },
}));
