import type { Billing, PlatformServices } from '@linnet/core/platform';
import { createAppLifecycleAdapter } from './appLifecycleAdapter';
import { createBackgroundTasksAdapter } from './backgroundTasksAdapter';
import { readDeviceInfo } from './deviceInfoAdapter';
import { createDirectoryAccessAdapter } from './files/directoryAccessAdapter';
import { createDocumentPickerAdapter } from './files/documentPickerAdapter';
import { createFileStorageAdapter } from './files/fileStorageAdapter';
import { createKeyValueStoreAdapter } from './keyValueStoreAdapter';
import { createMediaProxyAdapter } from './mediaProxy/mediaProxyAdapter';
import { createNetworkMonitorAdapter } from './networkMonitorAdapter';
import { createSecretStoreAdapter } from './secretStoreAdapter';
import { openSqlDatabaseAdapter } from './sqlDatabaseAdapter';
import { writeSilenceFile } from './trackPlayer/silenceFile';
import { createTrackPlayerAdapter } from './trackPlayer/trackPlayerAdapter';
import { createFileDownloaderAdapter } from './transfers/fileDownloaderAdapter';
import { createStreamProbeAdapter } from './transfers/streamProbeAdapter';

export function createPhoneServices(billing: Billing): PlatformServices {
  const deviceInfo = readDeviceInfo();
  const fileStorage = createFileStorageAdapter();
  return {
    openDatabase: openSqlDatabaseAdapter,
    appLifecycle: createAppLifecycleAdapter(),
    audioPlayer: createTrackPlayerAdapter(deviceInfo.operatingSystem, () =>
      writeSilenceFile(fileStorage),
    ),
    backgroundTasks: createBackgroundTasksAdapter(),
    billing,
    deviceInfo,
    directoryAccess: createDirectoryAccessAdapter(),
    documentPicker: createDocumentPickerAdapter(fileStorage),
    fileDownloader: createFileDownloaderAdapter(fileStorage),
    fileStorage,
    keyValueStore: createKeyValueStoreAdapter(),
    mediaProxy: createMediaProxyAdapter(),
    networkMonitor: createNetworkMonitorAdapter(),
    secretStore: createSecretStoreAdapter(),
    streamProbe: createStreamProbeAdapter(fileStorage),
  };
}
