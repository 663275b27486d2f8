import { migrateDatabase } from '@linnet/core/database';
import { nativeSqlite } from '../../../../test/libraryFakes/sqliteStorage.fake';
import { openSqlDatabaseAdapter } from './sqlDatabaseAdapter';

async function openNotesDatabase() {
  const database = await openSqlDatabaseAdapter();
  await database.executeBatch([
    { sql: 'CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT, parentId REFERENCES notes)' },
  ]);
  return database;
}

function buildInsert(id, text, parentId = null) {
  return { sql: 'INSERT INTO notes VALUES (?, ?, ?)', parameters: [id, text, parentId] };
}

function failNextOpen() {
  nativeSqlite.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    onError('file is not a database'),
  );
}

describe('openSqlDatabaseAdapter', () => {
  it('returns the rows that a batch inserted', async () => {
    const database = await openNotesDatabase();

    await database.executeBatch([buildInsert(1, "Ana's")]);

    expect(await database.query('SELECT * FROM notes WHERE id = ?', [1])).toEqual([
      { id: 1, text: "Ana's", parentId: null },
    ]);
  });

  it('rolls back the whole batch when a statement fails', async () => {
    const database = await openNotesDatabase();

    await Promise.allSettled([database.executeBatch([buildInsert(1, 'a'), buildInsert(1, 'b')])]);

    expect(await database.query('SELECT * FROM notes')).toEqual([]);
  });

  it('resolves an empty batch', async () => {
    const database = await openNotesDatabase();

    await expect(database.executeBatch([])).resolves.toBeUndefined();
  });

  it('enforces foreign keys', async () => {
    const database = await openNotesDatabase();

    await expect(database.executeBatch([buildInsert(1, 'a', 99)])).rejects.toThrow('FOREIGN KEY');
  });

  it('rejects an invalid query with database_failed', async () => {
    const database = await openNotesDatabase();

    await expect(database.query('SELECT * FROM absent')).rejects.toMatchObject({
      code: 'database_failed',
    });
  });

  it('rejects with storage_full when SQLite ends the transaction on a full disk', async () => {
    const database = await openNotesDatabase();
    await database.query('PRAGMA max_page_count = 2');

    const pendingBatch = database.executeBatch([buildInsert(1, 'a'.repeat(100_000))]);

    await expect(pendingBatch).rejects.toMatchObject({ code: 'storage_full' });
  });

  it('rejects with database_failed when the file does not open', async () => {
    failNextOpen();

    await expect(openSqlDatabaseAdapter()).rejects.toMatchObject({ code: 'database_failed' });
  });

  it('opens on a second attempt after a failure', async () => {
    failNextOpen();
    await Promise.allSettled([openSqlDatabaseAdapter()]);

    const database = await openSqlDatabaseAdapter();

    expect(await database.query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });

  it("runs core's migrations", async () => {
    const database = await openSqlDatabaseAdapter();

    await migrateDatabase(database);

    expect(await database.query('SELECT * FROM tracks')).toEqual([]);
  });
});
