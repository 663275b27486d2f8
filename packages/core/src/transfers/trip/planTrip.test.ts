import { describe, expect, it } from 'vitest';
import { planTrip, rankTripAlbums, swapTripAlbum } from './planTrip';

const NOW_MS = Date.parse('2026-06-30');

/** One hour and 400 MB, added long ago. */
function buildAlbum(id: string, overrides = {}) {
  const album = { durationMs: 3_600_000, remainingBytes: 400e6, favoriteCount: 0 };
  return { id, ...album, addedAt: '2020-01-01', lastPlayedAt: null, ...overrides };
}

const ALBUMS = ['a', 'b', 'c', 'd'].map((id) => buildAlbum(id));
const getIds = (albums: { id: string }[]) => albums.map(({ id }) => id);

describe('rankTripAlbums', () => {
  it('alternates between favorite, new and long-unplayed albums', () => {
    const albums = [
      buildAlbum('old'),
      buildAlbum('liked', { favoriteCount: 1 }),
      buildAlbum('loved', { favoriteCount: 5 }),
      buildAlbum('new', { addedAt: '2026-06-20' }),
    ];

    expect(getIds(rankTripAlbums(albums, NOW_MS))).toEqual(['loved', 'new', 'old', 'liked']);
  });

  it('puts a recently played album last', () => {
    const albums = [
      buildAlbum('yesterday', { lastPlayedAt: '2026-06-29' }),
      buildAlbum('last year', { lastPlayedAt: '2025-06-29' }),
    ];

    expect(getIds(rankTripAlbums(albums, NOW_MS))).toEqual(['last year', 'yesterday']);
  });
});

describe('planTrip', () => {
  it('takes whole albums until they last the chosen hours', () => {
    expect(planTrip(ALBUMS, { unit: 'hours', amount: 2.5 }, 1e12).albums).toHaveLength(3);
  });

  it('stays within the chosen gigabytes', () => {
    expect(planTrip(ALBUMS, { unit: 'gigabytes', amount: 1 }, 1e12).albums).toHaveLength(2);
  });

  it('stays within the available storage', () => {
    expect(planTrip(ALBUMS, { unit: 'hours', amount: 3 }, 500e6).albums).toMatchObject([
      { id: 'a' },
    ]);
  });

  it('reports that the storage limits it', () => {
    expect(planTrip(ALBUMS, { unit: 'hours', amount: 3 }, 500e6).isLimitedByStorage).toBe(true);
  });

  it('does not blame the storage for a small library', () => {
    expect(planTrip(ALBUMS, { unit: 'hours', amount: 100 }, 1e12).isLimitedByStorage).toBe(false);
  });
});

describe('swapTripAlbum', () => {
  it('puts the next alternative at the same index', () => {
    const plan = planTrip(ALBUMS, { unit: 'hours', amount: 2 }, 1e12);

    expect(getIds(swapTripAlbum(plan, ALBUMS[0]).albums)).toEqual(['c', 'b']);
  });

  it('returns null when no alternative fits', () => {
    const albums = [buildAlbum('a'), buildAlbum('box set', { remainingBytes: 2e9 })];
    const plan = planTrip(albums, { unit: 'gigabytes', amount: 1 }, 1e12);

    expect(swapTripAlbum(plan, albums[0])).toBeNull();
  });
});
