import { describe, expect, it } from 'vitest';
import type { FlacTags } from '../../../../../test/builders/buildFlacFile';
import {
  createTaggedLibrary,
  listLibraryArtistNames,
} from '../../../../../test/harness/taggedLibrary';
import { listTracks } from '../../../../../test/harness/testCore';

async function readCreditNames(tags: FlacTags, field: 'artists' | 'composers' | 'genres') {
  const { core } = await createTaggedLibrary({ 'a.flac': tags });
  const [{ id }] = await listTracks(core);
  return (await core.library.getTrackCredits(id))[field].map(({ name }) => name);
}

describe('credits', () => {
  it.each([
    { artist: 'Ana; Bo' },
    { artist: 'Ana / Bo' },
    { artist: ['Ana', 'Bo'] },
    { artist: 'Ana & Bo', artists: ['Ana', 'Bo'] },
    { artist: 'Ana & Bo', artists: 'Ana/Bo' },
    { artist: 'Ana feat. Bo' },
    { artist: 'Ana (ft. Bo)' },
    { artist: 'Ana Featuring Bo' },
    { artist: 'Ana', title: 'Tide (feat. Bo)' },
  ])('are Ana and Bo for %j', async (tags) => {
    expect(await readCreditNames(tags, 'artists')).toEqual(['Ana', 'Bo']);
  });

  it.each(['Ana & Bo', 'Marlow, Ana', 'On/Off'])('keep the artist %s whole', async (artist) => {
    expect(await readCreditNames({ artist }, 'artists')).toEqual([artist]);
  });

  it('keep a name with a slash whole when a slash also joins the ARTISTS tag', async () => {
    const tags = { artist: 'On/Off feat. Bo', artists: 'On/Off/Bo' };

    expect(await readCreditNames(tags, 'artists')).toEqual(['On/Off', 'Bo']);
  });

  it('list each composer', async () => {
    expect(await readCreditNames({ composer: 'Ana; Bo' }, 'composers')).toEqual(['Ana', 'Bo']);
  });

  it('list each genre', async () => {
    expect(await readCreditNames({ genre: ['Folk / Jazz', 'R&B'] }, 'genres')).toEqual([
      'Folk',
      'Jazz',
      'R&B',
    ]);
  });

  it.each([{ artist: 'Ana; Bo' }, { artist: 'Ana with Bo', artists: ['Ana', 'Bo'] }])(
    'leave the row the wording of %j',
    async (tags) => {
      const { core } = await createTaggedLibrary({ 'a.flac': tags });

      expect(await listTracks(core)).toMatchObject([{ artist: tags.artist }]);
    },
  );
});

describe('artists', () => {
  it.each([
    [
      ['Ana; Bo', 'Ana', 'Ana'],
      ['Ana', 'Bo'],
    ],
    [
      ['múm', 'Mum', 'Mum'],
      ['Mum', 'múm'],
    ],
    [['SADE', 'Sade', 'Sade'], ['Sade']],
    [['Bjo\u0308rk', 'Björk', 'Björk'], ['Björk']],
  ])('of the tags %j are %j', async ([first, second, third], expectedNames) => {
    const { core } = await createTaggedLibrary({
      'a.flac': { artist: first },
      'b.flac': { artist: second },
      'c.flac': { artist: third },
    });

    expect(await listLibraryArtistNames(core)).toEqual(expectedNames);
  });

  it.each([
    ['the second artist', { artist: 'Bo; Ana' }],
    ['only the album artist', { artist: 'Bo', albumartist: 'Ana', album: 'Tide' }],
  ])('have a track on their page as %s', async (_, tags) => {
    const { core } = await createTaggedLibrary({ 'a.flac': tags });

    expect(await core.library.getArtist('ana')).toMatchObject({ trackCount: 1 });
  });
});
