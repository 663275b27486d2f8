import { describe, expect, it, onTestFinished } from 'vitest';
import { createFakeMediaProxy } from '../../../../../../dev/mediaProxy/mediaProxy.fake';
import { createSelfSignedCertificate } from '../../../../../../dev/webdav/serverCertificate';
import { buildFlacFile } from '../../../../../../test/builders/buildFlacFile';
import {
  createMockPrompts,
  createConnectedServer,
  createTestServer,
} from '../../../../../../test/harness/testServer';
import { startFakeWebDavServer } from '../../../../../../test/webdav.fake';
import { getErrorCode } from '../../../errors';
import { SOURCE_ROOT } from '../../LibrarySource';

const FILES = { 'Tide/01.flac': buildFlacFile({ title: 'Tide' }) };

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
      createMockPrompts(false),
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
      createMockPrompts(true),
    );
    // Without a network, no probe follows the removal of the tested address.
    fakes.networkMonitor.store.setState({ isConnected: false });
    await core.servers.editServer(
      serverId,
      { ...draft, url: untestedServer.url, password: null },
      createMockPrompts(false),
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
    const { id } = await core.servers.addServer(draft, createMockPrompts(true));

    await server.replaceCertificate(certificates[0]);

    expect(await core.servers.checkStatus(id)).toBe('cert_changed');
  });

  it('is not pinned when the user confirms it in place of a pinned one', async () => {
    const { core, server, draft, certificates } = await createServerWithTrustedCertificates();
    const { id } = await core.servers.addServer(draft, createMockPrompts(true));
    await server.replaceCertificate(certificates[0]);

    const { pinnedFingerprint } = await core.servers.reconnectServer(id, createMockPrompts(true));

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
    const options = createMockPrompts(true);

    await core.servers.reconnectServer(serverId, options);

    expect(options.prompts.confirmCertificate).toHaveBeenCalledWith({
      host: '127.0.0.1',
      fingerprint: server.getFingerprint(),
      previousTrust: { pinnedFingerprint: previousFingerprint },
    });
  });

  it('restores access after Trust', async () => {
    const { core, serverId } = await createServerWithChangedCertificate();

    await core.servers.reconnectServer(serverId, createMockPrompts(true));

    expect(await core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT)).toMatchObject({
      directories: [{ name: 'Tide' }],
    });
  });

  describe('when the password has changed too', () => {
    async function browseAfterRelaunch() {
      const { core, server, serverId, relaunchCore } = await createServerWithChangedCertificate();
      server.account.password = 'renewed';
      await core.servers.reconnectServer(serverId, createMockPrompts(true)).catch(getErrorCode);
      const { remoteBrowser, servers } = await relaunchCore();
      await remoteBrowser.listDirectory(serverId, SOURCE_ROOT).catch(getErrorCode);
      return { server, servers };
    }

    it('keeps the trust', async () => {
      const { server, servers } = await browseAfterRelaunch();

      expect(servers.store.getState().servers).toMatchObject([
        { status: 'auth_failed', pinnedFingerprint: server.getFingerprint() },
      ]);
    });

    it('sends the old password once', async () => {
      const { server } = await browseAfterRelaunch();

      expect(server.countCredentialRequests()).toBe(1);
    });
  });

  it('keeps the old pin after Cancel', async () => {
    const { core, serverId, previousFingerprint } = await createServerWithChangedCertificate();

    await core.servers.reconnectServer(serverId, createMockPrompts(false)).catch(getErrorCode);

    expect(core.servers.store.getState().servers).toMatchObject([
      { status: 'cert_changed', pinnedFingerprint: previousFingerprint },
    ]);
  });
});
