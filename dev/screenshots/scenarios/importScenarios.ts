import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pickWithButton, tapButton } from '../../automation/phoneActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import { stallServiceCalls } from '../../automation/serviceFaults';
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

export async function captureImportProgress({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const resumeReads = await stallServiceCalls(phone.page, 'directoryAccess/readRange', 24);
  await pickWithButton(phone.page, 'Add folder', DEMO_MUSIC_DIRECTORY);
  await phone.page
    .getByRole('dialog')
    .getByText(/of \d+ songs/)
    .waitFor();
  await captureScreen(phone, 'import-progress');
  await tapButton(phone.page, 'Cancel');
  resumeReads();
  await phone.page.getByText('Import summary').waitFor();
  await captureScreen(phone, 'import-cancelled');
}

export async function captureImportSidecars({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const names = ['01 Low Tide.mp3', '01 Low Tide.lrc', '03 Salt and Cedar.mp3', '04 Blue Hour.lrc'];
  await pickWithButton(
    phone.page,
    'Import files',
    names.map((name) => join(DEMO_MUSIC_DIRECTORY, 'Ana Marlow/Low Tide', name)),
  );
  await phone.page.getByText('2 songs added').waitFor();
  await captureScreen(phone, 'import-summary-sidecars');
}

export async function captureUnknownScanTotal({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  await stallServiceCalls(phone.page, 'directoryAccess/listDirectory', 14);
  await pickWithButton(phone.page, 'Add folder', DEMO_MUSIC_DIRECTORY);
  await phone.page
    .getByRole('dialog')
    .getByText(/songs so far|Looking for music/)
    .waitFor();
  await captureScreen(phone, 'import-progress-unknown-total');
}
