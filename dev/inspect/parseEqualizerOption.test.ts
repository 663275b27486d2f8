import { expect, it } from 'vitest';
import { parseEqualizerOption } from './parseEqualizerOption';

it('adds the automatic preamp', () => {
  expect(parseEqualizerOption('-1.5,+3,3,3,3,3,3,3,3,0')).toEqual([
    -4.5, 0, 0, 0, 0, 0, 0, 0, 0, -3,
  ]);
});

it.each(['', '1,2,3', '0,0,0,0,0,0,0,0,0,', '0,0,0,0,0,0,0,0,0,13', '0,0,0,0,0,0,0,0,0,loud'])(
  'rejects "%s"',
  (text) => {
    expect(() => parseEqualizerOption(text)).toThrow('10 gains from -12 to 12 dB');
  },
);
