import { splitNumberedMovement } from '@linnet/core/library';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { spacing, type TextVariant } from '../../theme/tokens';
import { Text } from './Text';

/** A shorter name of a work leaves its movement visible in a row. */
const MIN_LONG_WORK_LENGTH = 15;

interface RowTitleProps {
  title: string;
  variant: TextVariant;
  color?: ColorToken;
}

/** One line that shortens a work rather than its movement: "Symphony N… II. Andante". */
export function RowTitle({ title, ...textProps }: RowTitleProps): ReactNode {
  const work = splitNumberedMovement(title);
  if (!work || work.title.length < MIN_LONG_WORK_LENGTH)
    return (
      <Text {...textProps} numberOfLines={1}>
        {title}
      </Text>
    );
  return (
    <View style={styles.line}>
      <Text {...textProps} numberOfLines={1} style={styles.work}>
        {work.title}:
      </Text>
      <Text {...textProps} numberOfLines={1} style={styles.movement}>
        {work.movementTitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  work: { flexShrink: 1 },
  movement: { maxWidth: '50%', flexShrink: 0 },
});
