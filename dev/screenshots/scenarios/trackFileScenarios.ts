import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { createPlaylist, searchTracks } from '../../automation/libraryData';
import {
  longPressElement,
  openFromHome,
  openTab,
  pickWithButton,
  tapButton,
  tapRow,
} from '../../automation/phoneActions';
import { connectToServer } from '../../automation/serverActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import { startDemoWebDavServer } from '../../demo/demoWebDavServer';
import type { ScenarioTools } from '../Scenario';

async function rescanFolders(page: Page): Promise<void> {
  await page.evaluate(async () => (await window.linnet.loadCore()).roots.rescanFolders());
}

async function addFavorites(page: Page, searchText: string): Promise<void> {
  await page.evaluate(
    async (items) => (await window.linnet.loadCore()).items.setFavorite(items, true),
    await searchTracks(page, searchText),
  );
}

export async function captureTrackFiles({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true, isPremium: true });
  const { page } = phone;
  await tapButton(page, 'Options for Blue Hour');
  await tapButton(page, 'Track info');
  await captureScreen(phone, 'track-info-one-file');
  await page.keyboard.press('Escape');

  const server = await startDemoWebDavServer();
  try {
    await connectToServer(page, server, { scanPaths: [''] });
    await tapButton(page, 'Options for Blue Hour');
    await tapButton(page, 'Track info');
    await page.getByText('Home NAS').scrollIntoViewIfNeeded();
    await captureScreen(phone, 'track-info-several-files');
  } finally {
    await server.close();
  }
}

export async function captureCleanupLinks({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  const albumDirectory = join(phone.deviceDirectory, 'picked/Demo music/Ana Marlow/Low Tide');
  await addFavorites(page, 'blue hour');
  await createPlaylist(page, 'Commute', await searchTracks(page, 'harbor lights'));
  await cp(
    join(albumDirectory, '04 Blue Hour.mp3'),
    join(albumDirectory, '../Singles/Blue Hour.mp3'),
  );
  await rescanFolders(page);
  await rm(albumDirectory, { recursive: true });

  await openFromHome(page, 'Settings');
  await tapRow(page, 'Cleanup');
  await page.getByText('4 missing songs').waitFor();
  await captureScreen(phone, 'cleanup-links');
  await tapButton(page, 'Use copy');
  await captureScreen(phone, 'cleanup-move-links');
  await tapButton(page, 'Cancel');
  await page.getByRole('switch').first().tap();
  await tapButton(page, 'Clean up');
  await captureScreen(phone, 'cleanup-remove-links');
}

export async function captureRemovedSource({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page, deviceDirectory } = phone;
  await addFavorites(page, 'low tide');
  await tapButton(page, 'Favorites');
  await longPressElement(page.getByRole('button', { name: /^Blue Hour/ }));
  await captureScreen(phone, 'favorites-selection');
  await tapButton(page, 'Done');

  await rename(join(deviceDirectory, 'picked'), join(deviceDirectory, 'unmounted'));
  await mkdir(join(deviceDirectory, 'picked'));
  await rescanFolders(page);
  await openFromHome(page, 'Folders');
  await pickWithButton(page, 'Reconnect folder', join(DEMO_MUSIC_DIRECTORY, 'Kilometer Nine'));
  await page.getByText('Is this the right folder?').waitFor();
  await captureScreen(phone, 'folders-reconnect-mismatch');
  await tapButton(page, 'Cancel');

  await page.evaluate(async () => {
    const { roots } = await window.linnet.loadCore();
    for (const { id } of roots.store.getState().roots) await roots.removeRoot(id);
  });
  await openTab(page, 'Songs');
  await tapRow(page, 'Blue Hour');
  await page.getByText('You removed the folder').waitFor();
  await captureScreen(phone, 'favorites-removed-source');
}
