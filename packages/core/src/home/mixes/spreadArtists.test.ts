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
