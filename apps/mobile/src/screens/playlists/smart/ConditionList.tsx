import { MAX_CONDITION_COUNT, type SmartField } from '@linnet/core/playlists';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { Chip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { RowPressable } from '../../../components/ui/RowPressable';
import { Text } from '../../../components/ui/Text';
import { openOverlay } from '../../../stores/overlayStore';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { ConditionCard } from './ConditionCard';
import { createConditionDraft } from './ruleDrafts';
import { RULE_FIELDS } from './ruleFields';
import { MATCH_CONJUNCTIONS } from './ruleLabels';
import type { SmartPlaylistForm } from './useSmartPlaylistForm';
import { openValueChooser } from './valueChoosers';

export function ConditionList({
  draft,
  showsErrors,
  updateDraft,
  updateCondition,
}: SmartPlaylistForm): ReactNode {
  const styles = useStyles();
  const { conditions, match } = draft;

  function addCondition(field: SmartField): void {
    const condition = createConditionDraft(field);
    updateDraft({ conditions: [...conditions, condition] });
    openValueChooser(condition, (changes) => updateCondition(condition.key, changes));
  }

  function openFieldSheet(): void {
    const actions = (Object.keys(RULE_FIELDS) as SmartField[]).map((field) => ({
      icon: RULE_FIELDS[field].icon,
      label: RULE_FIELDS[field].label,
      onPress: () => addCondition(field),
    }));
    openOverlay(<ActionSheet title="Add rule" actions={actions} />);
  }

  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          Rules
        </Text>
        {conditions.length > 1 && (
          <>
            <Chip
              label="Match all"
              isSelected={match === 'all'}
              onPress={() => updateDraft({ match: 'all' })}
            />
            <Chip
              label="Match any"
              isSelected={match === 'any'}
              onPress={() => updateDraft({ match: 'any' })}
            />
          </>
        )}
      </View>
      {conditions.map((condition, index) => (
        <Fragment key={condition.key}>
          {index > 0 && (
            <Text variant="label" color="textTertiary" style={styles.conjunction}>
              {MATCH_CONJUNCTIONS[match]}
            </Text>
          )}
          <ConditionCard
            condition={condition}
            showsError={showsErrors}
            onChange={(changes) => updateCondition(condition.key, changes)}
            onRemove={() =>
              updateDraft({ conditions: conditions.filter((other) => other !== condition) })
            }
          />
        </Fragment>
      ))}
      {conditions.length < MAX_CONDITION_COUNT && (
        <RowPressable onPress={openFieldSheet} style={styles.addButton}>
          <Icon icon={Plus} size={18} color="accentText" />
          <Text variant="bodyStrong" color="accentText">
            Add rule
          </Text>
        </RowPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { gap: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1 },
  conjunction: {
    marginVertical: spacing.xs,
    textAlign: 'center',
    textTransform: 'uppercase',
    letterSpacing: 0.6,
  },
  addButton: {
    minHeight: 52,
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textTertiary,
  },
}));
