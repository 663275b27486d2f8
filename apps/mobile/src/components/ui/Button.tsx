import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { createThemedStyles, usePalette } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

type ButtonVariant = 'filled' | 'standard' | 'destructive' | 'text';

const CONTENT_COLORS: Record<ButtonVariant, ColorToken> = {
  filled: 'buttonText',
  standard: 'accentText',
  destructive: 'errorText',
  text: 'accentText',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one filled button. */
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'standard',
  size = 'medium',
  icon,
  isIconFilled,
  isBusy,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.pill, styles[variant], styles[size]]}>
        {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
        {icon && !isBusy && (
          <Icon icon={icon} size={isSmall ? 15 : 18} color={color} isFilled={isIconFilled} />
        )}
        <Text
          variant={isSmall ? 'secondaryStrong' : 'bodyStrong'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  small: { minHeight: 36, paddingHorizontal: spacing.lg },
  medium: { minHeight: 44, paddingHorizontal: spacing.lg },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  filled: { backgroundColor: palette.buttonBackground },
  standard: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.outline },
  destructive: { backgroundColor: palette.errorBackground },
  text: { backgroundColor: 'transparent' },
}));
