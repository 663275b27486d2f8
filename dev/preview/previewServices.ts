import type {
  FileStorage,
  KeyValueStore,
  PlatformServices,
  SecretStore,
} from '@linnet/core/platform';
import type { LoadCore } from '../../apps/mobile/src/stores/coreLoader';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '../appLifecycle.fake';
import { createFakeBackgroundTasks } from '../backgroundTasks.fake';
import type { FakeBilling } from '../billing.fake';
import { DEV_DEVICE_INFO } from '../deviceInfo.fake';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from '../networkMonitor.fake';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { createBrowserBilling } from './browserBilling';
import { createBrowserDownloader } from './browserDownloader';
import { createBrowserPicker } from './browserPicker';
import { connectToDevice } from './deviceClient';

export interface PreviewServices extends PlatformServices {
  appLifecycle: FakeAppLifecycle;
  audioPlayer: ReturnType<typeof createBrowserAudioPlayer>;
  billing: FakeBilling;
  networkMonitor: FakeNetworkMonitor;
}

export interface PreviewHandle {
  services: PreviewServices;
  loadCore: LoadCore;
}

function writeLocalStorage(key: string, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(key);
  else localStorage.setItem(key, value);
  return Promise.resolve();
}

const keyValueStore: KeyValueStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(`app:${key}`)),
  setItem: (key, value) => writeLocalStorage(`app:${key}`, value),
};

const secretStore: SecretStore = {
  getSecret: (key) => Promise.resolve(localStorage.getItem(`keychain:${key}`)),
  setSecret: (key, secret) => writeLocalStorage(`keychain:${key}`, secret),
  deleteSecret: (key) => writeLocalStorage(`keychain:${key}`, null),
};

export async function createPreviewServices(): Promise<PreviewServices> {
  const directories = await connectToDevice('host').launchApp();
  const fileStorage: FileStorage = connectToDevice('fileStorage', {
    getUri: (path) => `${directories.storageUri}/${path}`,
  });
  const appLifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () => appLifecycle.setForeground(!document.hidden));

  return {
    openDatabase: () => Promise.resolve(connectToDevice('database')),
    appLifecycle,
    audioPlayer: createBrowserAudioPlayer(),
    backgroundTasks: createFakeBackgroundTasks(),
    billing: createBrowserBilling(),
    deviceInfo: DEV_DEVICE_INFO,
    directoryAccess: connectToDevice('directoryAccess'),
    documentPicker: createBrowserPicker(directories),
    fileDownloader: createBrowserDownloader(fileStorage),
    fileStorage,
    keyValueStore,
    mediaProxy: connectToDevice('mediaProxy'),
    networkMonitor: createFakeNetworkMonitor(),
    secretStore,
    streamProbe: connectToDevice('streamProbe'),
  };
}
