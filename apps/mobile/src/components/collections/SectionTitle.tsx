import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

/** The heading of a rail or of rows that reach the edges of the screen. */
export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="title" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.page, paddingTop: spacing.page, paddingBottom: spacing.sm },
});
