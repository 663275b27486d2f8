import type { SqlStatement, SqlValue } from '../platform';
import { splitSearchTerms } from '../text';

/** Leaves room for other parameters under SQLite 3.28's limit of 999. */
const MAX_LIST_PARAMETERS = 900;
/** SQLite limits the depth of an expression, and a pasted paragraph would exceed it. */
const MAX_SEARCH_TERMS = 32;

/** `Entity` as SQLite returns it, with 0 or 1 for each boolean. */
export type SqlRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};

export type ColumnValues = Record<string, SqlValue | boolean>;

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Returns "?, ?, ?" for three `values`. */
export function buildPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

/** By default each chunk fits in the `IN (...)` list of one statement. */
export function splitIntoChunks<Value>(
  values: readonly Value[],
  chunkSize: number = MAX_LIST_PARAMETERS,
): Value[][] {
  const chunks: Value[][] = [];
  for (let start = 0; start < values.length; start += chunkSize) {
    chunks.push(values.slice(start, start + chunkSize));
  }
  return chunks;
}

function getParameters(values: ColumnValues): SqlValue[] {
  return Object.values(values).map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

/** The keys of `values` become column names, so they must not come from user input. */
export function buildInsert(
  table: string,
  values: ColumnValues,
  conflictClause = '',
): SqlStatement {
  const columns = Object.keys(values);
  return {
    sql: `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${buildPlaceholders(columns)}) ${conflictClause}`,
    parameters: getParameters(values),
  };
}

/** Inserts `rows`, which must have the same keys in the same order, with as few statements as fit. */
export function buildInserts(
  table: string,
  rows: readonly ColumnValues[],
  conflictClause = '',
): SqlStatement[] {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholders = `(${buildPlaceholders(columns)})`;
  return splitIntoChunks(rows, Math.floor(MAX_LIST_PARAMETERS / columns.length)).map((chunk) => ({
    sql: `INSERT INTO ${table} (${columns.join(', ')})
      VALUES ${chunk.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
    parameters: chunk.flatMap(getParameters),
  }));
}

/** Like `buildInserts`, but updates the other columns of a row whose `keyColumns` exist. */
export function buildUpserts(
  table: string,
  rows: readonly ColumnValues[],
  keyColumns: readonly string[],
  insertOnlyColumns: readonly string[] = [],
): SqlStatement[] {
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => !keyColumns.includes(column) && !insertOnlyColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return buildInserts(
    table,
    rows,
    `ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`,
  );
}

/** Returns one statement per chunk of `values`. `buildSql` receives the chunk's placeholders. */
export function buildForEachChunk(
  values: readonly SqlValue[],
  buildSql: (placeholders: string) => string,
): SqlStatement[] {
  return splitIntoChunks(values).map((chunk) => ({
    sql: buildSql(buildPlaceholders(chunk)),
    parameters: chunk,
  }));
}

/** The keys of `values` become column names, so they must not come from user input. */
export function buildUpdate(table: string, id: string, values: ColumnValues): SqlStatement {
  const assignments = Object.keys(values).map((column) => `${column} = ?`);
  return {
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    parameters: [...getParameters(values), id],
  };
}

/** Uses `instr`, which has no wildcard characters, so "100%" and "_" match literally. */
export function buildSearchCondition(column: string, searchText: string): SqlCondition {
  const terms = splitSearchTerms(searchText).slice(0, MAX_SEARCH_TERMS);
  return {
    sql: terms.map(() => `instr(${column}, ?) > 0`).join(' AND ') || '1',
    parameters: terms,
  };
}
