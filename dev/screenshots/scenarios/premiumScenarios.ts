import { tapButton, tapRow } from '../../automation/phoneActions';
import { configureStore, openRadio } from '../../automation/radioActions';
import type { ScenarioTools } from '../Scenario';

const SLOW_STORE_DELAY_MS = 60_000;

export async function capturePaywall({ openPhone, captureScreen }: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const { page } = phone;
  await page.evaluate(() => {
    window.linnet.services.deviceInfo.operatingSystem = 'ios';
  });
  await configureStore(page, { delayMs: SLOW_STORE_DELAY_MS });
  await openRadio(page);
  await captureScreen(phone, 'paywall-loading');

  await page.getByText('The store can’t be reached').waitFor();
  await captureScreen(phone, 'paywall-unavailable');

  await configureStore(page, { delayMs: 0, nextPurchaseOutcome: 'pending' });
  await tapButton(page, 'Retry');
  await page.getByText('$9.99').waitFor();
  await captureScreen(phone, 'paywall');

  await tapButton(page, 'Buy Premium');
  await page.getByText('waiting for approval').waitFor();
  await captureScreen(phone, 'paywall-pending');
}

export async function capturePaywallDuringPlayback({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true });
  const { page } = phone;
  await tapRow(page, 'Blue Hour');
  await openRadio(page);
  await configureStore(page, { nextPurchaseOutcome: 'cancelled' });
  await tapButton(page, 'Buy Premium');
  await captureScreen(phone, 'paywall-cancelled');
}
