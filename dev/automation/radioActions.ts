import type { StationInput } from '@linnet/core/radio';
import type { Page } from 'playwright-core';
import type { FakeBillingState } from '../billing.fake';
import { openFromHome, pickWithButton, tapButton } from './phoneActions';

export async function openRadio(page: Page): Promise<void> {
  await openFromHome(page, 'Radio');
}

export function configureStore(page: Page, state: Partial<FakeBillingState>): Promise<void> {
  return page.evaluate((changes) => window.linnet.services.billing.store.setState(changes), state);
}

/** Saves `stations` without the form or the probe, and waits until the Radio screen lists them. */
export async function saveStations(page: Page, stations: StationInput[]): Promise<void> {
  await page.evaluate(async (inputs) => {
    const { radio } = await window.linnet.loadCore();
    for (const input of inputs) await radio.addStation(input, { skipsProbe: true });
  }, stations);
  for (const { name } of stations) await page.getByLabel(`Options for ${name}`).waitFor();
}

export async function submitStationForm(page: Page, { name, url }: StationInput): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Stream address' }).fill(url);
  await tapButton(page, 'Save station');
}

/** Picks a file from the Radio screen. */
export function pickStationList(page: Page, name: string, text: string): Promise<void> {
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
  return pickWithButton(page, 'Import stations', file);
}
