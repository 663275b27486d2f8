import type { PeriodUnit } from '@linnet/core/playlists';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { openOptionSheet } from './openOptionSheet';
import type { ConditionDraft } from './ruleDrafts';
import { RULE_FIELDS } from './ruleFields';
import { getDirectoryLabel } from './ruleLabels';
import { InputBox, NumberBox, SelectBox } from './valueBoxes';
import { openValueChooser } from './valueChoosers';

const PERIOD_UNITS: PeriodUnit[] = ['day', 'week', 'month', 'year'];

export interface ConditionProps {
  condition: ConditionDraft;
  onChange: (changes: Partial<ConditionDraft>) => void;
}

function ChoiceValue({ condition, onChange }: ConditionProps): ReactNode {
  const { field, names, directory } = condition;
  return (
    <SelectBox
      label={`Choose ${RULE_FIELDS[field].label.toLowerCase()}`}
      value={directory ? getDirectoryLabel(directory) : names.join(' or ')}
      onPress={() => openValueChooser(condition, onChange)}
    />
  );
}

function TextValue({ condition: { field, text }, onChange }: ConditionProps): ReactNode {
  return (
    <InputBox
      aria-label={`${RULE_FIELDS[field].label} text`}
      placeholder="Part of the name"
      value={text}
      onChangeText={(newText) => onChange({ text: newText })}
      autoCorrect={false}
    />
  );
}

function NumberValue({ condition, onChange }: ConditionProps): ReactNode {
  const { label } = RULE_FIELDS[condition.field];
  const isRange = condition.operator === 'isBetween';
  return (
    <>
      <NumberBox
        aria-label={isRange ? `${label} from` : label}
        placeholder={isRange ? 'From' : label}
        value={condition.valueText}
        onChangeText={(valueText) => onChange({ valueText })}
      />
      {isRange && (
        <>
          <Text color="textSecondary">and</Text>
          <NumberBox
            aria-label={`${label} to`}
            placeholder="To"
            value={condition.secondValueText}
            onChangeText={(secondValueText) => onChange({ secondValueText })}
          />
        </>
      )}
    </>
  );
}

function PeriodValue({ condition: { unit, valueText }, onChange }: ConditionProps): ReactNode {
  const getLabel = (option: PeriodUnit): string => (valueText === '1' ? option : `${option}s`);
  return (
    <>
      <NumberBox
        aria-label={`Number of ${unit}s`}
        value={valueText}
        onChangeText={(newText) => onChange({ valueText: newText })}
      />
      <SelectBox
        label="Unit"
        value={getLabel(unit)}
        onPress={() =>
          openOptionSheet({
            title: 'Unit',
            options: PERIOD_UNITS,
            selectedOption: unit,
            getLabel,
            onChoose: (option) => onChange({ unit: option }),
          })
        }
      />
    </>
  );
}

const CONTROLS = {
  choice: { Control: ChoiceValue, errorMessage: 'Choose one, or remove this rule.' },
  text: { Control: TextValue, errorMessage: 'Enter part of a name.' },
  number: { Control: NumberValue, errorMessage: 'Enter a whole number in each box.' },
  period: { Control: PeriodValue, errorMessage: 'Enter a number above 0.' },
};

/** The controls for a rule's value. A yes-or-no rule has none. */
export function ConditionValue({
  isInvalid,
  ...props
}: ConditionProps & { isInvalid: boolean }): ReactNode {
  const { field, operator } = props.condition;
  const isTextOperator = operator === 'contains' || operator === 'doesNotContain';
  const valueKind = isTextOperator ? 'text' : RULE_FIELDS[field].valueKind;
  if (valueKind === 'boolean') return null;
  const { Control, errorMessage } = CONTROLS[valueKind];
  return (
    <View style={styles.value}>
      <View style={styles.controls}>
        <Control {...props} />
      </View>
      {isInvalid && (
        <Text variant="caption" color="errorText">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { gap: 6, paddingTop: spacing.xs, paddingBottom: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
