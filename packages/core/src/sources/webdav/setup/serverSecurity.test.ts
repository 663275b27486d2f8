import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createFakeMediaProxy } from '../../../../../../dev/mediaProxy/mediaProxy.fake';
import { createSelfSignedCertificate } from '../../../../../../dev/webdav/serverCertificate';
import { buildFlacFile } from '../../../../../../test/builders/buildFlacFile';
import { findTrack } from '../../../../../../test/harness/testCore';
import {
  answerPrompts,
  createConnectedServer,
  createTestServer,
} from '../../../../../../test/harness/testServer';
import { startFakeWebDavServer } from '../../../../../../test/webdav.fake';
import { getErrorCode } from '../../../errors';
import { SOURCE_ROOT } from '../../LibrarySource';

const FILES = { 'Tide/01.flac': buildFlacFile({ title: 'Tide' }) };

describe('a password over http', () => {
  it('needs one confirmation, which a later sign-in does not repeat', async () => {
    const { core, draft } = await createTestServer({}, { scheme: 'http' });
    const options = answerPrompts(true);

    const { id } = await core.servers.addServer(draft, options);
    await core.servers.editServer(id, draft, options);

    expect(options.prompts.confirmCleartextPassword).toHaveBeenCalledOnce();
  });

  it('is not sent when the confirmation is declined', async () => {
    const { core, server, draft } = await createTestServer({}, { scheme: 'http' });

    const errorCode = await core.servers.addServer(draft, answerPrompts(false)).catch(getErrorCode);

    expect([errorCode, server.countCredentialRequests()]).toEqual(['cleartext_declined', 0]);
  });

  it('needs a new confirmation when an edit meets another realm', async () => {
    const { core, server, serverId, draft } = await createConnectedServer({}, { scheme: 'http' });
    server.account.realm = 'Router';

    const errorCode = await core.servers
      .editServer(serverId, draft, answerPrompts(false))
      .catch(getErrorCode);

    expect([errorCode, server.countCredentialRequests()]).toEqual(['cleartext_declined', 0]);
  });

  it('is never sent to a server that asked for none at setup', async () => {
    const { core, server, draft } = await createTestServer(FILES, { scheme: 'http' });
    server.allowAnonymousAccess();

    const { id } = await core.servers.addServer(draft, answerPrompts(true));
    await core.remoteBrowser.listDirectory(id, SOURCE_ROOT);

    expect(server.countCredentialRequests()).toBe(0);
  });
});

describe('a server with Digest authentication', () => {
  async function addDigestServer(scheme: 'http' | 'https') {
    const testServer = await createTestServer(FILES, { scheme });
    testServer.server.account.usesDigest = true;
    const { id } = await testServer.core.servers.addServer(testServer.draft, answerPrompts(true));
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
      ({ core, serverId, draft }) => core.servers.editServer(serverId, draft, answerPrompts(true)),
    ],
  ])('gets no Basic password over http from %s', async (_description, expectedCode, useServer) => {
    const testServer = await addDigestServer('http');
    testServer.server.account.usesDigest = false;

    const errorCode = await useServer(testServer).catch(getErrorCode);

    expect([errorCode, testServer.server.countCredentialRequests()]).toEqual([expectedCode, 0]);
  });
});

