import { expect, it } from 'vitest';
import { spreadArtists } from './spreadArtists';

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
    spreadArtists(entries)
      .map(({ artistKey }) => artistKey)
      .join(''),
  ).toBe(expectedKeys);
});

it('starts with another artist than the preceding one', () => {
  expect(spreadArtists([{ artistKey: 'a' }, { artistKey: 'b' }], 'a')).toEqual([
    { artistKey: 'b' },
    { artistKey: 'a' },
  ]);
});
