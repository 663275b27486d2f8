import { createCore, type Core } from '@linnet/core';
import { createTrackReference, type ItemReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import { isPlayRequested } from '@linnet/core/playback';
import { describeLibrary } from '../inspect/describeLibrary';
import { createNativeMediaProxy } from '../mediaProxy/nativeMediaProxy';
import type { FakeNetworkMonitor } from '../networkMonitor.fake';
import { runWithServices } from '../node/runWithServices';
import { openSqlJsDatabase } from '../node/sqlJsDatabase';
import { createHeadlessPlayer } from './headlessPlayer';
import { createListeningLog, type ListeningLog, type ListeningReport } from './listeningLog';

export interface HeadlessPhone {
  core: Core;
  log: ListeningLog;
  networkMonitor: FakeNetworkMonitor;
}

/** Runs `task` on a fresh install that plays through the C++ proxy at `proxyPath`. */
export async function runWithHeadlessPhone<Result>(
  { proxyPath, speed }: { proxyPath: string; speed?: number },
  task: (phone: HeadlessPhone) => Promise<Result>,
): Promise<Result> {
  return runWithServices(await openSqlJsDatabase(), async (services) => {
    const log = createListeningLog();
    const audioPlayer = createHeadlessPlayer({ onAudio: log.recordAudio, speed });
    const mediaProxy = createNativeMediaProxy(proxyPath);
    const core = await createCore({ ...services, audioPlayer, mediaProxy });
    try {
      return await task({ core, log, networkMonitor: services.networkMonitor });
    } finally {
      // Transfers, scans and probes would otherwise keep the process alive.
      core.playback.clearQueue();
      services.networkMonitor.store.setState({ isConnected: false });
      for (const { id } of core.servers.store.getState().servers)
        await core.servers.deleteServer(id);
      audioPlayer.close();
      await mediaProxy.close();
    }
  });
}

/** Resolves with every track of the library, in the order of the Albums tab and of each album. */
export async function listTracksInAlbumOrder(core: Core): Promise<ItemReference[]> {
  const { albums } = await describeLibrary(core);
  return albums.flatMap(({ trackIds }) => trackIds).map(createTrackReference);
}

/** Plays `items` for `durationMs`, or to their end. After a failure, the time left counts as silence. */
export function listenToItems(
  { core: { playback }, log }: HeadlessPhone,
  items: readonly ItemReference[],
  durationMs: number,
): Promise<ListeningReport> {
  const endTimeMs = performance.now() + durationMs;
  log.startReport();
  playback.playList(createPlayableList('Albums', items), { isShuffled: false });

  return new Promise((resolve) => {
    function finishListening(): void {
      clearTimeout(timer);
      unsubscribe();
      playback.pause();
      const report = log.getReport();
      const remainingMs = Math.max(0, Math.round(endTimeMs - performance.now()));
      const missedMs = playback.queueStore.getState().hasEnded ? 0 : remainingMs;
      resolve({ ...report, silentMs: report.silentMs + missedMs });
    }
    const timer = setTimeout(finishListening, durationMs);
    const unsubscribe = playback.store.subscribe((state) => {
      if (!isPlayRequested(state)) finishListening();
    });
  });
}
