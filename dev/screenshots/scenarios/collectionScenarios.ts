import { join } from 'node:path';
import { getThumbnailPath } from '@linnet/core/scanner';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import {
  createPlaylist,
  searchTracks,
  seedTracks,
  updateLibrary,
} from '../../automation/libraryData';
import { openTab, scrollContent, tapButton, tapRow } from '../../automation/phoneActions';
import { openNowPlaying } from '../../automation/playerActions';
import type { ScenarioTools } from '../Scenario';
import { captureLoadingAndError } from '../screenStates';

const ORCHESTRA = 'The Northern Chamber Orchestra of Saint Olaf';
const SYMPHONY = 'Symphony No. 5 in C minor, Op. 67';
const CONCERTO = 'Piano Concerto No. 5 in E-flat major, Op. 73 “Emperor” (Live in Bergen)';
const CLASSICAL_ALBUM = {
  albumTitle: 'Overtures, Symphonies and Concertos (Deluxe Edition) 北方的春天',
  albumArtist: ORCHESTRA,
  artist: ORCHESTRA,
  year: 1968,
  durationMs: 754_000,
};
const CLASSICAL_TRACKS = [
  { title: `${SYMPHONY}: I. Allegro con brio`, discNo: 1 },
  { title: `${SYMPHONY}: II. Andante con moto`, discNo: 1 },
  { title: `${SYMPHONY}: III. Scherzo: Allegro`, discNo: 1 },
  { title: 'Egmont Overture', discNo: 1 },
  { title: `${CONCERTO}: I. Allegro`, discNo: 2, artist: `${ORCHESTRA}; Ana Marlow` },
  { title: `${CONCERTO}: II. Adagio`, discNo: 2, artist: `${ORCHESTRA}; Ana Marlow` },
  { title: 'Зима в пустыне', discNo: 2, artist: 'Омар Светлов' },
].map((track, index) => ({ ...CLASSICAL_ALBUM, ...track, trackNo: index + 1 }));

/** Each cover is a disc on a background. */
const EXTREME_COVERS = {
  white: ['#ffffff', '#f4f4f4'],
  black: ['#000000', '#101010'],
  garish: ['#ffff00', '#ff00ff'],
} as const;

/** Resolves with the `artworkPath` of a new cover. */
async function saveCover(
  deviceDirectory: string,
  background: string,
  discColor: string,
): Promise<string> {
  const artworkPath = 'artwork/extreme.jpg';
  const svg = `<svg width="800" height="800"><rect width="800" height="800" fill="${background}"/>
    <circle cx="400" cy="400" r="200" fill="${discColor}"/></svg>`;
  for (const path of [artworkPath, getThumbnailPath(artworkPath)])
    await sharp(Buffer.from(svg)).toFile(join(deviceDirectory, 'storage', path));
  return artworkPath;
}

async function openAlbum(page: Page, title: string): Promise<void> {
  await openTab(page, 'Albums');
  await page.getByRole('searchbox').fill(title);
  await tapRow(page, title);
}

