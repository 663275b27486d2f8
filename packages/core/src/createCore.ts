import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import { getChangedTopics, type CoreContext, type CoreEvents } from './context';
import { createWriteQueue, enlargePageCache, migrateDatabase } from './database';
import {
  createAvailabilityStore,
  createItemService,
  type Availability,
  type ItemService,
} from './items';
import { createLibraryService, type LibraryService } from './library';
import {
  TEMPORARY_DIRECTORY,
  type FileStorage,
  type NetworkState,
  type PlatformServices,
  type ReadonlyStore,
} from './platform';
import { createPlaybackService, type PlaybackService } from './playback';
import { createPlaylistService, type PlaylistService } from './playlists';
import { createPremiumService, type PremiumService } from './premium';
import { createRadioService, type RadioService } from './radio';
import {
  createCleanupService,
  createFolderService,
  createScannerService,
  type CleanupService,
  type FolderService,
  type ScannerService,
} from './scanner';
import { createSettingsService } from './settings';
import {
  createImportedSource,
  createServerService,
  type GetTrackSource,
  type ServerService,
} from './sources';
import { createDownloadService, type DownloadService } from './transfers';

export interface Core extends Omit<CoreContext, 'database'> {
  availability: ReadonlyStore<Availability>;
  cleanup: CleanupService;
  downloads: DownloadService;
  folders: FolderService;
  items: ItemService;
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
  const [connection, settings] = await Promise.all([
    services.openDatabase(),
    createSettingsService(services.keyValueStore),
  ]);
  await migrateDatabase(connection);
  await enlargePageCache(connection);
  const events = createNanoEvents<CoreEvents>();
  const database = createWriteQueue(connection, (tables) => {
    for (const topic of getChangedTopics(tables)) events.emit('dataChanged', topic);
  });
  const network = createStore<NetworkState>(() => ({ isConnected: true, isCellular: false }));
  services.networkMonitor.subscribe((state) => network.setState(state));
  return { services, database, settings, network, events };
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
    items: createItemService(context),
    library: createLibraryService(context),
    playlists: createPlaylistService(context),
  };
}
