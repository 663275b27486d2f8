import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabeledAction } from '../../navigation/screenActions';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** The heading of a rail or of rows that reach the edges of the screen. */
export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: LabeledAction;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Button
          {...action}
          variant="text"
          size="small"
          accessibilityLabel={`${action.label}: ${title}`}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.page,
    paddingTop: spacing.page,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  // The negative margins align the label with the page's edge, and keep the heading's height.
  action: { marginVertical: -spacing.md, marginRight: -spacing.lg },
});
