import type { PlayerEvent } from '@linnet/core/platform';
import TrackPlayer, { Event, State } from 'react-native-track-player';
import { getLoadId, getPreviousLoadId, MS_PER_SECOND } from './nativeTracks';

type EmitEvent = (event: PlayerEvent) => void;

/** Errors are read from the state, because iOS's `PlaybackError` payload contradicts its type. */
const STATE_EVENT_TYPES: Partial<Record<State, 'buffering' | 'ready' | 'ended' | 'failed'>> = {
  [State.Loading]: 'buffering',
  [State.Buffering]: 'buffering',
  [State.Ready]: 'ready',
  [State.Playing]: 'ready',
  [State.Ended]: 'ended',
  [State.Error]: 'failed',
};

/** An unknown time can be negative or NaN. */
function convertToMs(seconds: number): number {
  return Number.isFinite(seconds) ? Math.max(0, Math.round(seconds * MS_PER_SECOND)) : 0;
}

/** ICY metadata has only a title. The ID3 metadata of HLS has one element per frame on Android. */
function getStreamTitle(metadata: { title?: string; artist?: string }[]): string | undefined {
  const title = metadata.find((element) => typeof element.title === 'string')?.title;
  const artist = metadata.find((element) => element.artist)?.artist;
  return artist && title ? `${artist} - ${title}` : title;
}

/** Native events name no track, so each one belongs to the track that last became active. */
export function forwardItemEvents(emitEvent: EmitEvent): void {
  let loadId: number | null = null;

  TrackPlayer.addEventListener(Event.PlaybackActiveTrackChanged, ({ track }) => {
    loadId = getLoadId(track);
    if (loadId !== null) emitEvent({ type: 'activated', loadId });
    const endedLoadId = getPreviousLoadId(track);
    if (endedLoadId !== null) emitEvent({ type: 'ended', loadId: endedLoadId });
  });
  TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
    const type = STATE_EVENT_TYPES[state];
    if (type && loadId !== null) emitEvent({ type, loadId });
  });
  TrackPlayer.addEventListener(
    Event.PlaybackProgressUpdated,
    ({ position, buffered, duration }) => {
      if (loadId === null) return;
      emitEvent({
        type: 'progress',
        loadId,
        positionMs: convertToMs(position),
        bufferedMs: convertToMs(buffered),
        durationMs: convertToMs(duration),
      });
    },
  );
  TrackPlayer.addEventListener(Event.MetadataTimedReceived, ({ metadata }) => {
    // Metadata without a title, such as the timestamp of an HLS segment, keeps the last title.
    const title = getStreamTitle(metadata);
    if (title !== undefined) emitEvent({ type: 'streamTitle', title });
  });
}

export function forwardRemoteCommands(emitEvent: EmitEvent): void {
  TrackPlayer.addEventListener(Event.RemotePlay, () => emitEvent({ type: 'remotePlay' }));
  TrackPlayer.addEventListener(Event.RemotePause, () => emitEvent({ type: 'remotePause' }));
  TrackPlayer.addEventListener(Event.RemoteStop, () => emitEvent({ type: 'remotePause' }));
  TrackPlayer.addEventListener(Event.RemoteNext, () => emitEvent({ type: 'remoteNext' }));
  TrackPlayer.addEventListener(Event.RemotePrevious, () => emitEvent({ type: 'remotePrevious' }));
  TrackPlayer.addEventListener(Event.RemoteJumpBackward, () =>
    emitEvent({ type: 'remoteJumpBackward' }),
  );
  TrackPlayer.addEventListener(Event.RemoteJumpForward, () =>
    emitEvent({ type: 'remoteJumpForward' }),
  );
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    emitEvent({ type: 'remoteSeek', positionMs: convertToMs(position) }),
  );
}

/** iOS sends `{ paused: true, permanent: true }` at an end that does not allow resuming. */
export function forwardIosInterruptions(emitEvent: EmitEvent): void {
  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused, permanent }) => {
    if (paused && !permanent) emitEvent({ type: 'interruptionBegan' });
    else emitEvent({ type: 'interruptionEnded', canResume: !paused });
  });
}
