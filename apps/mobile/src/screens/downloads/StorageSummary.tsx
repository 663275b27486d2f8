import Pause from 'lucide-react-native/icons/pause';
import Plane from 'lucide-react-native/icons/plane';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegendDot, StorageBar } from '../../components/downloads/StorageBar';
import { useDownloadTotals } from '../../components/downloads/useDownloadQuery';
import { useStorageUsage } from '../../components/downloads/useStorageUsage';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { formatBytes } from '../../messages/formatValues';
import { openScreen } from '../../navigation/openScreen';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';
import { CHART_COLORS } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

export function PauseButton(): ReactNode {
  const { settings } = useCore();
  const isPaused = useSettings((state) => state.areDownloadsPaused);
  const activeCount = useDownloadTotals().data?.activeCount ?? 0;
  if (!isPaused && activeCount === 0) return null;
  return (
    <Button
      label={isPaused ? 'Resume' : 'Pause'}
      accessibilityLabel={isPaused ? 'Resume downloads' : 'Pause downloads'}
      variant={isPaused ? 'filled' : 'standard'}
      size="small"
      icon={isPaused ? Play : Pause}
      isIconFilled
      style={styles.button}
      onPress={() =>
        void settings.updateSettings({ areDownloadsPaused: !isPaused }).catch(showErrorToast)
      }
    />
  );
}

export function StorageSummary(): ReactNode {
  const palette = usePalette();
  const { data: usage } = useStorageUsage();
  const segments = [
    { label: 'Downloads', color: CHART_COLORS.blue, byteCount: usage?.downloadedBytes ?? 0 },
    { label: 'Cache', color: CHART_COLORS.violet, byteCount: usage?.cachedBytes ?? 0 },
    { label: 'Free', color: palette.placeholder, byteCount: usage?.freeBytes ?? 0 },
  ];
  return (
    <Card style={styles.card}>
      <StorageBar segments={segments} />
      <View style={styles.legend}>
        {segments.map(({ label, color, byteCount }) => (
          <View key={label} accessible>
            <View style={styles.legendLabel}>
              <LegendDot color={color} />
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </View>
            <Text variant="title">{usage ? formatBytes(byteCount) : '…'}</Text>
          </View>
        ))}
      </View>
      <View style={styles.buttons}>
        <PauseButton />
        <Button
          label="Fill for a trip"
          size="small"
          icon={Plane}
          style={styles.button}
          onPress={() => openScreen('TripPlan')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
});
