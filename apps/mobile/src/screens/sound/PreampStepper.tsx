import { MAX_LEVELING_PREAMP_DB } from '@linnet/core/playback';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { formatGain } from '../../messages/formatGain';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

interface PreampStepperProps {
  preampDb: number;
  isDisabled: boolean;
  onChange: (preampDb: number) => void;
}

export function PreampStepper({ preampDb, isDisabled, onChange }: PreampStepperProps): ReactNode {
  const styles = useStyles();
  const color = isDisabled ? 'textTertiary' : 'textPrimary';
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" color={color} style={styles.label}>
        Preamp
      </Text>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          size={18}
          label="Lower preamp"
          isDisabled={isDisabled || preampDb <= -MAX_LEVELING_PREAMP_DB}
          onPress={() => onChange(preampDb - 1)}
        />
        <Text
          aria-live="polite"
          variant="secondaryStrong"
          color={color}
          isCentered
          isTabular
          style={styles.value}
        >
          {formatGain(preampDb)}
        </Text>
        <IconButton
          icon={Plus}
          size={18}
          label="Raise preamp"
          isDisabled={isDisabled || preampDb >= MAX_LEVELING_PREAMP_DB}
          onPress={() => onChange(preampDb + 1)}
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
