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
}

export function ImportFileCard({ fileName, status, children }: ImportFileCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={FileMusic} size={40} />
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.page,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
