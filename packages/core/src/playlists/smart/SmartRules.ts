import * as v from 'valibot';
import { LinnetError } from '../../errors';

/** Together these two keep a query under SQLite's limit of 999 parameters. */
export const MAX_CONDITION_COUNT = 20;
export const MAX_NAMES_PER_CONDITION = 40;
export const MAX_RULE_NUMBER = 99_999;
/** A prime whose square fits in SQLite's 64-bit integers. */
export const SHUFFLE_MODULUS = 2_147_483_647;

const CREDIT_FIELDS = ['artist', 'genre', 'composer'] as const;
const EQUALITY = v.picklist(['is', 'isNot']);
const TEXT = v.pipe(v.string(), v.trim(), v.nonEmpty());
const COUNT = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_RULE_NUMBER));
const POSITIVE_COUNT = v.pipe(COUNT, v.minValue(1));

const CONDITION_SCHEMA = v.union([
  // "is" matches any of `names`, and "isNot" none of them.
  v.object({
    field: v.picklist([...CREDIT_FIELDS, 'format']),
    operator: EQUALITY,
    names: v.pipe(v.array(TEXT), v.nonEmpty(), v.maxLength(MAX_NAMES_PER_CONDITION)),
  }),
  v.object({
    field: v.picklist(CREDIT_FIELDS),
    operator: v.picklist(['contains', 'doesNotContain']),
    text: TEXT,
  }),
  v.object({
    field: v.picklist(['year', 'playCount']),
    operator: v.picklist(['is', 'isNot', 'isLessThan', 'isGreaterThan']),
    value: COUNT,
  }),
  // Both bounds are inclusive, and they can be in either order.
  v.object({
    field: v.picklist(['year', 'playCount']),
    operator: v.literal('isBetween'),
    value: COUNT,
    secondValue: COUNT,
  }),
  v.object({
    field: v.picklist(['dateAdded', 'lastPlayed']),
    operator: v.picklist(['isInLast', 'isNotInLast']),
    value: POSITIVE_COUNT,
    unit: v.picklist(['day', 'week', 'month', 'year']),
  }),
  v.object({
    field: v.literal('directory'),
    operator: EQUALITY,
    directory: v.object({ sourceId: v.string(), sourceName: v.string(), path: v.string() }),
  }),
  v.object({ field: v.picklist(['favorite', 'onDevice']), operator: EQUALITY }),
]);

/** The rules name artists and genres by text, so they also apply to another phone's library. */
export const SMART_RULES_SCHEMA = v.object({
  match: v.picklist(['all', 'any']),
  // Without a condition, every track matches.
  conditions: v.pipe(v.array(CONDITION_SCHEMA), v.maxLength(MAX_CONDITION_COUNT)),
  order: v.picklist([
    'title',
    'artist',
    'album',
    'newestYear',
    'oldestYear',
    'recentlyAdded',
    'mostPlayed',
    'leastPlayed',
    'recentlyPlayed',
    'leastRecentlyPlayed',
    'random',
  ]),
  // Fixes the random order, so that the pages of a list and its downloads agree.
  shuffleSeed: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(SHUFFLE_MODULUS - 1)),
  limit: v.nullable(POSITIVE_COUNT),
});

export type SmartRules = v.InferOutput<typeof SMART_RULES_SCHEMA>;
export type SmartCondition = v.InferOutput<typeof CONDITION_SCHEMA>;
export type SmartField = SmartCondition['field'];
export type SmartOperator = SmartCondition['operator'];
export type SmartOrder = SmartRules['order'];
export type CreditField = (typeof CREDIT_FIELDS)[number];
export type NameField = CreditField | 'format';
export type PeriodUnit = Extract<SmartCondition, { unit: unknown }>['unit'];
export type RuleDirectory = Extract<SmartCondition, { field: 'directory' }>['directory'];

export function createShuffleSeed(): number {
  return 1 + Math.floor(Math.random() * (SHUFFLE_MODULUS - 1));
}

/** Returns null for an incomplete `draft`, and drops the properties that its operator does not use. */
export function parseSmartCondition(draft: unknown): SmartCondition | null {
  const result = v.safeParse(CONDITION_SCHEMA, draft);
  return result.success ? result.output : null;
}

/** Throws `smart_rules_invalid`. */
export function parseSmartRules(input: unknown): SmartRules {
  const result = v.safeParse(SMART_RULES_SCHEMA, input);
  if (!result.success) throw new LinnetError('smart_rules_invalid', v.summarize(result.issues));
  return result.output;
}
