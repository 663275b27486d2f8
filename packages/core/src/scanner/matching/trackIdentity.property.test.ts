import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findInconsistencies } from '../../../../../test/faults/findInconsistencies';
import { buildExpectedLinks, readLinks } from '../../../../../test/harness/libraryLinks';
import {
  ACCESSES,
  CHANGES,
  createRecordingModel,
  DURATIONS_MS,
} from '../../../../../test/harness/recordingModel';

const fileIndex = fc.nat(99);
const round = fc.record({
  changes: fc.array(fc.tuple(fc.constantFrom(...CHANGES), fileIndex), {
    minLength: 2,
    maxLength: 5,
  }),
  accesses: fc.array(fc.tuple(fc.constantFrom(...ACCESSES), fileIndex), { maxLength: 3 }),
});
const SCENARIOS = fc.sample(
  fc.record({ rounds: fc.array(round, { minLength: 2, maxLength: 4 }) }),
  {
    seed: 20_260_101,
    numRuns: 30,
  },
);

it.each(SCENARIOS)('keeps each link on its recording in random scenario %#', async ({ rounds }) => {
  const model = await createRecordingModel();

  await model.runRounds(rounds);

  // A download whose file was retagged is still being replaced when the last scan ends.
  await expect
    .poll(async () => ({
      links: await readLinks(model.database, 'durationMs'),
      presentFiles: await model.describeStoredFiles(),
      lostFavorites: await model.listLostFavorites(),
      inconsistencies: await findInconsistencies(model.database, model.storage),
    }))
    .toEqual({
      links: buildExpectedLinks(...DURATIONS_MS),
      presentFiles: model.describeModelFiles(),
      lostFavorites: [],
      inconsistencies: [],
    });
});
