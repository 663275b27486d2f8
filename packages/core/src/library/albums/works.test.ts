import { expect, it } from 'vitest';
import { findWorks, getWork } from './works';

function buildTrack(title: string) {
  return { title, work: null, movement: null };
}

it.each([
  ['Symphony No. 5, Op. 67: I. Allegro', 'Symphony No. 5, Op. 67', 'I. Allegro'],
  ['Symphony No. 5: III. Scherzo: Allegro', 'Symphony No. 5', 'III. Scherzo: Allegro'],
  ['Beethoven: Symphony No. 5: II. Andante', 'Beethoven: Symphony No. 5', 'II. Andante'],
  ['Sonata, Hob. XVI:52: Adagio', 'Sonata, Hob. XVI:52', 'Adagio'],
  ['Suite bergamasque : Clair de lune', 'Suite bergamasque', 'Clair de lune'],
  ['黄河协奏曲：黄河颂', '黄河协奏曲', '黄河颂'],
])('splits the untagged title "%s"', (trackTitle, title, movementTitle) => {
  expect(getWork(buildTrack(trackTitle))).toEqual({ title, movementTitle });
});

it.each(['Blue Hour', '4:33', ': Intro'])('finds no work in "%s"', (title) => {
  expect(getWork(buildTrack(title))).toBeNull();
});

it.each([
  ['Requiem: I. Introitus', 'Introitus', 'I. Introitus'],
  ['Requiem - Kyrie', null, 'Kyrie'],
  ['Requiem in D minor: II. Kyrie', null, 'II. Kyrie'],
  ['Sequentia: Dies irae', null, 'Sequentia: Dies irae'],
  ['II. Kyrie', 'Kyrie', 'II. Kyrie'],
  ['Requiem', 'Kyrie', 'Kyrie'],
])('shortens "%s" with the movement tag %s to "%s"', (title, movement, movementTitle) => {
  expect(getWork({ title, work: 'Requiem', movement })).toEqual({
    title: 'Requiem',
    movementTitle,
  });
});

it('groups adjacent movements', () => {
  const tracks = ['Overture', 'Suite: Prelude', 'Suite: Gigue', 'Encore'].map(buildTrack);

  expect(findWorks(tracks)).toEqual([
    { title: 'Suite', startIndex: 1, trackCount: 2, movementTitles: ['Prelude', 'Gigue'] },
  ]);
});

it('does not group tracks that another track separates', () => {
  const tracks = ['Interlude: Dawn', 'Harbor', 'Interlude: Dusk'].map(buildTrack);

  expect(findWorks(tracks)).toEqual([]);
});
