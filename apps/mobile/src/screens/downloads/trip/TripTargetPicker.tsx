import type { TripTarget } from '@linnet/core/transfers';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

const UNITS = {
  hours: { label: 'Hours', symbol: 'hr', amounts: [2, 5, 10, 24, 48, 100], defaultAmount: 5 },
  gigabytes: { label: 'Gigabytes', symbol: 'GB', amounts: [1, 2, 5, 10, 25, 50], defaultAmount: 2 },
};

export function getDefaultTarget(unit: TripTarget['unit']): TripTarget {
  return { unit, amount: UNITS[unit].defaultAmount };
}

interface TripTargetPickerProps {
  target: TripTarget;
  onChange: (target: TripTarget) => void;
}

export function TripTargetPicker({ target, onChange }: TripTargetPickerProps): ReactNode {
  const { amounts, symbol } = UNITS[target.unit];
  return (
    <View style={styles.picker}>
      <Text color="textSecondary" style={styles.introduction}>
        Whole albums from your favorites, new music and what you haven’t heard in a while.
      </Text>
      <View role="radiogroup" aria-label="Unit" style={styles.chips}>
        {(['hours', 'gigabytes'] as const).map((unit) => (
          <Chip
            key={unit}
            label={UNITS[unit].label}
            isSelected={unit === target.unit}
            onPress={() => onChange(getDefaultTarget(unit))}
          />
        ))}
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Amount" style={styles.chips}>
          {amounts.map((amount) => (
            <Chip
              key={amount}
              label={`${amount} ${symbol}`}
              isSelected={amount === target.amount}
              onPress={() => onChange({ ...target, amount })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingBottom: spacing.sm },
  introduction: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.page },
});
