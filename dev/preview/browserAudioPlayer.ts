import type { AudioPlayer, PlayerEvent, PlayerItem, PlayerMetadata } from '@linnet/core/platform';
import Hls from 'hls.js';
import { createNanoEvents } from 'nanoevents';
import { splitClipUrl, watchClipEnd, WHOLE_MEDIA } from './audioClip';
import { attachEqualizer } from './browserEqualizer';

import { watchStreamTitles } from './browserStreamTitles';
import { getBrowserUrl } from './deviceClient';

const MS_PER_SECOND = 1000;

interface BrowserAudioPlayer extends AudioPlayer {
  /** Sends what only a phone produces, such as `{ type: 'remotePause' }`. */
  sendEvent: (event: PlayerEvent) => void;
  /** Returns what a phone's lock screen would show. */
  getMetadata: () => PlayerMetadata | null;
}

function convertToMs(seconds: number): number {
  return Number.isFinite(seconds) ? Math.round(seconds * MS_PER_SECOND) : 0;
}

function runCommand(command: () => unknown): Promise<void> {
  command();
  return Promise.resolve();
}

export function createBrowserAudioPlayer(): BrowserAudioPlayer {
  const audio = document.body.appendChild(new Audio());
  const events = createNanoEvents<{ event: (event: PlayerEvent) => void }>();
  const sendEvent = (event: PlayerEvent): void => events.emit('event', event);
  let currentItem: PlayerItem | null = null;
  let nextItem: PlayerItem | null = null;
  let silenceMetadata: PlayerMetadata | null = null;
  let clip = WHOLE_MEDIA;
  let closeStream: (() => void) | null = null;

  function sendItemEvent(type: 'buffering' | 'ready' | 'activated' | 'ended' | 'failed'): void {
    if (currentItem) sendEvent({ type, loadId: currentItem.loadId });
  }

  function openHlsStream({ url }: PlayerItem): () => void {
    const hls = new Hls();
    hls.on(Hls.Events.ERROR, (_name, { fatal }) => {
      if (fatal) sendItemEvent('failed');
    });
    hls.loadSource(url);
    hls.attachMedia(audio);
    return () => hls.destroy();
  }

  function closeItem(): void {
    closeStream?.();
    closeStream = currentItem = nextItem = silenceMetadata = null;
    clip = WHOLE_MEDIA;
    audio.removeAttribute('src');
    audio.load();
  }

  function seekTo(positionMs: number): void {
    audio.currentTime = clip.startSeconds + positionMs / MS_PER_SECOND;
  }

  function openItem(item: PlayerItem, positionMs: number): void {
    closeItem();
    currentItem = item;
    if (item.isHls) {
      closeStream = openHlsStream(item);
      return;
    }
    const source = splitClipUrl(item.url);
    clip = source.clip;
    closeStream = attachEqualizer(audio, source.url);
    audio.src = getBrowserUrl(source.url);
    seekTo(positionMs);
    if (item.metadata.durationMs === null) {
      closeStream = watchStreamTitles(item.url, (title) =>
        sendEvent({ type: 'streamTitle', title }),
      );
    }
  }

  function playAudio(): void {
    if (!currentItem) return;
    audio.play().catch((error: unknown) => {
      // The other rejections follow a later command or an `error` event.
      const isAutoplayBlocked = error instanceof DOMException && error.name === 'NotAllowedError';
      if (isAutoplayBlocked) sendEvent({ type: 'pausedBySystem' });
    });
  }

  function finishItem(): void {
    const item = nextItem;
    if (item) {
      openItem(item, 0);
      playAudio();
    }
    sendItemEvent(item ? 'activated' : 'ended');
  }

  function getClipTimeMs(mediaSeconds: number): number {
    return Math.max(0, convertToMs(Math.min(mediaSeconds, clip.endSeconds) - clip.startSeconds));
  }

  audio.addEventListener('waiting', () => sendItemEvent('buffering'));
  audio.addEventListener('canplay', () => sendItemEvent('ready'));
  audio.addEventListener('playing', () => sendItemEvent('ready'));
  audio.addEventListener('error', () => sendItemEvent('failed'));
  audio.addEventListener('ended', finishItem);
  watchClipEnd(audio, () => clip, finishItem);
  audio.addEventListener('timeupdate', () => {
    const { buffered, currentTime, duration } = audio;
    if (!currentItem || buffered.length === 0) return;
    sendEvent({
      type: 'progress',
      loadId: currentItem.loadId,
      positionMs: getClipTimeMs(currentTime),
      bufferedMs: getClipTimeMs(buffered.end(buffered.length - 1)),
      durationMs: getClipTimeMs(duration),
    });
  });

  return {
    sendEvent,
    getMetadata: () => currentItem?.metadata ?? silenceMetadata,
    load: (item, positionMs) => runCommand(() => openItem(item, positionMs)),
    loadSilence: (metadata) =>
      runCommand(() => {
        closeItem();
        silenceMetadata = metadata;
      }),
    setNextItem: (item) => runCommand(() => (nextItem = item)),
    play: () => runCommand(playAudio),
    pause: () => runCommand(() => audio.pause()),
    stop: () => runCommand(closeItem),
    seekTo: (positionMs) => runCommand(() => seekTo(positionMs)),
    setVolume: (volume) => runCommand(() => (audio.volume = volume)),
    // Loading an item resets `playbackRate` to the default rate.
    setSpeed: (speed) => runCommand(() => (audio.playbackRate = audio.defaultPlaybackRate = speed)),
    setJumpButtons: () => Promise.resolve(),
    updateMetadata: (loadId, metadata) =>
      runCommand(() => {
        if (currentItem?.loadId === loadId) currentItem = { ...currentItem, metadata };
      }),
    subscribe: (listener) => events.on('event', listener),
  };
}
