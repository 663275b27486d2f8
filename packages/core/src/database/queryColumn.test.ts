import { expect, it } from 'vitest';
import { openSqlJsDatabase } from '../../../../dev/node/sqlJsDatabase';
import { queryColumn } from './queryColumn';

it.each([0, 1, 12_000])('keeps the order of %i values', async (valueCount) => {
  const sql = `WITH RECURSIVE numbers (value) AS (SELECT 0 UNION ALL SELECT value + 1 FROM numbers LIMIT ?)
    SELECT value FROM numbers ORDER BY value DESC LIMIT ?`;

  const values = await queryColumn(
    await openSqlJsDatabase(),
    { sql, parameters: [valueCount, valueCount] },
    Number,
  );

  expect(values).toEqual([...Array(valueCount).keys()].reverse());
});
