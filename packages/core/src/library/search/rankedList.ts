import { buildPlaceholders, countListRows, selectListRows, type OrderedList } from '../../database';
import type { PageRange, SqlDatabase, SqlValue } from '../../platform';
import { createSortKey, splitSearchTerms } from '../../text';

const LAST_CODE_POINT = '\u{10ffff}';
/** A shorter text is inside most rows, and ranking them all would take longer than a keystroke. */
const MIN_RANKED_TEXT_LENGTH = 3;
/** A page that ends within this many rows is found without ranking every match. */
const LEADING_MATCH_COUNT = 20;

/** The rows that match a search, and the table whose names rank them. */
export interface MatchList extends Pick<OrderedList, 'from' | 'condition'> {
  table: string;
  sortKeyColumn: string;
}

/** The matches of one search text, split by their rank. */
interface Ranking {
  /** The qualified column of the names. */
  sortKey: string;
  /** A search key contains it when one of its words starts with the text. */
  fieldWord: string;
  /** The names that start with the text, which are an index range. */
  prefixList: OrderedList;
  /** All other matches, in name order. */
  otherList: OrderedList;
  /** The names of `otherList` with a word that starts with the text. */
  nameWordList: OrderedList;
  /** `otherList` with the best match first. */
  rankedList: OrderedList;
}

function filterList(list: OrderedList, sql: string, parameters: SqlValue[]): OrderedList {
  const condition = {
    sql: `${list.condition.sql} AND ${sql}`,
    parameters: [...list.condition.parameters, ...parameters],
  };
  return { ...list, condition };
}

function defineRanking(
  { from, condition, table, sortKeyColumn }: MatchList,
  searchText: string,
): Ranking {
  const sortKey = `${table}.${sortKeyColumn}`;
  const prefix = createSortKey(searchText);
  const prefixRange = [prefix, prefix + LAST_CODE_POINT];
  const nameWord = ` ${prefix}`;
  const fieldWord = ` ${splitSearchTerms(searchText).join(' ')}`;
  const list: OrderedList = { from, condition, orderTerms: [sortKey, `${table}.rowid`] };
  const otherList = filterList(list, `${sortKey} NOT BETWEEN ? AND ?`, prefixRange);
  const { sql, parameters } = otherList.condition;
  const rank = `CASE WHEN instr(${sortKey}, nameWord) > 0 THEN 0
    WHEN instr(${table}.searchKey, fieldWord) > 0 THEN 1 ELSE 2 END`;

  return {
    sortKey,
    fieldWord,
    prefixList: filterList(list, `${sortKey} BETWEEN ? AND ?`, prefixRange),
    otherList,
    nameWordList: {
      ...list,
      // The name is tested first, because it is much shorter than the search key.
      condition: {
        sql: `instr(${sortKey}, ?) > 0 AND ${sql}`,
        parameters: [nameWord, ...parameters],
      },
    },
    rankedList: {
      from: `(SELECT ? AS nameWord, ? AS fieldWord) CROSS JOIN ${from}`,
      condition: { sql, parameters: [nameWord, fieldWord, ...parameters] },
      orderTerms: [rank, ...list.orderTerms],
    },
  };
}

/**
 * Resolves with sort keys that include those of the first `rowCount` rows of `rankedList`. The two
 * queries read the name index once between them. A genre can match a fifth of all tracks, and once
 * `rowCount` of them match by a word, only a word in the name ranks a later one higher.
 */
async function selectCandidateKeys(
  database: SqlDatabase,
  { sortKey, fieldWord, otherList, nameWordList, rankedList }: Ranking,
  rowCount: number,
): Promise<string[]> {
  const selectKeys = (
    list: OrderedList,
    limit: number,
  ): Promise<{ nameKey: string; searchKey: string }[]> =>
    selectListRows(database, list, `${sortKey} AS nameKey, searchKey`, { offset: 0, limit });

  const rows = await selectKeys(otherList, LEADING_MATCH_COUNT);
  const lastRow = rows[LEADING_MATCH_COUNT - 1];
  if (lastRow) {
    const wordMatches = rows.filter(({ searchKey }) => searchKey.includes(fieldWord));
    const list = wordMatches.length >= rowCount ? nameWordList : rankedList;
    const laterList = filterList(list, `${sortKey} > ?`, [lastRow.nameKey]);
    rows.push(...(await selectKeys(laterList, rowCount)));
  }
  return rows.map(({ nameKey }) => nameKey);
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
  const ranking = defineRanking(list, searchText);
  const { sortKey, fieldWord, prefixList, otherList, rankedList } = ranking;

  async function selectOtherRows(otherRange: PageRange): Promise<Row[]> {
    if (fieldWord.trim().length < MIN_RANKED_TEXT_LENGTH)
      return selectRows(database, otherList, otherRange);
    const rowCount = otherRange.offset + otherRange.limit;
    if (rowCount > LEADING_MATCH_COUNT) return selectRows(database, rankedList, otherRange);
    const keys = await selectCandidateKeys(database, ranking, rowCount);
    if (keys.length === 0) return [];
    const candidates = filterList(rankedList, `${sortKey} IN (${buildPlaceholders(keys)})`, keys);
    return selectRows(database, candidates, otherRange);
  }

  const prefixRows = await selectRows(database, prefixList, range);
  const limit = range.limit - prefixRows.length;
  if (limit === 0) return prefixRows;
  const isPastPrefixRows = range.offset > 0 && prefixRows.length === 0;
  const offset = isPastPrefixRows ? range.offset - (await countListRows(database, prefixList)) : 0;
  return [...prefixRows, ...(await selectOtherRows({ offset, limit }))];
}
