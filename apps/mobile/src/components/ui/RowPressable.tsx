import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { DISABLED_OPACITY } from '../../theme/tokens';

interface RowPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A horizontal row that is tinted while pressed. */
export function RowPressable({ style, disabled, ...props }: RowPressableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.row,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: palette.pressed },
  disabled: { opacity: DISABLED_OPACITY },
}));
