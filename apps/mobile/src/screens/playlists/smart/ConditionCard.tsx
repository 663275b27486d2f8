import type { SmartField, SmartOperator } from '@linnet/core/playlists';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { IconTile } from '../../../components/ui/IconTile';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { sizes, spacing } from '../../../theme/tokens';
import { ConditionValue, type ConditionProps } from './ConditionValue';
import { openOptionSheet } from './openOptionSheet';
import { parseConditionDraft } from './ruleDrafts';
import { RULE_FIELDS } from './ruleFields';
import { getOperatorLabel } from './ruleLabels';

interface ConditionCardProps extends ConditionProps {
  showsError: boolean;
  onRemove: () => void;
}

function getOperatorChoiceLabel(field: SmartField, operator: SmartOperator): string {
  if (RULE_FIELDS[field].valueKind !== 'boolean') return getOperatorLabel(field, operator);
  return operator === 'is' ? 'yes' : 'no';
}

function OperatorButton({ condition: { field, operator }, onChange }: ConditionProps): ReactNode {
  const styles = useStyles();
  const { label, operators } = RULE_FIELDS[field];
  const getLabel = (option: SmartOperator): string => getOperatorChoiceLabel(field, option);
  return (
    <ScalePressable
      aria-label={`${label}: ${getLabel(operator)}`}
      onPress={() =>
        openOptionSheet({
          title: label,
          options: operators,
          selectedOption: operator,
          getLabel,
          onChoose: (option) => onChange({ operator: option }),
        })
      }
      style={styles.operator}
    >
      <Text variant="bodyStrong" style={styles.operatorLabel}>
        {label}{' '}
        <Text variant="bodyMedium" color="accentText">
          {getLabel(operator)}
        </Text>
      </Text>
      <Icon icon={ChevronDown} size={16} color="accentText" />
    </ScalePressable>
  );
}

/** One rule, which reads as a sentence: its field and operator, then its value. */
export function ConditionCard({ showsError, onRemove, ...props }: ConditionCardProps): ReactNode {
  const styles = useStyles();
  const { label, icon } = RULE_FIELDS[props.condition.field];
  const isInvalid = showsError && parseConditionDraft(props.condition) === null;
  return (
    <Card
      role="group"
      aria-label={`${label} rule`}
      style={[styles.card, isInvalid && styles.invalid]}
    >
      <View style={styles.header}>
        <IconTile icon={icon} tone={isInvalid ? 'error' : 'accent'} />
        <OperatorButton {...props} />
        <IconButton
          icon={X}
          size={18}
          color="textTertiary"
          label={`Remove ${label} rule`}
          onPress={onRemove}
        />
      </View>
      <ConditionValue {...props} isInvalid={isInvalid} />
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: palette.surface,
  },
  invalid: { borderColor: palette.errorText },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  operator: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
  operatorLabel: { flexShrink: 1 },
}));
