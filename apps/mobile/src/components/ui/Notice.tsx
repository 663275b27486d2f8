import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
}

/** An inline result or warning. */
export function Notice({ icon, message, tone = 'neutral' }: NoticeProps): ReactNode {
  const palette = usePalette();
  const { background, content } = TONE_COLORS[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: palette[background] }]}>
      <Icon icon={icon} size={18} color={content} />
      <Text variant="secondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  message: { flex: 1 },
});
