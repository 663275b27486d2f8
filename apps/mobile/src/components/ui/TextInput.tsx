import { use, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { createThemedStyles, ThemeContext, usePalette } from '../../theme/ThemeContext';
import { fonts, MAX_FONT_SCALE, typography } from '../../theme/tokens';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<NativeTextInput>;
}

/** The bare input inside `TextField` and `SearchField`. */
export function TextInput(props: TextInputProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <NativeTextInput
      keyboardAppearance={use(ThemeContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.textTertiary}
      selectionColor={palette.accent}
      style={styles.input}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: palette.textPrimary,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
}));
