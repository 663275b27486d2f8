import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNativeUi } from '../../hooks/useNativeUi';
import { spacing } from '../../theme/tokens';
import { ScalePressable } from '../ui/ScalePressable';
import { Text } from '../ui/Text';

interface CoverCellProps {
  cover: ReactNode;
  width: number;
  title: string;
  subtitle?: string;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A cover with its labels, in a grid or a horizontal list. */
export function CoverCell({
  cover,
  width,
  title,
  subtitle,
  onPress,
  onLongPress,
}: CoverCellProps): ReactNode {
  const { triggerHaptic } = useNativeUi();
  function handleLongPress(): void {
    triggerHaptic();
    onLongPress?.();
  }
  return (
    <ScalePressable
      onPress={() => onPress()}
      onLongPress={onLongPress && handleLongPress}
      style={{ width }}
    >
      {cover}
      <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
