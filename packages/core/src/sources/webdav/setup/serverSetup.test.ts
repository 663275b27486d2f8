import { describe, expect, it, vi } from 'vitest';
import { DEV_DEVICE_INFO } from '../../../../../../dev/deviceInfo.fake';
import { buildFlacFile } from '../../../../../../test/builders/buildFlacFile';
import {
  createMockPrompts,
  createConnectedServer,
  createTestServer,
} from '../../../../../../test/harness/testServer';
import {
  replyWithHtml,
  replyWithStatus,
  startFakeWebDavServer,
} from '../../../../../../test/webdav.fake';
import { getErrorCode } from '../../../errors';
import { SOURCE_ROOT } from '../../LibrarySource';
import { getFailedStep } from './connectionSteps';
import { parseServerAddress } from '../servers/serverAddress';
import { extractUrlCredentials, validateServerDraft } from './serverDraft';

const FILES = { 'Tide/01.flac': buildFlacFile({ title: 'Tide' }) };

describe('a server address', () => {
  it.each([
    ['nas.local', 'https://nas.local/'],
    [' nas.local:5006/dav \n', 'https://nas.local:5006/dav/'],
    ['HTTP://NAS.local:80/dav/', 'http://nas.local/dav/'],
    ['davs://nas.local/dav', 'https://nas.local/dav/'],
    ['webdav://nas.local/dav', 'http://nas.local/dav/'],
    ['nas.local/My Music', 'https://nas.local/My%20Music/'],
    ['nas.local/My%20Music', 'https://nas.local/My%20Music/'],
    ['nas.local/100% #1', 'https://nas.local/100%25%20%231/'],
    ['nas.local/dav?sort=name', 'https://nas.local/dav/'],
    ['[::1]:5006', 'https://[::1]:5006/'],
  ])('%j means %s', (text, expectedUrl) => {
    expect(parseServerAddress(text)?.baseUrl).toBe(expectedUrl);
  });

  it.each(['', 'https://', 'smb://nas.local/music', 'my nas', 'nas.local:port'])(
    '%j is invalid',
    (url) => {
      expect(validateServerDraft({ name: '', url, username: '', password: '' })).toEqual({
        urls: ['server_url_invalid'],
      });
    },
  );

  it.each([
    ['https://ana:secret@nas.local/dav', 'secret'],
    ['ana:p%40ss%20word@nas.local/dav', 'p@ss word'],
    ['https://ana:p@ss#100%@nas.local/dav', 'p@ss#100%'],
  ])('%j has its credentials moved to the fields', (url, password) => {
    const draft = extractUrlCredentials({ name: '', url, username: '', password: null });

    expect(draft).toEqual({ name: '', url: 'https://nas.local/dav/', username: 'ana', password });
  });
});

