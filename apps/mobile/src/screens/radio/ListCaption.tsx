import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { sizes, spacing } from '../../theme/tokens';

interface ListCaptionProps {
  text: string;
  button: Pick<ButtonProps, 'label' | 'onPress'> | null;
}

/** The line above a list of stations: a count, and a text button that changes the selection. */
export function ListCaption({ text, button }: ListCaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      <Text variant="secondary" color="textSecondary" isTabular style={styles.text}>
        {text}
      </Text>
      {button && <Button variant="text" size="small" {...button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
