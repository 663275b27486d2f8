import { join } from 'node:path';
import { getThumbnailPath } from '@linnet/core/scanner';
import type { Page, Route } from 'playwright-core';
import sharp from 'sharp';
import { generateTags } from '../../../bench/largeLibrary/generateTags';
import { searchSongs, seedTracks, updateLibrary } from '../../automation/libraryData';
import { longPressElement, openTab, tapButton, tapRow } from '../../automation/phoneActions';
import type { ScenarioTools } from '../Scenario';

const DATABASE_URL = /\/database\//;

function pressBack(page: Page): Promise<void> {
  return page.keyboard.press('Escape');
}

export async function captureLibraryTabs({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await tapRow(page, 'Blue Hour');
  await tapButton(page, 'Pause');
  await captureScreen(phone, 'library-songs');

  await tapButton(page, 'Sort');
  await captureScreen(phone, 'library-sort');
  await pressBack(page);

  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(phone, 'library-no-results');

  await openTab(page, 'Albums');
  await captureScreen(phone, 'library-albums');
  await tapRow(page, 'Low Tide');
  await captureScreen(phone, 'library-album');
  await tapButton(page, 'Back');

  await openTab(page, 'Artists');
  await captureScreen(phone, 'library-artists');
  await tapRow(page, 'Ana Marlow');
  await captureScreen(phone, 'library-artist');
  await page.getByRole('button', { name: 'Options for Far Shore' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'library-artist-scrolled');
}

export async function captureItemActions({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await tapButton(page, 'Options for Blue Hour');
  await captureScreen(phone, 'library-track-menu');
  await tapButton(page, 'Track info');
  await captureScreen(phone, 'library-track-info');
  await pressBack(page);

  await tapRow(page, 'Blue Hour');
  await longPressElement(page.getByRole('button', { name: /^Arcs/ }));
  await page.getByRole('checkbox', { name: /^Canopy/ }).tap();
  await captureScreen(phone, 'library-selection');
  await tapButton(page, 'More actions');
  await captureScreen(phone, 'library-selection-menu');
  await pressBack(page);

  await tapButton(page, 'Favorites');
  await captureScreen(phone, 'library-favorites-empty');
  await page.evaluate(
    async (items) => (await window.linnet.loadCore()).items.setFavorite(items, true),
    await searchSongs(page, 'ni'),
  );
  await captureScreen(phone, 'library-favorites');
}

export async function captureLargeLibrary({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ isPremium: true });
  const { page } = phone;
  await seedTracks(page, generateTags(1200));
  await updateLibrary(page, [
    "UPDATE tracks SET sourceType = 'webdav' WHERE trackNo % 3 = 0",
    "UPDATE tracks SET localCopyPath = 'downloads/a.flac' WHERE trackNo % 6 = 0",
    'UPDATE tracks SET missing = 1 WHERE trackNo = 1',
  ]);
  await captureScreen(phone, 'library-large-songs');
  await openTab(page, 'Albums');
  await captureScreen(phone, 'library-large-albums');

  await updateLibrary(page, ["UPDATE tracks SET sourceType = 'webdav', localCopyPath = NULL"]);
  await page.getByRole('radio', { name: 'On this phone' }).tap();
  await captureScreen(phone, 'library-nothing-on-phone');
}

export async function captureExtremeCovers({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await openTab(page, 'Albums');
  for (const color of ['white', 'black']) {
    const albumTitle = `A ${color} cover with a very long title (Deluxe Edition) 北方的春天`;
    const album = {
      albumTitle,
      albumArtist: 'The Northern Chamber Orchestra',
      year: 1968,
      durationMs: 754_000,
    };
    const artworkPath = `artwork/${color}.jpg`;
    await sharp({ create: { width: 64, height: 64, channels: 3, background: color } }).toFile(
      join(phone.deviceDirectory, 'storage', getThumbnailPath(artworkPath)),
    );
    await seedTracks(page, [
      { ...album, title: 'Overture', artist: album.albumArtist, discNo: 1, trackNo: 1 },
      { ...album, title: 'Зима в пустыне', artist: 'Омар Светлов', discNo: 1, trackNo: 2 },
      { ...album, title: 'Finale', artist: album.albumArtist, discNo: 2, trackNo: 1 },
    ]);
    await updateLibrary(page, [
      `UPDATE albums SET artworkPath = '${artworkPath}' WHERE title = '${albumTitle}'`,
      "UPDATE tracks SET sourceType = 'webdav' WHERE title = 'Finale'",
    ]);
    await page.getByRole('searchbox').fill(color);
    await tapRow(page, albumTitle);
    await captureScreen(phone, `library-album-${color}-cover`);
    await tapButton(page, 'Back');
  }
}

export async function captureLoadingAndFailure({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const { page } = phone;
  await seedTracks(page, [{ title: 'Untagged' }]);
  await tapButton(page, 'Options for Untagged');
  const stalledQueries: Route[] = [];
  await page.route(DATABASE_URL, (route) => stalledQueries.push(route));
  await tapButton(page, 'Go to album');
  await captureScreen(phone, 'library-album-loading');
  await tapButton(page, 'Back');
  await openTab(page, 'Albums');
  await captureScreen(phone, 'library-albums-loading');
  await Promise.all(stalledQueries.map((route) => route.abort()));
  await captureScreen(phone, 'library-error');

  await page.unrouteAll();
  await tapButton(page, 'Retry');
  await tapRow(page, 'Unknown Album');
  await captureScreen(phone, 'library-album-without-cover');
  await tapButton(page, 'Options for Untagged');
  await tapButton(page, 'Delete');
  await captureScreen(phone, 'library-delete-song');
  await tapButton(page, 'Delete');
  await page.getByText('Album removed').waitFor();
  await captureScreen(phone, 'library-album-removed');
}
