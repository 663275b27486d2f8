import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { RowPressable } from '../../components/ui/RowPressable';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme/tokens';

export const CARD_ARTWORK_SIZE = 48;

interface DownloadCardFrameProps {
  artwork: ReactNode;
  title: string;
  /** Shown below the title. */
  status: ReactNode;
  buttons: ReactNode;
  onPress?: () => void;
}

/** The layout of every card on the Downloads screen. */
export function DownloadCardFrame({
  artwork,
  title,
  status,
  buttons,
  onPress,
}: DownloadCardFrameProps): ReactNode {
  const content = (
    <>
      {artwork}
      <View style={styles.labels}>
        <Text variant="bodyMedium" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.status}>{status}</View>
      </View>
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <RowPressable onPress={onPress} style={styles.content}>
          {content}
        </RowPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {buttons}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  labels: { flex: 1, gap: 2 },
  status: { gap: 6 },
});
