import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';
import { createBackupService, type BackupService } from './backup';
import {
  createDiagnosticLog,
  getChangedTopics,
  type CoreContext,
  type CoreEvents,
} from './context';
import { createCoverService, type CoverService } from './covers';
import { createWriteQueue, migrateDatabase } from './database';
import {
  createHomeService,
  createSearchService,
  type HomeService,
  type SearchService,
} from './home';
import {
  createAvailabilityStore,
  createItemService,
  type Availability,
  type ItemService,
} from './items';
import {
  COMPOSER_SCHEMA,
  createCategoryService,
  createDirectoryService,
  createLibraryService,
  GENRE_SCHEMA,
  type CategoryService,
  type DirectoryService,
  type LibraryService,
} from './library';
import {
  TEMPORARY_DIRECTORY,
  type FileStorage,
  type NetworkMonitor,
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
  createRemoteBrowser,
  createRootService,
  createScannerService,
  reindexTracks,
  startAutomaticScans,
  startOutdatedFileRereads,
  type CleanupService,
  type ReindexProgress,
  type RemoteBrowser,
  type RootService,
  type ScannerService,
} from './scanner';
import { createSettingsService } from './settings';
import {
  createFolderService,
  createServerService,
  createSourceLookup,
  type FolderService,
  type ServerService,
} from './sources';
import { createTransferServices, type TransferServices } from './transfers';

export interface Core extends Omit<CoreContext, 'database'>, TransferServices {
  availability: ReadonlyStore<Availability>;
  backup: BackupService;
  cleanup: CleanupService;
  composers: CategoryService;
  covers: CoverService;
  directories: DirectoryService;
  folders: FolderService;
  genres: CategoryService;
  home: HomeService;
  items: ItemService;
  library: LibraryService;
  playback: PlaybackService;
  playlists: PlaylistService;
  premium: PremiumService;
  radio: RadioService;
  remoteBrowser: RemoteBrowser;
  roots: RootService;
  scanner: ScannerService;
  search: SearchService;
  servers: ServerService;
  /** Runs the launch work that no screen waits for. A failure becomes a `backgroundFailure` event. */
  runLaunchTasks: () => Promise<void>;
}

/** Called only while stored data is migrated. `progress` is null until the amount of work is known. */
export type MigrationListener = (progress: ReindexProgress | null) => void;

/** Waits for the first state, because launch work must not assume Wi-Fi on mobile data. */
function createNetworkStore(networkMonitor: NetworkMonitor): Promise<ReadonlyStore<NetworkState>> {
  const store = createStore<NetworkState>(() => ({ isConnected: false, isCellular: false }));
  return new Promise((resolve) => {
    networkMonitor.subscribe((state) => {
      store.setState(state);
      resolve(store);
    });
  });
}

async function createContext(
  services: PlatformServices,
  onMigrationProgress?: MigrationListener,
): Promise<CoreContext> {
  const [connection, settings, log, network] = await Promise.all([
    services.openDatabase(),
    createSettingsService(services.keyValueStore),
    createDiagnosticLog(services.keyValueStore),
    createNetworkStore(services.networkMonitor),
  ]);
  await migrateDatabase(connection, () => onMigrationProgress?.(null));
  const events = createNanoEvents<CoreEvents>();
  const database = createWriteQueue(connection, (tables) => {
    for (const topic of getChangedTopics(tables)) events.emit('dataChanged', topic);
  });
  await reindexTracks(database, onMigrationProgress);
  events.on('backgroundFailure', (error) => log.recordEvent('Background work failed', error));
  return { services, database, settings, network, events, log };
}

async function deleteTemporaryFiles(fileStorage: FileStorage): Promise<void> {
  for (const { name } of await fileStorage.listFiles(TEMPORARY_DIRECTORY)) {
    await fileStorage.deleteFile(`${TEMPORARY_DIRECTORY}/${name}`);
  }
}

/** Opens the database and connects the feature services. */
export async function createCore(
  services: PlatformServices,
  onMigrationProgress?: MigrationListener,
): Promise<Core> {
  const [context] = await Promise.all([
    createContext(services, onMigrationProgress),
    deleteTemporaryFiles(services.fileStorage),
  ]);
  const { events, log, settings, network } = context;
  const premium = createPremiumService(context);
  const [folders, servers] = await Promise.all([
    createFolderService(context),
    createServerService(context),
  ]);
  const getSource = createSourceLookup(services.fileStorage, folders, servers);
  const scanner = createScannerService(context, getSource);
  const rootDependencies = { ...context, folders, getSource, scanner, servers };
  const roots = await createRootService(rootDependencies);
  const radio = createRadioService(context);
  const availability = createAvailabilityStore(context, folders, servers);
  const { resumeTransfers, ...transfers } = createTransferServices({
    ...context,
    availability,
    roots,
    servers,
  });

  const playback = createPlaybackService({
    ...context,
    cache: transfers.cache,
    availability,
    getSource,
    servers,
    radio,
  });

  async function refreshLocalSources(): Promise<void> {
    await scanner.rescanImports();
    await roots.rescanFolders();
  }

  async function refreshServers(): Promise<void> {
    await servers.startStatusChecks();
    startAutomaticScans({ ...rootDependencies, roots });
    await startOutdatedFileRereads({ ...rootDependencies, roots });
  }

  async function runLaunchTasks(): Promise<void> {
    const tasks = [
      playback.restoreQueue(),
      premium.startEntitlementChecks(),
      radio.moveStoredPasswords(),
      refreshServers(),
      resumeTransfers(),
      refreshLocalSources(),
    ];
    await Promise.all(
      tasks.map((task) => task.catch((error: unknown) => events.emit('backgroundFailure', error))),
    );
  }

  return {
    services,
    events,
    log,
    settings,
    network,
    availability,
    ...transfers,
    folders,
    playback,
    premium,
    radio,
    roots,
    scanner,
    servers,
    runLaunchTasks,
    backup: createBackupService({ ...rootDependencies, roots }),
    cleanup: createCleanupService({ ...rootDependencies, roots }),
    remoteBrowser: createRemoteBrowser(rootDependencies, servers.getSource),
    composers: createCategoryService(context, COMPOSER_SCHEMA),
    covers: createCoverService(context),
    directories: createDirectoryService(context),
    genres: createCategoryService(context, GENRE_SCHEMA),
    home: createHomeService({ ...context, availability, radio }),
    search: createSearchService(context),
    items: createItemService(context),
    library: createLibraryService(context),
    playlists: createPlaylistService(context),
  };
}
