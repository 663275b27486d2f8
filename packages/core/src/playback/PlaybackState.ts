import type { ItemReference } from '../context';
import type { ErrorCode } from '../errors';
import type { LibraryItem } from '../items';
import type { Recording } from '../library';

export interface QueueEntry extends ItemReference {
  /** Unique within the queue, where an item can appear twice. */
  entryId: number;
  /** The id of the row that the entry was made from, in a list that can hold an item twice. */
  listEntryId?: number;
  /** Set by Play next. Turning shuffle on leaves such an entry after the current one. */
  isPlayNext?: boolean;
}

/** A track is 'waiting' for its server, whereas a station is 'reconnecting'. */
export type PlaybackStatus =
  'paused' | 'buffering' | 'playing' | 'waiting' | 'reconnecting' | 'failed';

export interface PlaybackState {
  /** Null when the queue is empty. Kept up to date, for example when it becomes a favorite. */
  currentItem: LibraryItem | null;
  recording: Recording;
  /** The current item's factor of the normal speed. */
  speed: number;
  /** True while the sleep timer is set to "End of chapter". */
  sleepsAtChapterEnd: boolean;
  status: PlaybackStatus;
  /** Set while `status` is 'failed'. */
  errorCode: ErrorCode | null;
  /** Set while `status` is 'waiting': "Waiting for network", or for the server's name. */
  waitLabel: string | null;
  /** What the station says that it is playing. */
  streamTitle: string | null;
  /** True when the loaded track plays without the equalizer although that is on. */
  isEqualizerBypassed: boolean;
}

export interface QueueState {
  /** In playing order, which is the shuffled order while shuffle is on. */
  entries: readonly QueueEntry[];
  /** The same entries in the order that turning shuffle off restores. Null while it is off. */
  originalEntries: readonly QueueEntry[] | null;
  currentIndex: number;
  /** The name of the list that the queue was made from. */
  contextTitle: string;
  /** True from the end of the last entry, which makes the first one current, until playback. */
  hasEnded: boolean;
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

export function isQueueShuffled({ originalEntries }: QueueState): boolean {
  return originalEntries !== null;
}
