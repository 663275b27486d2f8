import type { AudioPlayer, PlayerEvent, PlayerItem } from '@linnet/core/platform';
import { createNanoEvents } from 'nanoevents';
import { createItemBuffer, type ItemBuffer } from './itemBuffer';

// The defaults of react-native-track-player on Android.
const MAX_BUFFER_MS = 50_000;
const START_BUFFER_MS = 2500;
const PROGRESS_INTERVAL_MS = 250;
const TICK_INTERVAL_MS = 10;

export interface HeadlessPlayer extends AudioPlayer {
  close: () => void;
}

interface HeadlessPlayerOptions {
  /** Called for each stretch of `item` that a listener would have heard. */
  onAudio: (item: PlayerItem, startMs: number, endMs: number) => void;
  /** 1 is real time. */
  speed?: number;
}

/** Buffers, stalls and fails as a phone's player does, but decodes nothing. It plays no station. */
export function createHeadlessPlayer({
  onAudio,
  speed = 1,
}: HeadlessPlayerOptions): HeadlessPlayer {
  const events = createNanoEvents<{ event: (event: PlayerEvent) => void }>();
  let current: ItemBuffer | null = null;
  let next: ItemBuffer | null = null;
  let state: 'buffering' | 'ready' | 'ended' | 'failed' = 'ended';
  let isPlaying = false;
  let playbackSpeed = 1;
  let positionMs = 0;
  let reportedPositionMs = 0;
  let lastUpdateMs = performance.now();

  function sendEvent(event: PlayerEvent): void {
    queueMicrotask(() => events.emit('event', event));
  }

  function setState({ item }: ItemBuffer, newState: typeof state): void {
    state = newState;
    sendEvent({ type: newState, loadId: item.loadId });
  }

  function hasBufferSpace(): boolean {
    return (current?.bufferedMs ?? 0) - positionMs + (next?.bufferedMs ?? 0) < MAX_BUFFER_MS;
  }

  function playAudio(buffer: ItemBuffer, elapsedMs: number): void {
    const { item, bufferedMs, durationMs } = buffer;
    const playedMs = Math.min(elapsedMs, bufferedMs - positionMs);
    if (playedMs > 0) onAudio(item, positionMs, positionMs + playedMs);
    positionMs = Math.min(positionMs + elapsedMs, bufferedMs);
    if (Math.abs(positionMs - reportedPositionMs) >= PROGRESS_INTERVAL_MS) {
      reportedPositionMs = positionMs;
      sendEvent({ type: 'progress', loadId: item.loadId, positionMs, bufferedMs, durationMs });
    }
    if (positionMs < bufferedMs) return;
    if (buffer.state !== 'complete' || !next) {
      setState(buffer, buffer.state === 'complete' ? 'ended' : 'buffering');
      return;
    }
    [current, next, positionMs] = [next, null, 0];
    sendEvent({ type: 'activated', loadId: current.item.loadId });
    playAudio(current, elapsedMs - playedMs);
  }

  function updatePlayback(): void {
    const nowMs = performance.now();
    const elapsedMs = (nowMs - lastUpdateMs) * speed * playbackSpeed;
    lastUpdateMs = nowMs;
    if (!current) return;
    if (current.state === 'complete' && next?.state === 'idle')
      next.startReading(0, hasBufferSpace);
    if (state === 'ready' && isPlaying) {
      playAudio(current, elapsedMs);
    } else if (state === 'buffering') {
      const canStart = current.bufferedMs - positionMs >= START_BUFFER_MS;
      if (canStart || current.state === 'complete') setState(current, 'ready');
      else if (current.state === 'failed') setState(current, 'failed');
    }
  }

  function readFrom(newPositionMs: number): void {
    positionMs = newPositionMs;
    if (!current) return;
    setState(current, 'buffering');
    current.startReading(positionMs, hasBufferSpace);
  }

  function setNextItem(item: PlayerItem | null): void {
    next?.close();
    next = item && createItemBuffer(item, updatePlayback);
  }

  function replaceItems(item: PlayerItem | null, startMs = 0): void {
    current?.close();
    current = item && createItemBuffer(item, updatePlayback);
    isPlaying = false;
    setNextItem(null);
    readFrom(startMs);
  }

  function seekTo(newPositionMs: number): void {
    if (newPositionMs >= positionMs && newPositionMs < (current?.bufferedMs ?? 0)) {
      positionMs = newPositionMs;
      return;
    }
    setNextItem(next?.item ?? null);
    readFrom(newPositionMs);
  }

  function runCommand(command: () => unknown): Promise<void> {
    updatePlayback();
    command();
    return Promise.resolve();
  }

  const timer = setInterval(updatePlayback, TICK_INTERVAL_MS);
  return {
    load: (item, startMs) => runCommand(() => replaceItems(item, startMs)),
    loadSilence: () => runCommand(() => replaceItems(null)),
    stop: () => runCommand(() => replaceItems(null)),
    setNextItem: (item) => runCommand(() => setNextItem(item)),
    play: () => runCommand(() => (isPlaying = true)),
    pause: () => runCommand(() => (isPlaying = false)),
    seekTo: (newPositionMs) => runCommand(() => seekTo(newPositionMs)),
    setVolume: () => Promise.resolve(),
    setSpeed: (newSpeed) => runCommand(() => (playbackSpeed = newSpeed)),
    setJumpButtons: () => Promise.resolve(),
    updateMetadata: () => Promise.resolve(),
    subscribe: (listener) => events.on('event', listener),
    close() {
      clearInterval(timer);
      replaceItems(null);
    },
  };
}
