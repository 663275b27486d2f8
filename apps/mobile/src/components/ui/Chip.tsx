import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="secondaryStrong" color={isSelected ? 'accentText' : 'textSecondary'}>
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accentText, backgroundColor: palette.tint },
}));
