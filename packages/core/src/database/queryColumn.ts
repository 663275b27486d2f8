import type { SqlDatabase, SqlStatement } from '../platform';
import { processInChunks } from '../scheduling';

/** Keeps a row far below the size of Android's cursor window, and its parsing within a frame. */
const VALUES_PER_ROW = 5000;

/**
 * Resolves with the column `value` of an ordered query of any length, which must be text without
 * commas. The values cross from SQLite joined into a few rows, so the query needs no paging: with
 * OFFSET, each page would step through all earlier ones again.
 */
export async function queryColumn<Result>(
  database: SqlDatabase,
  { sql, parameters }: SqlStatement,
  parseValue: (value: string) => Result,
): Promise<Result[]> {
  const rows = await database.query<{ joinedValues: string }>(
    `SELECT GROUP_CONCAT(value) AS joinedValues
     FROM (SELECT value, ROW_NUMBER() OVER () / ${VALUES_PER_ROW} AS rowIndex FROM (${sql}))
     GROUP BY rowIndex ORDER BY rowIndex`,
    parameters,
  );
  const results: Result[] = [];
  function appendValues({ joinedValues }: (typeof rows)[number]): void {
    results.push(...joinedValues.split(',').map(parseValue));
  }
  await processInChunks(rows, (chunk) => chunk.forEach(appendValues), { chunkSize: 1 });
  return results;
}