describe('a certificate that the system trusts', () => {
  async function createServerWithTrustedCertificates() {
    const certificates = [
      await createSelfSignedCertificate('First'),
      await createSelfSignedCertificate('Renewed'),
    ];
    const mediaProxy = createFakeMediaProxy({
      trustAnchors: certificates.map(({ cert }) => cert).join('\n'),
    });
    onTestFinished(mediaProxy.close);
    return { ...(await createTestServer({}, { services: { mediaProxy } })), certificates };
  }

  async function addTrustedServer() {
    const testServer = await createServerWithTrustedCertificates();
    await testServer.server.replaceCertificate(testServer.certificates[0]);
    const savedServer = await testServer.core.servers.addServer(
      testServer.draft,
      answerPrompts(false),
    );
    return { ...testServer, savedServer };
  }

  it('is accepted without a question or a pin', async () => {
    const { savedServer } = await addTrustedServer();

    expect(savedServer.pinnedFingerprint).toBeNull();
  });

  it('does not get the password at an untested address from a backup', async () => {
    const { core, fakes, server, draft, certificates } =
      await createServerWithTrustedCertificates();
    const untestedServer = await startFakeWebDavServer();
    await untestedServer.replaceCertificate(certificates[0]);
    const serverId = await core.servers.restoreServer({
      ...draft,
      endpoints: [server, untestedServer].map(({ url }) => ({ baseUrl: url, authScheme: 'basic' })),
    });
    await core.servers.editServer(
      serverId,
      { ...draft, fallbackUrls: [untestedServer.url] },
      answerPrompts(true),
    );
    // Without a network, no probe follows the removal of the tested address.
    fakes.networkMonitor.store.setState({ isConnected: false });
    await core.servers.editServer(
      serverId,
      { ...draft, url: untestedServer.url, password: null },
      answerPrompts(false),
    );
    fakes.networkMonitor.store.setState({ isConnected: true });

    await core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT).catch(getErrorCode);

    expect(untestedServer.countCredentialRequests()).toBe(0);
  });

  it('can be renewed without a change of status', async () => {
    const { core, server, certificates, savedServer } = await addTrustedServer();

    await server.replaceCertificate(certificates[1]);

    expect(await core.servers.checkStatus(savedServer.id)).toBe('ok');
  });

  it('gives cert_changed when an untrusted one replaces it', async () => {
    const { core, server, savedServer } = await addTrustedServer();

    await server.replaceCertificate();

    expect(await core.servers.checkStatus(savedServer.id)).toBe('cert_changed');
  });

  it('gives cert_changed when it replaces a pinned one', async () => {
    const { core, server, draft, certificates } = await createServerWithTrustedCertificates();
    const { id } = await core.servers.addServer(draft, answerPrompts(true));

    await server.replaceCertificate(certificates[0]);

    expect(await core.servers.checkStatus(id)).toBe('cert_changed');
  });

  it('is not pinned when the user confirms it in place of a pinned one', async () => {
    const { core, server, draft, certificates } = await createServerWithTrustedCertificates();
    const { id } = await core.servers.addServer(draft, answerPrompts(true));
    await server.replaceCertificate(certificates[0]);

    const { pinnedFingerprint } = await core.servers.reconnectServer(id, answerPrompts(true));

    expect(pinnedFingerprint).toBeNull();
  });
});

describe('reviewing a changed certificate', () => {
  async function createServerWithChangedCertificate() {
    const connectedServer = await createConnectedServer(FILES);
    const previousFingerprint = connectedServer.server.getFingerprint();
    await connectedServer.server.replaceCertificate();
    await connectedServer.core.servers.checkStatus(connectedServer.serverId);
    return { ...connectedServer, previousFingerprint };
  }

  it('shows the old and the new fingerprint', async () => {
    const { core, server, serverId, previousFingerprint } =
      await createServerWithChangedCertificate();
    const options = answerPrompts(true);

    await core.servers.reconnectServer(serverId, options);

    expect(options.prompts.confirmCertificate).toHaveBeenCalledWith({
      host: '127.0.0.1',
      fingerprint: server.getFingerprint(),
      previousTrust: { pinnedFingerprint: previousFingerprint },
    });
  });

  it('restores access after Trust', async () => {
    const { core, serverId } = await createServerWithChangedCertificate();

    await core.servers.reconnectServer(serverId, answerPrompts(true));

    expect(await core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT)).toMatchObject({
      directories: [{ name: 'Tide' }],
    });
  });

  it('keeps the trust when the password has changed too, and sends that password once', async () => {
    const { core, server, serverId, relaunchCore } = await createServerWithChangedCertificate();
    server.account.password = 'renewed';
    await core.servers.reconnectServer(serverId, answerPrompts(true)).catch(getErrorCode);

    const { remoteBrowser, servers } = await relaunchCore();
    await remoteBrowser.listDirectory(serverId, SOURCE_ROOT).catch(getErrorCode);

    expect(servers.store.getState().servers).toMatchObject([
      { status: 'auth_failed', pinnedFingerprint: server.getFingerprint() },
    ]);
    expect(server.countCredentialRequests()).toBe(1);
  });

  it('keeps the old pin after Cancel', async () => {
    const { core, serverId, previousFingerprint } = await createServerWithChangedCertificate();

    await core.servers.reconnectServer(serverId, answerPrompts(false)).catch(getErrorCode);

    expect(core.servers.store.getState().servers).toMatchObject([
      { status: 'cert_changed', pinnedFingerprint: previousFingerprint },
    ]);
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
    const { id } = await servers.addServer(testServer.draft, answerPrompts(true));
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
      .addServer(testServer.draft, answerPrompts(true))
      .catch((error) => error);

    expect(error.code).toBe(expectedCode);
    expect(inspect(error, { depth: null })).not.toMatch(PASSWORD_PATTERN);
  });
});
