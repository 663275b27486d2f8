import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { openFromHome, pickWithButton, tapButton, tapRow } from '../../automation/phoneActions';
import { failServiceCalls, stallServiceCalls } from '../../automation/serviceFaults';
import type { ScenarioTools } from '../Scenario';

/** It has a folder and a server, which no scenario contacts. */
const OTHER_BACKUP_URL = new URL('../../../test/fixtures/backupVersion1.json', import.meta.url);

function pickBackupFile(page: Page, buttonName: RegExp, buffer: Buffer): Promise<void> {
  return pickWithButton(page, buttonName, {
    name: 'Linnet backup 2027-01-09.json',
    mimeType: 'application/json',
    buffer,
  });
}

export async function captureBackupEntry({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ initialTab: 'Home' });
  await phone.page.getByText('Restore a backup').waitFor();
  await captureScreen(phone, 'restore-from-home');
}

export async function captureBackup({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true, hasListeningHistory: true, isPremium: true });
  const { page } = phone;
  await openFromHome(page, 'Settings');
  await page.getByText('From an iPhone').scrollIntoViewIfNeeded();
  const repairDatabase = await failServiceCalls(page, 'database/query', 'database_failed');
  await tapRow(page, 'Back up');
  await page.getByText('The backup couldn’t be made').waitFor();
  await captureScreen(phone, 'backup-failed');
  await repairDatabase();
  await tapButton(page, 'Retry');
  await page.getByText('Save backup').waitFor();
  await captureScreen(phone, 'backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Save backup'),
  ]);
  const bytes = await readFile(await download.path());

  const resumeReads = await stallServiceCalls(page, 'fileStorage/readRange');
  await pickBackupFile(page, /^Restore/, bytes.subarray(0, bytes.length / 2));
  await page.getByText('Reading your backup').waitFor();
  await captureScreen(phone, 'restore-reading');
  resumeReads();
  await page.getByText('Choose another file').waitFor();
  await captureScreen(phone, 'restore-failed');
  await pickBackupFile(page, /^Choose another file/, bytes);
  await tapButton(page, 'Restore backup');
  await page.getByText('Everything is back').waitFor();
  await captureScreen(phone, 'restore-complete');
  await tapButton(page, 'Done');

  await pickBackupFile(page, /^Restore/, await readFile(OTHER_BACKUP_URL));
  await page.getByText('Restore backup').waitFor();
  await captureScreen(phone, 'restore-preview');
  const resumeWrites = await stallServiceCalls(page, 'database/executeBatch');
  await tapButton(page, 'Restore backup');
  await captureScreen(phone, 'restore-running');
  resumeWrites();
  await page.getByText('Now connect your music').waitFor();
  await captureScreen(phone, 'restore-summary');
  await tapButton(page, 'Done');
  await page.getByText('Waiting songs').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'backup-settings');
  await tapRow(page, 'Waiting songs');
  await captureScreen(phone, 'restore-waiting');
  await tapButton(page, 'Forget');
  await captureScreen(phone, 'restore-forget');
  await page.getByRole('button', { name: 'Forget' }).last().tap();
  await page.getByText('Nothing is waiting').waitFor();
  await captureScreen(phone, 'restore-nothing-waiting');
}
