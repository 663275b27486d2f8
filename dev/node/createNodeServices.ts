import { setMaxListeners } from 'node:events';
import type { PlatformServices, SqlDatabase } from '@linnet/core/platform';
import { createFakeAppLifecycle } from '../appLifecycle.fake';
import { createFakeAudioPlayer } from '../audioPlayer.fake';
import { createFakeBackgroundTasks } from '../backgroundTasks.fake';
import { createFakeBilling } from '../billing.fake';
import { DEV_DEVICE_INFO } from '../deviceInfo.fake';
import { createFakeMediaProxy } from '../mediaProxy/mediaProxy.fake';
import { createMemoryKeyValueStore, createMemorySecretStore } from '../memoryStores.fake';
import { createFakeNetworkMonitor } from '../networkMonitor.fake';
import { createNodeDirectoryAccess } from './nodeDirectoryAccess';
import { createNodeFileDownloader } from './nodeFileDownloader';
import { createNodeFileStorage } from './nodeFileStorage';
import { createNodeStreamProbe } from './nodeStreamProbe';

/** Each request of a scan listens to the scan's signal, and Node warns of a leak above 10. */
const MAX_LISTENER_COUNT = 100;
setMaxListeners(MAX_LISTENER_COUNT);

/** `PlatformServices` with the controls of its fakes. */
export interface NodeServices extends PlatformServices {
  appLifecycle: ReturnType<typeof createFakeAppLifecycle>;
  audioPlayer: ReturnType<typeof createFakeAudioPlayer>;
  backgroundTasks: ReturnType<typeof createFakeBackgroundTasks>;
  billing: ReturnType<typeof createFakeBilling>;
  keyValueStore: ReturnType<typeof createMemoryKeyValueStore>;
  mediaProxy: ReturnType<typeof createFakeMediaProxy>;
  networkMonitor: ReturnType<typeof createFakeNetworkMonitor>;
  secretStore: ReturnType<typeof createMemorySecretStore>;
}

/** The services with which `inspect`, the benchmarks and core's tests run core under Node. */
export function createNodeServices(storageDirectory: string, database: SqlDatabase): NodeServices {
  return {
    openDatabase: () => Promise.resolve(database),
    appLifecycle: createFakeAppLifecycle(),
    audioPlayer: createFakeAudioPlayer(),
    backgroundTasks: createFakeBackgroundTasks(),
    billing: createFakeBilling(),
    deviceInfo: DEV_DEVICE_INFO,
    directoryAccess: createNodeDirectoryAccess(),
    documentPicker: {
      pickFiles: () => Promise.resolve([]),
      pickDirectory: () => Promise.resolve(null),
      saveTextFile: () => Promise.resolve(false),
      subscribeToOpenedFiles: () => () => undefined,
    },
    fileDownloader: createNodeFileDownloader(storageDirectory),
    fileStorage: createNodeFileStorage(storageDirectory),
    keyValueStore: createMemoryKeyValueStore(),
    mediaProxy: createFakeMediaProxy(),
    networkMonitor: createFakeNetworkMonitor(),
    secretStore: createMemorySecretStore(),
    streamProbe: createNodeStreamProbe(),
  };
}
