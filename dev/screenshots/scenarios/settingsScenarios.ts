import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openFromHome, tapButton, tapRow } from '../../automation/phoneActions';
import { stallServiceCalls } from '../../automation/serviceFaults';
import type { ScenarioTools } from '../Scenario';

export async function captureSettings({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await openFromHome(page, 'Settings');
  await captureScreen(phone, 'settings');
  await tapRow(page, 'Language of older files');
  await captureScreen(phone, 'settings-tag-language');
  await page.keyboard.press('Escape');
  await tapRow(page, 'About');
  await captureScreen(phone, 'settings-about');
  await tapRow(page, 'Privacy policy');
  await captureScreen(phone, 'settings-privacy-policy');
  await page.keyboard.press('Escape');
  await tapRow(page, 'Open-source licenses');
  await captureScreen(phone, 'settings-licenses');
  await tapRow(page, 'Inter');
  await captureScreen(phone, 'settings-license-text');
}

export async function captureCleanup({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page, deviceDirectory } = phone;
  await tapButton(page, 'Options for Blue Hour');
  await tapButton(page, 'Favorite');
  await openFromHome(page, 'Settings');
  await tapRow(page, 'Cleanup');
  await page.getByText('Nothing to clean up').waitFor();
  await captureScreen(phone, 'cleanup-nothing-missing');
  await tapButton(page, 'Done');

  await rm(join(deviceDirectory, 'picked/Demo music/Ana Marlow/Low Tide'), { recursive: true });
  const resumeListings = await stallServiceCalls(page, 'directoryAccess/listDirectory');
  await tapRow(page, 'Cleanup');
  await captureScreen(phone, 'cleanup-checking');
  resumeListings();
  await page.getByText('4 missing songs').waitFor();
  await captureScreen(phone, 'cleanup-review');
  await tapButton(page, 'Clean up');
  await page.getByText('3 removed, 1 kept').waitFor();
  await captureScreen(phone, 'cleanup-result');
}
