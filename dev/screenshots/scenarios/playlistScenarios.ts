import type { Page } from 'playwright-core';
import { createPlaylist, searchTracks, updateLibrary } from '../../automation/libraryData';
import { openTab, pickWithButton, tapButton, tapRow } from '../../automation/phoneActions';
import type { ScenarioTools } from '../Scenario';

export async function capturePlaylists({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await openTab(page, 'Playlists');
  await captureScreen(phone, 'playlists-empty');

  await tapButton(page, 'New playlist');
  await tapButton(page, 'Create');
  await captureScreen(phone, 'playlists-name-invalid');
  await page
    .getByLabel('Playlist name')
    .fill('雨の日に聴く曲 and other songs for a rainy afternoon');
  await tapButton(page, 'Create');

  await createPlaylist(page, 'Sunday morning', await searchTracks(page, 'o'));
  await createPlaylist(page, 'Ana on repeat', await searchTracks(page, 'marlow'));
  await createPlaylist(page, 'Focus', await searchTracks(page, 'varga'));
  await captureScreen(phone, 'playlists-grid');

  await tapButton(page, 'New playlist');
  await page.getByLabel('Playlist name').fill('focus');
  await page.getByText('You already have').waitFor();
  await captureScreen(phone, 'playlists-name-in-use');
  await tapButton(page, 'Cancel');

  await tapRow(page, '雨の日');
  await captureScreen(phone, 'playlist-empty');
  await tapButton(page, 'Add songs');
  await page.getByRole('checkbox', { name: /^Arcs/ }).tap();
  await captureScreen(phone, 'playlist-add-songs');
  await page.keyboard.press('Escape');
  await tapButton(page, 'Back');

  await tapRow(page, 'Sunday morning');
  await captureScreen(phone, 'playlist');
  await tapButton(page, 'Options for Arcs');
  await tapButton(page, 'Add to playlist');
  await captureScreen(phone, 'playlist-add');
  await tapRow(page, 'Focus');

  await tapButton(page, 'Options for Arcs');
  await tapButton(page, 'Remove from playlist');
  await captureScreen(phone, 'playlist-undo');

  await tapButton(page, 'More options');
  await captureScreen(phone, 'playlist-menu');
  await tapButton(page, 'Delete playlist');
  await captureScreen(phone, 'playlist-delete');
}

const ROAD_TRIP = [
  'D:\\Music\\Ana Marlow\\Low Tide\\01 Low Tide.mp3',
  '#EXTINF:214,Ana Marlow - Lantern (Live)',
  'D:\\Music\\Ana Marlow\\Live at the Pier\\07 Lantern (Live).mp3',
  'D:\\Music\\Kilometer Nine\\Signal Bloom\\02 Signal Bloom.flac',
  'D:\\Music\\Fern & Foxglove\\Understory\\04 Wren.mp3',
  'D:\\Downloads\\summer_demo_2009.mp3',
  'D:\\Music\\The Quiet Arcade\\Paper Geometry\\01 Arcs.m4a',
].join('\r\n');

export async function capturePlaylistFiles({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await openTab(page, 'Playlists');
  const files = { 'Road trip.m3u': ROAD_TRIP, 'Stations.pls': 'File1=http://radio.invalid/live' };
  await pickWithButton(
    page,
    'Import M3U or PLS',
    Object.entries(files).map(([name, text]) => ({
      name,
      buffer: Buffer.from(text),
      mimeType: 'text/plain',
    })),
  );
  await page.getByText('4 of 6 songs found').waitFor();
  await captureScreen(phone, 'playlist-file-import');

  await updateLibrary(page, [
    `INSERT INTO playlistFiles (id, path, signature, playlistId)
     SELECT id, 'Playlists/Road trip.m3u', '', id FROM playlists`,
  ]);
  await tapRow(page.getByRole('dialog'), 'Road trip');
  await captureScreen(phone, 'playlist-file');
  await tapButton(page, 'More options');
  await tapButton(page, 'Delete playlist');
  await captureScreen(phone, 'playlist-file-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Options for Lantern (Live)');
  await captureScreen(phone, 'playlist-unresolved-menu');
  await tapButton(page, 'Find song');
  await captureScreen(phone, 'playlist-find-song');
  await tapRow(page.getByRole('dialog'), 'Lantern');
  await tapButton(page, 'More options');
  await tapButton(page, 'Export as M3U8');
  await page.getByText(/^Exported/).waitFor();
  await captureScreen(phone, 'playlist-exported');

  await updateLibrary(page, ["UPDATE tracks SET isFavorite = 1 WHERE title LIKE 'L%'"]);
  await tapButton(page, 'Back');
  await tapButton(page, 'Favorites');
  await captureScreen(phone, 'favorites-export');
}

async function addRule(page: Page, fieldLabel: string): Promise<void> {
  await tapButton(page, 'Add rule');
  await tapButton(page.getByRole('dialog'), fieldLabel);
}

export async function captureSmartPlaylists({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await createPlaylist(page, 'Sunday morning', await searchTracks(page, 'o'));
  await openTab(page, 'Playlists');
  await tapButton(page, 'Smart playlist');
  await captureScreen(phone, 'smart-new');
  await page.getByLabel('Playlist name').fill('Late evenings');
  await tapButton(page, 'Add rule');
  await captureScreen(phone, 'smart-fields');
  await tapButton(page, 'Genre');
  await page.getByRole('checkbox', { name: 'Jazz' }).tap();
  await page.getByRole('checkbox').first().tap();
  await captureScreen(phone, 'smart-names');
  await tapButton(page, 'Done');
  await addRule(page, 'Year');
  await addRule(page, 'Last played');
  await tapButton(page, 'Create');
  await captureScreen(phone, 'smart-invalid');
  await page.getByLabel('Year from').fill('1990');
  await page.getByLabel('Year to').fill('2026');
  await tapButton(page, 'Create');
  await captureScreen(phone, 'smart-no-matches');

  await tapButton(page, 'Edit rules');
  await tapButton(page, /^Last played:/);
  await captureScreen(phone, 'smart-operators');
  await page.getByRole('radio', { name: 'not in the last' }).tap();
  await page.getByLabel('Playlist name').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'smart-rules');
  await addRule(page, 'Folder');
  await captureScreen(phone, 'smart-folders');
  await tapRow(page.getByRole('dialog'), 'Demo music');
  await addRule(page, 'On this phone');
  await page.getByRole('switch').tap();
  await page.getByRole('heading', { name: 'Preview' }).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'smart-limit');
  await tapButton(page, 'Remove Folder rule');
  await tapButton(page, 'Remove On this phone rule');
  await tapButton(page, 'Save');
  await captureScreen(phone, 'smart-playlist');
  await tapButton(page, 'Back');
  await captureScreen(phone, 'smart-grid');
}
