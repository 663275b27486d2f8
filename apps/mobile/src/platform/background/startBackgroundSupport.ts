import type { Core } from '@linnet/core';
import { holdPlaybackTask } from './holdPlaybackTask';
import { startDataSyncUpdates } from './startDataSyncUpdates';

/** Keeps `core` running while the screen is locked. iOS does so only, and always, during playback. */
export function startBackgroundSupport(core: Core): void {
  if (core.services.deviceInfo.operatingSystem !== 'android') return;
  holdPlaybackTask(core);
  startDataSyncUpdates(core);
}
