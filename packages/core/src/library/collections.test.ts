import { describe, expect, it } from 'vitest';
import { createSeededCore, FIRST_PAGE, getItemTitles } from '../../../../test/harness/seededCore';
import { DEFAULT_LIST_QUERY } from './ListQuery';

const REMOTE = "sourceType = 'webdav'";
const ONLY_STREAMED = `${REMOTE}, isInLibrary = 0`;

const TIDE = { albumTitle: 'Tide', albumArtist: 'Ana', artist: 'Ana', year: 2011 };
const HARBOR = { albumTitle: 'The Harbor', albumArtist: 'Bo', artist: 'Bo', year: 1984 };

async function getOnlyAlbum({ library }) {
  const [album] = await library.listAlbums(DEFAULT_LIST_QUERY, FIRST_PAGE);
  return library.getAlbum(album.id);
}

describe('albums', () => {
  const TWO_DISCS = [
    { ...TIDE, title: 'Finale', discNo: 2, trackNo: 1 },
    { ...TIDE, title: 'Bonus', discNo: 1 },
    { ...TIDE, title: 'Middle', trackNo: 10 },
    { ...TIDE, title: 'Opening', discNo: 1, trackNo: 2 },
  ];

  it('orders tracks by disc and number, with unnumbered tracks last on their disc', async () => {
    const { core } = await createSeededCore(TWO_DISCS);
    const album = await getOnlyAlbum(core);

    const tracks = await core.library.listAlbumTracks(album.id, FIRST_PAGE);

    expect(tracks.map(({ title }) => title)).toEqual(['Opening', 'Middle', 'Bonus', 'Finale']);
  });

  it('reports its works in album order', async () => {
    const { core } = await createSeededCore([
      { ...TIDE, title: 'Gigue', work: 'Suite', trackNo: 3 },
      { ...TIDE, title: 'Prelude', work: 'Suite', trackNo: 2 },
      { ...TIDE, title: 'Overture', trackNo: 1 },
    ]);

    expect((await getOnlyAlbum(core)).works).toMatchObject([
      { title: 'Suite', startIndex: 1, movementTitles: ['Prelude', 'Gigue'] },
    ]);
  });

  it('reports where each disc starts', async () => {
    const { core } = await createSeededCore(TWO_DISCS);

    expect((await getOnlyAlbum(core)).discs).toEqual([
      { discNo: 1, startIndex: 0 },
      { discNo: 2, startIndex: 3 },
    ]);
  });

  it('sums its tracks', async () => {
    const { core, updateTrack } = await createSeededCore([
      { ...TIDE, title: 'A', durationMs: 1000 },
      { ...TIDE, title: 'B', durationMs: 2000 },
    ]);
    await updateTrack('B', REMOTE);

    expect(await getOnlyAlbum(core)).toMatchObject({
      trackCount: 2,
      durationMs: 3000,
      remoteCount: 1,
      format: 'FLAC',
    });
  });

  it('has no format when its tracks differ', async () => {
    const { core, updateTrack } = await createSeededCore(TWO_DISCS);
    await updateTrack('Bonus', "format = 'MP3'");

    expect((await getOnlyAlbum(core)).format).toBeNull();
  });

  it('is null after its last track is deleted', async () => {
    const { core, itemsByTitle } = await createSeededCore([{ title: 'A' }]);
    const album = await getOnlyAlbum(core);

    await core.scanner.deleteTrackFiles([itemsByTitle.A.itemId], 'imported');

    expect(await core.library.getAlbum(album.id)).toBeNull();
  });
});

describe('artists', () => {
  const TRACKS = [
    { ...TIDE, title: 'Solo', trackNo: 1 },
    { ...TIDE, title: 'Guest', trackNo: 2, artist: 'Bo' },
    { ...TIDE, title: 'Coda', trackNo: 3 },
    { ...HARBOR, title: 'Anchor', trackNo: 1 },
  ];

  it.each([
    ['includes a track by Bo on an album by Ana', 'ana', ['Solo', 'Guest', 'Coda']],
    ['excludes the other tracks of an album that Bo only appears on', 'bo', ['Guest', 'Anchor']],
  ])('%s', async (_name, artistKey, expectedTitles) => {
    const { core } = await createSeededCore(TRACKS);

    const references = await core.library.listArtistReferences(artistKey, FIRST_PAGE);

    expect(await getItemTitles(core, references)).toEqual(expectedTitles);
  });

  it('counts the albums and songs of each artist page', async () => {
    const { core } = await createSeededCore(TRACKS);

    expect(await core.library.listArtists(DEFAULT_LIST_QUERY, FIRST_PAGE)).toMatchObject([
      { name: 'Ana', albumCount: 1, trackCount: 3 },
      { name: 'Bo', albumCount: 1, trackCount: 2 },
    ]);
  });

  it('separates own albums from guest appearances', async () => {
    const { core } = await createSeededCore(TRACKS);

    expect(await core.library.getArtist('bo')).toMatchObject({
      albums: [{ title: 'The Harbor' }],
      guestAlbums: [{ title: 'Tide' }],
    });
  });

  it('is null for an unknown artistKey', async () => {
    const { core } = await createSeededCore(TRACKS);

    expect(await core.library.getArtist('nobody')).toBeNull();
  });
});

