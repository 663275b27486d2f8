import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { DETAIL_SEPARATOR } from '../items/itemLabels';
import { Text } from '../ui/Text';

/** Wraps between the parts of `details`, and clips the separator that would start a line. */
export function HeroDetails({ details }: { details: string }): ReactNode {
  return (
    <View accessible style={styles.frame}>
      <View style={styles.parts}>
        {details.split(DETAIL_SEPARATOR).map((part, index) => (
          <View key={index} style={styles.part}>
            <Text aria-hidden variant="caption" isCentered style={styles.separator}>
              {DETAIL_SEPARATOR.trim()}
            </Text>
            <Text variant="caption" style={styles.label}>
              {part}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  parts: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -spacing.md },
  part: { maxWidth: '100%', flexDirection: 'row' },
  separator: { width: spacing.md },
  label: { flexShrink: 1 },
});
