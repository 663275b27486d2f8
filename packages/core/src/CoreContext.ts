import type { Emitter } from 'nanoevents';
import type { ItemReference } from './model/ItemReference';
import type { ReadonlyStore } from './model/ReadonlyStore';
import type { NetworkState } from './platform/NetworkMonitor';
import type { PlatformServices } from './platform/PlatformServices';
import type { SqlDatabase } from './platform/SqlDatabase';
import type { SettingsService } from './settings/settingsService';

/** 'tracks' also covers albums, artists and favorite tracks. */
export type DataTopic = 'tracks' | 'playlists' | 'history' | 'downloads' | 'stations';

export interface CoreEvents {
  /** Rows changed, so query results that depend on `topic` are stale. */
  dataChanged: (topic: DataTopic) => void;
  /** The items and their playlist, history and queue rows were deleted. */
  itemsDeleted: (items: ItemReference[]) => void;
  /** Two tracks were merged, and every stored link to `droppedId` now points to `keptId`. */
  tracksMerged: (droppedId: string, keptId: string) => void;
  /** A scan read the files of existing tracks again, because they had changed. */
  tracksReread: () => void;
  /** Work that no caller awaits has failed, and the user should be told. */
  backgroundFailure: (error: unknown) => void;
}

/** What every feature service is created with. */
export interface CoreContext {
  services: PlatformServices;
  database: SqlDatabase;
  events: Emitter<CoreEvents>;
  settings: SettingsService;
  network: ReadonlyStore<NetworkState>;
}

/** Reports a rejection of `task` as a `backgroundFailure` event. */
export function runInBackground(
  { events }: Pick<CoreContext, 'events'>,
  task: Promise<unknown>,
): void {
  task.catch((error: unknown) => events.emit('backgroundFailure', error));
}
