import type { TripTarget } from '@linnet/core/transfers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

const UNITS = {
  hours: { label: 'Hours', symbol: 'hr', defaultAmount: 5 },
  gigabytes: { label: 'Gigabytes', symbol: 'GB', defaultAmount: 2 },
};
const AMOUNTS = [1, 2, 3, 5, 8, 12, 16, 24, 32, 48, 64, 100];

export function getDefaultTarget(unit: TripTarget['unit']): TripTarget {
  return { unit, amount: UNITS[unit].defaultAmount };
}

interface TripTargetPickerProps {
  target: TripTarget;
  onChange: (target: TripTarget) => void;
}

function StepButton({
  target,
  onChange,
  step,
}: TripTargetPickerProps & { step: -1 | 1 }): ReactNode {
  const amount = AMOUNTS[AMOUNTS.indexOf(target.amount) + step] ?? target.amount;
  return (
    <IconButton
      icon={step < 0 ? Minus : Plus}
      label={step < 0 ? 'Less music' : 'More music'}
      color="accentText"
      isDisabled={amount === target.amount}
      style={useStyles().stepButton}
      onPress={() => onChange({ ...target, amount })}
    />
  );
}

export function TripTargetPicker({ target, onChange }: TripTargetPickerProps): ReactNode {
  const styles = useStyles();
  const amountLabel = `${target.amount} ${UNITS[target.unit].symbol}`;
  useAnnouncement(amountLabel);
  return (
    <View style={styles.picker}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <StepButton target={target} onChange={onChange} step={-1} />
          <Text variant="largeTitle" isCentered isTabular style={styles.amount}>
            {amountLabel}
          </Text>
          <StepButton target={target} onChange={onChange} step={1} />
        </View>
        <View role="radiogroup" aria-label="Unit" style={styles.row}>
          {(['hours', 'gigabytes'] as const).map((unit) => (
            <Chip
              key={unit}
              label={UNITS[unit].label}
              isSelected={unit === target.unit}
              onPress={() => onChange(getDefaultTarget(unit))}
            />
          ))}
        </View>
      </Card>
      <Text variant="secondary" color="textSecondary">
        From your favorites, new music and what you haven’t heard in a while
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  picker: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  card: { gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  amount: { minWidth: 128 },
  stepButton: { backgroundColor: palette.tint },
}));
