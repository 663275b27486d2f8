import { describe, expect, it } from 'vitest';
import { addEqualizerPreamp, getBandFrequencyHz, getResponseDb } from './equalizerCurve';

const GAINS_DB = [-12, 11, 12, 0, 0, 3, -3, 1, 2, 6];

describe('the response', () => {
  it('passes through the gain of each band', () => {
    const responsesDb = GAINS_DB.map((_, index) =>
      getResponseDb(GAINS_DB, getBandFrequencyHz(index)),
    );

    expect(responsesDb).toEqual(GAINS_DB);
  });

  it.each([
    [0, -12],
    [20, -12],
    [48_000, 6],
  ])('is level at %i Hz, beyond the outer bands', (frequencyHz, expectedDb) => {
    expect(getResponseDb(GAINS_DB, frequencyHz)).toBe(expectedDb);
  });
});

describe('the automatic preamp', () => {
  it('lowers the highest point of the curve to 0 dB', () => {
    const gainsDb = addEqualizerPreamp(GAINS_DB);

    const responsesDb = Array.from({ length: 20_000 }, (_, frequencyHz) =>
      getResponseDb(gainsDb, frequencyHz),
    );

    expect(Math.max(...responsesDb)).toBe(0);
  });

  it('does not raise a curve that only cuts', () => {
    expect(addEqualizerPreamp(Array(10).fill(-3))).toEqual(Array(10).fill(-3));
  });
});
