import { createAlbumSections } from './createAlbumSections';

const DISC_1 = { discNo: 1, startIndex: 0 };
const SUITE = {
  title: 'Suite',
  startIndex: 0,
  trackCount: 2,
  movementTitles: ['Prelude', 'Gigue'],
};

it('has no section for one disc without works', () => {
  expect(createAlbumSections({ discs: [DISC_1], works: [] })).toEqual([]);
});

it('ends a work with a gap', () => {
  expect(createAlbumSections({ discs: [DISC_1], works: [SUITE] })).toEqual([
    { startIndex: 0, headline: 'Suite' },
    { startIndex: 2 },
  ]);
});

it('joins a disc and a work that start at the same track', () => {
  const discs = [DISC_1, { discNo: 2, startIndex: 2 }];

  expect(createAlbumSections({ discs, works: [SUITE] })).toEqual([
    { startIndex: 0, title: 'Disc 1', headline: 'Suite' },
    { startIndex: 2, title: 'Disc 2' },
  ]);
});
