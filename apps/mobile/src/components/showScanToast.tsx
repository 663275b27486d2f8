import type { ScanResult } from '@linnet/core/scanner';
import { StyleSheet, View } from 'react-native';
import { getScanToastMessage } from '../messages/scanMessages';
import { openOverlay } from '../stores/overlayStore';
import { showToast } from '../stores/toasts';
import { spacing } from '../theme/tokens';
import { ScanSummary } from './ScanSummary';
import { Sheet } from './ui/Sheet';

/** Reports a finished scan in one line, with an action that opens its summary. */
export function showScanToast(result: ScanResult): void {
  function openSummary(): void {
    openOverlay(
      <Sheet title="Scan summary">
        <View style={styles.content}>
          <ScanSummary result={result} />
        </View>
      </Sheet>,
    );
  }
  showToast(getScanToastMessage(result), {
    tone: result.interruption === null ? 'success' : 'info',
    action: { label: 'Details', onPress: openSummary },
  });
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
});
