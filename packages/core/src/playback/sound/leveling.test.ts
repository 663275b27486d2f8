import { expect, it } from 'vitest';
import { chooseGain } from './leveling';

const UNTAGGED = {
  fileId: 1,
  trackGainDb: null,
  trackPeak: null,
  albumGainDb: null,
  albumPeak: null,
  medianGainDb: null,
};
const TAGGED = { ...UNTAGGED, trackGainDb: -4, albumGainDb: -8 };
const TRACK_MODE = { levelingMode: 'track', levelingPreampDb: 0 } as const;

it.each([
  ['off', true, undefined],
  ['track', true, -4],
  ['album', false, -8],
  ['automatic', true, -8],
  ['automatic', false, -4],
] as const)(
  'in mode %s with isInAlbumOrder %s gives %s dB',
  (levelingMode, isInAlbumOrder, expectedDb) => {
    expect(chooseGain(TAGGED, { ...TRACK_MODE, levelingMode }, isInAlbumOrder)?.gainDb).toBe(
      expectedDb,
    );
  },
);

it.each([
  [-4, -8],
  [-8, -4],
])('uses the lower of %i and %i dB while the order is unknown', (trackGainDb, albumGainDb) => {
  const settings = { ...TRACK_MODE, levelingMode: 'automatic' } as const;

  expect(chooseGain({ ...TAGGED, trackGainDb, albumGainDb }, settings, undefined)?.gainDb).toBe(-8);
});

it.each([
  ['track', { trackGainDb: null }, 'album'],
  ['album', { albumGainDb: null }, 'track'],
] as const)('in mode %s with %j falls back to the %s gain', (levelingMode, tags, expectedBasis) => {
  expect(chooseGain({ ...TAGGED, ...tags }, { ...TRACK_MODE, levelingMode }, false)?.basis).toBe(
    expectedBasis,
  );
});

it('adds the preamp', () => {
  expect(chooseGain(TAGGED, { ...TRACK_MODE, levelingPreampDb: 3 }, false)).toEqual({
    gainDb: -1,
    basis: 'track',
    isLimited: false,
  });
});

it('never exceeds full volume', () => {
  expect(chooseGain(TAGGED, { ...TRACK_MODE, levelingPreampDb: 12 }, false)).toMatchObject({
    gainDb: 0,
    isLimited: true,
  });
});

it('lowers a peak above full scale to full scale', () => {
  expect(chooseGain({ ...TAGGED, trackPeak: 2 }, TRACK_MODE, false)?.gainDb).toBeCloseTo(-6.02);
});

it('ignores the preamp when there is no gain to add it to', () => {
  expect(chooseGain(UNTAGGED, { ...TRACK_MODE, levelingPreampDb: -6 }, false)).toBeNull();
});
