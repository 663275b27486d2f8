import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../../test/builders/buildFlacFile';
import {
  createMockPrompts,
  createServerWithTwoAddresses,
  createTestServer,
} from '../../../../../../test/harness/testServer';
import { neverReply, startFakeWebDavServer } from '../../../../../../test/webdav.fake';
import { getErrorCode } from '../../../errors';
import { SOURCE_ROOT } from '../../LibrarySource';

const FILES = { 'Tide/01.flac': buildFlacFile({ title: 'Tide' }) };

const listRoot = ({ core, serverId }) =>
  core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT).then(() => 'listed', getErrorCode);

describe('a server with a home and an away address', () => {
  it('sends credentials only to the home address while that answers', async () => {
    const setup = await createServerWithTwoAddresses(FILES);

    expect([await listRoot(setup), setup.awayServer.countCredentialRequests()]).toEqual([
      'listed',
      0,
    ]);
  });

  it.each([
    ['is down', 'https', (server) => server.setReachable(false)],
    ['stays silent', 'https', (server) => server.addFault({}, neverReply)],
    ['has another certificate', 'https', (server) => server.replaceCertificate()],
    ['has another realm', 'http', (server) => (server.account.realm = 'Router')],
  ] as const)(
    'skips a home address that %s on a new network',
    async (_description, scheme, changeServer) => {
      const setup = await createServerWithTwoAddresses(FILES, { scheme });
      await listRoot(setup);
      await changeServer(setup.server);
      setup.server.requests.length = 0;

      setup.fakes.networkMonitor.store.setState({ isCellular: true });

      expect([await listRoot(setup), setup.getAddressInUse()]).toEqual([
        'listed',
        setup.awayServer.url,
      ]);
      expect(setup.server.countCredentialRequests()).toBe(0);
    },
  );

  it.each([
    ['goes down', (server) => server.setReachable(false)],
    ['presents another certificate', (server) => server.replaceCertificate()],
  ])(
    'repeats a request at the away address when the home address %s',
    async (_description, changeServer) => {
      const setup = await createServerWithTwoAddresses(FILES);
      await listRoot(setup);

      await changeServer(setup.server);

      expect([await listRoot(setup), setup.getServerStatus()]).toEqual(['listed', 'ok']);
    },
  );

  it('leaves a silent address when a stream starts, without a network event', async () => {
    const { core, server, serverId, awayServer, getAddressInUse } =
      await createServerWithTwoAddresses(FILES);
    server.addFault({}, neverReply);

    core.servers.openStream(serverId);

    await expect.poll(getAddressInUse).toBe(awayServer.url);
  });

  it('returns to the home address on its network', async () => {
    const { core, fakes, server, serverId, getAddressInUse } =
      await createServerWithTwoAddresses(FILES);
    server.setReachable(false);
    await core.servers.checkStatus(serverId);

    server.setReachable(true);
    fakes.networkMonitor.store.setState({ isCellular: false });

    await expect.poll(getAddressInUse).toBe(server.url);
  });

  it('uses the pin of the away address after a relaunch', async () => {
    const { server, serverId, relaunchCore } = await createServerWithTwoAddresses(FILES);
    server.setReachable(false);

    expect(await listRoot({ core: await relaunchCore(), serverId })).toBe('listed');
  });

  it('reports a changed certificate when no other address works', async () => {
    const { core, server, serverId, awayServer } = await createServerWithTwoAddresses(FILES);
    server.setReachable(false);
    await awayServer.replaceCertificate();

    expect(await core.servers.checkStatus(serverId)).toBe('cert_changed');
  });

  it('signs in again at the address that answers', async () => {
    const setup = await createServerWithTwoAddresses(FILES);
    setup.server.setReachable(false);
    setup.awayServer.account.password = 'renewed';
    await listRoot(setup);

    await setup.core.servers.editServer(
      setup.serverId,
      { ...setup.draft, password: 'renewed' },
      createMockPrompts(false),
    );

    expect(await listRoot(setup)).toBe('listed');
  });

  it('drops the address in use without a network', async () => {
    const { core, fakes, serverId, draft, awayServer } = await createServerWithTwoAddresses(FILES);
    fakes.networkMonitor.store.setState({ isConnected: false });

    const savedServer = await core.servers.editServer(
      serverId,
      { ...draft, url: awayServer.url, fallbackUrls: [], password: null },
      createMockPrompts(false),
    );

    expect(savedServer).toMatchObject({
      baseUrl: awayServer.url,
      endpoints: [{ baseUrl: awayServer.url }],
    });
  });
});

describe('adding a server with two addresses', () => {
  it('reports the result of each', async () => {
    const { core, server, draft } = await createTestServer(FILES);
    const awayUrl = `${server.url}absent/`;
    const results: unknown[] = [];

    await core.servers
      .addServer(
        { ...draft, fallbackUrls: [awayUrl] },
        { ...createMockPrompts(true), onAddressTested: (...result) => results.push(result) },
      )
      .catch(getErrorCode);

    expect(results).toEqual([
      [server.url, null],
      [awayUrl, 'server_path_not_found'],
    ]);
  });

  it('does not send a rejected password to the second', async () => {
    const { core, draft } = await createTestServer(FILES);
    const awayServer = await startFakeWebDavServer(FILES);

    await core.servers
      .addServer(
        { ...draft, password: 'incorrect', fallbackUrls: [awayServer.url] },
        createMockPrompts(true),
      )
      .catch(getErrorCode);

    expect(awayServer.requests).toEqual([]);
  });
});
