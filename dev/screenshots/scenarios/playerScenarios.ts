import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { pickWithButton, tapButton } from '../../automation/phoneActions';
import {
  findTracksByTitle,
  openNowPlaying,
  openPlayerSheet,
  playItems,
  playToEnd,
  saveStation,
} from '../../automation/playerActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import { startDemoRadioServer } from '../../demo/demoRadioServer';
import type { ScenarioTools } from '../Scenario';

const LONG_TITLE = 'Postcard from the Edge of a Very Long Afternoon';
const MIX_TITLES = [
  'Low Tide',
  'Signal Bloom',
  LONG_TITLE,
  '北方的春天',
  'Arcs',
  'Étude No. 2',
  'Wren',
  'Lantern',
  'Зима в пустыне',
  'Canopy',
];

async function playSongs(page: Page, titles: string[]): Promise<void> {
  await playItems(page, await findTracksByTitle(page, titles));
}

export async function captureNowPlaying({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await playSongs(page, MIX_TITLES);
  await captureScreen(phone, 'player-mini');

  await openNowPlaying(page);
  await captureScreen(phone, 'player-now-playing');

  await playSongs(page, ['Étude No. 2']);
  await tapButton(page, 'Pause');
  await captureScreen(phone, 'player-paused');

  await tapButton(page, 'Options');
  await captureScreen(phone, 'player-menu');
  await page.keyboard.press('Escape');

  // An audio request that gets no response keeps the player buffering.
  await page.route(/\.opus/, () => undefined);
  await playSongs(page, [LONG_TITLE]);
  await page.getByRole('dialog').getByText('Buffering…').waitFor();
  for (const name of ['Add to Favorites', 'Shuffle off', 'Repeat off']) await tapButton(page, name);
  await captureScreen(phone, 'player-buffering');
}

export async function captureExtremeCovers({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const trackPath = join(DEMO_MUSIC_DIRECTORY, 'Ana Marlow/Night Ferry/01 Night Ferry');
  for (const background of ['white', 'black', null]) {
    const phone = await openPhone();
    const files = await Promise.all(
      [`${trackPath}.opus`, `${trackPath}.lrc`].map(async (path) => ({
        name: basename(path),
        buffer: await readFile(path),
      })),
    );
    if (background) {
      const cover = sharp({ create: { width: 600, height: 600, channels: 3, background } });
      files.push({ name: 'cover.jpg', buffer: Buffer.from(await cover.jpeg().toBuffer()) });
    }
    const mimeType = 'application/octet-stream';
    await pickWithButton(
      phone.page,
      'Import files',
      files.map((file) => ({ ...file, mimeType })),
    );
    await tapButton(phone.page, 'Done');
    await playSongs(phone.page, ['Night Ferry']);
    await openNowPlaying(phone.page);
    await captureScreen(phone, `player-${background ?? 'missing'}-cover`);
    await tapButton(phone.page, 'Lyrics');
    await captureScreen(phone, `player-${background ?? 'missing'}-cover-lyrics`);
  }
}

export async function captureLyrics({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await playSongs(page, ['Low Tide']);
  await openNowPlaying(page);
  await tapButton(page, 'Pause');
  await page.getByRole('slider').tap();
  await tapButton(page, 'Lyrics');
  await captureScreen(phone, 'player-lyrics-timed');

  await playSongs(page, ['Harbor Lights']);
  await captureScreen(phone, 'player-lyrics-untimed');

  await playSongs(page, ['远山']);
  await captureScreen(phone, 'player-lyrics-none');
}

export async function captureSleepTimer({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await playSongs(page, MIX_TITLES.slice(1));
  await openNowPlaying(page);
  await openPlayerSheet(page, 'Sleep timer');
  await captureScreen(phone, 'player-sleep-timer');

  await tapButton(page, '30 minutes');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'player-sleep-countdown');

  await openPlayerSheet(page, 'Sleep timer');
  await page.getByLabel('Custom minutes').fill('200');
  await tapButton(page, 'Start');
  await captureScreen(phone, 'player-sleep-invalid');
}

export async function captureQueueAndRadio({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const server = await startDemoRadioServer();
  try {
    const phone = await openPhone({ hasDemoMusic: true, isPremium: true });
    const { page } = phone;
    const station = await saveStation(page, server.icyStation);
    const songs = await findTracksByTitle(page, MIX_TITLES);
    await playItems(page, [...songs.slice(0, 3), station, ...songs.slice(3)]);
    const nowPlaying = await openNowPlaying(page);
    await openPlayerSheet(page, 'Queue');
    await captureScreen(phone, 'player-queue');

    await tapButton(page, 'Clear');
    await captureScreen(phone, 'player-queue-cleared');
    await page.keyboard.press('Escape');

    await playItems(page, [station]);
    await nowPlaying.getByText('Ana Marlow - ').waitFor();
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await captureScreen(phone, 'player-live');

    server.setOnAir(false);
    // Chromium would first play out its buffer and retry by itself.
    await page.locator('audio').dispatchEvent('ended');
    await nowPlaying.getByText('Reconnecting…').waitFor();
    await captureScreen(phone, 'player-reconnecting');

    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(phone, 'player-error');

    await page.keyboard.press('Escape');
    await captureScreen(phone, 'player-mini-error');
  } finally {
    await server.close();
  }
}

export async function captureRecentlyPlayed({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({
    hasDemoMusic: true,
    preparePage: (page) => page.clock.install(),
  });
  const { page } = phone;
  await tapButton(page, 'Recently played');
  await captureScreen(phone, 'player-recently-played-empty');

  for (const title of MIX_TITLES) {
    await page.clock.fastForward('25:00');
    await playSongs(page, [title]);
    await playToEnd(page);
  }
  await captureScreen(phone, 'player-recently-played');
}
