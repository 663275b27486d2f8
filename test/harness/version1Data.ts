// test/fixtures/version1 was written by the code of release 99d3d1d, with a row in every table.
// `expected.json` holds what that code read back, and `sources.json` its folder's and server's files.

import { readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { openSqlJsDatabase } from '../../dev/node/sqlJsDatabase';
import { startFakeWebDavServer } from '../webdav.fake';
import { createTestDirectory } from './testDirectory';

const getPath = (name: string) =>
  fileURLToPath(new URL(`../fixtures/version1/${name}`, import.meta.url));
const readJson = (name: string) => JSON.parse(readFileSync(getPath(name), 'utf8'));

export const VERSION_1_DATA = { ...readJson('expected.json'), settings: readJson('settings.json') };

function readSourceFiles(sourceName: 'folder' | 'server') {
  const files: Record<string, string> = readJson('sources.json')[sourceName];
  return Object.fromEntries(
    Object.entries(files).map(([path, content]) => [path, Buffer.from(content, 'base64')]),
  );
}

/** An offline phone with the stored data of version 1, before the app is launched. */
export async function createVersion1Device() {
  const storage = await createTestDirectory();
  await cp(getPath('storage'), storage.rootPath, { recursive: true });
  const database = await openSqlJsDatabase(getPath('library.sqlite'));
  const services = createNodeServices(storage.rootPath, database);
  await services.keyValueStore.setItem('settings', JSON.stringify(VERSION_1_DATA.settings));
  await services.billing.buy();
  services.networkMonitor.store.setState({ isConnected: false, isCellular: false });
  onTestFinished(async () => {
    services.appLifecycle.setForeground(false);
    await services.mediaProxy.close();
    database.close();
  });
  return { services, database, storage };
}

/**
 * Like `createVersion1Device`, with its folder and server at this machine's locations. Both also
 * hold `addedFiles`.
 */
export async function createConnectedVersion1Device({ isCellular = false, addedFiles = {} } = {}) {
  const device = await createVersion1Device();
  const directory = await createTestDirectory({ ...readSourceFiles('folder'), ...addedFiles });
  const server = await startFakeWebDavServer(
    { ...readSourceFiles('server'), ...addedFiles },
    { scheme: 'http' },
  );
  await device.database.executeBatch([
    { sql: 'UPDATE folders SET bookmark = ?', parameters: [directory.bookmark] },
    { sql: 'UPDATE servers SET baseUrl = ?, pinnedFingerprint = NULL', parameters: [server.url] },
  ]);
  await device.services.secretStore.setSecret(
    VERSION_1_DATA.server.passwordRef,
    server.account.password,
  );
  device.services.networkMonitor.store.setState({ isConnected: true, isCellular });
  return { ...device, server, serverFiles: readSourceFiles('server') };
}
