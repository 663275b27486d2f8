import { describe, expect, it } from 'vitest';
import {
  createSeededCore,
  FIRST_PAGE,
  getItemTitles,
} from '../../../../../test/harness/seededCore';

describe('genres', () => {
  it('lists each genre by name with its track count', async () => {
    const { core } = await createSeededCore([
      { title: 'A', genres: ['Soul; Jazz'] },
      { title: 'B', genres: ['Jazz'] },
      { title: 'C', genres: ['JAZZ'] },
    ]);

    expect(await core.genres.listCategories('', FIRST_PAGE)).toMatchObject([
      { name: 'Jazz', trackCount: 3 },
      { name: 'Soul', trackCount: 1 },
    ]);
  });

  it('leaves out tracks that were streamed but never added', async () => {
    const { core, updateTrack } = await createSeededCore([
      { title: 'Added', genres: ['Jazz'] },
      { title: 'Streamed', genres: ['Jazz', 'Soul'] },
    ]);
    await updateTrack('Streamed', 'isInLibrary = 0');

    expect(await core.genres.listCategories('', FIRST_PAGE)).toMatchObject([
      { name: 'Jazz', trackCount: 1 },
    ]);
  });

  it('counts the genres that match searchText', async () => {
    const { core } = await createSeededCore([
      { title: 'A', genres: ['Jazz', 'Acid Jazz', 'Soul'] },
    ]);

    expect(await core.genres.countCategories('jazz')).toBe(2);
  });

  it('lists tracks album by album, whatever their artists', async () => {
    const compilation = { albumTitle: 'Harbor', isCompilation: true, genres: ['Jazz'] };
    const { core } = await createSeededCore([
      { ...compilation, title: 'Harbor 2', artist: 'Ana', trackNo: 2 },
      { ...compilation, title: 'Harbor 1', artist: 'Cy', trackNo: 1 },
      { title: 'Tide', artist: 'Bo', albumTitle: 'Tide', genres: ['Jazz'] },
    ]);

    const references = await core.genres.listReferences('jazz', FIRST_PAGE);

    expect(await getItemTitles(core, references)).toEqual(['Tide', 'Harbor 1', 'Harbor 2']);
  });

  it('describes a genre with its totals and albums', async () => {
    const { core } = await createSeededCore([
      { title: 'A', albumTitle: 'Tide', genres: ['Jazz'], durationMs: 1000 },
      { title: 'B', albumTitle: 'Tide', genres: ['Jazz'], durationMs: 2000 },
      { title: 'C', albumTitle: 'Harbor', genres: ['Soul'], durationMs: 4000 },
    ]);

    expect(await core.genres.getCategory('jazz')).toMatchObject({
      name: 'Jazz',
      trackCount: 2,
      durationMs: 3000,
      artworkPath: expect.any(String),
      albums: [{ title: 'Tide' }],
    });
  });

  it('resolves with null for a genre without tracks', async () => {
    const { core } = await createSeededCore([{ title: 'A' }]);

    expect(await core.genres.getCategory('jazz')).toBeNull();
  });
});

describe('composers', () => {
  const TAGS = [
    { title: 'Written', artist: 'Bo', composers: ['Ana'] },
    { title: 'Performed', artist: 'Ana' },
  ];

  it('lists only the names that have a composer credit', async () => {
    const { core } = await createSeededCore(TAGS);

    expect(await core.composers.listCategories('', FIRST_PAGE)).toMatchObject([
      { name: 'Ana', trackCount: 1 },
    ]);
  });

  it('leaves out the tracks that a composer only performs', async () => {
    const { core } = await createSeededCore(TAGS);

    const references = await core.composers.listReferences('ana', FIRST_PAGE);

    expect(await getItemTitles(core, references)).toEqual(['Written']);
  });
});

describe('with isOnDeviceOnly', () => {
  async function createPartlyRemoteCore() {
    const { core, updateTrack } = await createSeededCore([
      { title: 'Local', albumTitle: 'Near', genres: ['Jazz'] },
      { title: 'Remote', albumTitle: 'Far', genres: ['Jazz', 'Soul'] },
    ]);
    await updateTrack('Remote', "sourceType = 'webdav'");
    return core;
  }

  it('lists the genres on the device, with the count of those tracks', async () => {
    const { genres } = await createPartlyRemoteCore();

    expect(await genres.listCategories('', FIRST_PAGE, true)).toMatchObject([
      { name: 'Jazz', trackCount: 1 },
    ]);
  });

  it('counts the genres on the device', async () => {
    const { genres } = await createPartlyRemoteCore();

    expect(await genres.countCategories('', true)).toBe(1);
  });

  it('lists the tracks on the device', async () => {
    const core = await createPartlyRemoteCore();

    const references = await core.genres.listReferences('jazz', FIRST_PAGE, true);

    expect(await getItemTitles(core, references)).toEqual(['Local']);
  });

  it('lists the albums on the device', async () => {
    const { genres } = await createPartlyRemoteCore();

    expect((await genres.getCategory('jazz', true)).albums).toMatchObject([{ title: 'Near' }]);
  });

  it('keeps the totals of the whole genre', async () => {
    const { genres } = await createPartlyRemoteCore();

    expect(await genres.getCategory('jazz', true)).toMatchObject({
      albumCount: 2,
      trackCount: 2,
      remoteCount: 1,
    });
  });
});
