import type { Page, Route } from 'playwright-core';
import { generateTags } from '../../../bench/largeLibrary/generateTags';
import { seedTracks, updateLibrary } from '../../automation/libraryData';
import {
  dragByTouch,
  longPressElement,
  openTab,
  scrollContent,
  tapButton,
  tapRow,
} from '../../automation/phoneActions';
import { REGULAR_PHONE } from '../../automation/previewSession';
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
  await scrollContent(page, 220);
  await captureScreen(phone, 'library-songs-collapsed');
  await tapButton(page, 'Show search');

  await tapButton(page, 'Sort and filter');
  await captureScreen(phone, 'library-sort');
  await pressBack(page);

  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(phone, 'library-no-results');

  await openTab(page, 'Albums');
  await captureScreen(phone, 'library-albums');

  await openTab(page, 'Artists');
  await captureScreen(phone, 'library-artists');
  await tapButton(page, 'Sort and filter');
  await page.getByRole('switch', { name: 'Album artists only' }).tap();
  await captureScreen(phone, 'library-artists-sort');
  await tapButton(page, 'Done');
  await captureScreen(phone, 'library-album-artists');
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
  await tapButton(page, 'Sort and filter');
  await page.getByRole('radio', { name: 'Z to A' }).tap();
  await page.getByRole('switch', { name: 'On this phone' }).tap();
  await captureScreen(phone, 'library-filter');
  await tapButton(page, 'Done');
  await captureScreen(phone, 'library-on-this-phone');
  await openTab(page, 'Albums');
  await captureScreen(phone, 'library-large-albums');

  await updateLibrary(page, ["UPDATE tracks SET sourceType = 'webdav', localCopyPath = NULL"]);
  await captureScreen(phone, 'library-nothing-on-phone');
}

export async function captureSwipes({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  const capture = (name: string): Promise<void> => captureScreen(phone, name, [REGULAR_PHONE]);
  await tapRow(page, 'Blue Hour');
  await tapButton(page, 'Pause');
  await dragByTouch(page.getByRole('region', { name: 'Mini player' }), {
    deltaX: 56,
    onHold: () => capture('swipe-mini-player'),
  });
  await dragByTouch(page.getByRole('button', { name: /^Arcs/ }), {
    deltaX: 110,
    onHold: () => capture('swipe-song'),
  });
  await capture('swipe-toast');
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
