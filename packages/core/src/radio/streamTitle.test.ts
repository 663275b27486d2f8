import { expect, it } from 'vitest';
import { parseStreamTitle } from './streamTitle';

it.each([
  ['&#38632; - Ana', '雨 - Ana'],
  ['R&B &amp; Soul', 'R&B & Soul'],
  [' - ', null],
  ['', null],
  [null, null],
])('parseStreamTitle turns %j into %j', (rawTitle, expectedTitle) => {
  expect(parseStreamTitle(rawTitle)).toBe(expectedTitle);
});
