import type { ScanProgress } from '@linnet/core/scanner';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabeledAction } from '../navigation/screenActions';
import { spacing } from '../theme/tokens';
import { ScanProgressView } from './ScanProgressView';
import { Button } from './ui/Button';

interface ScanControlsProps {
  /** Null unless a scan is running. */
  progress: ScanProgress | null;
  /** Replaces the Rescan button. */
  recoveryAction?: LabeledAction | null;
  isRemoving?: boolean;
  onRescan: () => void;
  onCancel: () => void;
  onRemove: () => void;
}

/** Rescan and Remove for a local or remote directory, or the progress of its running scan. */
export function ScanControls({
  progress,
  recoveryAction,
  isRemoving,
  onRescan,
  onCancel,
  onRemove,
}: ScanControlsProps): ReactNode {
  if (progress) return <ScanProgressView progress={progress} onCancel={onCancel} />;

  const pillProps = { size: 'small', style: styles.button } as const;
  return (
    <View style={styles.buttons}>
      {recoveryAction ? (
        <Button {...pillProps} {...recoveryAction} variant="filled" />
      ) : (
        <Button
          {...pillProps}
          label="Rescan"
          icon={RefreshCw}
          isDisabled={isRemoving}
          onPress={onRescan}
        />
      )}
      <Button
        {...pillProps}
        label="Remove"
        icon={Trash}
        variant="destructive"
        isBusy={isRemoving}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
});
