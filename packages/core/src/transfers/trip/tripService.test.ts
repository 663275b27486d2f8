import { describe, expect, it } from 'vitest';
import { buildAlbumFile, createKeepLibrary } from '../../../../../test/harness/keepLibrary';
import { replyWithStatus } from '../../../../../test/webdav.fake';
import { TRIP } from './tripService';

describe('proposeAlbums', () => {
  it('gives an album with a favorite song, whole', async () => {
    const { core, itemA } = await createKeepLibrary();
    await core.items.setFavorite([itemA], true);

    const { rankedAlbums } = await core.trips.proposeAlbums();

    expect(rankedAlbums[0]).toMatchObject({
      title: 'Tide',
      reason: 'favorite',
      durationMs: 360_000,
      remainingBytes: 2 * buildAlbumFile('A').length,
    });
  });

  it('leaves out an album that is on the phone', async () => {
    const { core, tide, keep } = await createKeepLibrary();
    await keep(tide);

    expect((await core.trips.proposeAlbums()).rankedAlbums).toMatchObject([{ title: 'Wren' }]);
  });
});

describe('a trip', () => {
  it('is verified once all of its songs are on the phone', async () => {
    const { core, tide } = await createKeepLibrary();

    await core.trips.fillTrip([tide.id]);

    await expect.poll(core.trips.getTrip).toMatchObject({ downloadedCount: 2, isVerified: true });
  });

  it('is not verified when a song has failed', async () => {
    const { core, server, tide, waitUntilIdle } = await createKeepLibrary();
    server.addFault({ path: 'Tide/B.flac' }, replyWithStatus(403));

    await core.trips.fillTrip([tide.id]);

    await waitUntilIdle();
    expect(await core.trips.getTrip()).toMatchObject({ downloadedCount: 1, isVerified: false });
  });

  it('is not verified when its files are gone', async () => {
    const { core, storage, tide, waitUntilIdle } = await createKeepLibrary();
    await core.trips.fillTrip([tide.id]);
    await waitUntilIdle();

    await storage.deletePath('downloads');

    expect(await core.trips.getTrip()).toMatchObject({ isVerified: false });
  });

  it('frees its space, except for an album that is also kept', async () => {
    const { core, tide, wren, keep, listDownloaded } = await createKeepLibrary();
    await core.trips.fillTrip([tide.id, wren.id]);
    await keep(wren);

    await core.keepRules.releaseCollection(TRIP);

    expect(await listDownloaded()).toEqual(['C']);
  });
});
