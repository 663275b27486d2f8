import { createCore } from '@linnet/core';
import type { PlatformServices } from '@linnet/core/platform';
import { createFakeMediaProxy } from '../../dev/mediaProxy/mediaProxy.fake';
import { createFakeNetworkMonitor } from '../../dev/networkMonitor.fake';

/** Launches a core on the stored data of `storedServices`, which can be stopped as the OS stops an app. */
export async function startStoppableCore(storedServices: PlatformServices) {
  const mediaProxy = createFakeMediaProxy();
  const networkMonitor = createFakeNetworkMonitor();
  const runningCalls = new Set<Promise<unknown>>();
  let isStopped = false;

  const waitUnlessRunning = () => (isStopped ? new Promise(() => undefined) : undefined);

  /** Once the core is stopped, a call of the returned service neither starts nor settles. */
  function wrapService<Service extends object>(service: Service) {
    const entries = Object.entries(service).map(([name, method]) => [
      name,
      async (...args: unknown[]) => {
        await waitUnlessRunning();
        const call = method(...args);
        runningCalls.add(call);
        return call.finally(() => runningCalls.delete(call)).finally(waitUnlessRunning);
      },
    ]);
    return Object.fromEntries(entries) as Service;
  }

  const { fileDownloader, fileStorage, openDatabase } = storedServices;
  const core = await createCore({
    ...storedServices,
    networkMonitor,
    openDatabase: async () => wrapService(await openDatabase()),
    fileDownloader: wrapService(fileDownloader),
    fileStorage: { ...wrapService(fileStorage), getUri: fileStorage.getUri },
    mediaProxy: wrapService(mediaProxy),
  });
  void core.runLaunchTasks();

  async function stopCore() {
    isStopped = true;
    await mediaProxy.close();
    await Promise.allSettled(runningCalls);
    // Ends the probes, whose timers would outlive the test.
    networkMonitor.store.setState({ isConnected: false });
  }

  return { core, networkMonitor, stopCore };
}
