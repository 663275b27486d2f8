import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  onRemove: () => void;
}

/** Names an active filter. A tap turns it off. */
export function FilterChip({ label, onRemove }: FilterChipProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={`${label}, remove filter`}
      onPress={() => onRemove()}
      style={styles.touchTarget}
    >
      <View style={styles.chip}>
        <Text variant="secondaryStrong" color="accentText">
          {label}
        </Text>
        <Icon icon={X} size={14} color="accentText" />
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.tint,
  },
}));
