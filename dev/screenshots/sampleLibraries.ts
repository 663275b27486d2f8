import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getThumbnailPath } from '@linnet/core/scanner';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { preparePlayedLibrary } from '../../bench/largeLibrary/playedLibrary';
import { buildFlacFile } from '../../test/builders/buildFlacFile';
import type { Phone } from '../automation/previewSession';
import { DEMO_ALBUMS } from '../demo/demoAlbums';
import { drawCover } from '../demo/drawCovers';
import { openSqlJsDatabase } from '../node/sqlJsDatabase';
import type { ScenarioTools } from './Scenario';

const LARGE_TRACK_COUNT = 50_000;
const TITLES = [
  'River',
  'Riverside Drive',
  'Down by the River at the End of a Very Long Summer',
  'Река',
  '春江花月夜',
];
const ALBUMS: ({ album: string } & Record<string, string | number>)[] = [
  { album: 'River', artist: 'Ana Marlow', genre: 'Folk', date: 1971, composer: 'Ana Marlow' },
  { album: 'Midnight', artist: 'The River Band', genre: 'Metal', date: 1991 },
  { album: 'Neon', artist: 'Kilometer Nine', genre: 'Pop', date: 1984 },
  {
    album: 'The Complete Recordings, Remastered and Expanded',
    artist: 'The Royal Westmark Philharmonic Orchestra and Chorus',
    genre: 'Contemporary Classical Crossover',
    composer: 'Wilhelmina Augusta von Hohenberg-Lindqvist',
    date: 2004,
  },
  {
    album: 'Зима',
    artist: 'Омар Светлов',
    genre: 'Авторская песня',
    date: 1988,
    composer: 'Омар Светлов',
  },
  { album: '北方的春天', artist: '林小满', genre: '民谣', date: 2020, composer: '林小满' },
];
/** White, black and garish covers, as the two colors of their stripes. */
const EXTREME_COLORS = [
  ['#fff', '#fff'],
  ['#000', '#000'],
  ['#f0f', '#0f0'],
  ['#ff0', '#ff0'],
  ['#0ff', '#f00'],
  ['#fff', '#000'],
];

/** Resolves with the demo music as it looks after two years of use. */
export function openUsedPhone({ openPhone }: ScenarioTools, isPremium = false): Promise<Phone> {
  return openPhone({
    hasDemoMusic: true,
    hasListeningHistory: true,
    initialTab: 'Home',
    isPremium,
  });
}

function encodeJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).resize(300).jpeg().toBuffer();
}

function drawStripes([background = '', stripe = '']: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300"><rect width="300" height="300" fill="${background}"/>
    <path d="M0 0L300 300" stroke="${stripe}" stroke-width="450" stroke-dasharray="40"/></svg>`;
}

async function writeNestedFile(path: string, content: Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

/** Mounts a folder with the first `trackCount` of 30 songs. Each cover belongs to one album. */
async function mountSongs(
  { page, deviceDirectory }: Phone,
  trackCount: number,
  coverSvgs: string[],
): Promise<void> {
  const bookmark = join(deviceDirectory, 'picked', 'Music');
  const covers = await Promise.all(coverSvgs.map(encodeJpeg));
  const files = ALBUMS.flatMap((tags, albumIndex) =>
    TITLES.map((title, index) => ({
      path: join(bookmark, tags.album, `${index + 1} ${title}.flac`),
      content: buildFlacFile(
        { ...tags, title, tracknumber: index + 1 },
        { cover: covers[albumIndex] },
      ),
    })),
  );
  for (const { path, content } of files.slice(0, trackCount)) await writeNestedFile(path, content);
  await page.evaluate(
    async (directory) => (await window.linnet.loadCore()).roots.addFolder(directory),
    { bookmark },
  );
}

/** Relaunches as another device, which has the benchmarks' library with the demo covers. */
async function installLargeLibrary({ page, deviceDirectory }: Phone): Promise<void> {
  const deviceId = randomUUID();
  const targetDirectory = join(dirname(deviceDirectory), deviceId);
  for (const [index, { cover }] of DEMO_ALBUMS.entries()) {
    const image = await encodeJpeg(drawCover(cover));
    for (const path of [`artwork/${index}.jpg`, getThumbnailPath(`artwork/${index}.jpg`)])
      await writeNestedFile(join(targetDirectory, 'storage', path), image);
  }
  const database = await openSqlJsDatabase(await preparePlayedLibrary(LARGE_TRACK_COUNT));
  await database.executeBatch([
    {
      sql: `UPDATE albums SET artworkPath = 'artwork/' || (rowid % ${DEMO_ALBUMS.length}) || '.jpg'`,
    },
    { sql: 'UPDATE tracks SET artworkPath = (SELECT artworkPath FROM albums WHERE id = albumId)' },
    { sql: 'DELETE FROM staleKeys' },
  ]);
  database.saveToFile(join(targetDirectory, 'library.sqlite'));
  database.close();

  // The tracks have no files, so the check of imported files at launch must not get an answer.
  await page.route('**/services/fileStorage/listFiles', async (route) => {
    if (!route.request().postDataBuffer()?.includes('imports')) await route.fallback();
  });
  await page.evaluate((id) => localStorage.setItem('deviceId', id), deviceId);
  await page.reload();
}

const LIBRARIES: Record<string, (phone: Phone) => Promise<void>> = {
  '1-song': (phone) => mountSongs(phone, 1, [drawCover('sunset')]),
  '30-songs-no-covers': (phone) => mountSongs(phone, 30, []),
  '30-songs-extreme-covers': (phone) => mountSongs(phone, 30, EXTREME_COLORS.map(drawStripes)),
  '50000-songs': installLargeLibrary,
};

/** Calls `visit` on Home with each size of library and each kind of cover. All contain "River". */
export async function visitSampleLibraries(
  { openPhone }: ScenarioTools,
  visit: (page: Page, libraryName: string) => Promise<void>,
): Promise<void> {
  for (const [libraryName, installLibrary] of Object.entries(LIBRARIES)) {
    const phone = await openPhone({ initialTab: 'Home' });
    await installLibrary(phone);
    await phone.page.getByRole('heading', { name: 'Recently added' }).waitFor();
    await visit(phone.page, libraryName);
    await phone.page.close();
  }
}
