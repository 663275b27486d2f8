import { formatBytes, formatClockTime, formatCount, formatTotalDuration } from './formatValues';

it.each([
  [1, '1 song'],
  [0, '0 songs'],
  [1200, '1,200 songs'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count, 'song')).toBe(expected);
});

it.each([
  [0, '0:00'],
  [187_900, '3:07'],
  [3_727_000, '1:02:07'],
])('formats the clock time %d ms as %s', (durationMs, expected) => {
  expect(formatClockTime(durationMs)).toBe(expected);
});

it.each([
  [20_000, '1 min'],
  [181_000, '3 min'],
  [3_600_000, '1 hr'],
  [7_500_000, '2 hr 5 min'],
])('formats the total duration %d ms as %s', (durationMs, expected) => {
  expect(formatTotalDuration(durationMs)).toBe(expected);
});

it.each([
  [0, '0 B'],
  [312_400, '312 kB'],
  [8_400_000, '8.4 MB'],
  [412_000_000, '412 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
