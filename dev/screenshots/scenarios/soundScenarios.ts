import { updateLibrary } from '../../automation/libraryData';
import { dragByTouch, openFromHome, tapButton } from '../../automation/phoneActions';
import {
  findTracksByTitle,
  openNowPlaying,
  openPlayerSheet,
  playItems,
  saveStation,
} from '../../automation/playerActions';
import { failServiceCalls } from '../../automation/serviceFaults';
import { startDemoRadioServer } from '../../demo/demoRadioServer';
import type { ScenarioTools } from '../Scenario';

export async function captureSoundSettings({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone();
  const { page } = phone;
  await openFromHome(page, 'Settings');
  await captureScreen(phone, 'sound-settings');

  await tapButton(page, /^Equalizer/);
  await captureScreen(phone, 'sound-off');

  await page.getByRole('radio', { name: 'Rock' }).tap();
  await dragByTouch(page.getByRole('slider', { name: '2 kHz' }), { deltaY: 65 });
  await captureScreen(phone, 'sound-custom');

  await tapButton(page, 'Save preset');
  await page.getByLabel('Preset name').fill('Rock');
  await captureScreen(phone, 'sound-preset-name');

  await page.getByLabel('Preset name').fill('Car');
  await tapButton(page, /^Save$/);
  await page.getByRole('radio', { name: 'Off' }).tap();
  await captureScreen(phone, 'sound-saved-preset');
}

export async function captureSoundInPlayer({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ hasDemoMusic: true, isPremium: true });
  const { page } = phone;
  await updateLibrary(page, ['UPDATE trackFiles SET trackGainDb = -7.43']);
  await tapButton(page, 'Options for Blue Hour');
  await tapButton(page, 'Track info');
  await captureScreen(phone, 'sound-track-info');
  await page.keyboard.press('Escape');

  await playItems(page, await findTracksByTitle(page, ['Low Tide']));
  await openNowPlaying(page);
  await openPlayerSheet(page, 'Sound');
  // A tap that is retried while the sheet opens would scroll its chip to the edge.
  await page.getByRole('switch', { name: 'Equalizer' }).tap({ trial: true });
  await page.getByRole('radio', { name: 'More bass' }).tap();
  await captureScreen(phone, 'sound-preset');

  await failServiceCalls(page, 'mediaProxy/ensureListening', 'proxy_unavailable');
  await playItems(page, await findTracksByTitle(page, ['Canopy']));
  await captureScreen(phone, 'sound-bypassed');

  const server = await startDemoRadioServer();
  try {
    await playItems(page, [await saveStation(page, server.icyStation)]);
    await captureScreen(phone, 'sound-station');
    await page.keyboard.press('Escape');
    await captureScreen(phone, 'sound-toolbar');
  } finally {
    await server.close();
  }
}
