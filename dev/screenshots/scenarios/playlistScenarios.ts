import { createPlaylist, searchSongs } from '../../automation/libraryData';
import { openTab, tapButton, tapRow } from '../../automation/phoneActions';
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

  await createPlaylist(page, 'Sunday morning', await searchSongs(page, 'o'));
  await createPlaylist(page, 'Ana on repeat', await searchSongs(page, 'marlow'));
  await createPlaylist(page, 'Focus', await searchSongs(page, 'varga'));
  await captureScreen(phone, 'playlists-grid');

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
