import FileMusic from 'lucide-react-native/icons/file-music';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme/tokens';

interface ImportFileCardProps {
  fileName: string;
  status: string;
  children?: ReactNode;
  /** A `CardRow` at the end of the card. */
  footer?: ReactNode;
}

export function ImportFileCard({
  fileName,
  status,
  children,
  footer,
}: ImportFileCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View style={styles.row}>
          <IconTile icon={FileMusic} />
          <View style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Text>
            <Text variant="secondary" color="textSecondary" isTabular>
              {status}
            </Text>
          </View>
        </View>
        {children}
      </View>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
