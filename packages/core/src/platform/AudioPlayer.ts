/** What the lock screen shows. */
export interface PlayerMetadata {
  title: string;
  artist: string;
  album: string;
  artworkUri: string | null;
  /** Null for a live stream. */
  durationMs: number | null;
}

export interface PlayerItem {
  /** Increases with each item given to the player, so that a late event can be recognized. */
  loadId: number;
  /** Needs no credentials, because the OS player would send them to every origin that it meets. */
  url: string;
  isHls: boolean;
  metadata: PlayerMetadata;
}

/** How far the lock screen's jump buttons say that they move. */
export type JumpIntervalsMs = Record<'backward' | 'forward', number>;

/** Can arrive after the item `loadId` was replaced. */
export type PlayerItemEvent = { loadId: number } & (
  | { type: 'buffering' }
  | { type: 'ready' }
  /** `durationMs` is 0 while it is unknown. */
  | { type: 'progress'; positionMs: number; bufferedMs: number; durationMs: number }
  /** The item became current, through `load` or because the item before it ended. */
  | { type: 'activated' }
  /** The item ended, and no next item was set. */
  | { type: 'ended' }
  | { type: 'failed' }
);

export type PlayerSystemEvent =
  | { type: 'remotePlay' | 'remotePause' | 'remoteNext' | 'remotePrevious' }
  | { type: 'remoteJumpBackward' | 'remoteJumpForward' }
  | { type: 'remoteSeek'; positionMs: number }
  | { type: 'streamTitle'; title: string | null }
  /** Headphones were disconnected, or another app took over the audio output. */
  | { type: 'pausedBySystem' }
  /** Sent only on iOS. Android suspends and resumes the player itself. */
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; canResume: boolean };

export type PlayerEvent = PlayerItemEvent | PlayerSystemEvent;

/**
 * The OS player, which holds the current item and at most the next one. Commands take effect in
 * call order, so a caller need not await one before it sends another.
 */
export interface AudioPlayer {
  /** Replaces both items, and leaves the player paused at `positionMs`. */
  load: (item: PlayerItem, positionMs: number) => Promise<void>;
  /**
   * Replaces both items with endless silence, paused, which sends no item events. It keeps the
   * lock-screen controls, and while it plays the OS does not suspend the app.
   */
  loadSilence: (metadata: PlayerMetadata) => Promise<void>;
  /** The player continues with `item` when the current item ends. */
  setNextItem: (item: PlayerItem | null) => Promise<void>;
  play: () => Promise<void>;
  pause: () => Promise<void>;
  /** Discards both items and removes the lock-screen controls. */
  stop: () => Promise<void>;
  seekTo: (positionMs: number) => Promise<void>;
  /** `volume` is from 0 to 1, and persists across items. */
  setVolume: (volume: number) => Promise<void>;
  /** `speed` is a factor of the normal speed. It keeps the pitch, and persists across items. */
  setSpeed: (speed: number) => Promise<void>;
  /** Shows jump buttons on the lock screen, or removes them when `intervalsMs` is null. */
  setJumpButtons: (intervalsMs: JumpIntervalsMs | null) => Promise<void>;
  updateMetadata: (loadId: number, metadata: PlayerMetadata) => Promise<void>;
  subscribe: (listener: (event: PlayerEvent) => void) => () => void;
}
