import type { PageRange, SqlDatabase, SqlStatement } from '../platform';
import type { SqlCondition } from './sqlBuilders';
import { countRows } from './sqlQueries';

/** The clauses that the count, the pages and the alphabet index of one list share. */
export interface OrderedList {
  from: string;
  condition: SqlCondition;
  orderTerms: readonly [string, ...string[]];
}

/** Reverses only the first order term, so that an album's tracks stay in their order. */
export function reverseListIf(list: OrderedList, isReversed = false): OrderedList {
  if (!isReversed) return list;
  const [firstTerm, ...otherTerms] = list.orderTerms;
  const column = firstTerm.replace(/ DESC$/, '');
  return { ...list, orderTerms: [column === firstTerm ? `${column} DESC` : column, ...otherTerms] };
}

export function countListRows(database: SqlDatabase, list: OrderedList): Promise<number> {
  return countRows(database, list.from, list.condition);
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

export function buildListSelect(
  { from, condition, orderTerms }: OrderedList,
  columns: string,
  range: PageRange,
): SqlStatement {
  return {
    sql: `SELECT ${columns} FROM ${from} WHERE ${condition.sql}
      ORDER BY ${orderTerms.join(', ')} LIMIT ? OFFSET ?`,
    parameters: [...condition.parameters, range.limit, range.offset],
  };
}

export function selectListRows<Row>(
  database: SqlDatabase,
  list: OrderedList,
  columns: string,
  range: PageRange,
): Promise<Row[]> {
  const { sql, parameters } = buildListSelect(list, columns, range);
  return database.query<Row>(sql, parameters);
}
