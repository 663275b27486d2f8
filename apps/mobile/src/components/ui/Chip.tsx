import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { ChipFrame } from './ChipFrame';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <ChipFrame
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      pillStyle={[styles.pill, isSelected && styles.selected]}
    >
      <Text variant="secondaryStrong" color={isSelected ? 'accentText' : 'textSecondary'}>
        {label}
      </Text>
    </ChipFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  pill: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accentText, backgroundColor: palette.tint },
}));
