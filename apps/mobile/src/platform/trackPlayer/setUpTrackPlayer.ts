import type { DeviceInfo } from '@linnet/core/platform';
import TrackPlayer, { AppKilledPlaybackBehavior, Capability } from 'react-native-track-player';
import { getErrorField } from '../nativeErrors';

/** Frequent enough for timed lyrics. */
const PROGRESS_INTERVAL_SECONDS = 0.25;
/** Outlasts the slowest load, during which the player is paused or has failed. */
const FOREGROUND_GRACE_PERIOD_SECONDS = 150;

/** Rejects on Android while the app is in the background. */
export async function setUpTrackPlayer(
  operatingSystem: DeviceInfo['operatingSystem'],
): Promise<void> {
  try {
    // On iOS the automatic handling also resumes playback that the user had paused.
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: operatingSystem === 'android' });
  } catch (error) {
    // The native player outlives a reload of the JavaScript bundle.
    if (getErrorField(error, 'code') !== 'player_already_initialized') throw error;
  }
  const buttons = [
    Capability.SkipToPrevious,
    Capability.Play,
    Capability.Pause,
    Capability.SkipToNext,
  ];
  await TrackPlayer.updateOptions({
    capabilities: [...buttons, Capability.SeekTo],
    compactCapabilities: buttons,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
      stopForegroundGracePeriod: FOREGROUND_GRACE_PERIOD_SECONDS,
    },
  });
}
