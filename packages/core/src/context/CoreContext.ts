import type { Emitter } from 'nanoevents';
import type { Database } from '../database';
import type { NetworkState, PlatformServices, ReadonlyStore } from '../platform';
import type { SettingsService } from '../settings';
import type { DataTopic } from './dataTopics';
import type { DiagnosticLog } from './diagnosticLog';
import type { ItemType } from './ItemReference';

export interface CoreEvents {
  /** Rows changed, so query results that depend on `topic` are stale. */
  dataChanged: (topic: DataTopic) => void;
  /** The items and their playlist, history and queue rows were deleted. */
  itemsDeleted: (itemType: ItemType, itemIds: ReadonlySet<string>) => void;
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
  database: Database;
  events: Emitter<CoreEvents>;
  log: DiagnosticLog;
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
