import { expect, it, vi } from 'vitest';
import { openSqlJsDatabase } from '../../../../dev/node/sqlJsDatabase';
import type { SqlDatabase } from '../platform';
import { createWriteQueue } from './writeQueue';

async function createCounter() {
  const onTablesChanged = vi.fn();
  const connection = await openSqlJsDatabase();
  await connection.executeBatch([{ sql: 'CREATE TABLE counter AS SELECT 0 AS value' }]);
  return { database: createWriteQueue(connection, onTablesChanged), onTablesChanged };
}

async function incrementCounter(connection: SqlDatabase) {
  const [{ value }] = await connection.query('SELECT value FROM counter');
  await connection.executeBatch([{ sql: 'UPDATE counter SET value = ?', parameters: [value + 1] }]);
}

it('lets no write run between a read and its dependent batch', async () => {
  const { database } = await createCounter();

  await Promise.all([
    database.runExclusively(incrementCounter),
    database.executeBatch([{ sql: 'UPDATE counter SET value = value + 10' }]),
  ]);

  expect(await database.query('SELECT value FROM counter')).toEqual([{ value: 11 }]);
});

it.each([
  'UPDATE counter SET value = 1',
  'UPDATE OR IGNORE counter SET value = 1',
  'INSERT OR REPLACE INTO counter VALUES (1)',
  'DELETE FROM counter',
])('announces the table of %s', async (sql) => {
  const { database, onTablesChanged } = await createCounter();

  await database.executeBatch([{ sql }]);

  expect(onTablesChanged).toHaveBeenCalledExactlyOnceWith(new Set(['counter']));
});

it('announces nothing for a batch that fails', async () => {
  const { database, onTablesChanged } = await createCounter();

  await Promise.allSettled([database.executeBatch([{ sql: 'UPDATE counter SET absent = 1' }])]);

  expect(onTablesChanged).not.toHaveBeenCalled();
});
