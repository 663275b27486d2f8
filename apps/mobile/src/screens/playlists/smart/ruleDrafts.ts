import {
  createShuffleSeed,
  parseSmartCondition,
  type PeriodUnit,
  type RuleDirectory,
  type SmartCondition,
  type SmartField,
  type SmartOperator,
  type SmartRules,
} from '@linnet/core/playlists';
import { RULE_FIELDS } from './ruleFields';

/** A condition as the form holds it. Its values survive a change of operator. */
export interface ConditionDraft {
  key: number;
  field: SmartField;
  operator: SmartOperator;
  names: string[];
  text: string;
  valueText: string;
  secondValueText: string;
  unit: PeriodUnit;
  directory: RuleDirectory | null;
}

export interface SmartDraft extends Pick<SmartRules, 'match' | 'order' | 'shuffleSeed'> {
  name: string;
  conditions: ConditionDraft[];
  /** Null while the playlist has no limit. */
  limitText: string | null;
}

const INITIAL_VALUES: Partial<Record<SmartField, Partial<ConditionDraft>>> = {
  playCount: { valueText: '0' },
  dateAdded: { valueText: '30' },
  lastPlayed: { valueText: '30' },
};

let lastKey = 0;

/** Gives NaN for anything but digits, which no rule accepts. */
function parseDigits(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

export function createConditionDraft(field: SmartField): ConditionDraft {
  return {
    key: ++lastKey,
    field,
    operator: RULE_FIELDS[field].operators[0],
    names: [],
    text: '',
    valueText: '',
    secondValueText: '',
    unit: 'day',
    directory: null,
    ...INITIAL_VALUES[field],
  };
}

export function createSmartDraft(name: string, rules: Partial<SmartRules>): SmartDraft {
  const { match = 'all', order = 'artist', shuffleSeed = createShuffleSeed() } = rules;
  return {
    name,
    match,
    order,
    shuffleSeed,
    limitText: rules.limit?.toString() ?? null,
    conditions: (rules.conditions ?? []).map((condition) => ({
      ...createConditionDraft(condition.field),
      ...condition,
      valueText: 'value' in condition ? String(condition.value) : '',
      secondValueText: 'secondValue' in condition ? String(condition.secondValue) : '',
    })),
  };
}

/** Returns null while `draft` is incomplete. */
export function parseConditionDraft(draft: ConditionDraft): SmartCondition | null {
  return parseSmartCondition({
    ...draft,
    value: parseDigits(draft.valueText),
    secondValue: parseDigits(draft.secondValueText),
  });
}

/** Leaves out what is incomplete, so that the count stays live while the user types. */
export function parseSmartDraft({
  match,
  order,
  shuffleSeed,
  conditions,
  limitText,
}: SmartDraft): SmartRules {
  return {
    match,
    order,
    shuffleSeed,
    conditions: conditions.flatMap((condition) => parseConditionDraft(condition) ?? []),
    limit: parseDigits(limitText ?? '') || null,
  };
}
