import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { ScalePressable } from './ScalePressable';

interface ChipFrameProps extends Omit<ComponentProps<typeof ScalePressable>, 'style' | 'children'> {
  pillStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A 32-high pill inside a full touch target. */
export function ChipFrame({ pillStyle, children, ...pressableProps }: ChipFrameProps): ReactNode {
  return (
    <ScalePressable {...pressableProps} style={styles.touchTarget}>
      <View style={[styles.pill, pillStyle]}>{children}</View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
  },
});
