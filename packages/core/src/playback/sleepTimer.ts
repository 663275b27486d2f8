import { runInBackground } from '../context';
import { LinnetError } from '../errors';
import { saveSettings, type PlaybackContext } from './PlaybackContext';
import { isPlayRequested } from './PlaybackState';
import { isTrackCurrent } from './queue/Queue';

const MAX_DURATION_MINUTES = 180;
const MS_PER_MINUTE = 60_000;
const FADE_DURATION_MS = 10_000;
const FADE_STEP_MS = 200;

/** The timer's state is `sleepEndsAt` and `sleepEndOfTrack` in the settings store. */
export interface SleepTimerCommands {
  /** Throws `sleep_duration_invalid` unless `durationMinutes` is an integer from 1 to 180. */
  startSleepTimer: (durationMinutes: number) => void;
  /** Pauses at the next track change. Does nothing unless a track is current. */
  sleepAtEndOfTrack: () => void;
  cancelSleepTimer: () => void;
}

export function createSleepTimerCommands(
  context: PlaybackContext,
  pause: () => void,
): SleepTimerCommands {
  const { services, settings, store, queueStore, progressStore } = context;
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let volume = 1;

  function setVolume(newVolume: number): void {
    if (newVolume !== volume) runInBackground(context, services.audioPlayer.setVolume(newVolume));
    volume = newVolume;
  }

  /** Negative before the deadline, and null without one. */
  function getOverdueMs(): number | null {
    const { sleepEndsAt } = settings.store.getState();
    return sleepEndsAt === null ? null : Date.now() - Date.parse(sleepEndsAt);
  }

  function setTimer(sleepEndsAt: string | null, sleepEndOfTrack: boolean): void {
    saveSettings(context, { sleepEndsAt, sleepEndOfTrack });
    setVolume(1);
    checkDeadline();
  }

  function cancelSleepTimer(): void {
    setTimer(null, false);
  }

  function checkDeadline(): void {
    clearTimeout(timerId);
    const overdueMs = getOverdueMs();
    if (overdueMs === null) return;
    const { status } = store.getState();
    const hasAudioToFade = status === 'playing' || status === 'buffering';
    if (overdueMs < 0) {
      timerId = setTimeout(checkDeadline, -overdueMs);
    } else if (overdueMs < FADE_DURATION_MS && hasAudioToFade) {
      // Loudness is logarithmic, so a linear fade would seem to end abruptly.
      setVolume((1 - overdueMs / FADE_DURATION_MS) ** 2);
      timerId = setTimeout(checkDeadline, FADE_STEP_MS);
    } else {
      pause();
      cancelSleepTimer();
    }
  }

  /** A deadline that passed while the app was not running must not stop the next playback. */
  function discardExpiredDeadline(): void {
    const overdueMs = getOverdueMs();
    if (overdueMs !== null && overdueMs >= 0) cancelSleepTimer();
  }

  discardExpiredDeadline();
  checkDeadline();
  // The OS can delay timers in the background, but it keeps sending progress events.
  progressStore.subscribe(checkDeadline);
  store.subscribe((state, previousState) => {
    if (isPlayRequested(state) && !isPlayRequested(previousState)) discardExpiredDeadline();
  });
  queueStore.subscribe(() => {
    if (settings.store.getState().sleepEndOfTrack && !isTrackCurrent(queueStore.getState()))
      cancelSleepTimer();
  });

  return {
    cancelSleepTimer,
    startSleepTimer(durationMinutes) {
      if (
        !Number.isInteger(durationMinutes) ||
        durationMinutes < 1 ||
        durationMinutes > MAX_DURATION_MINUTES
      ) {
        throw new LinnetError(
          'sleep_duration_invalid',
          `durationMinutes must be an integer from 1 to ${MAX_DURATION_MINUTES}, received ${durationMinutes}`,
        );
      }
      setTimer(new Date(Date.now() + durationMinutes * MS_PER_MINUTE).toISOString(), false);
    },
    sleepAtEndOfTrack() {
      if (isTrackCurrent(queueStore.getState())) setTimer(null, true);
    },
  };
}
