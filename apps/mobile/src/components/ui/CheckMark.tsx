import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
}

/** The visual part of a checkbox. Its row provides the role and handles the press. */
export function CheckMark({ isChecked }: CheckMarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={14} color="buttonText" />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: palette.textTertiary,
  },
  checked: { borderColor: palette.buttonBackground, backgroundColor: palette.buttonBackground },
}));
