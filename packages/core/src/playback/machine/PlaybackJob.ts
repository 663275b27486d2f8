import type { RepeatMode } from '../../settings';
import type { QueueEntry, QueueState } from '../PlaybackState';
import type { Direction } from '../queue/queueNavigation';
import type { QueueCursor } from '../queue/queueRepository';
import type { PlaybackSource, SourceRequest } from '../sources/playbackSource';
import type { ListRequest } from './PlaybackEvent';

export type QueueJob =
  | { type: 'readStartItem'; request: ListRequest }
  | { type: 'readList'; request: ListRequest; startEntry: QueueEntry }
  | { type: 'readCursor' }
  | { type: 'readSavedQueue'; cursor: QueueCursor };

export type LoadJob =
  | { type: 'openSource'; request: SourceRequest }
  | { type: 'diagnoseFailure'; source: PlaybackSource }
  | { type: 'awaitServer'; serverId: string; delayMs: number }
  | { type: 'awaitStation'; attemptCount: number };

/** Asynchronous work that ends in one event. A job starts again when any of its fields changes. */
export type PlaybackJob =
  | QueueJob
  | LoadJob
  | { type: 'readCurrentItem'; entry: QueueEntry; itemRevision: number }
  | { type: 'readFollowingItem'; entry: QueueEntry; itemRevision: number }
  | { type: 'readAlbumOrder'; queue: QueueState; followingIndex: number }
  | { type: 'openNextSource'; request: SourceRequest }
  | {
      type: 'findFallback';
      queue: QueueState;
      direction: Direction;
      repeat: RepeatMode;
      skippedItemIds: readonly string[];
    }
  | { type: 'findLocalEntry'; queue: QueueState; itemRevision: number }
  | { type: 'awaitPostponedServer'; serverId: string }
  | { type: 'detectStall'; source: PlaybackSource; bufferedMs: number }
  | { type: 'holdStream'; serverId: string; isStarved: boolean }
  | { type: 'awaitDeadline'; timeMs: number }
  | { type: 'deferSuspension' };

/** Each slot runs one job at a time. */
export type JobSlot =
  | 'currentItem'
  | 'load'
  | 'queue'
  | 'albumOrder'
  | 'followingItem'
  | 'preload'
  | 'stream'
  | 'stall'
  | 'localEntry'
  | 'postponement'
  | 'deadline'
  | 'suspension';
