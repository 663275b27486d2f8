import { vi } from 'vitest';
import type { createFakeAudioPlayer } from '../../dev/audioPlayer.fake';

/** Waits for playback, then reports a full buffer, so that the stream is no longer starved. */
export async function bufferCurrentItem(
  player: ReturnType<typeof createFakeAudioPlayer>,
): Promise<void> {
  await vi.waitUntil(() => player.state.isPlaying, { timeout: 30_000, interval: 10 });
  player.advancePosition(1);
}
