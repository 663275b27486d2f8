import { splitRowTitle } from './itemLabels';

it.each([
  ['Symphony No. 5 in C minor: II. Andante', 'II. Andante', 'Symphony No. 5 in C minor'],
  ['Suite: II. Gigue', 'Suite: II. Gigue', null],
  ['The Last Afternoon: Reprise', 'The Last Afternoon: Reprise', null],
])('splits the row title "%s" into "%s" and the work %s', (title, shortTitle, workTitle) => {
  expect(splitRowTitle(title)).toEqual({ shortTitle, workTitle });
});
