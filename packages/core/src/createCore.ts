import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import { createCleanupService, type CleanupService } from './cleanup/cleanupService';
import type { CoreContext, CoreEvents } from './CoreContext';
import { enlargePageCache } from './database/enlargePageCache';
import { migrateDatabase } from './database/migrateDatabase';
import { createDownloadService, type DownloadService } from './downloads/downloadService';
import { createFolderService, type FolderService } from './folders/folderService';
import { createAvailabilityStore, type Availability } from './library/availability';
import { createLibraryService, type LibraryService } from './library/libraryService';
import type { ReadonlyStore } from './model/ReadonlyStore';
import { TEMPORARY_DIRECTORY, type FileStorage } from './platform/FileStorage';
import type { NetworkState } from './platform/NetworkMonitor';
import type { PlatformServices } from './platform/PlatformServices';
import { createPlaybackService, type PlaybackService } from './playback/playbackService';
import { createPlaylistService, type PlaylistService } from './playlists/playlistService';
import { createPremiumService, type PremiumService } from './premium/premiumService';
import { createRadioService, type RadioService } from './radio/radioService';
import { createImportedSource } from './scanner/importedSource';
import type { GetTrackSource } from './scanner/LibrarySource';
import { createScannerService, type ScannerService } from './scanner/scannerService';
import { createSettingsService } from './settings/settingsService';
import { createServerService, type ServerService } from './webdav/serverService';

export interface Core extends Omit<CoreContext, 'database'> {
  availability: ReadonlyStore<Availability>;
  cleanup: CleanupService;
  downloads: DownloadService;
  folders: FolderService;
  library: LibraryService;
  playback: PlaybackService;
  playlists: PlaylistService;
  premium: PremiumService;
  radio: RadioService;
  scanner: ScannerService;
  servers: ServerService;
  /** Runs the launch work that no screen waits for. A failure becomes a `backgroundFailure` event. */
  runLaunchTasks: () => Promise<void>;
}

async function createContext(services: PlatformServices): Promise<CoreContext> {
  const [database, settings] = await Promise.all([
    services.openDatabase(),
    createSettingsService(services.keyValueStore),
  ]);
  await migrateDatabase(database);
  await enlargePageCache(database);
  const network = createStore<NetworkState>(() => ({ isConnected: true, isCellular: false }));
  services.networkMonitor.subscribe((state) => network.setState(state));
  return { services, database, settings, network, events: createNanoEvents<CoreEvents>() };
}

async function deleteTemporaryFiles(fileStorage: FileStorage): Promise<void> {
  for (const { name } of await fileStorage.listFiles(TEMPORARY_DIRECTORY)) {
    await fileStorage.deleteFile(`${TEMPORARY_DIRECTORY}/${name}`);
  }
}

/** Opens the database and connects the feature services. */
export async function createCore(services: PlatformServices): Promise<Core> {
  const [context] = await Promise.all([
    createContext(services),
    deleteTemporaryFiles(services.fileStorage),
  ]);
  const { events, settings, network } = context;
  const premium = createPremiumService(context);
  const scanner = createScannerService(context);
  const [folders, servers] = await Promise.all([
    createFolderService(context, scanner),
    createServerService({ ...context, scanner }),
  ]);
  const radio = createRadioService(context);
  const availability = createAvailabilityStore(context, folders, servers);

  const getTrackSource: GetTrackSource = ({ sourceType, sourceId }) => {
    if (sourceId === null) return createImportedSource(services.fileStorage);
    return sourceType === 'webdav' ? servers.getSource(sourceId) : folders.getSource(sourceId);
  };
  const playback = createPlaybackService({
    ...context,
    availability,
    getTrackSource,
    servers,
    radio,
  });
  const downloads = createDownloadService({ ...context, availability, servers });

  async function refreshLocalSources(): Promise<void> {
    await scanner.recoverFromTermination();
    await folders.rescanAllFolders();
  }

  async function runLaunchTasks(): Promise<void> {
    const tasks = [
      playback.restoreQueue(),
      premium.startEntitlementChecks(),
      servers.startStatusChecks(),
      downloads.resumeDownloads(),
      refreshLocalSources(),
    ];
    await Promise.all(
      tasks.map((task) => task.catch((error: unknown) => events.emit('backgroundFailure', error))),
    );
  }

  return {
    services,
    events,
    settings,
    network,
    availability,
    downloads,
    folders,
    playback,
    premium,
    radio,
    scanner,
    servers,
    runLaunchTasks,
    cleanup: createCleanupService({ ...context, folders, scanner, servers }),
    library: createLibraryService(context),
    playlists: createPlaylistService(context),
  };
}
