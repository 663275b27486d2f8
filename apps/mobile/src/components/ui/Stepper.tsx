import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  /** Completes "Lower" and "Raise" for screen readers. */
  valueName: string;
  valueText: string;
  canLower: boolean;
  canRaise: boolean;
  onStep: (sign: -1 | 1) => void;
}

/** A labelled row whose value changes by a minus and a plus button. */
export function Stepper({
  label,
  valueName,
  valueText,
  canLower,
  canRaise,
  onStep,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const color = canLower || canRaise ? 'textPrimary' : 'textTertiary';
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" color={color} style={styles.label}>
        {label}
      </Text>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          size={18}
          label={`Lower ${valueName}`}
          isDisabled={!canLower}
          onPress={() => onStep(-1)}
        />
        <Text
          aria-live="polite"
          variant="secondaryStrong"
          color={color}
          isCentered
          isTabular
          style={styles.value}
        >
          {valueText}
        </Text>
        <IconButton
          icon={Plus}
          size={18}
          label={`Raise ${valueName}`}
          isDisabled={!canRaise}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.controlBackground,
  },
  value: { minWidth: 52 },
}));
