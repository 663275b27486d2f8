import { LinnetError } from '@linnet/core/errors';
import type {
  AudioPlayer,
  DeviceInfo,
  JumpIntervalsMs,
  PlayerEvent,
  PlayerItem,
  PlayerMetadata,
} from '@linnet/core/platform';
import { createNanoEvents } from 'nanoevents';
import pLimit from 'p-limit';
import TrackPlayer, { Event, RepeatMode, type Track } from 'react-native-track-player';
import { discardPendingSeek } from './discardPendingSeek';
import { createMetadataSender } from './metadataUpdates';
import {
  buildNativeMetadata,
  buildNativeTrack,
  buildPlaceholderTrack,
  MS_PER_SECOND,
} from './nativeTracks';
import { setUpTrackPlayer, updatePlayerOptions } from './setUpTrackPlayer';
import {
  forwardIosInterruptions,
  forwardItemEvents,
  forwardRemoteCommands,
} from './trackPlayerEvents';

/** The queue is never reordered or skipped: `move` corrupts it, and `skip` can pause on iOS. */
async function removeInactiveTracks(): Promise<void> {
  await TrackPlayer.removeUpcomingTracks();
  const activeIndex = await TrackPlayer.getActiveTrackIndex();
  if (activeIndex)
    await TrackPlayer.remove(Array.from({ length: activeIndex }, (_, index) => index));
}

