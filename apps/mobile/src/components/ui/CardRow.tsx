import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowPressable } from './RowPressable';
import { Text } from './Text';

interface CardRowProps extends Pick<ViewProps, 'role' | 'aria-checked'> {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Replaces the chevron. It must not be pressable itself. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A row of a grouped `Card`. */
export function CardRow({
  icon,
  title,
  subtitle,
  tone,
  trailing,
  onPress,
  ...accessibilityProps
}: CardRowProps): ReactNode {
  return (
    <RowPressable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="bodyMedium">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color={tone === 'error' ? 'errorText' : 'textSecondary'}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? <Icon icon={ChevronRight} size={18} color="textTertiary" />}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
});
