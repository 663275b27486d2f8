import type { Page } from 'playwright-core';
import { downloadTracks } from '../../automation/downloadActions';
import { openFromHome, openTab, tapButton, tapRow } from '../../automation/phoneActions';
import { findTracksByTitle } from '../../automation/playerActions';
import { connectToServer } from '../../automation/serverActions';
import { runWithServer } from '../runWithServer';
import type { ScenarioTools } from '../Scenario';

const SONG_TITLES = ['Signal Bloom', 'Wren', 'Lantern', 'Canopy', 'Arcs'];

/** Adds `SONG_TITLES` to Favorites and to the playlist "Commute", and caches the first two. */
async function createCollections(page: Page): Promise<void> {
  await page.evaluate(
    async (songs) => {
      const { cache, items, playlists } = await window.linnet.loadCore();
      await items.setFavorite(songs, true);
      await playlists.createPlaylist('Commute', songs);
      cache.prefetchTracks(songs.slice(0, 2).map(({ itemId }) => itemId));
    },
    await findTracksByTitle(page, SONG_TITLES),
  );
}

function setFreeBytes(page: Page, freeBytes: number): Promise<void> {
  return page.evaluate(async (byteCount) => {
    const { services } = await window.linnet.loadCore();
    services.fileStorage.getFreeBytes = () => Promise.resolve(byteCount);
  }, freeBytes);
}

export function captureStorageStates(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, capture }) => {
    await connectToServer(page, server, { scanPaths: [''] });
    await createCollections(page);
    await openTab(page, 'Playlists');
    await tapRow(page, 'Favorites');
    await page.getByLabel('On a server, cached').nth(1).waitFor();
    await capture('keep-favorites');

    await tapButton(page, 'Back');
    await tapRow(page, 'Commute');
    await capture('keep-playlist');
    await tapButton(page, 'Keep on this phone');
    await page
      .getByLabel('Downloaded')
      .nth(SONG_TITLES.length - 1)
      .waitFor({ state: 'attached' });
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await tapButton(page, 'Manage downloads');
    await page.getByRole('switch', { name: 'Keep on this phone' }).tap();
    await page.getByText('Stop keeping these songs?').waitFor();
    await capture('keep-stop');
    await tapButton(page, 'Cancel');

    await page.reload();
    await openTab(page, 'Artists');
    await setFreeBytes(page, 100.2e6);
    await tapRow(page, 'Ana Marlow');
    await tapButton(page, 'Keep on this phone');
    await page.getByRole('switch', { name: 'Keep on this phone' }).tap();
    await page.getByText('Not enough storage').waitFor();
    await capture('keep-storage-warning');

    await page.reload();
    await openFromHome(page, 'Downloads');
    await setFreeBytes(page, 101e6);
    await tapButton(page, 'Fill for a trip');
    await page.getByText('doesn’t have room').waitFor();
    await capture('trip-storage-warning');

    await tapButton(page, 'Back');
    await setFreeBytes(page, 80e6);
    await downloadTracks(page, 'juniper');
    await page.getByText('Not enough storage').waitFor();
    await capture('downloads-storage-full');

    server.setPasswordAccepted(false);
    await downloadTracks(page, 'symphony');
    await page.getByText('rejected your password').last().waitFor();
    await capture('downloads-sign-in');
  });
}