export async function captureAlbum({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await openAlbum(page, 'Low Tide');
  await tapRow(page, 'Harbor Lights');
  await tapButton(page, 'Pause');
  await tapButton(page, 'Add to Favorites');
  await captureScreen(phone, 'album');
  await tapButton(page, 'More options');
  await captureScreen(phone, 'album-menu');
}

export async function captureCollectionStates(tools: ScenarioTools): Promise<void> {
  const { page } = await tools.openPhone({ hasDemoMusic: true, initialTab: 'Albums' });
  await createPlaylist(page, 'Late jazz', await searchTracks(page, 'jazz'));
  await page.getByRole('button', { name: 'Low Tide' }).waitFor();
  await captureLoadingAndError(tools, page, 'album', () => tapRow(page, 'Low Tide'));
  await captureLoadingAndError(tools, page, 'artist', () =>
    page.getByRole('link', { name: 'Ana Marlow' }).tap(),
  );
  await openTab(page, 'Playlists');
  await tapRow(page, 'Late jazz');
  await tapButton(page, 'Play all');
  await tapButton(page, 'Pause');
  await tools.captureScreen({ page }, 'playlist-playing');
}

export async function captureMovement({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  await phone.page.getByRole('searchbox').fill('symphony');
  await tapRow(phone.page, 'II.');
  await openNowPlaying(phone.page);
  await captureScreen(phone, 'now-playing-movement');
}

export async function captureWorks({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ isPremium: true, initialTab: 'Home' });
  const { page } = phone;
  await seedTracks(page, CLASSICAL_TRACKS);
  await updateLibrary(page, [
    "UPDATE tracks SET sourceType = 'webdav' WHERE discNo = 2",
    'UPDATE albums SET artworkPath = NULL',
  ]);
  await openTab(page, 'Songs');
  await captureScreen(phone, 'songs-movements');
  await openAlbum(page, 'Overtures');
  await captureScreen(phone, 'album-long-names');
  await scrollContent(page, 250);
  await captureScreen(phone, 'album-works');

  await tapButton(page, 'Back');
  await tapButton(page, 'Sort and filter');
  await page.getByRole('switch', { name: 'On this phone' }).tap();
  await tapButton(page, 'Done');
  await tapRow(page, 'Overtures');
  await captureScreen(phone, 'album-on-this-phone');
  await page.getByRole('link', { name: ORCHESTRA }).tap();
  await captureScreen(phone, 'artist-without-picture');
}

export async function captureArtist({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true, initialTab: 'Artists' });
  const { page } = phone;
  await seedTracks(page, CLASSICAL_TRACKS);
  await updateLibrary(page, [
    `INSERT OR IGNORE INTO trackStats (trackId, playCount) SELECT id, trackNo FROM tracks
    WHERE title IN ('Blue Hour', 'Lantern') OR title LIKE '%II. Adagio'`,
  ]);
  await tapRow(page, 'Ana Marlow');
  await captureScreen(phone, 'artist');
  await scrollContent(page, 560);
  await captureScreen(phone, 'artist-scrolled');
  await page
    .getByRole('button', { name: /^Options for .*Adagio/ })
    .first()
    .tap();
  await tapButton(page, 'Go to artist');
  await captureScreen(phone, 'artist-choice');
}

export async function captureFavorites({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await updateLibrary(
    page,
    ['tracks', 'albums', 'artists'].map((table) => `UPDATE ${table} SET isFavorite = 0`),
  );
  await tapButton(page, 'Favorites');
  await captureScreen(phone, 'favorites-empty');
  await page.evaluate(
    async (items) => (await window.linnet.loadCore()).items.setFavorite(items, true),
    await searchTracks(page, 'ni'),
  );
  await captureScreen(phone, 'favorites-songs');
  await updateLibrary(page, [
    'UPDATE albums SET isFavorite = rowid % 2',
    'UPDATE artists SET isFavorite = rowid % 2',
  ]);
  await captureScreen(phone, 'favorites');
}

export async function captureExtremeCovers({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  for (const [name, [background, discColor]] of Object.entries(EXTREME_COVERS)) {
    const phone = await openPhone({ hasDemoMusic: true, initialTab: 'Home' });
    const { page } = phone;
    const artworkPath = await saveCover(phone.deviceDirectory, background, discColor);
    const assignments = `artworkPath = '${artworkPath}', artistImagePath = '${artworkPath}'`;
    await updateLibrary(page, [
      `UPDATE albums SET ${assignments}`,
      `UPDATE tracks SET ${assignments}`,
    ]);
    await openAlbum(page, 'Low Tide');
    await tapButton(page, 'Play all');
    await tapButton(page, 'Pause');
    await captureScreen(phone, `cover-${name}-album`);
    await page.getByRole('link', { name: 'Ana Marlow' }).tap();
    await captureScreen(phone, `cover-${name}-artist`);
    await openNowPlaying(page);
    await captureScreen(phone, `cover-${name}-now-playing`);
  }
}
