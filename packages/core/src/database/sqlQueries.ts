import type { SqlDatabase, SqlStatement, SqlValue } from '../platform';
import { buildPlaceholders, splitIntoChunks, type SqlCondition } from './sqlBuilders';

/** `from` is the FROM clause. */
export async function countRows(
  database: SqlDatabase,
  from: string,
  condition: SqlCondition,
): Promise<number> {
  const [row] = await database.query<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount FROM ${from} WHERE ${condition.sql}`,
    condition.parameters,
  );
  return row?.rowCount ?? 0;
}

/** Runs one query per chunk of `values` that fits in an `IN (...)` list, and joins their rows. */
export async function queryInChunks<Row, Value = string>(
  database: SqlDatabase,
  values: readonly Value[],
  buildQuery: (chunk: Value[]) => SqlStatement,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const chunk of splitIntoChunks(values)) {
    const { sql, parameters } = buildQuery(chunk);
    for (const row of await database.query<Row>(sql, parameters)) rows.push(row);
  }
  return rows;
}

/** Like `queryInChunks`, for a query whose only parameters are `values`. */
export function queryByValues<Row>(
  database: SqlDatabase,
  values: readonly SqlValue[],
  buildSql: (placeholders: string) => string,
): Promise<Row[]> {
  return queryInChunks<Row, SqlValue>(database, values, (chunk) => ({
    sql: buildSql(buildPlaceholders(chunk)),
    parameters: chunk,
  }));
}
