import type { DeviceInfo, JumpIntervalsMs } from '@linnet/core/platform';
import TrackPlayer, { AppKilledPlaybackBehavior, Capability } from 'react-native-track-player';
import { getErrorField } from '../nativeErrors';
import { MS_PER_SECOND } from './nativeTracks';

/** Frequent enough for timed lyrics. */
const PROGRESS_INTERVAL_SECONDS = 0.25;
/** Outlasts the slowest load, during which the player is paused or has failed. */
const FOREGROUND_GRACE_PERIOD_SECONDS = 150;

/** Passes every option, because `updateOptions` resets those that it does not receive. */
export function updatePlayerOptions(
  operatingSystem: DeviceInfo['operatingSystem'],
  jumpIntervalsMs: JumpIntervalsMs | null,
): Promise<void> {
  const { JumpBackward, JumpForward, Pause, Play, SeekTo, SkipToNext, SkipToPrevious } = Capability;
  const mainButtons = jumpIntervalsMs
    ? [JumpBackward, Play, Pause, JumpForward]
    : [SkipToPrevious, Play, Pause, SkipToNext];
  // Android's expanded notification holds five buttons, and the lock screen of iOS only three.
  const extraButtons =
    jumpIntervalsMs && operatingSystem === 'android' ? [SkipToPrevious, SkipToNext] : [];
  return TrackPlayer.updateOptions({
    capabilities: [...mainButtons, ...extraButtons, SeekTo],
    compactCapabilities: mainButtons,
    ...(jumpIntervalsMs && {
      backwardJumpInterval: jumpIntervalsMs.backward / MS_PER_SECOND,
      forwardJumpInterval: jumpIntervalsMs.forward / MS_PER_SECOND,
    }),
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
      stopForegroundGracePeriod: FOREGROUND_GRACE_PERIOD_SECONDS,
    },
  });
}

/** Rejects on Android while the app is in the background. */
export async function setUpTrackPlayer(
  operatingSystem: DeviceInfo['operatingSystem'],
  jumpIntervalsMs: JumpIntervalsMs | null,
): Promise<void> {
  try {
    // On iOS the automatic handling also resumes playback that the user had paused.
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: operatingSystem === 'android' });
  } catch (error) {
    // The native player outlives a reload of the JavaScript bundle.
    if (getErrorField(error, 'code') !== 'player_already_initialized') throw error;
  }
  await updatePlayerOptions(operatingSystem, jumpIntervalsMs);
}
