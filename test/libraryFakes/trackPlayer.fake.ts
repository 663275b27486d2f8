// Replaces react-native-track-player 4.1.2. Payloads follow its MusicService.kt and
// RNTrackPlayer.swift. The order of events comes from the players beneath them, and is assumed.
import { createNanoEvents } from 'nanoevents';
import type { PlayerOptions, Track, UpdateOptions } from 'react-native-track-player';
import { Event } from 'react-native-track-player/lib/src/constants/Event';
import { State } from 'react-native-track-player/lib/src/constants/State';

export { AppKilledPlaybackBehavior } from 'react-native-track-player/lib/src/constants/AppKilledPlaybackBehavior';
export { TrackType } from 'react-native-track-player/lib/src/constants/TrackType';
export { Event, State };

export const Capability = {
  Play: 'play',
  Pause: 'pause',
  SeekTo: 'seek',
  JumpBackward: 'jumpBackward',
  JumpForward: 'jumpForward',
  SkipToNext: 'next',
  SkipToPrevious: 'previous',
};

export const RepeatMode = { Off: 0, Track: 1 };

const ANDROID_RESET_DELAY_MS = 300;
const IOS_REPEAT_DELAY_MS = 32;
const SILENCE_DURATION_SECONDS = 5;

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

function createNativePlayer(operatingSystem: 'android' | 'ios') {
  const isAndroid = operatingSystem === 'android';
  const pendingEvents: (() => void)[] = [];

  const native = {
    isAndroid,
    events: createNanoEvents(),
    playerOptions: null as PlayerOptions | null,
    options: null as UpdateOptions | null,
    queue: [] as Track[],
    activeIndex: 0,
    position: 0,
    volume: 1,
    rate: 1,
    repeatMode: RepeatMode.Off,
    playWhenReady: false,
    /** False after the active track ended or failed. */
    hasAudio: false,
    /** A seek makes an ended track audible again. */
    hasEnded: false,
    isSuppressed: false,
    isInBackground: false,
    /** While true, iOS keeps a seek for the next track that finishes loading. */
    isLoading: false,
    pendingPosition: 0,
    /** On Android: the URI of the shown cover, 'embedded', or null for none. */
    notificationCover: null as string | null,
    notificationKey: null as string | null,
    /** While true, events reach JavaScript only through `deliverEvents`. */
    areEventsDelayed: false,

    getAudibleTrack: () =>
      native.playWhenReady && native.hasAudio && !native.isSuppressed
        ? native.queue[native.activeIndex]
        : undefined,
    /** The rule of Android 11 and 12. */
    isNextAvailable: () => native.activeIndex + 1 < native.queue.length,
    /** KotlinAudio drops its bitmap on every update, and loads it only for a changed item. */
    updateNotification({ title, artist, album, artwork, duration }: Partial<Track>) {
      const key = JSON.stringify([title, artist, album, artwork, duration]);
      native.notificationCover = key === native.notificationKey ? null : (artwork ?? null);
      native.notificationKey = key;
    },
    /** As patched. iOS's player itself reports a pause only for a track that has a duration. */
    disconnectHeadphones() {
      if (isAndroid || !native.getAudibleTrack()?.isLiveStream) native.setPlayWhenReady(false);
      if (!isAndroid) native.emit(Event.RemotePause);
    },
    /** As patched. */
    pressHeadsetToggle: () =>
      native.emit(native.playWhenReady ? Event.RemotePause : Event.RemotePlay),
    emit(event: Event, payload?: object) {
      pendingEvents.push(() => native.events.emit(event, payload));
      if (!native.areEventsDelayed) queueMicrotask(() => native.deliverEvents());
    },
    deliverEvents(count = Infinity) {
      for (const deliverEvent of pendingEvents.splice(0, count)) deliverEvent();
    },
    setPlayWhenReady(playWhenReady: boolean) {
      if (playWhenReady === native.playWhenReady) return;
      native.playWhenReady = playWhenReady;
      native.emit(Event.PlaybackPlayWhenReadyChanged, { playWhenReady });
      if (native.hasAudio)
        native.emit(Event.PlaybackState, { state: playWhenReady ? State.Playing : State.Paused });
    },
    activateTrack(index: number) {
      const lastIndex = isAndroid ? index - 1 : native.activeIndex;
      native.emit(Event.PlaybackActiveTrackChanged, {
        index,
        track: native.queue[index],
        lastPosition: native.position,
        ...(lastIndex >= 0 && { lastIndex, lastTrack: native.queue[lastIndex] }),
      });
      Object.assign(native, {
        activeIndex: index,
        position: 0,
        hasAudio: true,
        hasEnded: false,
        notificationCover: 'embedded',
        notificationKey: null,
      });
      if (!native.isLoading) native.finishLoading();
      native.emit(Event.PlaybackState, { state: State.Loading });
      native.emit(Event.PlaybackState, { state: State.Ready });
      if (native.playWhenReady) native.emit(Event.PlaybackState, { state: State.Playing });
    },
    finishLoading() {
      Object.assign(native, {
        isLoading: false,
        position: native.pendingPosition,
        pendingPosition: 0,
      });
    },
    /** The duration of the audio itself, which is 0 for a live stream and without a loaded track. */
    getDuration() {
      const track = native.queue[native.activeIndex];
      if (!track || native.isLoading || !native.hasAudio) return 0;
      return track.url.startsWith('file:')
        ? (track.duration ?? SILENCE_DURATION_SECONDS)
        : (track.duration ?? 0);
    },
    playSecond() {
      const track = native.getAudibleTrack();
      if (!track) return;
      const position = ++native.position;
      const duration = track.duration ?? 0;
      native.emit(Event.PlaybackProgressUpdated, {
        position,
        duration,
        buffered: position,
        track: native.activeIndex,
      });
    },
    /** SwiftAudioEx pauses between the repetitions of a track. */
    repeatTrack() {
      native.position = 0;
      if (isAndroid) return;
      native.setPlayWhenReady(false);
      setTimeout(() => native.setPlayWhenReady(true), IOS_REPEAT_DELAY_MS);
    },
    finishTrack() {
      if (!native.getAudibleTrack()) return;
      if (native.repeatMode === RepeatMode.Track) {
        native.repeatTrack();
        return;
      }
      if (native.activeIndex + 1 < native.queue.length) {
        native.activateTrack(native.activeIndex + 1);
        return;
      }
      Object.assign(native, { hasAudio: false, hasEnded: true });
      native.emit(Event.PlaybackState, { state: State.Ended });
      native.emit(Event.PlaybackQueueEnded, {
        track: native.activeIndex,
        position: native.position,
      });
    },
    failTrack() {
      if (!native.hasAudio) return;
      Object.assign(native, { hasAudio: false, isLoading: false });
      const error = isAndroid
        ? { code: 'android-io-bad-http-status', message: 'Source error' }
        : { code: 'ios_playback_failed', message: 'Playback of the track failed' };
      native.emit(Event.PlaybackState, { state: State.Error, error });
      native.emit(Event.PlaybackError, isAndroid ? error : { error: error.message });
    },
    beginCall() {
      if (isAndroid) {
        native.isSuppressed = native.playerOptions?.autoHandleInterruptions === true;
        return;
      }
      native.setPlayWhenReady(false);
      native.emit(Event.RemoteDuck, { paused: true });
    },
    endCall({ canResume }: { canResume: boolean }) {
      if (isAndroid) {
        native.isSuppressed = false;
        if (!canResume) native.setPlayWhenReady(false);
        return;
      }
      if (canResume && native.playerOptions?.autoHandleInterruptions) native.setPlayWhenReady(true);
      native.emit(
        Event.RemoteDuck,
        canResume ? { paused: false } : { paused: true, permanent: true },
      );
    },
  };
  return native;
}

