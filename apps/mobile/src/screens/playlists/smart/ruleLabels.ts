import type {
  RuleDirectory,
  SmartCondition,
  SmartField,
  SmartOperator,
  SmartOrder,
  SmartRules,
} from '@linnet/core/playlists';
import { getFileName } from '@linnet/core/text';
import { joinDetails } from '../../../components/items/itemLabels';
import { formatCount } from '../../../messages/formatValues';
import { RULE_FIELDS } from './ruleFields';

const OPERATOR_LABELS: Record<SmartOperator, string> = {
  is: 'is',
  isNot: 'is not',
  contains: 'contains',
  doesNotContain: 'doesn’t contain',
  isLessThan: 'is less than',
  isGreaterThan: 'is more than',
  isBetween: 'is between',
  isInLast: 'in the last',
  isNotInLast: 'not in the last',
};
const YEAR_OPERATOR_LABELS = {
  ...OPERATOR_LABELS,
  isLessThan: 'is before',
  isGreaterThan: 'is after',
};

export const ORDER_LABELS: Record<SmartOrder, string> = {
  title: 'Title',
  artist: 'Artist',
  album: 'Album',
  newestYear: 'Newest year',
  oldestYear: 'Oldest year',
  recentlyAdded: 'Recently added',
  mostPlayed: 'Most played',
  leastPlayed: 'Least played',
  recentlyPlayed: 'Recently played',
  leastRecentlyPlayed: 'Least recently played',
  random: 'Random',
};

export const MATCH_CONJUNCTIONS: Record<SmartRules['match'], string> = { all: 'and', any: 'or' };

export function getOperatorLabel(field: SmartField, operator: SmartOperator): string {
  return (field === 'year' ? YEAR_OPERATOR_LABELS : OPERATOR_LABELS)[operator];
}

export function getDirectoryLabel({ sourceName, path }: RuleDirectory): string {
  return getFileName(path) || sourceName;
}

function describeValue(condition: SmartCondition): string {
  if ('names' in condition) return condition.names.join(' or ');
  if ('text' in condition) return `“${condition.text}”`;
  if ('directory' in condition) return getDirectoryLabel(condition.directory);
  if ('unit' in condition)
    return condition.value === 1 ? condition.unit : formatCount(condition.value, condition.unit);
  if ('secondValue' in condition) return `${condition.value} and ${condition.secondValue}`;
  return 'value' in condition ? String(condition.value) : '';
}

/** Returns "Genre is Jazz or Soul", "Last played not in the last 3 months" or "Not a favorite". */
export function describeCondition(condition: SmartCondition): string {
  const { field, operator } = condition;
  const { label } = RULE_FIELDS[field];
  if (field === 'favorite') return operator === 'is' ? label : 'Not a favorite';
  if (field === 'onDevice') return operator === 'is' ? label : 'Not on this phone';
  return `${label} ${getOperatorLabel(field, operator)} ${describeValue(condition)}`;
}

/** Returns "By most played · Up to 50 songs". */
export function describeOrder({ order, limit }: SmartRules): string {
  return joinDetails([
    order === 'random' ? 'Random order' : `By ${ORDER_LABELS[order].toLowerCase()}`,
    limit !== null && `Up to ${formatCount(limit, 'song')}`,
  ]);
}
