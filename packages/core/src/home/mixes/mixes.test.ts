import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { createSeededCore, getItemTitles } from '../../../../../test/harness/seededCore';
import { createTestLibrary, listTitles } from '../../../../../test/harness/testCore';
import type { Core } from '../../createCore';
import { loadAllItems } from '../../items';
import type { AudioTags } from '../../tags';
import type { Mix } from './Mix';

async function drawTitles(core: Core, mix: Mix = { mixType: 'allTracks' }) {
  return getItemTitles(core, await loadAllItems(await core.home.drawMix(mix, 'Mix')));
}

/** Returns the tags of `trackCount` tracks, titled `prefix` followed by a number. */
function repeatTags(trackCount: number, prefix: string, tags: Partial<AudioTags> = {}) {
  return Array.from({ length: trackCount }, (_, index) => ({
    title: `${prefix}${index + 1}`,
    trackNo: index + 1,
    ...tags,
  }));
}

async function listSuggestions(core: Core, mixType: Mix['mixType']) {
  return (await core.home.getContent()).mixes.filter((mix) => mix.mixType === mixType);
}

describe('drawMix', () => {
  it.each<[Mix, string[]]>([
    [{ mixType: 'allTracks' }, ['A', 'B', 'C']],
    [{ mixType: 'genre', genreKey: 'jazz', name: 'Jazz' }, ['A', 'B']],
    [{ mixType: 'decade', firstYear: 1980 }, ['B', 'C']],
    [{ mixType: 'favorites' }, ['C']],
  ])('draws the tracks of %o', async (mix, expectedTitles) => {
    const { core, updateTrack } = await createSeededCore([
      { title: 'A', genres: ['Jazz'], year: 1990 },
      { title: 'B', genres: ['Soul', 'Jazz'], year: 1980 },
      { title: 'C', year: 1989 },
    ]);
    await updateTrack('C', 'isFavorite = 1');

    expect((await drawTitles(core, mix)).sort()).toEqual(expectedTitles);
  });

  it('draws the tracks without a play in the last 60 days', async () => {
    const { core, recordPlay } = await createSeededCore([
      { title: 'Never' },
      { title: 'Old' },
      { title: 'Recent' },
    ]);
    await recordPlay('Old', { daysAgo: 62 });
    await recordPlay('Recent', { daysAgo: 58 });

    expect((await drawTitles(core, { mixType: 'unplayed' })).sort()).toEqual(['Never', 'Old']);
  });

  it('plays a random album in order, and never an Unknown Album', async () => {
    const untaggedTracks = [...'ABCDEFGHIJKLMNOPQRST'].map((artist) => ({ title: artist, artist }));
    const { core } = await createSeededCore([
      ...untaggedTracks,
      ...repeatTags(3, 'Tide', { albumTitle: 'Tide' }).reverse(),
    ]);

    expect(await drawTitles(core, { mixType: 'randomAlbum' })).toEqual(['Tide1', 'Tide2', 'Tide3']);
  });

  it('never plays an artist twice in a row', async () => {
    const { core } = await createSeededCore([
      ...repeatTags(20, 'a', { artist: 'Ana' }),
      ...repeatTags(10, 'b', { artist: 'Bo' }),
      ...repeatTags(10, 'c', { artist: 'Cy' }),
    ]);

    expect((await drawTitles(core)).join('')).toMatch(/^(?:([abc])\d+(?!\d|\1)){40}$/);
  });

  it.each([
    ['a work tag', 'Part ', { work: 'Suite' }],
    ['a title before a colon', 'Suite: Part ', {}],
  ])('keeps the movements that share %s together and in order', async (_, prefix, tags) => {
    const { core } = await createSeededCore([
      ...repeatTags(4, prefix, { ...tags, artist: 'Ana', albumTitle: 'Suites' }).reverse(),
      ...repeatTags(20, 'Song', { artist: 'Bo' }),
    ]);

    expect((await drawTitles(core)).join()).toContain(
      `${prefix}1,${prefix}2,${prefix}3,${prefix}4`,
    );
  });

  it('leaves remote tracks out of a genre with isOnDeviceOnly', async () => {
    const { core, updateTrack } = await createSeededCore(
      repeatTags(2, 'Song', { genres: ['Jazz'] }),
    );
    await updateTrack('Song2', "sourceType = 'webdav'");
    const mix = { mixType: 'genre', genreKey: 'jazz', name: 'Jazz', isOnDeviceOnly: true } as const;

    expect(await drawTitles(core, mix)).toEqual(['Song1']);
  });

  it('plays each movement once', async () => {
    const { core } = await createSeededCore(
      repeatTags(4, 'Suite: Part ', { albumTitle: 'Suites' }),
    );

    expect(await drawTitles(core)).toHaveLength(4);
  });

  it('shuffles the songs that follow the first 500', async () => {
    const songs = repeatTags(550, 'Song');
    const { core } = await createSeededCore(songs);

    const lastNumbers = (await drawTitles(core)).slice(500).map((title) => Number(title.slice(4)));

    expect(lastNumbers).not.toEqual(lastNumbers.toSorted((first, second) => first - second));
  });

  it('draws every song and every whole work of a large library once', async () => {
    const works = ['A', 'B', 'C', 'D'].map((work) => repeatTags(3, `${work}: `));
    const songs = repeatTags(1100, 'Song');
    const { core } = await createSeededCore([
      ...works.flat(),
      ...songs,
      { title: 'Book', genres: ['Audiobook'] },
    ]);

    const groups = (await drawTitles(core)).join().match(/(\w): 1,\1: 2,\1: 3|[^,]+/g);

    expect(groups.sort()).toEqual(
      [...works, ...songs.map((song) => [song])]
        .map((group) => group.map(({ title }) => title).join())
        .sort(),
    );
  });

  it('leaves out audiobooks and podcasts', async () => {
    const { core } = await createTestLibrary({
      'song.flac': buildFlacFile({ title: 'Song' }),
      'book.flac': buildFlacFile({ title: 'Book', genre: 'Fiction; AUDIOBOOK' }),
      'episode.flac': buildFlacFile({ title: 'Episode', genre: 'Podcast' }),
      'chapter.M4B': buildFlacFile({ title: 'Chapter' }),
    });

    expect([await listTitles(core), await drawTitles(core)]).toEqual([
      ['Book', 'Chapter', 'Episode', 'Song'],
      ['Song'],
    ]);
  });
});

