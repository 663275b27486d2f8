import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../../test/builders/buildFlacFile';
import { findTrack } from '../../../../../../test/harness/testCore';
import {
  createMockPrompts,
  createConnectedServer,
  createTestServer,
} from '../../../../../../test/harness/testServer';
import { getErrorCode } from '../../../errors';
import { SOURCE_ROOT } from '../../LibrarySource';

const FILES = { 'Tide/01.flac': buildFlacFile({ title: 'Tide' }) };

describe('a password over http', () => {
  it('needs one confirmation, which a later sign-in does not repeat', async () => {
    const { core, draft } = await createTestServer({}, { scheme: 'http' });
    const options = createMockPrompts(true);

    const { id } = await core.servers.addServer(draft, options);
    await core.servers.editServer(id, draft, options);

    expect(options.prompts.confirmCleartextPassword).toHaveBeenCalledOnce();
  });

  it('is not sent when the confirmation is declined', async () => {
    const { core, server, draft } = await createTestServer({}, { scheme: 'http' });

    const errorCode = await core.servers
      .addServer(draft, createMockPrompts(false))
      .catch(getErrorCode);

    expect([errorCode, server.countCredentialRequests()]).toEqual(['cleartext_declined', 0]);
  });

  it('needs a new confirmation when an edit meets another realm', async () => {
    const { core, server, serverId, draft } = await createConnectedServer({}, { scheme: 'http' });
    server.account.realm = 'Router';

    const errorCode = await core.servers
      .editServer(serverId, draft, createMockPrompts(false))
      .catch(getErrorCode);

    expect([errorCode, server.countCredentialRequests()]).toEqual(['cleartext_declined', 0]);
  });

  it('is never sent to a server that asked for none at setup', async () => {
    const { core, server, draft } = await createTestServer(FILES, { scheme: 'http' });
    server.allowAnonymousAccess();

    const { id } = await core.servers.addServer(draft, createMockPrompts(true));
    await core.remoteBrowser.listDirectory(id, SOURCE_ROOT);

    expect(server.countCredentialRequests()).toBe(0);
  });
});

describe('a server with Digest authentication', () => {
  async function addDigestServer(scheme: 'http' | 'https') {
    const testServer = await createTestServer(FILES, { scheme });
    testServer.server.account.usesDigest = true;
    const { id } = await testServer.core.servers.addServer(
      testServer.draft,
      createMockPrompts(true),
    );
    testServer.server.requests.length = 0;
    return { ...testServer, serverId: id };
  }

  it.each(['http', 'https'] as const)('is scanned over %s after a relaunch', async (scheme) => {
    const { serverId, relaunchCore } = await addDigestServer(scheme);

    const result = await (await relaunchCore()).roots.addServerDirectory(serverId, SOURCE_ROOT);

    expect(result).toMatchObject({ addedCount: 1, interruption: null });
  });

  it.each([
    [
      'a listing',
      'auth_failed',
      ({ core, serverId }) => core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT),
    ],
    [
      'a new sign-in',
      'auth_downgraded',
      ({ core, serverId, draft }) =>
        core.servers.editServer(serverId, draft, createMockPrompts(true)),
    ],
  ])('gets no Basic password over http from %s', async (_description, expectedCode, useServer) => {
    const testServer = await addDigestServer('http');
    testServer.server.account.usesDigest = false;

    const errorCode = await useServer(testServer).catch(getErrorCode);

    expect([errorCode, testServer.server.countCredentialRequests()]).toEqual([expectedCode, 0]);
  });
});

describe('the password', () => {
  const PASSWORD = 'Zx9secretQ';
  const BASIC_TOKEN = Buffer.from(`ana:${PASSWORD}`).toString('base64');
  const PASSWORD_PATTERN = new RegExp(`${PASSWORD}|${BASIC_TOKEN}`);

  async function createServerWithPastedUrl() {
    const testServer = await createTestServer(FILES);
    testServer.server.account.password = PASSWORD;
    const url = testServer.server.url.replace('://', `://ana:${PASSWORD}@`);
    return { ...testServer, draft: { name: '', url, username: '', password: null } };
  }

  async function addAndScanServer() {
    const testServer = await createServerWithPastedUrl();
    const { roots, servers } = testServer.core;
    const { id } = await servers.addServer(testServer.draft, createMockPrompts(true));
    await roots.addServerDirectory(id, SOURCE_ROOT);
    return { ...testServer, source: servers.getSource(id) };
  }

  it('is stored in the secret store under passwordRef', async () => {
    const { core, fakes } = await addAndScanServer();

    const [{ passwordRef }] = core.servers.store.getState().servers;

    expect([...fakes.secretStore.values]).toEqual([[passwordRef, PASSWORD]]);
  });

  it('does not reach SQLite', async () => {
    const { database, storage } = await addAndScanServer();

    database.saveToFile(storage.resolvePath('library.sqlite'));

    expect(readFileSync(storage.resolvePath('library.sqlite'), 'latin1')).not.toMatch(
      PASSWORD_PATTERN,
    );
  });

  it('does not reach the key-value store', async () => {
    const { fakes } = await addAndScanServer();

    expect(JSON.stringify([...fakes.keyValueStore.values])).not.toMatch(PASSWORD_PATTERN);
  });

  it('does not reach a URL', async () => {
    const { core, server, source } = await addAndScanServer();

    const playbackUri = await source.getPlaybackUri(await findTrack(core, 'Tide'));

    expect([playbackUri, ...server.requests.map(({ url }) => url)].join()).not.toMatch(
      PASSWORD_PATTERN,
    );
  });

  it.each([
    [
      'server_url_invalid',
      ({ draft }) => (draft.url = draft.url.replace('127.0.0.1', 'no such host')),
    ],
    ['server_unreachable', ({ server }) => server.setReachable(false)],
    ['auth_failed', ({ server }) => (server.account.password = 'renewed')],
    ['server_path_not_found', ({ draft }) => (draft.url += 'absent')],
    [
      'listing_invalid',
      ({ server }) =>
        server.addFault({}, ({ headers }) => ({
          status: 200,
          body: `<p>${headers.authorization}</p>`,
        })),
    ],
  ])('does not reach the error %s or its causes', async (expectedCode, causeFailure) => {
    const testServer = await createServerWithPastedUrl();
    causeFailure(testServer);

    const error = await testServer.core.servers
      .addServer(testServer.draft, createMockPrompts(true))
      .catch((error) => error);

    expect(error.code).toBe(expectedCode);
    expect(inspect(error, { depth: null })).not.toMatch(PASSWORD_PATTERN);
  });
});
