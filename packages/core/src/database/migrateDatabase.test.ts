import { expect, it } from 'vitest';
import { openSqlJsDatabase } from '../../../../dev/node/sqlJsDatabase';
import { migrateDatabase } from './migrateDatabase';

const CREATE_NOTES = ['CREATE TABLE notes (title TEXT)', "INSERT INTO notes VALUES ('first')"];
const ADD_BODY = ['ALTER TABLE notes ADD COLUMN body TEXT'];

async function openVersion1Database() {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database, [CREATE_NOTES]);
  return database;
}

it('applies only the pending migrations', async () => {
  const database = await openVersion1Database();

  await migrateDatabase(database, [CREATE_NOTES, ADD_BODY]);

  expect(await database.query('SELECT * FROM notes')).toEqual([{ title: 'first', body: null }]);
});

it('can repeat a migration that failed after its first statement', async () => {
  const database = await openVersion1Database();
  await expect(
    migrateDatabase(database, [CREATE_NOTES, [...ADD_BODY, 'INVALID']]),
  ).rejects.toThrow();

  await migrateDatabase(database, [CREATE_NOTES, ADD_BODY]);

  expect(await database.query('SELECT * FROM notes')).toEqual([{ title: 'first', body: null }]);
});

it('refuses a database from a newer version', async () => {
  const database = await openVersion1Database();

  await expect(migrateDatabase(database, [])).rejects.toMatchObject({ code: 'database_too_new' });
});
