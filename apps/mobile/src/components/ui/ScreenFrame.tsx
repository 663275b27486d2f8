import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { sizes, spacing } from '../../theme/tokens';

interface ScreenFrameProps {
  /** The contents of the header row. */
  header: ReactNode;
  headerStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A page with a header row below the status bar. It shrinks above the keyboard. */
export function ScreenFrame({ header, headerStyle, children }: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, headerStyle]}>{header}</View>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
