import type {
  AudioPlayer,
  JumpIntervalsMs,
  PlayerEvent,
  PlayerItem,
  PlayerMetadata,
} from '@linnet/core/platform';
import { createNanoEvents } from 'nanoevents';

const PROGRESS_INTERVAL_MS = 1000;
const NOTHING_LOADED = {
  currentItem: null,
  nextItem: null,
  silenceMetadata: null,
  isPlaying: false,
};

interface FakePlayerState {
  currentItem: PlayerItem | null;
  nextItem: PlayerItem | null;
  /** What the lock screen shows while the player holds silence instead of `currentItem`. */
  silenceMetadata: PlayerMetadata | null;
  isPlaying: boolean;
  positionMs: number;
  /** How far the buffered audio reaches past `positionMs`. */
  bufferAheadMs: number;
  volume: number;
  speed: number;
  jumpIntervalsMs: JumpIntervalsMs | null;
  loadCount: number;
  /** The event that follows each `load`. */
  loadOutcome: 'ready' | 'buffering' | 'failed';
}

interface FakeAudioPlayer extends AudioPlayer {
  state: FakePlayerState;
  sendEvent: (event: PlayerEvent) => void;
  /** Sends an event about the current item. */
  sendItemEvent: (type: 'buffering' | 'ready' | 'activated' | 'ended' | 'failed') => void;
  /** Sends the progress events of `durationMs` of the item. */
  advancePosition: (durationMs: number) => void;
  /** Ends the current item, and continues with the next one if it is set. */
  finishItem: () => void;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const events = createNanoEvents<{ event: (event: PlayerEvent) => void }>();
  const state: FakePlayerState = {
    ...NOTHING_LOADED,
    positionMs: 0,
    bufferAheadMs: 50_000,
    volume: 1,
    speed: 1,
    jumpIntervalsMs: null,
    loadCount: 0,
    loadOutcome: 'ready',
  };

  function updateState(changes: Partial<FakePlayerState>): Promise<void> {
    Object.assign(state, changes);
    return Promise.resolve();
  }

  const player: FakeAudioPlayer = {
    state,
    async load(currentItem, positionMs) {
      state.loadCount++;
      await updateState({ ...NOTHING_LOADED, currentItem, positionMs });
      player.sendEvent({ type: 'activated', loadId: currentItem.loadId });
      player.sendEvent({ type: state.loadOutcome, loadId: currentItem.loadId });
    },
    loadSilence: (silenceMetadata) => updateState({ ...NOTHING_LOADED, silenceMetadata }),
    setNextItem: (nextItem) => updateState({ nextItem }),
    play: () => updateState({ isPlaying: true }),
    pause: () => updateState({ isPlaying: false }),
    stop: () => updateState(NOTHING_LOADED),
    seekTo: (positionMs) => updateState({ positionMs }),
    setVolume: (volume) => updateState({ volume }),
    setSpeed: (speed) => updateState({ speed }),
    setJumpButtons: (jumpIntervalsMs) => updateState({ jumpIntervalsMs }),
    updateMetadata: (loadId, metadata) =>
      updateState(
        state.currentItem?.loadId === loadId
          ? { currentItem: { ...state.currentItem, metadata } }
          : {},
      ),
    subscribe: (listener) => events.on('event', listener),
    sendEvent: (event) => events.emit('event', event),
    sendItemEvent(type) {
      if (state.currentItem) player.sendEvent({ type, loadId: state.currentItem.loadId });
    },
    advancePosition(durationMs) {
      const endPositionMs = state.positionMs + durationMs;
      while (state.currentItem && state.isPlaying && state.positionMs < endPositionMs) {
        state.positionMs = Math.min(
          endPositionMs,
          state.positionMs + PROGRESS_INTERVAL_MS * state.speed,
        );
        player.sendEvent({
          type: 'progress',
          loadId: state.currentItem.loadId,
          positionMs: state.positionMs,
          bufferedMs: state.positionMs + state.bufferAheadMs,
          durationMs: state.currentItem.metadata.durationMs ?? 0,
        });
      }
    },
    finishItem() {
      const { nextItem } = state;
      if (nextItem) Object.assign(state, { currentItem: nextItem, nextItem: null, positionMs: 0 });
      player.sendItemEvent(nextItem ? 'activated' : 'ended');
    },
  };
  return player;
}