let native = createNativePlayer('android');

/** Replaces the native player with a new one, and returns its controls. */
export function resetNativePlayer(operatingSystem: 'android' | 'ios') {
  native = createNativePlayer(operatingSystem);
  return native;
}

function defineCommand<Args extends unknown[], Result>(command: (...args: Args) => Result) {
  return async (...args: Args) => {
    await Promise.resolve();
    if (!native.playerOptions) throw createNativeError('player_not_initialized');
    return command(...args);
  };
}

function validateArtwork<Metadata extends Partial<Track>>(metadata: Metadata) {
  if ('artwork' in metadata && !metadata.artwork) throw new Error('artwork is null or empty');
  return metadata;
}

export default {
  addEventListener: (event: Event, listener: () => void) => ({
    remove: native.events.on(event, listener),
  }),
  async setupPlayer(options: PlayerOptions) {
    if (native.playerOptions) throw createNativeError('player_already_initialized');
    if (native.isAndroid && native.isInBackground)
      throw createNativeError('android_cannot_setup_player_in_background');
    native.playerOptions = options;
  },
  updateOptions: defineCommand((options: UpdateOptions) => (native.options = options)),
  load: defineCommand((track: Track) => {
    native.queue[native.activeIndex] = validateArtwork(track);
    native.activateTrack(native.activeIndex);
  }),
  add: defineCommand((track: Track) => native.queue.push(validateArtwork(track)) - 1),
  remove: defineCommand((indexes: number[]) => {
    if (indexes.some((index) => !native.queue[index]))
      throw createNativeError('index_out_of_bounds');
    native.queue = native.queue.filter((_, index) => !indexes.includes(index));
    native.activeIndex -= indexes.filter((index) => index < native.activeIndex).length;
  }),
  removeUpcomingTracks: defineCommand(() => native.queue.splice(native.activeIndex + 1)),
  reset: defineCommand(async () => {
    native.hasAudio = false;
    native.emit(Event.PlaybackState, { state: State.Stopped });
    if (native.isAndroid)
      await new Promise((resolve) => setTimeout(resolve, ANDROID_RESET_DELAY_MS));
    Object.assign(native, { queue: [], activeIndex: 0 });
    native.emit(Event.PlaybackActiveTrackChanged, { lastPosition: native.position });
  }),
  play: defineCommand(() => native.setPlayWhenReady(!native.isSuppressed)),
  pause: defineCommand(() => native.setPlayWhenReady(false)),
  seekTo: defineCommand((position: number) => {
    if (native.isLoading) native.pendingPosition = position;
    else native.position = position;
    if (native.hasEnded) Object.assign(native, { hasAudio: true, hasEnded: false });
  }),
  setRepeatMode: defineCommand((repeatMode: number) => (native.repeatMode = repeatMode)),
  setRate: defineCommand((rate: number) => (native.rate = rate)),
  setVolume: defineCommand((volume: number) => (native.volume = volume)),
  updateMetadataForTrack: defineCommand((index: number, metadata: Partial<Track>) => {
    if (!native.queue[index]) throw createNativeError('index_out_of_bounds');
    Object.assign(native.queue[index], validateArtwork(metadata));
    if (index === native.activeIndex) native.updateNotification(metadata);
  }),
  getQueue: defineCommand(() => [...native.queue]),
  getActiveTrackIndex: defineCommand(() =>
    native.queue.length > 0 ? native.activeIndex : undefined,
  ),
  getProgress: defineCommand(() => ({
    position: native.position,
    buffered: native.position,
    duration: native.getDuration(),
  })),
  getPlayWhenReady: defineCommand(() => native.playWhenReady),
};
