import type { ErrorCode } from '../../errors';
import type { Availability } from '../../items';
import type { Settings, SoundSettings, SpeedSettings } from '../../settings';
import type { WebDavServer } from '../../sources';
import type { PlaybackProgress, PlaybackStatus, QueueState } from '../PlaybackState';
import { EMPTY_QUEUE, type Direction } from '../queue/queueNavigation';
import type { AlbumOrder } from '../sound/albumOrder';
import type { LocationFailures } from '../sources/audioLocations';
import type { PlaybackItem } from '../sources/PlaybackItem';
import type { PlaybackSource, SourceRequest } from '../sources/playbackSource';
import type { PlaybackEffect } from './PlaybackEffect';
import type { PlaybackEvent } from './PlaybackEvent';
import type { LoadJob, QueueJob } from './PlaybackJob';

/** A source that the OS player holds. */
export type LoadedSource = PlaybackSource & { loadId: number };

/** Copies of the stores that other services own. */
export interface Environment {
  settings: SoundSettings &
    SpeedSettings &
    Pick<Settings, 'repeat' | 'shuffle' | 'sleepEndsAt' | 'sleepEndOfTrack'>;
  availability: Availability;
  servers: readonly Pick<WebDavServer, 'id' | 'name' | 'baseUrl'>[];
}

/** What the current entry needs before it can play. */
type LoadStep =
  | LoadJob
  | { type: 'readItem' }
  | { type: 'findFallback'; errorCode: ErrorCode; awaitedServerId: string | null }
  /** The track ended before the rest of the queue was read. */
  | { type: 'awaitQueue' };

/** How the current entry was reached, and what has failed since. */
export interface Recovery {
  trigger: 'tap' | 'listStart' | 'advance';
  /** Where to continue if the entry cannot play. */
  direction: Direction;
  /** The items that were skipped on the way to the current entry. */
  skippedItemIds: readonly string[];
  locationFailures: LocationFailures;
  /** The number of waits for the entry's server or station. */
  attemptCount: number;
  /** True after a reload for a failure without a known cause. */
  hasReloaded: boolean;
  hasEqualizerFailed: boolean;
}

interface Wait {
  serverId: string;
  /** From this time on, a later entry that is on the phone plays first. */
  postponeAtMs: number;
  pauseAtMs: number;
}

/** A waiting entry that entries on the phone were moved in front of. */
interface Postponement {
  entryId: number;
  positionMs: number;
  /** Null once the server has returned. */
  awaitedServerId: string | null;
}

/** What Undo needs. */
interface Removal {
  removalId: number;
  previousQueue: QueueState;
  keptEntries: QueueState['entries'];
  /** Set when the current entry was removed. */
  resumption: { positionMs: number; shouldPlay: boolean } | null;
}

export interface MachineState extends Environment {
  /** The time of the latest event. */
  timeMs: number;
  /** The effects of the present event that do not follow from a difference between two states. */
  effects: readonly PlaybackEffect[];

  queue: QueueState;
  /** While this is set, `queue` may hold only the entries around the current one. */
  queueJob: QueueJob | null;
  /** The events that need the whole queue, kept until `queueJob` has finished. */
  deferredEvents: readonly PlaybackEvent[];
  lastEntryId: number;
  lastRemoval: Removal | null;
  /** The servers that have been unavailable since the list started. Their tracks are skipped. */
  skippedServerIds: readonly string[];
  /** Covers the current and the following entry, once it has been read. */
  albumOrder: AlbumOrder;

  status: PlaybackStatus;
  errorCode: ErrorCode | null;
  /** Remains the previous entry's item until the current one has been read. */
  currentItem: PlaybackItem | null;
  followingItem: PlaybackItem | null;
  /** Increasing it reads both items again. */
  itemRevision: number;
  streamTitle: string | null;
  progress: PlaybackProgress;
  /** The time of the player's latest progress event. */
  progressTimeMs: number;
  /** The listened time of this play. A pause, a seek or a reload continues the play. */
  listenedMs: number;
  isPrefetching: boolean;
  /** True from the start of a play without a position until its item has been read. */
  needsResumePosition: boolean;
  /** Set for "End of chapter", which ends `settings.sleepEndOfTrack` early at this position. */
  sleepChapterEndMs: number | null;

  loadStep: LoadStep | null;
  recovery: Recovery;
  wait: Wait | null;
  postponement: Postponement | null;

  source: LoadedSource | null;
  /** What `nextSource` is, or will be, opened from. */
  preloadRequest: SourceRequest | null;
  nextSource: LoadedSource | null;
  lastLoadId: number;
  listenedSinceLoadMs: number;
  isBuffering: boolean;
  isStreamStarved: boolean;
  /** True while the lock screen shows the player. */
  isPlayerStarted: boolean;
  /** Set while the system, and not the user, is why playback is paused. */
  systemPause: { timeMs: number; isInterruption: boolean } | null;
}

export const NO_FAILURES = { locationFailures: {}, attemptCount: 0, hasReloaded: false };

export const INITIAL_RECOVERY: Recovery = {
  ...NO_FAILURES,
  trigger: 'tap',
  direction: 'forward',
  skippedItemIds: [],
  hasEqualizerFailed: false,
};

/** Requires no job, so a stored sleep timer starts with the 'launched' event. */
export function createInitialState(environment: Environment): MachineState {
  return {
    ...environment,
    settings: { ...environment.settings, sleepEndsAt: null },
    timeMs: 0,
    effects: [],
    queue: EMPTY_QUEUE,
    queueJob: null,
    deferredEvents: [],
    lastEntryId: 0,
    lastRemoval: null,
    skippedServerIds: [],
    albumOrder: new Map(),
    status: 'paused',
    errorCode: null,
    currentItem: null,
    followingItem: null,
    itemRevision: 0,
    streamTitle: null,
    progress: { positionMs: 0, bufferedMs: 0, durationMs: 0 },
    progressTimeMs: 0,
    listenedMs: 0,
    isPrefetching: false,
    needsResumePosition: false,
    sleepChapterEndMs: null,
    loadStep: null,
    recovery: INITIAL_RECOVERY,
    wait: null,
    postponement: null,
    source: null,
    preloadRequest: null,
    nextSource: null,
    lastLoadId: 0,
    listenedSinceLoadMs: 0,
    isBuffering: false,
    isStreamStarved: false,
    isPlayerStarted: false,
    systemPause: null,
  };
}