describe('adding a server', () => {
  it('asks about an untrusted certificate with its host and fingerprint', async () => {
    const { core, server, draft } = await createTestServer();
    const options = createMockPrompts(true);

    await core.servers.addServer(draft, options);

    expect(options.prompts.confirmCertificate.mock.calls).toEqual([
      [{ host: '127.0.0.1', fingerprint: server.getFingerprint(), previousTrust: null }],
    ]);
  });

  it('stores the server with its pin', async () => {
    const { server, relaunchCore } = await createConnectedServer();

    const { servers } = (await relaunchCore()).servers.store.getState();

    expect(servers).toMatchObject([
      {
        name: 'Test NAS',
        baseUrl: server.url,
        username: 'ana',
        pinnedFingerprint: server.getFingerprint(),
        status: 'ok',
      },
    ]);
  });

  it('sends no request to a server whose certificate was declined', async () => {
    const { core, server, draft } = await createTestServer();

    const errorCode = await core.servers
      .addServer(draft, createMockPrompts(false))
      .catch(getErrorCode);

    expect([errorCode, server.requests]).toEqual(['certificate_untrusted', []]);
  });

  it('sends no request when the certificate changes while the dialog is open', async () => {
    const { core, server, draft } = await createTestServer();
    const options = createMockPrompts(true);
    options.prompts.confirmCertificate.mockImplementation(() =>
      server.replaceCertificate().then(() => true),
    );

    const errorCode = await core.servers.addServer(draft, options).catch(getErrorCode);

    expect([errorCode, server.requests]).toEqual(['certificate_changed', []]);
  });

  it('requests a base URL without a trailing slash with one', async () => {
    const { core, server, draft } = await createTestServer();

    await core.servers.addServer(
      { ...draft, url: server.url.slice(0, -1) },
      createMockPrompts(true),
    );

    expect(new Set(server.requests.map(({ url }) => url))).toEqual(new Set(['/music/']));
  });

  it('stores the address to which the base URL redirects', async () => {
    const { core, server, draft } = await createTestServer(FILES);
    server.addFault({ path: 'old' }, replyWithStatus(301, { Location: '/music/Tide/' }));

    const { baseUrl } = await core.servers.addServer(
      { ...draft, url: `${server.url}old` },
      createMockPrompts(true),
    );

    expect(baseUrl).toBe(`${server.url}Tide/`);
  });

  it('names a server after its host when the name is blank', async () => {
    const { core, draft } = await createTestServer();

    const { name } = await core.servers.addServer({ ...draft, name: ' ' }, createMockPrompts(true));

    expect(name).toBe('127.0.0.1');
  });

  it('connects to an open server without credentials', async () => {
    const { core, server, draft } = await createTestServer(FILES);
    server.allowAnonymousAccess();

    const { id } = await core.servers.addServer(
      { ...draft, username: '', password: null },
      createMockPrompts(true),
    );
    await core.remoteBrowser.listDirectory(id, SOURCE_ROOT);

    expect(server.countCredentialRequests()).toBe(0);
  });

  it('rejects an address and username that are already saved', async () => {
    const { core, draft } = await createConnectedServer();

    await expect(core.servers.addServer(draft, createMockPrompts(true))).rejects.toMatchObject({
      code: 'server_already_added',
    });
  });

  it('rejects a username with a colon', async () => {
    const { core, draft } = await createTestServer();

    await expect(
      core.servers.addServer({ ...draft, username: 'a:b' }, createMockPrompts(true)),
    ).rejects.toMatchObject({ code: 'server_username_invalid' });
  });

  it('requires premium', async () => {
    const { core, draft } = await createTestServer({}, { isPremium: false });

    await expect(core.servers.addServer(draft, createMockPrompts(true))).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  it('asks nothing once the signal is aborted', async () => {
    const { core, draft } = await createTestServer();
    const { prompts } = createMockPrompts(true);

    const errorCode = await core.servers
      .addServer(draft, { prompts, signal: AbortSignal.abort() })
      .catch(getErrorCode);

    expect([errorCode, prompts.confirmCertificate.mock.calls]).toEqual(['cancelled', []]);
  });
});

describe('the connection test', () => {
  it.each([
    ['a 502 from a reverse proxy', 'server_busy', 'connection', replyWithStatus(502)],
    [
      'a redirect loop',
      'too_many_redirects',
      'connection',
      replyWithStatus(302, { Location: '/music/' }),
    ],
    [
      'a 401',
      'auth_failed',
      'signIn',
      replyWithStatus(401, { 'WWW-Authenticate': 'Negotiate, Basic realm="a"' }),
    ],
    [
      'an NTLM challenge',
      'auth_unsupported',
      'signIn',
      replyWithStatus(401, { 'WWW-Authenticate': 'NTLM' }),
    ],
    ['a 403', 'access_denied', 'listing', replyWithStatus(403)],
    ['a 404', 'server_path_not_found', 'listing', replyWithStatus(404)],
    ['a 405', 'listing_invalid', 'listing', replyWithStatus(405)],
    ['a 500', 'server_error', 'listing', replyWithStatus(500)],
    ['a 200 with an HTML page', 'listing_invalid', 'listing', replyWithHtml],
  ])('reports %s as %s at the %s step', async (_description, expectedCode, expectedStep, fault) => {
    const { core, server, draft } = await createTestServer();
    server.addFault({}, fault);

    const errorCode = await core.servers
      .addServer(draft, createMockPrompts(true))
      .catch(getErrorCode);

    expect([errorCode, getFailedStep(errorCode)]).toEqual([expectedCode, expectedStep]);
  });

  it('refuses a redirect from https to http', async () => {
    const { core, server, draft } = await createTestServer();
    const cleartextServer = await startFakeWebDavServer({}, { scheme: 'http' });
    server.addFault({}, replyWithStatus(301, { Location: cleartextServer.url }));

    const errorCode = await core.servers
      .addServer(draft, createMockPrompts(true))
      .catch(getErrorCode);

    expect([errorCode, cleartextServer.requests]).toEqual(['redirect_refused', []]);
  });

  it('saves nothing when it fails', async () => {
    const { core, fakes, draft } = await createTestServer();

    await core.servers
      .addServer({ ...draft, password: 'incorrect' }, createMockPrompts(true))
      .catch(getErrorCode);

    expect([core.servers.store.getState().servers, fakes.secretStore.values.size]).toEqual([[], 0]);
  });

  it('sends a wrong password once', async () => {
    const { core, server, draft } = await createTestServer();

    await core.servers
      .addServer({ ...draft, password: 'incorrect' }, createMockPrompts(true))
      .catch(getErrorCode);

    expect(server.countCredentialRequests()).toBe(1);
  });

  it('is retried after the Local Network prompt of iOS', async () => {
    const deviceInfo = { ...DEV_DEVICE_INFO, operatingSystem: 'ios' as const };
    const { core, fakes, server, draft } = await createTestServer({}, { services: { deviceInfo } });
    const sendRequest = vi.spyOn(fakes.mediaProxy, 'sendRequest');
    server.setReachable(false);

    const addition = core.servers.addServer(draft, createMockPrompts(true));
    await expect.poll(() => sendRequest.mock.settledResults[0]?.type).toBe('rejected');
    server.setReachable(true);
    fakes.appLifecycle.setForeground(true);

    expect(await addition).toMatchObject({ status: 'ok' });
  });
});