describe('favorites', () => {
  async function listFavoriteTitles(core) {
    return getItemTitles(core, await core.items.listFavoriteReferences(FIRST_PAGE));
  }

  it('lists tracks by title, then stations', async () => {
    const { core, itemsByTitle, addStation } = await createSeededCore([
      { title: 'X' },
      { title: 'Y' },
      { title: 'Z' },
    ]);

    await core.items.setFavorite([await addStation('Jazz'), itemsByTitle.Z, itemsByTitle.X], true);

    expect(await listFavoriteTitles(core)).toEqual(['X', 'Z', 'Jazz']);
  });

  it('counts tracks and stations', async () => {
    const { core, itemsByTitle, addStation } = await createSeededCore([
      { title: 'X' },
      { title: 'Y' },
    ]);

    await core.items.setFavorite([await addStation('Jazz'), itemsByTitle.X], true);

    expect(await core.items.countFavorites()).toEqual({ itemCount: 2, stationCount: 1 });
  });

  it('omits a track that is no longer a favorite', async () => {
    const { core, itemsByTitle } = await createSeededCore([{ title: 'X' }, { title: 'Y' }]);
    await core.items.setFavorite([itemsByTitle.X, itemsByTitle.Y], true);

    await core.items.setFavorite([itemsByTitle.X], false);

    expect(await listFavoriteTitles(core)).toEqual(['Y']);
  });

  it('lists a track that was only streamed', async () => {
    const { core, itemsByTitle, updateTrack } = await createSeededCore([{ title: 'X' }]);
    await updateTrack('X', ONLY_STREAMED);

    await core.items.setFavorite([itemsByTitle.X], true);

    expect(await listFavoriteTitles(core)).toEqual(['X']);
  });
});

describe('favorite albums and artists', () => {
  async function createLibraryWithFavoriteAlbum() {
    const library = await createSeededCore([
      { ...HARBOR, title: 'Dock' },
      { ...TIDE, title: 'Ebb' },
    ]);
    const { id } = await getOnlyAlbum(library.core);
    await library.core.library.setAlbumFavorite(id, true);
    return { ...library, albumId: id };
  }

  it('lists a favorite album', async () => {
    const { core } = await createLibraryWithFavoriteAlbum();

    expect(await core.library.listFavoriteAlbums()).toMatchObject([{ title: 'The Harbor' }]);
  });

  it('omits an album that is no longer a favorite', async () => {
    const { core, albumId } = await createLibraryWithFavoriteAlbum();

    await core.library.setAlbumFavorite(albumId, false);

    expect(await core.library.listFavoriteAlbums()).toEqual([]);
  });

  it('passes the favorite on to an album that all its tracks join', async () => {
    const { core, updateTrack } = await createLibraryWithFavoriteAlbum();

    await updateTrack('Dock', "albumId = (SELECT id FROM albums WHERE title = 'Tide')");

    expect(await core.library.listFavoriteAlbums()).toMatchObject([{ title: 'Tide' }]);
  });

  it('lists a favorite artist', async () => {
    const { core } = await createSeededCore([TIDE, HARBOR]);

    await core.library.setArtistFavorite('bo', true);

    expect(await core.library.listFavoriteArtists()).toMatchObject([{ name: 'Bo' }]);
  });
});

describe('with isOnDeviceOnly', () => {
  async function createPartlyRemoteLibrary() {
    const { core, updateTrack } = await createSeededCore([
      { ...TIDE, title: 'Ebb', discNo: 1 },
      { ...TIDE, title: 'Flow', discNo: 2 },
    ]);
    await updateTrack('Ebb', REMOTE);
    return { core, albumId: (await getOnlyAlbum(core)).id };
  }

  it('an album omits its remote tracks', async () => {
    const { core, albumId } = await createPartlyRemoteLibrary();

    const references = await core.library.listAlbumReferences(albumId, FIRST_PAGE, true);

    expect(await getItemTitles(core, references)).toEqual(['Flow']);
  });

  it('an album omits a remote disc', async () => {
    const { core, albumId } = await createPartlyRemoteLibrary();

    const { discs } = await core.library.getAlbum(albumId, true);

    expect(discs).toEqual([{ discNo: 2, startIndex: 0 }]);
  });

  it('an artist omits the remote tracks', async () => {
    const { core } = await createPartlyRemoteLibrary();

    const references = await core.library.listArtistReferences('ana', FIRST_PAGE, true);

    expect(await getItemTitles(core, references)).toEqual(['Flow']);
  });
});
