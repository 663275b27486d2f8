import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNativeUi } from '../../hooks/useNativeUi';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { CheckMark } from '../ui/CheckMark';
import { ScalePressable } from '../ui/ScalePressable';
import { Text } from '../ui/Text';

interface CoverCellProps {
  cover: ReactNode;
  /** Absolutely positioned over the cover. */
  marks?: ReactNode;
  /** Set in selection mode, which makes the cell a checkbox. */
  isSelected?: boolean;
  width: number;
  title: string;
  subtitle?: string;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A cover with its labels, in a grid or a horizontal list. */
export function CoverCell({
  cover,
  marks,
  isSelected,
  width,
  title,
  subtitle,
  onPress,
  onLongPress,
}: CoverCellProps): ReactNode {
  const { triggerHaptic } = useNativeUi();
  const styles = useStyles();
  function handleLongPress(): void {
    triggerHaptic();
    onLongPress?.();
  }
  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLongPress={onLongPress && handleLongPress}
      style={{ width }}
    >
      <View>
        {cover}
        {marks}
        {isSelected !== undefined && (
          <View style={styles.checkMark}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </View>
      <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  title: { marginTop: spacing.sm },
  checkMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
}));
