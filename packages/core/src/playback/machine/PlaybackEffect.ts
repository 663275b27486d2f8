import type { ItemReference } from '../../context';
import type { JumpIntervalsMs } from '../../platform';
import type { QueueState } from '../PlaybackState';
import type { PlaybackSource } from '../sources/playbackSource';
import type { LockScreenContent } from '../sources/playerMetadata';
import type { Environment, LoadedSource } from './MachineState';
import type { JobSlot, PlaybackJob } from './PlaybackJob';

export type PlayerCommand =
  | { type: 'load'; source: LoadedSource; positionMs: number }
  | { type: 'loadSilence'; content: LockScreenContent }
  | { type: 'setNextSource'; source: LoadedSource | null }
  | { type: 'updateMetadata'; loadId: number; content: LockScreenContent }
  /** `loadId` is null while the player holds silence. */
  | { type: 'play'; loadId: number | null }
  | { type: 'pause' }
  | { type: 'stop' }
  | { type: 'seek'; positionMs: number }
  | { type: 'setSpeed'; speed: number }
  | { type: 'setJumpButtons'; intervalsMs: JumpIntervalsMs | null }
  | { type: 'setVolume'; volume: number };

export type PlaybackEffect =
  | { type: 'commandPlayer'; command: PlayerCommand }
  /** Aborts the job in `slot`, and starts `job` unless it is null. */
  | { type: 'replaceJob'; slot: JobSlot; job: PlaybackJob | null }
  | { type: 'closeSource'; source: PlaybackSource }
  | { type: 'checkProxy'; loadId: number }
  | { type: 'prefetchTracks'; trackIds: string[] }
  | { type: 'discardCachedCopy'; trackId: string }
  | { type: 'saveQueue'; queue: QueueState; positionMs: number }
  | { type: 'saveResumePosition'; trackId: string; positionMs: number | null }
  | { type: 'saveSettings'; changes: Partial<Environment['settings']> }
  | { type: 'recordPlay'; item: ItemReference }
  | { type: 'reportError'; error: unknown };
