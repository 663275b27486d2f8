import type { ItemReference } from '../context';
import type { ErrorCode } from '../errors';
import type { LibraryItem } from '../items';

export interface QueueEntry extends ItemReference {
  /** Unique within the queue, where an item can appear twice. */
  entryId: number;
}

export type PlaybackStatus = 'paused' | 'buffering' | 'playing' | 'reconnecting' | 'failed';

export interface PlaybackState {
  /** Null when the queue is empty. Kept up to date, for example when it becomes a favorite. */
  currentItem: LibraryItem | null;
  status: PlaybackStatus;
  /** Set while `status` is 'failed'. */
  errorCode: ErrorCode | null;
  /** What the station says that it is playing. */
  streamTitle: string | null;
}

export interface QueueState {
  /** In playing order, which is the shuffled order while shuffle is on. */
  entries: readonly QueueEntry[];
  currentIndex: number;
  /** The name of the list that the queue was made from. */
  contextTitle: string;
}

/** Has its own store, so that a progress update renders only the components that show it. */
export interface PlaybackProgress {
  positionMs: number;
  bufferedMs: number;
  durationMs: number;
}

/** True while the user expects audio, whether or not it is audible yet. */
export function isPlayRequested({ status }: Pick<PlaybackState, 'status'>): boolean {
  return status !== 'paused' && status !== 'failed';
}
