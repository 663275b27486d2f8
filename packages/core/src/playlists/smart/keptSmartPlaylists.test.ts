import { expect, it } from 'vitest';
import { createKeepLibrary } from '../../../../../test/harness/keepLibrary';

async function keepSmartPlaylist(condition, limit = null) {
  const library = await createKeepLibrary();
  const rules = { match: 'all', conditions: [condition], order: 'title', shuffleSeed: 1, limit };
  const id = await library.core.playlists.createSmartPlaylist('Smart', rules);
  const keepPlaylist = () => library.keep({ type: 'playlist', id });
  await keepPlaylist();
  return { ...library, keepPlaylist };
}

it('downloads a song when it starts to match', async () => {
  const { core, itemA, listDownloaded } = await keepSmartPlaylist({
    field: 'favorite',
    operator: 'is',
  });

  await core.items.setFavorite([itemA], true);

  await expect.poll(listDownloaded).toEqual(['A']);
});

it('keeps the same downloads for "not on this phone" once they have arrived', async () => {
  const { keepPlaylist, listDownloaded } = await keepSmartPlaylist(
    { field: 'onDevice', operator: 'isNot' },
    1,
  );

  await keepPlaylist();

  expect(await listDownloaded()).toEqual(['A']);
});
