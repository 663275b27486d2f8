import { buildPlaceholders, buildSearchCondition, type SqlCondition } from '../../database';
import { buildListedTrackCondition } from '../../library';
import { createNameKey } from '../../text';
import type {
  CreditField,
  PeriodUnit,
  RuleDirectory,
  SmartCondition,
  SmartOperator,
} from './SmartRules';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_PER_UNIT: Record<PeriodUnit, number> = { day: 1, week: 7, month: 30.44, year: 365.25 };
/** Android binds the numbers of a query as text. */
const NUMBER = 'CAST(? AS INTEGER)';
const COMPARISONS = { is: '=', isNot: '=', isLessThan: '<', isGreaterThan: '>' };
const NEGATED_OPERATORS = new Set<SmartOperator>(['isNot', 'doesNotContain', 'isNotInLast']);

const COLUMNS = {
  year: 'tracks.year',
  playCount: 'COALESCE(trackStats.playCount, 0)',
  dateAdded: 'tracks.addedAt',
  lastPlayed: 'trackStats.lastPlayedAt',
};

/** `links` is a table with a WHERE clause, whose rows join `tracks` to `table` through `key`. */
export const CREDIT_TABLES: Record<CreditField, { table: string; key: string; links: string }> = {
  artist: { table: 'artists', key: 'artistKey', links: "trackCredits WHERE role != 'composer'" },
  composer: { table: 'artists', key: 'artistKey', links: "trackCredits WHERE role = 'composer'" },
  genre: { table: 'genres', key: 'genreKey', links: 'trackGenres WHERE 1' },
};

function matchNames(field: CreditField, names: string[]): SqlCondition {
  const { key, links } = CREDIT_TABLES[field];
  return {
    sql: `tracks.id IN (SELECT trackId FROM ${links} AND ${key} IN (${buildPlaceholders(names)}))`,
    parameters: names.map(createNameKey),
  };
}

function matchNameText(field: CreditField, text: string): SqlCondition {
  const { table, key, links } = CREDIT_TABLES[field];
  const { sql, parameters } = buildSearchCondition(`${table}.searchKey`, text);
  return {
    sql: `tracks.id IN (SELECT trackId FROM ${links}
      AND ${key} IN (SELECT ${key} FROM ${table} WHERE ${sql}))`,
    parameters,
  };
}

/**
 * Matches the directory and its descendants. When its source is gone, as after restoring a backup,
 * the same path matches at any depth of any source.
 */
function matchDirectory({ sourceId, sourceName, path }: RuleDirectory): SqlCondition {
  return {
    sql: `tracks.id IN (
      SELECT trackId FROM sources CROSS JOIN directories ON directories.sourceId = sources.id
      CROSS JOIN files ON files.sourceId = sources.id AND directoryPath = directories.path
      CROSS JOIN trackFiles ON trackFiles.fileId = files.id
      WHERE CASE WHEN EXISTS (SELECT 1 FROM sources WHERE id = ? AND NOT isRemoved)
        THEN sources.id = ? AND instr('/' || directories.path || '/', ?) = 1
        ELSE instr('/' || sources.name || '/' || directories.path || '/', ?) > 0 END)`,
    parameters: [sourceId, sourceId, path === '' ? '/' : `/${path}/`, `/${path || sourceName}/`],
  };
}

/** Ignores whether the operator is negated. */
function buildPositiveCondition(condition: SmartCondition, countsDownloads: boolean): SqlCondition {
  if ('text' in condition) return matchNameText(condition.field, condition.text);
  switch (condition.field) {
    case 'artist':
    case 'composer':
    case 'genre':
      return matchNames(condition.field, condition.names);
    case 'format':
      return {
        sql: `tracks.format IN (${buildPlaceholders(condition.names)})`,
        parameters: condition.names,
      };
    case 'directory':
      return matchDirectory(condition.directory);
    case 'year':
    case 'playCount':
      return condition.operator === 'isBetween'
        ? {
            sql: `${COLUMNS[condition.field]} BETWEEN ${NUMBER} AND ${NUMBER}`,
            parameters: [
              Math.min(condition.value, condition.secondValue),
              Math.max(condition.value, condition.secondValue),
            ],
          }
        : {
            sql: `${COLUMNS[condition.field]} ${COMPARISONS[condition.operator]} ${NUMBER}`,
            parameters: [condition.value],
          };
    case 'dateAdded':
    case 'lastPlayed': {
      const periodMs = condition.value * DAYS_PER_UNIT[condition.unit] * DAY_MS;
      const startTime = new Date(Math.max(0, Date.now() - periodMs)).toISOString();
      return { sql: `${COLUMNS[condition.field]} >= ?`, parameters: [startTime] };
    }
    case 'favorite':
      return { sql: 'tracks.isFavorite = 1', parameters: [] };
    case 'onDevice':
      return {
        sql: countsDownloads ? buildListedTrackCondition(true) : "tracks.sourceType != 'webdav'",
        parameters: [],
      };
  }
}

/**
 * Returns a condition on `tracks` joined with `trackStats`. A negated operator also matches a track
 * without the value, so a track that was never played is "not played in the last year".
 */
export function buildSmartCondition(
  condition: SmartCondition,
  countsDownloads: boolean,
): SqlCondition {
  const { sql, parameters } = buildPositiveCondition(condition, countsDownloads);
  return {
    sql: NEGATED_OPERATORS.has(condition.operator) ? `(${sql}) IS NOT 1` : `(${sql})`,
    parameters,
  };
}
