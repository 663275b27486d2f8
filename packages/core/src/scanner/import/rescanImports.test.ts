import { expect, it, onTestFinished } from 'vitest';
import { openSqlJsDatabase } from '../../../../../dev/node/sqlJsDatabase';
import { buildTaggedFiles, importFileTree } from '../../../../../test/harness/taggedLibrary';
import { createTestCore, listTitles } from '../../../../../test/harness/testCore';

it('imports the stored files again, under their picked names, when the database is empty', async () => {
  const { core, relaunchCore } = await createTestCore();
  await importFileTree(core, buildTaggedFiles({ 'a.flac': { title: 'Tide' }, 'Зима.flac': {} }));
  const emptyDatabase = await openSqlJsDatabase();
  onTestFinished(emptyDatabase.close);

  const relaunchedCore = await relaunchCore({ openDatabase: async () => emptyDatabase });

  expect(await listTitles(relaunchedCore)).toEqual(['Tide', 'Зима']);
});
