import type { ScanProgress } from '@linnet/core/scanner';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { describeScanCounts, describeScanStatus, SCAN_WAIT_LABELS } from '../messages/scanMessages';
import { useCore } from '../stores/useCore';
import { spacing } from '../theme/tokens';
import { joinDetails } from './items/itemLabels';
import { ScanProgressBar } from './ScanProgressBar';
import { Button } from './ui/Button';
import { Text } from './ui/Text';

interface ScanProgressViewProps {
  progress: ScanProgress;
  onCancel: () => void;
}

export function ScanProgressView({ progress, onCancel }: ScanProgressViewProps): ReactNode {
  const { roots } = useCore();
  const { fileName, waitReason } = progress;
  useAnnouncement(waitReason ? SCAN_WAIT_LABELS[waitReason] : null);
  useKeepAwake(!waitReason);

  return (
    <View style={styles.container}>
      <Text variant="bodyStrong" isTabular={!waitReason}>
        {describeScanStatus(progress)}
      </Text>
      <ScanProgressBar progress={progress} />
      <Text variant="secondary" color="textSecondary" numberOfLines={1}>
        {waitReason
          ? joinDetails([describeScanCounts(progress), 'Continues by itself'])
          : fileName || 'You can keep listening while this runs.'}
      </Text>
      <View style={styles.buttons}>
        {waitReason === 'wifi' && (
          <Button label="Use mobile data" onPress={roots.allowMobileData} style={styles.button} />
        )}
        <Button label="Cancel" onPress={onCancel} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1 },
});
