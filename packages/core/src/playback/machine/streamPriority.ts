// While the player's buffer is low, its stream gets the server's whole link.
import { isPlayRequested } from '../PlaybackState';
import type { MachineState } from './MachineState';

// Two thresholds, so that downloads are not stopped and started every second.
const LOW_BUFFER_MS = 10_000;
const REFILLED_BUFFER_MS = 20_000;

function isBufferLow({ progress, isBuffering, isStreamStarved }: MachineState): boolean {
  const { positionMs, bufferedMs, durationMs } = progress;
  const requiredMs = isStreamStarved ? REFILLED_BUFFER_MS : LOW_BUFFER_MS;
  return isBuffering || bufferedMs < Math.min(positionMs + requiredMs, durationMs);
}

export function updateStreamPriority(state: MachineState): MachineState {
  return { ...state, isStreamStarved: isPlayRequested(state) && isBufferLow(state) };
}
