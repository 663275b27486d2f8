import { countListRows, type OrderedList } from '../../database';
import type { PageRange, SqlDatabase } from '../../platform';
import { createSortKey, splitSearchTerms } from '../../text';

const LAST_CODE_POINT = '\u{10ffff}';
/** A shorter text is inside most rows, and ranking them all would take longer than a keystroke. */
const MIN_RANKED_TEXT_LENGTH = 3;

/** The rows that match a search, and the table whose names rank them. */
export interface MatchList extends Pick<OrderedList, 'from' | 'condition'> {
  table: string;
  sortKeyColumn: string;
}

/** Splits `list` into the names that start with `searchText`, an index range, and the other rows. */
function splitAtPrefix(
  { from, condition, table, sortKeyColumn }: MatchList,
  searchText: string,
): { prefixList: OrderedList; otherList: OrderedList } {
  const sortKey = `${table}.${sortKeyColumn}`;
  const prefix = createSortKey(searchText);
  const words = splitSearchTerms(searchText).join(' ');
  const parameters = [...condition.parameters, prefix, prefix + LAST_CODE_POINT];
  const nameOrder = [sortKey, `${table}.rowid`] as const;
  const rank = `CASE WHEN instr(${sortKey}, nameWord) > 0 THEN 0
    WHEN instr(${table}.searchKey, fieldWord) > 0 THEN 1 ELSE 2 END`;
  const isOther = `${condition.sql} AND ${sortKey} NOT BETWEEN ? AND ?`;

  return {
    prefixList: {
      from,
      condition: { sql: `${condition.sql} AND ${sortKey} BETWEEN ? AND ?`, parameters },
      orderTerms: nameOrder,
    },
    otherList:
      words.length < MIN_RANKED_TEXT_LENGTH
        ? { from, condition: { sql: isOther, parameters }, orderTerms: nameOrder }
        : {
            from: `(SELECT ? AS nameWord, ? AS fieldWord) CROSS JOIN ${from}`,
            condition: { sql: isOther, parameters: [` ${prefix}`, ` ${words}`, ...parameters] },
            orderTerms: [rank, ...nameOrder],
          },
  };
}

/**
 * Reads a page of matches, best first: the exact name, a name that starts with `searchText`, a name
 * with a word that does, another field with such a word, and then any other match.
 */
export async function selectRankedRows<Row>(
  database: SqlDatabase,
  { list, searchText, range }: { list: MatchList; searchText: string; range: PageRange },
  selectRows: (database: SqlDatabase, list: OrderedList, range: PageRange) => Promise<Row[]>,
): Promise<Row[]> {
  const { prefixList, otherList } = splitAtPrefix(list, searchText);
  const prefixRows = await selectRows(database, prefixList, range);
  const limit = range.limit - prefixRows.length;
  if (limit === 0) return prefixRows;
  const isPastPrefixRows = range.offset > 0 && prefixRows.length === 0;
  const offset = isPastPrefixRows ? range.offset - (await countListRows(database, prefixList)) : 0;
  return [...prefixRows, ...(await selectRows(database, otherList, { offset, limit }))];
}
