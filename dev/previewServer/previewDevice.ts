import { cp, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createCore } from '@linnet/core';
import type {
  DownloadRequest,
  DownloadResponse,
  PlatformServices,
  SqlDatabase,
} from '@linnet/core/platform';
import { DEMO_MUSIC_DIRECTORY } from '../demo/demoAlbums';
import { addDemoHistory } from '../demo/demoHistory';
import type { ClosableMediaProxy } from '../mediaProxy/mediaProxy.fake';
import { createNodeServices } from '../node/createNodeServices';
import { openSqlJsDatabase } from '../node/sqlJsDatabase';

const SAVE_DELAY_MS = 500;

interface DeviceHost {
  /** Restarts the media proxy as an app launch does, and resolves with the device's directories. */
  launchApp: () => Promise<{ storageUri: string; pickedUri: string; pickedDirectory: string }>;
  /** Resolves with the bookmark of the device's own copy of the demo music, or of its `subdirectory`. */
  copyDemoMusic: (subdirectory?: string) => Promise<string>;
  /** Scans the demo music before the app launches, several times faster than the browser can. */
  installDemoMusic: (hasListeningHistory: boolean, subdirectory: string) => Promise<void>;
  downloadFile: (
    request: Pick<DownloadRequest, 'url' | 'headers' | 'path'>,
  ) => Promise<DownloadResponse>;
  abortDownload: (path: string) => Promise<void>;
}

/** The services that need a file system or sockets. The browser calls them over HTTP. */
export interface DeviceServices extends Pick<
  PlatformServices,
  'directoryAccess' | 'fileStorage' | 'mediaProxy' | 'streamProbe'
> {
  database: SqlDatabase;
  host: DeviceHost;
}

export interface PreviewDevice {
  services: DeviceServices;
  close: () => Promise<void>;
}

/** Opens the native side of one previewed phone, whose data is in `deviceDirectory`. */
export async function openPreviewDevice(
  deviceDirectory: string,
  createMediaProxy: () => ClosableMediaProxy,
): Promise<PreviewDevice> {
  const storageDirectory = join(deviceDirectory, 'storage');
  const pickedDirectory = join(deviceDirectory, 'picked');
  const databasePath = join(deviceDirectory, 'library.sqlite');
  await mkdir(storageDirectory, { recursive: true });
  const database = await openSqlJsDatabase(databasePath);
  const { directoryAccess, fileDownloader, fileStorage, streamProbe } = createNodeServices(
    storageDirectory,
    database,
  );
  const downloadsByPath = new Map<string, AbortController>();
  let mediaProxy = createMediaProxy();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  const services: DeviceServices = {
    directoryAccess,
    fileStorage,
    mediaProxy,
    streamProbe,
    database: {
      query: database.query,
      async executeBatch(statements) {
        await database.executeBatch(statements);
        clearTimeout(saveTimer);
        saveTimer = setTimeout(() => database.saveToFile(databasePath), SAVE_DELAY_MS);
      },
    },
    host: {
      async launchApp() {
        await mediaProxy.close();
        mediaProxy = createMediaProxy();
        services.mediaProxy = mediaProxy;
        return {
          storageUri: pathToFileURL(storageDirectory).href,
          pickedUri: pathToFileURL(pickedDirectory).href,
          pickedDirectory,
        };
      },
      async copyDemoMusic(subdirectory = '') {
        const targetDirectory = join(pickedDirectory, 'Demo music');
        await cp(join(DEMO_MUSIC_DIRECTORY, subdirectory), join(targetDirectory, subdirectory), {
          recursive: true,
          force: false,
        });
        return targetDirectory;
      },
      async installDemoMusic(hasListeningHistory, subdirectory) {
        const { roots } = await createCore(createNodeServices(storageDirectory, services.database));
        const bookmark = await services.host.copyDemoMusic(subdirectory);
        const result = await roots.addFolder({ bookmark });
        if (hasListeningHistory && result.addedCount > 0) await addDemoHistory(services.database);
      },
      downloadFile(request) {
        const abortController = new AbortController();
        downloadsByPath.set(request.path, abortController);
        return fileDownloader.downloadFile({
          ...request,
          signal: abortController.signal,
          onProgress: () => undefined,
        });
      },
      abortDownload(path) {
        downloadsByPath.get(path)?.abort();
        return Promise.resolve();
      },
    },
  };

  async function close(): Promise<void> {
    clearTimeout(saveTimer);
    database.saveToFile(databasePath);
    database.close();
    await mediaProxy.close();
  }

  return { services, close };
}
