import { describe, expect, it } from 'vitest';
import { createRemotePlayback } from '../../../../../test/harness/remotePlayback';
import { TRACK_DURATION_MS } from '../../../../../test/harness/testPlayback';

describe('with "Tide" cached, the offline coverage', () => {
  it.each([
    [['A', 'B'], null],
    [['A', 'Wren', 'B'], { durationMs: 0, reachesQueueEnd: false }],
    [
      ['A', 'Tide', 'B', 'Wren', 'C'],
      { durationMs: 2 * TRACK_DURATION_MS, reachesQueueEnd: false },
    ],
    [['Wren', 'Tide'], { durationMs: TRACK_DURATION_MS, reachesQueueEnd: true }],
  ])('of %j is %j', async (titles, expectedCoverage) => {
    const app = await createRemotePlayback();
    await app.cacheTrack('Tide');

    await app.playTitles(titles);

    expect(await app.playback.getOfflineCoverage()).toEqual(expectedCoverage);
  });
});
