import {
  advanceSeconds,
  createMusicDirectory,
  launchPhone,
  startHttpServer,
  waitUntil,
} from '../../../../test/ui/launchPhone';

import { createStationReference, createTrackReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { SOURCE_ROOT } from '@linnet/core/sources';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { buildWebDavReply } from '../../../../dev/webdav/webDavResponses';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import { androidProcess } from '../../../../test/libraryFakes/backgroundExecution.fake';
import { fakeDisk } from '../../../../test/libraryFakes/blobUtil.fake';
import { OPERATING_SYSTEMS } from '../../../../test/libraryFakes/nativeBridge';
import {
  nativeDirectoryAccess,
  nativeStoreBilling,
  revokedBookmarks,
} from '../../../../test/libraryFakes/platformModules.fake';
import { createMemoryTree } from '../../../../test/memoryTree.fake';

const FIRST_PAGE = { offset: 0, limit: 10 };
const PARTIAL_BYTES = 200_000;
const REMOTE_FILE = buildFlacFile({ title: 'Tide' }, { audio: Buffer.alloc(300_000, 'Tide') });

const listTracks = (core) => core.library.listTracks(DEFAULT_LIST_QUERY, FIRST_PAGE);

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

async function playItem({ core, player }, reference) {
  core.playback.playListFrom(createPlayableList('Songs', [reference]), 0);
  await waitUntil(player.getAudibleTrack);
}

async function playTrack(operatingSystem) {
  const phone = await launchPhone(operatingSystem);
  await phone.core.roots.addFolder(createMusicDirectory(1));
  const [track] = await listTracks(phone.core);
  await playItem(phone, createTrackReference(track.id));
  return phone;
}

/** Resolves, with a function that lets the scan end, once it has run for `secondCount`. */
async function startSlowScan(core, secondCount) {
  const listing = createDeferred();
  nativeDirectoryAccess.listDirectory.mockClear().mockReturnValueOnce(listing.promise);
  const scan = core.roots.addFolder(createMusicDirectory(0));
  await waitUntil(() => nativeDirectoryAccess.listDirectory.mock.calls.length > 0);
  await advanceSeconds(secondCount);
  return () => {
    listing.resolve([]);
    return scan;
  };
}

/** Resolves once the download of `REMOTE_FILE` has stalled at `PARTIAL_BYTES`. */
async function startStalledDownload(operatingSystem) {
  const { core } = await launchPhone(operatingSystem);
  const { tree, writeFile } = createMemoryTree();
  writeFile('Tide.flac', REMOTE_FILE);
  const stall = createDeferred();
  const ranges = [];
  const { url } = await startHttpServer(async (request) => {
    ranges.push(request.headers.range);
    const interruption = { afterBytes: PARTIAL_BYTES, resumption: stall.promise };
    return { ...(await buildWebDavReply(tree, request)), interruption };
  });
  await core.premium.buyPremium();
  const draft = { name: 'NAS', url, username: '', password: '' };
  const server = await core.servers.addServer(draft, { prompts: {} });
  await core.roots.addServerDirectory(server.id, SOURCE_ROOT);
  const [track] = await listTracks(core);
  await core.downloads.startDownloads(await core.downloads.planDownloads([track.id]));
  await waitUntil(
    () => [...core.downloads.progressStore.getState().values()][0]?.bytesDone === PARTIAL_BYTES,
  );
  return { core, ranges, endStall: stall.resolve };
}

describe('on Android with the screen locked', () => {
  it('completes a scan of 1,200 files', async () => {
    const { core } = await launchPhone('android');

    const scan = core.roots.addFolder(createMusicDirectory(1200));
    androidProcess.isScreenLocked = true;

    expect(await scan).toMatchObject({ addedCount: 1200, interruption: null });
  });

  it('fades at the sleep deadline', async () => {
    const { core, player } = await playTrack('android');
    core.playback.startSleepTimer(1);
    androidProcess.isScreenLocked = true;

    await jest.advanceTimersByTimeAsync(62_000);

    expect(player.volume).toBeLessThan(1);
  });

  it('releases the wake lock after the sleep timer has paused', async () => {
    const { core } = await playTrack('android');
    core.playback.startSleepTimer(1);
    androidProcess.isScreenLocked = true;

    await advanceSeconds(80);

    expect(androidProcess.holdsWakeLock()).toBe(false);
  });
});

describe("Android's dataSync service", () => {
  it('runs during a scan', async () => {
    const { core } = await launchPhone('android');

    await startSlowScan(core, 2);

    expect(androidProcess.notification).toMatchObject({ title: 'Scanning your music' });
  });

  it('stops after a scan that ends with the screen locked', async () => {
    const { core } = await launchPhone('android');
    const finishScan = await startSlowScan(core, 2);
    androidProcess.isScreenLocked = true;

    await finishScan();
    await advanceSeconds(2);

    expect(androidProcess.notification).toBeNull();
  });

  it('shows what is left to download', async () => {
    await startStalledDownload('android');

    await waitUntil(() => androidProcess.notification?.title === 'Downloading');

    expect(androidProcess.notification?.text).toMatch(/^1 song left/);
  });

  it('asks for the notification permission during the first long scan only', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    AppState.currentState = 'active';
    const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    const { core } = await launchPhone('android');
    const finishScan = await startSlowScan(core, 10);
    await finishScan();
    await advanceSeconds(2);

    await startSlowScan(core, 10);

    expect(requestPermission.mock.calls).toEqual([['android.permission.POST_NOTIFICATIONS']]);
  });
});

