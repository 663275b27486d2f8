import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes } from '../../theme/tokens';
import { Icon, type IconProps } from './Icon';
import { RowPressable } from './RowPressable';

interface IconButtonProps extends IconProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  style,
  size = 22,
  ...iconProps
}: IconButtonProps): ReactNode {
  return (
    <RowPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon size={size} {...iconProps} />
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
