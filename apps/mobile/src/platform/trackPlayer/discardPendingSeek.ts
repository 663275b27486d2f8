import TrackPlayer from 'react-native-track-player';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 50;

/** SwiftAudioEx reports a duration only once it has an item, to which it has applied the seek. */
async function hasLoadedFile(): Promise<boolean> {
  return (await TrackPlayer.getProgress()).duration > 0;
}

/**
 * iOS keeps a seek that was made during a load, and applies it to the next item that loads. A live
 * stream has no position with which to replace that seek, so `loadFile` loads a file to receive it.
 */
export async function discardPendingSeek(loadFile: () => Promise<void>): Promise<void> {
  if (await hasLoadedFile()) return;
  await loadFile();
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && !(await hasLoadedFile()); pollCount++)
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}
