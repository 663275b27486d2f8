import { symlink } from 'node:fs/promises';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startDemoWebDavServer } from '../../../../../dev/demo/demoWebDavServer';
import { createFakeMediaProxy } from '../../../../../dev/mediaProxy/mediaProxy.fake';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { createTestCore, listTitles } from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import {
  createMockPrompts,
  createConnectedServer,
  createLocation,
  createRemoteLibrary,
  type TestServerOptions,
} from '../../../../../test/harness/testServer';
import {
  dropAfterBytes,
  limitFault,
  neverReply,
  replyWithStatus,
} from '../../../../../test/webdav.fake';
import type { Core } from '../../createCore';
import { SOURCE_ROOT } from '../../sources';

const FILES = {
  'Ana/01.flac': buildFlacFile({ title: 'Ebb' }),
  'Ana/02.flac': buildFlacFile({ title: 'Flow' }),
  'Bo/01.flac': buildFlacFile({ title: 'Harbor' }),
};
const COMPLETE_RESULT = { addedCount: 3, failures: [], interruption: null };
const DAY_MS = 24 * 60 * 60 * 1000;

const getProgress = ({ roots }: Core) => Object.values(roots.progressStore.getState())[0];
const waitForReason = (core: Core, reason: string) =>
  expect.poll(() => getProgress(core)?.waitReason).toBe(reason);

afterEach(() => vi.useRealTimers());

/** Starts a first scan that has saved Ana's tracks, and whose request for Bo's is never answered. */
async function startUnfinishedScan(options?: TestServerOptions) {
  const setup = await createConnectedServer(FILES, options);
  setup.server.addFault({ path: 'Bo/01.flac' }, limitFault(1, neverReply));
  const scan = setup.core.roots.addServerDirectory(setup.serverId, SOURCE_ROOT);
  await setup.server.waitForRequest({ path: 'Bo/01.flac' });
  await expect.poll(() => listTitles(setup.core)).toContain('Flow');
  return { ...setup, scan };
}

describe('a scan finishes by itself', () => {
  it.each([
    ['a 408', replyWithStatus(408)],
    ['a 429', replyWithStatus(429)],
    ['a 502', replyWithStatus(502)],
    ['a 503', replyWithStatus(503)],
    ['a 504', replyWithStatus(504)],
    ['a dropped connection', dropAfterBytes(10)],
  ])('after %s', async (_description, fault) => {
    const { core, server, serverId } = await createConnectedServer(FILES);
    server.addFault({ path: 'Ana' }, limitFault(1, fault));
    server.addFault({ path: 'Bo/01.flac' }, limitFault(1, fault));

    expect(await core.roots.addServerDirectory(serverId, SOURCE_ROOT)).toMatchObject(
      COMPLETE_RESULT,
    );
  });

  it('after a timeout', async () => {
    const mediaProxy = createFakeMediaProxy({ timeoutMs: 1000 });
    onTestFinished(mediaProxy.close);

    const { scan } = await startUnfinishedScan({ services: { mediaProxy } });

    expect(await scan).toMatchObject(COMPLETE_RESULT);
  });

  it.each([
    ['server', ({ server }, isUp) => server.setReachable(isUp)],
    ['network', ({ fakes }, isUp) => fakes.networkMonitor.store.setState({ isConnected: isUp })],
    ['wifi', ({ fakes }, isUp) => fakes.networkMonitor.store.setState({ isCellular: !isUp })],
  ])('after waiting for the %s', async (reason, setAvailable) => {
    const setup = await startUnfinishedScan();
    setAvailable(setup, false);
    await waitForReason(setup.core, reason);

    setAvailable(setup, true);

    expect(await setup.scan).toMatchObject(COMPLETE_RESULT);
  });

  it("after a long outage, during which the server's other jobs can run", async () => {
    const { core, fakes, serverId, scan } = await startUnfinishedScan();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    fakes.networkMonitor.store.setState({ isConnected: false });
    vi.advanceTimersByTime(30_000).useRealTimers();
    await core.scanner.waitUntilIdle(serverId);

    fakes.networkMonitor.store.setState({ isConnected: true });

    expect(await scan).toMatchObject(COMPLETE_RESULT);
  });

  it('after a relaunch, without reading the saved files again', async () => {
    const { server, relaunchCore } = await startUnfinishedScan();
    server.requests.length = 0;

    const core = await relaunchCore();

    await expect.poll(() => listTitles(core)).toHaveLength(3);
    expect(server.requests.map(({ path }) => path)).not.toContain('Ana/01.flac');
  });

  it('after a new sign-in', async () => {
    const { core, server, serverId, draft } = await createConnectedServer(FILES);
    await core.runLaunchTasks();
    server.account.password = 'renewed';
    await core.roots.addServerDirectory(serverId, SOURCE_ROOT);

    await core.servers.editServer(
      serverId,
      { ...draft, password: 'renewed' },
      createMockPrompts(true),
    );

    await expect.poll(() => listTitles(core)).toHaveLength(3);
  });

  it('unless it was cancelled', async () => {
    const { core, scan, relaunchCore } = await startUnfinishedScan();
    core.roots.cancelScan(core.roots.store.getState().roots[0].id);
    await scan;

    expect(getProgress(await relaunchCore())).toBeUndefined();
  });
});

