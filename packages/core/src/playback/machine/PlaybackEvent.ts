import type { ItemReference } from '../../context';
import type { ErrorCode } from '../../errors';
import type { PlayableList } from '../../items';
import type { PlayerItemEvent, PlayerSystemEvent } from '../../platform';
import type { RepeatMode } from '../../settings';
import type { QueueEntry } from '../PlaybackState';
import type { Direction } from '../queue/queueNavigation';
import type { QueueCursor } from '../queue/queueRepository';
import type { QueueOrders } from '../queue/queueStorage';
import type { AlbumOrder } from '../sound/albumOrder';
import type { PlaybackItem } from '../sources/PlaybackItem';
import type { PlaybackSource } from '../sources/playbackSource';
import type { Environment, MachineState } from './MachineState';

export interface ListRequest {
  list: PlayableList;
  startIndex: number;
  trigger: 'tap' | 'listStart';
  /** From 0 to 1. Null plays the list in order. */
  shuffleSeed: number | null;
}

type UserCommand =
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'skip'; direction: Direction }
  | { type: 'jump'; direction: Direction }
  | { type: 'seek'; positionMs: number }
  | { type: 'playEntry'; entryId: number }
  | { type: 'setRepeat'; repeat: RepeatMode }
  | { type: 'playList'; request: ListRequest; startItem: ItemReference | null }
  | { type: 'restoreQueue' }
  | { type: 'clearQueue' }
  | { type: 'addItems'; items: readonly ItemReference[]; isPlayNext: boolean }
  | { type: 'setShuffle'; shuffleSeed: number | null }
  | { type: 'moveEntry'; entry: QueueEntry; toIndex: number }
  | { type: 'removeEntry'; entryId: number; removalId: number }
  | { type: 'clearOtherEntries'; removalId: number }
  | { type: 'undoRemoval'; removalId: number }
  | { type: 'startSleepTimer'; durationMs: number }
  | { type: 'sleepAtEndOfTrack' }
  | { type: 'sleepAtEndOfChapter' }
  | { type: 'cancelSleepTimer' };

/** The result of a job that was replaced is never sent. */
type JobResult =
  | { type: 'startItemRead'; item: ItemReference | null }
  | { type: 'cursorRead'; cursor: QueueCursor | null }
  | { type: 'queueRead'; orders: QueueOrders; lastEntryId: number }
  | { type: 'queueReadFailed'; error: unknown }
  | { type: 'currentItemRead'; item: PlaybackItem | null }
  | { type: 'followingItemRead'; item: PlaybackItem | null }
  | { type: 'albumOrderRead'; albumOrder: AlbumOrder }
  | { type: 'sourceOpened'; source: PlaybackSource }
  | { type: 'nextSourceOpened'; source: PlaybackSource }
  | { type: 'loadStepFailed'; errorCode: ErrorCode }
  /** `errorCode` is null when no cause was recorded. */
  | { type: 'sourceFailed'; errorCode: ErrorCode | null }
  | { type: 'fallbackFound'; entryId: number | null }
  | { type: 'localEntryFound'; entryId: number }
  | { type: 'retryDue' }
  | { type: 'postponedServerReturned' }
  | { type: 'deadlineReached' };

type ExternalEvent =
  | { type: 'launched'; settings: Environment['settings'] }
  | { type: 'playerItemEvent'; event: PlayerItemEvent }
  | { type: 'playerSystemEvent'; event: PlayerSystemEvent }
  /** The player refused to load or play, which says nothing about the item. */
  | { type: 'playerRejected'; loadId: number; errorCode: ErrorCode }
  | { type: 'enteredForeground' }
  | { type: 'proxyRestarted'; loadId: number }
  | { type: 'settingsChanged'; settings: Environment['settings'] }
  | { type: 'availabilityChanged'; availability: Environment['availability'] }
  | { type: 'serversChanged'; servers: Environment['servers'] }
  | { type: 'itemsChanged' }
  | { type: 'itemsDeleted'; itemIds: ReadonlySet<string> }
  | { type: 'tracksMerged'; droppedId: string; keptId: string };

export type PlaybackEvent = UserCommand | JobResult | ExternalEvent;

export type EventOf<Type extends PlaybackEvent['type']> = Extract<PlaybackEvent, { type: Type }>;

export type EventHandlers = {
  [Type in PlaybackEvent['type']]: (state: MachineState, event: EventOf<Type>) => MachineState;
};
