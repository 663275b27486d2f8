import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openVersion1Database } from '../../../bench/migration/openVersion1Database';
import { failServiceCalls, stallServiceCalls } from '../../automation/serviceFaults';
import type { ScenarioTools } from '../Scenario';

export async function captureDatabaseFailure({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({
    initialTab: 'Home',
    preparePage: (page) => failServiceCalls(page, 'database/query', 'database_failed'),
  });
  await captureScreen(phone, 'launch-database-failed');
}

export async function captureRenderCrash({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  await phone.page.addInitScript(`window.configureLinnet = (services) => {
    services.fileStorage.getUri = () => { throw new Error('simulated render crash'); };
  }`);
  await phone.page.reload();
  await phone.page.getByText('This screen couldn’t be shown').waitFor();
  await captureScreen(phone, 'launch-render-crash');
}

export async function captureMigration({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const { page } = phone;
  const deviceId = randomUUID();
  const deviceDirectory = join(phone.deviceDirectory, '..', deviceId);
  await mkdir(deviceDirectory);
  const database = await openVersion1Database(1200);
  database.saveToFile(join(deviceDirectory, 'library.sqlite'));
  database.close();
  await page.evaluate((id) => localStorage.setItem('deviceId', id), deviceId);

  await stallServiceCalls(page, 'database/executeBatch', 8);
  const resumeMigration = await stallServiceCalls(page, 'database/executeBatch');
  await page.reload();
  await page.getByText('Updating your library').waitFor();
  await captureScreen(phone, 'launch-migration-start');
  resumeMigration();
  await page.getByText(/of [\d,]+ songs/).waitFor();
  await captureScreen(phone, 'launch-migration');
}
