import type { ScanProgress } from '@linnet/core/scanner';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatInteger } from '../messages/formatValues';
import { spacing } from '../theme/tokens';
import { Button } from './ui/Button';
import { ProgressBar } from './ui/ProgressBar';
import { Text } from './ui/Text';

interface ScanProgressViewProps {
  progress: ScanProgress;
  onCancel: () => void;
}

export function ScanProgressView({ progress, onCancel }: ScanProgressViewProps): ReactNode {
  const { processedCount, totalCount, fileName } = progress;
  return (
    <View style={styles.container}>
      <Text variant="bodyStrong" isTabular>
        {totalCount === null || totalCount === 0
          ? 'Looking for music…'
          : `${formatInteger(processedCount)} of ${formatCount(totalCount, 'song')}`}
      </Text>
      <ProgressBar label="Scan progress" value={processedCount} maxValue={totalCount} />
      <Text variant="secondary" color="textSecondary" numberOfLines={1}>
        {fileName || 'You can keep listening while this runs.'}
      </Text>
      <Button label="Cancel" onPress={onCancel} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: { marginTop: spacing.sm },
});
