import type { PageRange } from '../model/ListQuery';
import type { SqlDatabase } from '../platform/SqlDatabase';
import type { SqlCondition } from './sqlBuilders';

/** The clauses that the count, the pages and the alphabet index of one list share. */
export interface OrderedList {
  from: string;
  condition: SqlCondition;
  orderTerms: readonly [string, ...string[]];
}

export async function countListRows(
  database: SqlDatabase,
  { from, condition }: OrderedList,
): Promise<number> {
  const [row] = await database.query<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount FROM ${from} WHERE ${condition.sql}`,
    condition.parameters,
  );
  return row?.rowCount ?? 0;
}

/** The first order term of `list` must be an ascending sort key column. */
export function countListRowsBefore(
  database: SqlDatabase,
  list: OrderedList,
  sortKey: string,
): Promise<number> {
  const condition = {
    sql: `${list.orderTerms[0]} < ? AND ${list.condition.sql}`,
    parameters: [sortKey, ...list.condition.parameters],
  };
  return countListRows(database, { ...list, condition });
}

export function selectListRows<Row>(
  database: SqlDatabase,
  { from, condition, orderTerms }: OrderedList,
  columns: string,
  range: PageRange,
): Promise<Row[]> {
  return database.query<Row>(
    `SELECT ${columns} FROM ${from} WHERE ${condition.sql}
     ORDER BY ${orderTerms.join(', ')} LIMIT ? OFFSET ?`,
    [...condition.parameters, range.limit, range.offset],
  );
}
