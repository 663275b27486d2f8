import { MAX_RULE_NUMBER } from '@linnet/core/playlists';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { RowPressable } from '../../../components/ui/RowPressable';
import { Text } from '../../../components/ui/Text';
import { TextInput, type TextInputProps } from '../../../components/ui/TextInput';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../../theme/tokens';

// The inputs of a rule. They have no visible label, because the rule's sentence names them.

export function InputBox(props: TextInputProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <TextInput enterKeyHint="done" {...props} />
    </View>
  );
}

export function NumberBox(props: TextInputProps): ReactNode {
  return (
    <InputBox
      inputMode="numeric"
      maxLength={String(MAX_RULE_NUMBER).length}
      selectTextOnFocus
      {...props}
    />
  );
}

interface SelectBoxProps {
  /** Also the placeholder while `value` is empty. */
  label: string;
  value: string;
  onPress: () => void;
}

export function SelectBox({ label, value, onPress }: SelectBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <RowPressable
      aria-label={value ? `${label}: ${value}` : label}
      onPress={() => onPress()}
      style={styles.box}
    >
      <Text color={value ? 'textPrimary' : 'textTertiary'} numberOfLines={3} style={styles.value}>
        {value || label}
      </Text>
      <Icon icon={ChevronDown} size={16} color="textTertiary" />
    </RowPressable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  box: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.controlBackground,
  },
  value: { flex: 1, marginVertical: spacing.sm },
}));
