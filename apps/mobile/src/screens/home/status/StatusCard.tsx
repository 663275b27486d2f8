import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { RowPressable } from '../../../components/ui/RowPressable';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import type { Tone } from '../../../theme/tones';

interface StatusCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  onPress: () => void;
  /** Shown below the message. */
  children?: ReactNode;
}

/** A slim card that opens the screen on which its subject is managed. */
export function StatusCard({
  icon,
  tone,
  title,
  message,
  onPress,
  children,
}: StatusCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <RowPressable onPress={() => onPress()} style={styles.row}>
        <IconTile icon={icon} tone={tone} size={34} isRound />
        <View style={styles.labels}>
          <Text variant="secondaryStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
          {children && <View style={styles.footer}>{children}</View>}
        </View>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </RowPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: 10 },
  labels: { flex: 1 },
  footer: { marginTop: 6 },
});