describe('mobile data', () => {
  it('stops the requests of a scan that started on Wi-Fi', async () => {
    const { core, fakes, server, serverId } = await startUnfinishedScan();
    server.requests.length = 0;

    fakes.networkMonitor.store.setState({ isCellular: true });
    await core.scanner.waitUntilIdle(serverId);

    expect(server.countCredentialRequests()).toBe(0);
  });

  it('holds a first scan until it is allowed', async () => {
    const { core, fakes, serverId } = await createConnectedServer(FILES);
    fakes.networkMonitor.store.setState({ isCellular: true });
    const scan = core.roots.addServerDirectory(serverId, SOURCE_ROOT);
    await waitForReason(core, 'wifi');

    core.roots.allowMobileData();

    expect(await scan).toMatchObject(COMPLETE_RESULT);
  });
});

describe('a new album', () => {
  async function createLibraryWithNewAlbum() {
    const library = await createRemoteLibrary(FILES);
    library.server.writeFile('Cy/01.flac', buildFlacFile({ title: 'Pier' }));
    return library;
  }

  it('is added when the app is opened a day later', async () => {
    const { core, fakes } = await createLibraryWithNewAlbum();
    await core.runLaunchTasks();
    vi.setSystemTime(Date.now() + DAY_MS);

    fakes.appLifecycle.setForeground(true);

    await expect.poll(() => listTitles(core)).toContain('Pier');
  });

  it.each([
    ['within a day', DAY_MS - 60_000, false],
    ['on mobile data', DAY_MS, true],
  ])('is not looked for %s', async (_description, elapsedMs, isCellular) => {
    const { fakes, relaunchCore } = await createLibraryWithNewAlbum();
    fakes.networkMonitor.store.setState({ isCellular });
    vi.setSystemTime(Date.now() + elapsedMs);

    const { roots } = await relaunchCore();

    expect(Object.keys(roots.progressStore.getState())).toEqual([]);
  });

  it('is added from the browser without listing the rest of its root', async () => {
    const { core, server, serverId } = await createLibraryWithNewAlbum();

    await core.roots.addServerDirectory(serverId, createLocation('Cy'));

    expect(await listTitles(core)).toContain('Pier');
    expect(server.requests.map(({ path }) => path)).not.toContain('Ana');
  });
});

describe('an unusual server', () => {
  it('is scanned without getcontentlength', async () => {
    const { core, server, serverId } = await createConnectedServer(FILES);
    server.addFault({ method: 'PROPFIND' }, async (request, getReply) => {
      const reply = await getReply(request);
      return { ...reply, body: String(reply.body).replaceAll('getcontentlength', 'other') };
    });

    expect(await core.roots.addServerDirectory(serverId, SOURCE_ROOT)).toMatchObject(
      COMPLETE_RESULT,
    );
  });

  it('is reported as blocking a file type when all listed files of that type give 404', async () => {
    const { core, server, serverId } = await createConnectedServer(FILES);
    server.addFault({ method: 'GET' }, replyWithStatus(404));

    const { failures } = await core.roots.addServerDirectory(serverId, SOURCE_ROOT);

    expect(failures.map(({ code }) => code)).toEqual(Array(3).fill('file_type_blocked'));
  });

  it('has a link to an ancestor skipped', async () => {
    const directory = await createTestDirectory(FILES);
    await symlink(directory.rootPath, directory.resolvePath('Ana/all'));
    const server = await startDemoWebDavServer({ rootDirectory: directory.rootPath });
    onTestFinished(server.close);
    const { core } = await createTestCore({ isPremium: true });
    const { id } = await core.servers.addServer({ ...server, name: '' }, createMockPrompts(true));

    expect(await core.roots.addServerDirectory(id, SOURCE_ROOT)).toMatchObject(COMPLETE_RESULT);
  });

  it('has nested directories of one name scanned', async () => {
    const { core } = await createRemoteLibrary({ 'Ana/Ana/01.flac': FILES['Ana/01.flac'] });

    expect(await listTitles(core)).toEqual(['Ebb']);
  });

  it('has a directory that fails reported as a directory', async () => {
    const { server, rescanRoot } = await createRemoteLibrary(FILES);
    server.addFault({ path: 'Bo' }, replyWithStatus(403));

    expect((await rescanRoot()).failures).toEqual([
      { path: 'Bo', code: 'access_denied', isDirectory: true },
    ]);
  });
});
