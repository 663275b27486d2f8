import type { MachineState } from './MachineState';
import { getSleepFade } from './sleepTimer';

/** The only source of the player's volume, which is from 0 to 1. */
export function getVolume(state: MachineState): number {
  return (state.source?.gain ?? 1) * getSleepFade(state);
}
