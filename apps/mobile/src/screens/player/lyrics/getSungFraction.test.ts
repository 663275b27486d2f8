import { getSungFraction } from './getSungFraction';

const SYLLABLES = [
  { characterCount: 2, startOffsetMs: 100, endOffsetMs: 200 },
  { characterCount: 6, startOffsetMs: 500, endOffsetMs: 1500 },
];

it.each([
  ['before the word', 0, 0],
  ['within the first syllable', 150, 0.125],
  ['in a pause between syllables', 400, 0.25],
  ['within a held syllable', 1000, 0.625],
  ['after the word', 9000, 1],
])('gives the sung part %s', (_, offsetMs, expected) => {
  expect(getSungFraction(SYLLABLES, offsetMs)).toBe(expected);
});

it('gives 0 at the time of a syllable without a duration', () => {
  expect(getSungFraction([{ characterCount: 2, startOffsetMs: 5, endOffsetMs: 5 }], 5)).toBe(0);
});
