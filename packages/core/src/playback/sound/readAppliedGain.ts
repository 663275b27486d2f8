import type { SqlDatabase } from '../../platform';
import type { MachineState } from '../machine/MachineState';
import { getSourceGain } from '../machine/volume';
import { chooseGain, type AppliedGain } from './leveling';
import { selectFileLoudness } from './loudnessRepository';

/** For a track that is not loaded, resolves with the gain that it gets when it plays on its own. */
export async function readAppliedGain(
  database: SqlDatabase,
  state: MachineState,
  trackId: string,
): Promise<AppliedGain | null> {
  if (state.source?.item.itemId === trackId) return getSourceGain(state, state.source);
  const [loudness] = await selectFileLoudness(database, trackId);
  return loudness ? chooseGain(loudness, state.settings, false) : null;
}
