import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pickWithButton, tapButton, tapRow } from '../../automation/phoneActions';
import { openNowPlaying, waitUntilPlaying } from '../../automation/playerActions';
import { connectToServer, openServers } from '../../automation/serverActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import { runWithServer } from '../runWithServer';
import type { ScenarioTools } from '../Scenario';

const ALBUM_TITLE = 'Yardley Hall';
const ALBUM_DIRECTORY = join(DEMO_MUSIC_DIRECTORY, 'Theo Brandt', ALBUM_TITLE);
const IMAGE_NAME = 'CDImage.opus';
const SHEET_NAME = 'CDImage.cue';

export async function captureCueAlbum({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const { page } = phone;
  const paths = [IMAGE_NAME, SHEET_NAME, 'cover.jpg'].map((name) => join(ALBUM_DIRECTORY, name));
  await pickWithButton(page, 'Import files', paths);
  await page.getByText('3 songs added').waitFor();
  await captureScreen(phone, 'cue-import-summary');

  await tapButton(page, 'Done');
  await tapButton(page, 'Options for Waltz for the Ushers');
  await tapButton(page, 'Track info');
  await page.getByText(IMAGE_NAME).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'cue-track-info');

  await page.keyboard.press('Escape');
  await tapRow(page, 'Waltz for the Ushers');
  await waitUntilPlaying(page);
  await tapButton(await openNowPlaying(page), 'Pause');
  await captureScreen(phone, 'cue-now-playing');
}

export async function captureBadCueSheet({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const sheet = await readFile(join(ALBUM_DIRECTORY, SHEET_NAME), 'utf8');
  const files = [
    { name: IMAGE_NAME, buffer: await readFile(join(ALBUM_DIRECTORY, IMAGE_NAME)) },
    { name: SHEET_NAME, buffer: Buffer.from(`${sheet}TRACK 04 AUDIO\nINDEX 01 59:00:00`) },
  ];
  await pickWithButton(
    phone.page,
    'Import files',
    files.map((file) => ({ ...file, mimeType: 'application/octet-stream' })),
  );
  await phone.page.getByText('1 song added').waitFor();
  await captureScreen(phone, 'cue-bad-sheet');
}

export function captureRemoteCueImage(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, capture }) => {
    await connectToServer(page, server, { scanPaths: [] });
    await openServers(page);
    await tapButton(page, 'Browse files');
    await tapRow(page, 'Theo Brandt');
    await tapRow(page, ALBUM_TITLE);
    await tapRow(page, 'CDImage');
    await waitUntilPlaying(page);
    await capture('browser-cue-image');

    await tapButton(page, 'Options for CDImage');
    await tapButton(page.getByRole('dialog'), 'Download');
    await page.getByRole('img', { name: 'Downloaded' }).first().waitFor();
    await tapButton(page, 'Options for CDImage');
    await tapButton(page, 'Delete download');
    await page.getByText('share one file').waitFor();
    await capture('browser-cue-delete-download');
  });
}
