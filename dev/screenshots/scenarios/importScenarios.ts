import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pickWithButton, tapButton, tapRow } from '../../automation/phoneActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import type { ScenarioTools } from '../Scenario';

export async function captureImport({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const { page } = phone;
  await page.getByText('No music yet').waitFor();
  await captureScreen(phone, 'import-empty-library');

  const song = await readFile(join(DEMO_MUSIC_DIRECTORY, 'Ana Marlow/Low Tide/01 Low Tide.mp3'));
  const files = {
    'Low Tide.mp3': song,
    'Low Tide (copy).mp3': song,
    'Liner notes.docx': Buffer.from('notes'),
    'Damaged.mp3': Buffer.from('damaged'),
  };
  await pickWithButton(
    page,
    'Import files',
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
  await page.getByText('1 song added').waitFor();
  await captureScreen(phone, 'import-summary');

  await tapButton(page, 'Done');
  await tapButton(page, 'Add music');
  await captureScreen(phone, 'import-choices');
}

export async function captureFirstPlayback({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  await tapRow(phone.page, 'Blue Hour');
  await captureScreen(phone, 'import-first-playback');
}