/** `writeSilenceFile` resolves with the URI of a short silent file. */
export function createTrackPlayerAdapter(
  operatingSystem: DeviceInfo['operatingSystem'],
  writeSilenceFile: () => Promise<string>,
): AudioPlayer {
  const events = createNanoEvents<{ event: (event: PlayerEvent) => void }>();
  const runSerially = pLimit(1);
  const sendMetadata = createMetadataSender();
  /** The setup starts a service on Android, so it waits for the first `load`. */
  let isSetUp = false;
  let isPlayRequested = false;
  let pendingSeekCount = 0;
  let silenceUri: string | null = null;
  let isSilenceLoaded = false;
  let jumpIntervalsMs: JumpIntervalsMs | null = null;

  function emitEvent(event: PlayerEvent): void {
    // Progress that was measured before a seek would move the seek bar back.
    if (event.type !== 'progress' || pendingSeekCount === 0) events.emit('event', event);
  }

  function runCommand(command: () => Promise<void>): Promise<void> {
    return runSerially(command).catch((cause: unknown) => {
      throw new LinnetError('playback_failed', `track player rejected: ${String(cause)}`, {
        cause,
      });
    });
  }

  function runIfSetUp(command: () => Promise<void>): Promise<void> {
    return runCommand(async () => {
      if (isSetUp) await command();
    });
  }

  function pausePlayer(): Promise<void> {
    isPlayRequested = false;
    return TrackPlayer.pause();
  }

  async function addPlaceholderTrack(): Promise<void> {
    if (operatingSystem !== 'android') return;
    // Without free storage, only the Next button is lost.
    silenceUri ??= await writeSilenceFile().catch(() => null);
    const [track] = await TrackPlayer.getQueue();
    if (track && silenceUri !== null)
      await TrackPlayer.add(buildPlaceholderTrack(track, silenceUri));
  }

  async function replaceTracks(track: Track): Promise<void> {
    const isSilence = track.url === silenceUri;
    if (!isSetUp) await setUpTrackPlayer(operatingSystem, jumpIntervalsMs);
    isSetUp = true;
    await pausePlayer();
    await removeInactiveTracks();
    if (operatingSystem === 'android' && isSilence !== isSilenceLoaded)
      await TrackPlayer.setRepeatMode(isSilence ? RepeatMode.Track : RepeatMode.Off);
    isSilenceLoaded = isSilence;
    await TrackPlayer.load(track);
  }

  async function loadItem(item: PlayerItem, positionMs: number): Promise<void> {
    const isLive = item.metadata.durationMs === null;
    // Without free storage for the silent file, the station must still play.
    if (isLive && isSetUp && operatingSystem === 'ios')
      await discardPendingSeek(() => loadSilence(item.metadata)).catch(() => undefined);
    await replaceTracks(buildNativeTrack(item));
    // Also for position 0, because iOS applies the seek of a failed load to the next one.
    if (!isLive) await TrackPlayer.seekTo(positionMs / MS_PER_SECOND);
    await addPlaceholderTrack();
  }

  /** The track has no `loadId`, so its events are not forwarded. */
  async function loadSilence(metadata: PlayerMetadata): Promise<void> {
    // The previous item must fall silent even if the file cannot be written.
    if (isSetUp) await pausePlayer();
    silenceUri ??= await writeSilenceFile();
    await replaceTracks({ ...buildNativeMetadata(metadata), url: silenceUri });
    await TrackPlayer.seekTo(0);
    await addPlaceholderTrack();
  }

  /** Replaces iOS's repeat mode, whose pause between repetitions looks like one by the system. */
  async function restartSilence(): Promise<void> {
    if (!isSilenceLoaded) return;
    await TrackPlayer.seekTo(0);
    if (isPlayRequested) await TrackPlayer.play();
  }

  /** The native event also follows our own `pause`, and can arrive after a later `play`. */
  async function detectSystemPause(): Promise<void> {
    if (isPlayRequested && !(await TrackPlayer.getPlayWhenReady()))
      emitEvent({ type: 'pausedBySystem' });
  }

  forwardItemEvents(emitEvent);
  forwardRemoteCommands(emitEvent);
  if (operatingSystem === 'ios') forwardIosInterruptions(emitEvent);
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
    if (!playWhenReady) void runIfSetUp(detectSystemPause);
  });
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => void runIfSetUp(restartSilence));
  // Until a track's first update, Android decodes its whole embedded cover on the main thread.
  events.on('event', (event) => {
    if (operatingSystem === 'android' && event.type === 'activated')
      void runIfSetUp(() => sendMetadata(event.loadId));
  });

  return {
    load: (item, positionMs) => runCommand(() => loadItem(item, positionMs)),
    loadSilence: (metadata) => runCommand(() => loadSilence(metadata)),
    setNextItem: (item) =>
      runIfSetUp(async () => {
        await removeInactiveTracks();
        if (item) await TrackPlayer.add(buildNativeTrack(item));
        else await addPlaceholderTrack();
      }),
    play: () =>
      runIfSetUp(async () => {
        isPlayRequested = true;
        await TrackPlayer.play();
        // During a call, Android denies the audio focus and stays paused without an event.
        await detectSystemPause();
      }),
    pause: () => runIfSetUp(pausePlayer),
    stop: () =>
      runIfSetUp(async () => {
        await pausePlayer();
        // Android clears the queue 300 ms into this call, so no other command may overlap it.
        await TrackPlayer.reset();
      }),
    seekTo(positionMs) {
      pendingSeekCount++;
      return runIfSetUp(() => TrackPlayer.seekTo(positionMs / MS_PER_SECOND)).finally(
        () => pendingSeekCount--,
      );
    },
    setVolume: (volume) => runIfSetUp(() => TrackPlayer.setVolume(volume)),
    // Both players keep the pitch by default: ExoPlayer with Sonic, and AVPlayer with `timeDomain`.
    setSpeed: (speed) => runIfSetUp(() => TrackPlayer.setRate(speed)),
    setJumpButtons: (intervalsMs) =>
      runCommand(async () => {
        jumpIntervalsMs = intervalsMs;
        if (isSetUp) await updatePlayerOptions(operatingSystem, intervalsMs);
      }),
    updateMetadata: (loadId, metadata) =>
      runIfSetUp(() => sendMetadata(loadId, buildNativeMetadata(metadata))),
    subscribe: (listener) => events.on('event', listener),
  };
}
