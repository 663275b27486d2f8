import { relaunchToSongs } from '../../automation/phoneActions';
import { failServiceCalls } from '../../automation/serviceFaults';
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
  await relaunchToSongs(phone.page);
  await phone.page.getByText('This screen couldn’t be shown').waitFor();
  await captureScreen(phone, 'launch-render-crash');
}
