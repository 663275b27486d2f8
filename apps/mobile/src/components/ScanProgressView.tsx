import type { ScanProgress } from '@linnet/core/scanner';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatInteger } from '../messages/formatValues';
import { spacing } from '../theme/tokens';
import { Button } from './ui/Button';
import { ProgressBar } from './ui/ProgressBar';
import { Text } from './ui/Text';

function describeProgress({ processedCount, totalCount }: ScanProgress): string {
  if (totalCount) return `${formatInteger(processedCount)} of ${formatCount(totalCount, 'song')}`;
  return processedCount > 0
    ? `${formatCount(processedCount, 'song')} so far`
    : 'Looking for music…';
}

interface ScanProgressViewProps {
  progress: ScanProgress;
  onCancel: () => void;
}

export function ScanProgressView({ progress, onCancel }: ScanProgressViewProps): ReactNode {
  const { processedCount, totalCount, fileName } = progress;
  return (
    <View style={styles.container}>
      <Text variant="bodyStrong" isTabular>
        {describeProgress(progress)}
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
