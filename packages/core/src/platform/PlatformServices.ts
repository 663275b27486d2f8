import type { AppLifecycle } from './AppLifecycle';
import type { AudioPlayer } from './AudioPlayer';
import type { BackgroundTasks } from './BackgroundTasks';
import type { Billing } from './Billing';
import type { DirectoryAccess } from './DirectoryAccess';
import type { DocumentPicker } from './DocumentPicker';
import type { FileDownloader } from './FileDownloader';
import type { FileStorage } from './FileStorage';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaProxy } from './MediaProxy';
import type { NetworkMonitor } from './NetworkMonitor';
import type { SecretStore } from './SecretStore';
import type { SqlDatabase } from './SqlDatabase';
import type { StreamProbe } from './StreamProbe';

export interface DeviceInfo {
  operatingSystem: 'android' | 'ios';
  appVersion: string;
  buildNumber: string;
}

/** Everything that core needs from the device. Each entry point builds one. */
export interface PlatformServices {
  openDatabase: () => Promise<SqlDatabase>;
  appLifecycle: AppLifecycle;
  audioPlayer: AudioPlayer;
  backgroundTasks: BackgroundTasks;
  billing: Billing;
  deviceInfo: DeviceInfo;
  directoryAccess: DirectoryAccess;
  documentPicker: DocumentPicker;
  fileDownloader: FileDownloader;
  fileStorage: FileStorage;
  keyValueStore: KeyValueStore;
  mediaProxy: MediaProxy;
  networkMonitor: NetworkMonitor;
  secretStore: SecretStore;
  streamProbe: StreamProbe;
}
