import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  errorMessage?: string | null;
  /** A control at the end of the field, such as a password toggle. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorMessage,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(errorMessage);
  const footnote = errorMessage ?? hint;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong" color="textSecondary">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          !trailing && styles.frameWithoutTrailing,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color={isInvalid ? 'errorText' : 'textSecondary'}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: { gap: 6 },
  frame: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.controlBackground,
  },
  frameWithoutTrailing: { paddingRight: spacing.md },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.errorText },
}));
