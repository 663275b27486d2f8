import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Small text buttons. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns a text button's label with the edge of the content.
  header: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.lg,
  },
  title: { flex: 1 },
});