describe.each(OPERATING_SYSTEMS)('on %s', (operatingSystem) => {
  it('marks no song missing when the access to its folder is revoked', async () => {
    const { core } = await launchPhone(operatingSystem);
    const directory = createMusicDirectory(2);
    await core.roots.addFolder(directory);
    revokedBookmarks.add(directory.bookmark);

    const results = await core.roots.rescanFolders();

    expect(results).toMatchObject([{ interruption: 'folder_access_revoked', missingCount: 0 }]);
  });

  it('fails a download with storage_full when the disk fills up', async () => {
    const { core, endStall } = await startStalledDownload(operatingSystem);

    fakeDisk.isFull = true;
    endStall();
    await waitUntil(async () => (await core.downloads.getTotals()).activeCount === 0);

    expect(await core.downloads.listDownloads('failed', FIRST_PAGE)).toMatchObject([
      { error: 'storage_full' },
    ]);
  });

  it('continues a download from its partial file after a termination', async () => {
    const { ranges } = await startStalledDownload(operatingSystem);
    jest.clearAllTimers();
    nativeStoreBilling.isProductOwned.mockResolvedValueOnce(true);

    const { core } = await launchPhone(operatingSystem);
    await core.runLaunchTasks();
    await waitUntil(async () => (await core.downloads.getTotals()).doneCount === 1);

    expect(ranges).toContain(`bytes=${PARTIAL_BYTES}-`);
  });

  it('restores a purchase after a Restore that the store never answered', async () => {
    const { core } = await launchPhone(operatingSystem);
    nativeStoreBilling.restorePurchase
      .mockReturnValueOnce(createDeferred().promise)
      .mockResolvedValueOnce(true);
    void core.premium.restorePurchase();

    await core.premium.restorePurchase();

    expect(core.settings.store.getState().premium).toBe(true);
  });

  it('closes the stream of a paused station', async () => {
    const phone = await launchPhone(operatingSystem);
    const { url } = await startHttpServer(async () => ({
      status: 200,
      headers: { 'Content-Type': 'audio/mpeg' },
      body: Buffer.alloc(1000, 0xff),
    }));
    await phone.core.premium.buyPremium();
    await phone.core.radio.addStation({ name: 'Jazz', url });
    const [station] = await phone.core.radio.listStations('', FIRST_PAGE);
    await playItem(phone, createStationReference(station.id));

    phone.core.playback.pause();
    await advanceSeconds(1);

    expect(phone.player.queue.map((track) => track.url)).not.toContain(url);
  });
});
