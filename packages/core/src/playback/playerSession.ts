import { createNanoEvents, type Emitter } from 'nanoevents';
import { runInBackground } from '../context';
import type { PlayerItem, PlayerItemEvent } from '../platform';
import type { PlaybackContext } from './PlaybackContext';
import { isPlayRequested, type PlaybackProgress } from './PlaybackState';
import { closeSource, type PlaybackSource } from './sources/playbackSource';
import { buildPlayerMetadata } from './sources/playerMetadata';

/** iOS reports no stall, so buffering for this long without progress counts as one. */
const STALL_TIMEOUT_MS = 12_000;
/** A larger step between two progress events is a seek. */
const MAX_PROGRESS_STEP_MS = 2000;

interface SessionEvents {
  listened: (durationMs: number) => void;
  /** `source` played to its end. If the player continued, `nextSource` is now current. */
  ended: (source: PlaybackSource, nextSource: PlaybackSource | null) => void;
  failed: (source: PlaybackSource, errorCode: 'playback_failed' | 'playback_stalled') => void;
  /** The player refused to load or play, which says nothing about the item. */
  commandRejected: (error: unknown) => void;
}

/** Tracks which sources the OS player holds, closes the others, and discards their late events. */
export interface PlayerSession {
  events: Emitter<SessionEvents>;
  getCurrentSource: () => PlaybackSource | null;
  getNextSource: () => PlaybackSource | null;
  /** True from a `load` until `stop`, while the lock screen shows the player. */
  isStarted: () => boolean;
  load: (source: PlaybackSource, positionMs: number) => void;
  setNextSource: (source: PlaybackSource | null) => void;
  play: () => void;
  pause: () => void;
  /** Pauses and closes both sources, but keeps the lock-screen controls. */
  unload: () => void;
  stop: () => void;
}

type LoadedSource = PlaybackSource & PlayerItem;

export function createPlayerSession(context: PlaybackContext): PlayerSession {
  const { store, progressStore } = context;
  const { audioPlayer, fileStorage } = context.services;
  const events = createNanoEvents<SessionEvents>();
  let currentSource: LoadedSource | null = null;
  let nextSource: LoadedSource | null = null;
  let lastLoadId = 0;
  let isStarted = false;
  let isBuffering = false;
  let stallTimerId: ReturnType<typeof setTimeout> | undefined;

  function assignLoadId(source: PlaybackSource): LoadedSource {
    const metadata = buildPlayerMetadata(fileStorage, source.item, null);
    return { ...source, metadata, loadId: ++lastLoadId };
  }

  function replaceSources(newSource: LoadedSource | null): void {
    clearTimeout(stallTimerId);
    closeSource(context, currentSource);
    if (nextSource !== newSource) closeSource(context, nextSource);
    currentSource = newSource;
    nextSource = null;
  }

  function reportRejection(source: LoadedSource, command: Promise<void>): void {
    command.catch((error: unknown) => {
      if (source === currentSource) events.emit('commandRejected', error);
    });
  }

  /** Updates the status, and restarts the stall timeout. */
  function setBuffering(source: LoadedSource, newIsBuffering: boolean): void {
    isBuffering = newIsBuffering;
    clearTimeout(stallTimerId);
    const { status } = store.getState();
    if (!isPlayRequested({ status })) return;
    if (isBuffering) {
      stallTimerId = setTimeout(
        () => events.emit('failed', source, 'playback_stalled'),
        STALL_TIMEOUT_MS,
      );
      if (status === 'playing') store.setState({ status: 'buffering' });
    } else if (status !== 'playing') {
      store.setState({ status: 'playing' });
    }
  }

  function handleProgress(
    source: LoadedSource,
    { positionMs, bufferedMs, durationMs }: PlaybackProgress,
  ): void {
    const previous = progressStore.getState();
    const hasDuration = source.item.itemType === 'track' && durationMs > 0;
    progressStore.setState({
      positionMs,
      bufferedMs,
      durationMs: hasDuration ? durationMs : previous.durationMs,
    });
    const stepMs = positionMs - previous.positionMs;
    if (stepMs > 0 && stepMs <= MAX_PROGRESS_STEP_MS) {
      setBuffering(source, false);
      events.emit('listened', stepMs);
    }
  }

  function handleAdvance(endedSource: LoadedSource, activeLoadId: number): void {
    // Another id means that the player reached a preloaded item just before it was replaced.
    if (nextSource?.loadId === activeLoadId) replaceSources(nextSource);
    else unload();
    events.emit('ended', endedSource, currentSource);
  }

  function handleItemEvent(source: LoadedSource, event: PlayerItemEvent): void {
    if (event.type === 'activated' && event.loadId > source.loadId)
      handleAdvance(source, event.loadId);
    if (event.loadId !== source.loadId) return;
    if (event.type === 'buffering') setBuffering(source, true);
    if (event.type === 'ready') setBuffering(source, false);
    if (event.type === 'progress') handleProgress(source, event);
    if (event.type === 'failed') events.emit('failed', source, 'playback_failed');
    if (event.type === 'ended') {
      unload();
      events.emit('ended', source, null);
    }
  }

  function pause(): void {
    clearTimeout(stallTimerId);
    if (currentSource) runInBackground(context, audioPlayer.pause());
  }

  function unload(): void {
    pause();
    replaceSources(null);
  }

  audioPlayer.subscribe((event) => {
    if (currentSource && 'loadId' in event) handleItemEvent(currentSource, event);
  });

  store.subscribe(({ currentItem, streamTitle }, previous) => {
    const hasChanged = currentItem !== previous.currentItem || streamTitle !== previous.streamTitle;
    if (!hasChanged || !currentItem || !currentSource) return;
    const metadata = buildPlayerMetadata(fileStorage, currentItem, streamTitle);
    runInBackground(context, audioPlayer.updateMetadata(currentSource.loadId, metadata));
  });

  return {
    events,
    pause,
    unload,
    getCurrentSource: () => currentSource,
    getNextSource: () => nextSource,
    isStarted: () => isStarted,
    load(source, positionMs) {
      const loadedSource = assignLoadId(source);
      replaceSources(loadedSource);
      isStarted = true;
      isBuffering = true;
      reportRejection(loadedSource, audioPlayer.load(loadedSource, positionMs));
    },
    setNextSource(source) {
      if (source === nextSource) return;
      closeSource(context, nextSource);
      nextSource = source && assignLoadId(source);
      runInBackground(context, audioPlayer.setNextItem(nextSource));
    },
    play() {
      if (!currentSource) return;
      reportRejection(currentSource, audioPlayer.play());
      setBuffering(currentSource, isBuffering);
    },
    stop() {
      replaceSources(null);
      if (isStarted) runInBackground(context, audioPlayer.stop());
      isStarted = false;
    },
  };
}