describe('the suggested mixes', () => {
  it('has none for a single track', async () => {
    const { core } = await createSeededCore([{ title: 'A', genres: ['Jazz', 'Soul'], year: 1990 }]);

    expect((await core.home.getContent()).mixes).toEqual([]);
  });

  it('lists the largest genre first', async () => {
    const { core } = await createSeededCore([
      ...repeatTags(2, 'a', { genres: ['Folk'] }),
      ...repeatTags(3, 'b', { genres: ['Jazz'] }),
    ]);

    expect(await listSuggestions(core, 'genre')).toMatchObject([
      { name: 'Jazz' },
      { name: 'Folk' },
    ]);
  });

  it('lists no genre of audiobooks', async () => {
    const { core } = await createSeededCore([
      ...repeatTags(3, 'b', { genres: ['Jazz'] }),
      ...repeatTags(4, 'c', { genres: ['Audiobook', 'Crime'] }),
    ]);

    expect(await listSuggestions(core, 'genre')).toMatchObject([{ name: 'Jazz' }]);
  });

  it('lists the largest decade first', async () => {
    const { core } = await createSeededCore([
      ...repeatTags(2, 'a', { year: 1979 }),
      ...repeatTags(3, 'b', { year: 1984 }),
    ]);

    expect(await listSuggestions(core, 'decade')).toMatchObject([
      { firstYear: 1980 },
      { firstYear: 1970 },
    ]);
  });

  it('shows the covers of the mix, each once', async () => {
    const { core } = await createSeededCore([
      ...repeatTags(3, 'a', { genres: ['Jazz'], albumTitle: 'Tide' }),
      ...repeatTags(3, 'b', { albumTitle: 'Harbor' }),
    ]);

    expect(await listSuggestions(core, 'genre')).toMatchObject([{ covers: [{ title: 'Tide' }] }]);
  });

  it('finds a few songs among hundreds of audiobook chapters', async () => {
    const { core } = await createSeededCore([
      ...repeatTags(260, 'Chapter', { genres: ['Audiobook'] }),
      ...repeatTags(2, 'Song', { genres: ['Jazz'] }),
    ]);

    expect(await listSuggestions(core, 'genre')).toMatchObject([{ name: 'Jazz' }]);
  });
});
