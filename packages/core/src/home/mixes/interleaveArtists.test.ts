import { expect, it } from 'vitest';
import { interleaveArtists } from './interleaveArtists';

it.each([
  ['abc', 'abc'],
  ['aabb', 'abab'],
  ['bcaaa', 'abaca'],
  ['abccdd', 'abcdcd'],
  ['aaaab', 'abaaa'],
  ['', ''],
])('orders the artists %s as %s', (artistKeys, expectedKeys) => {
  const entries = [...artistKeys].map((artistKey) => ({ artistKey }));

  expect(
    interleaveArtists(entries)
      .map(({ artistKey }) => artistKey)
      .join(''),
  ).toBe(expectedKeys);
});

it('starts with another artist than the preceding one', () => {
  expect(interleaveArtists([{ artistKey: 'a' }, { artistKey: 'b' }], 'a')).toEqual([
    { artistKey: 'b' },
    { artistKey: 'a' },
  ]);
});
