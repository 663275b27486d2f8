import type { PageRange } from '../platform';
import { yieldToEventLoop } from '../scheduling';

/** Small enough that parsing one page does not block touches. */
const ROWS_PER_PAGE = 500;

/** `selectPage` continues either from `range.offset` or, in constant time, after `lastRow`. */
export async function selectAllPages<Row>(
  selectPage: (range: PageRange, lastRow: Row | undefined) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await selectPage({ offset: rows.length, limit: ROWS_PER_PAGE }, rows.at(-1));
    rows.push(...page);
    if (page.length < ROWS_PER_PAGE) return rows;
    await yieldToEventLoop();
  }
}
