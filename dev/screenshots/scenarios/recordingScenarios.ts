import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import {
  buildChapterFrame,
  buildId3Tag,
  buildTextFrame,
  joinBytes,
} from '../../../test/builders/buildId3Tag';
import { openTab, pickWithButton, tapButton } from '../../automation/phoneActions';
import {
  findTracksByTitle,
  openNowPlaying,
  openPlayerSheet,
  playItems,
  waitUntilPlaying,
} from '../../automation/playerActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import type { ScenarioTools } from '../Scenario';

const SONG_PATH = join(DEMO_MUSIC_DIRECTORY, 'Ana Marlow/Low Tide/01 Low Tide.mp3');
const MIXED_LYRICS = `[00:01]v1:<00:01>Зима <00:02>пришла <00:03>опять<00:04>
[00:04]v1:<00:04>北<00:05>方<00:06>的<00:07>春<00:09>天<00:10>
[bg:<00:06>Spring <00:07>returns<00:09>]
[00:06]v2:<00:06>שלום <00:07>עולם <00:09>יפה<00:10>
[00:12]v2:A line without word times
[00:15]v1:<00:15>Until <00:16>the <00:17>morning<00:18>`;

async function pauseAt(page: Page, title: string, positionMs: number): Promise<void> {
  await playItems(page, await findTracksByTitle(page, [title]));
  await waitUntilPlaying(page);
  await page.evaluate(async (timeMs) => {
    const { playback } = await window.linnet.loadCore();
    playback.pause();
    playback.seekTo(timeMs);
  }, positionMs);
}

async function importFiles(page: Page, files: Record<string, Buffer>): Promise<void> {
  const mimeType = 'application/octet-stream';
  await pickWithButton(
    page,
    'Import files',
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType })),
  );
  await tapButton(page, 'Done');
}

export async function captureRecordingBook({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await pauseAt(page, 'The Keeper of Gull Rock', 28_000);
  await openTab(page, 'Songs');
  await page.getByPlaceholder(/^Search/).fill('keeper');
  await page.getByText('1 song', { exact: true }).waitFor();
  await captureScreen(phone, 'book-row');

  await openNowPlaying(page);
  await tapButton(page, /^Speed/);
  await page.getByRole('radio', { name: '1.25×' }).tap();
  await captureScreen(phone, 'book-speed');
  await page.keyboard.press('Escape');

  await tapButton(page, /^Chapters/);
  await captureScreen(phone, 'book-chapters');
  await tapButton(page, /Fog/);
  await tapButton(page, 'Back 15 seconds');
  await captureScreen(phone, 'book-now-playing');

  await tapButton(page, 'Pause');
  await openPlayerSheet(page, 'Sleep timer');
  await captureScreen(phone, 'book-sleep-timer');
  await tapButton(page, 'End of chapter');

  await tapButton(page, 'Sound');
  await tapButton(page, 'Raise book and podcast speed');
  await captureScreen(phone, 'sound-speed');
}

export async function captureRecordingManyChapters({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const { page } = phone;
  const titles = [
    '',
    '北方的春天',
    'In Which the Ferry Is Missed, and a Much Longer Way Home Is Found',
  ];
  const frames = Array.from({ length: 120 }, (_, index) =>
    buildChapterFrame(index * 300, buildTextFrame('TIT2', titles[index % titles.length] ?? '')),
  );
  await importFiles(page, { 'mix.mp3': joinBytes(buildId3Tag(frames), await readFile(SONG_PATH)) });
  await pauseAt(page, 'Low Tide', 30_400);
  await openNowPlaying(page);
  await captureScreen(phone, 'chapters-many-marks');
  await tapButton(page, /^Chapters/);
  await captureScreen(phone, 'chapters-many');
}

export async function captureRecordingPodcast({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const tag = buildId3Tag([buildTextFrame('TCON', 'Podcast')]);
  await importFiles(phone.page, { 'episode.mp3': joinBytes(tag, await readFile(SONG_PATH)) });
  await pauseAt(phone.page, 'Low Tide', 12_000);
  await openNowPlaying(phone.page);
  await captureScreen(phone, 'podcast-now-playing');
}

export async function captureRecordingWordLyrics({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  await pauseAt(phone.page, 'Two for the Last Tram', 10_820);
  await openNowPlaying(phone.page);
  await tapButton(phone.page, 'Lyrics');
  await captureScreen(phone, 'lyrics-duet');

  const otherPhone = await openPhone();
  await importFiles(otherPhone.page, {
    'a.mp3': await readFile(SONG_PATH),
    'a.lrc': Buffer.from(MIXED_LYRICS),
  });
  await pauseAt(otherPhone.page, 'Low Tide', 8000);
  await openNowPlaying(otherPhone.page);
  await tapButton(otherPhone.page, 'Lyrics');
  await captureScreen(otherPhone, 'lyrics-overlapping-scripts');
}
