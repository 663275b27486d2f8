import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const palette = usePalette();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      {icon && <Icon icon={icon} size={12} color={content} />}
      <Text variant="label" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
