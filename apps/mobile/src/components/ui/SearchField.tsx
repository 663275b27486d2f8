import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  inputRef?: Ref<NativeTextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Set in a sheet, whose color is the default fill of the field. */
  isOnSurface?: boolean;
}

/** Fills the free width of a row. */
export function SearchField({
  inputRef,
  label,
  value,
  onChangeText,
  isOnSurface,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={[styles.background, isOnSurface && styles.controlFill]} />
      <Icon icon={Search} size={18} color="textTertiary" />
      <TextInput
        {...inputProps}
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="textSecondary"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    // Creates a stacking context. Without one, `background` is drawn behind the screen's color.
    zIndex: 0,
  },
  // The field looks 40 high inside its 44-high touch target.
  background: {
    position: 'absolute',
    top: 2,
    right: 0,
    bottom: 2,
    left: 0,
    zIndex: -1,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  controlFill: { backgroundColor: palette.controlBackground },
}));
