import { tapButton, tapRow } from '../../automation/phoneActions';
import {
  openRadio,
  pickStationList,
  saveStations,
  submitStationForm,
} from '../../automation/radioActions';
import { DEMO_RADIO_PATHS } from '../../demo/demoStations';
import { startDemoRadioServer } from '../../demo/demoRadioServer';
import type { ScenarioTools } from '../Scenario';

const LONG_LIST_COUNT = 30_000;

/** These are only listed: no scenario contacts them. */
const STATIONS = [
  { name: 'Night Shift Jazz', url: 'https://nightshift.example/live' },
  { name: 'Radio Café del Río', url: 'https://cafedelrio.example/aac' },
  { name: 'Радио Зима', url: 'https://zima.example/stream' },
  { name: '北方之声 音乐广播', url: 'https://beifang.example/live.m3u8' },
  { name: 'Coastal Classical', url: 'https://coastal.example/listen.pls' },
  {
    name: 'The Very Long Afternoon: Ambient, Drone and Field Recordings',
    url: 'https://eu-west.streams.the-very-long-afternoon.example/ambient',
  },
];

function buildM3u(stations: typeof STATIONS): string {
  return stations.map(({ name, url }) => `#EXTINF:-1,${name}\n${url}\n`).join('');
}

export async function captureStationList({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const server = await startDemoRadioServer();
  try {
    const phone = await openPhone({ isPremium: true });
    const { page } = phone;
    await openRadio(page);
    await page.getByText('No stations yet').waitFor();
    await captureScreen(phone, 'radio-empty');

    await saveStations(page, [...STATIONS, server.hlsStation, server.icyStation]);
    await tapButton(page, 'Add Night Shift Jazz to Favorites');
    await page.getByLabel('Remove Night Shift Jazz from Favorites').waitFor();
    await tapRow(page, server.icyStation.name);
    await captureScreen(phone, 'radio');

    await tapButton(page, 'Options for Coastal Classical');
    await captureScreen(phone, 'radio-menu');
    await tapButton(page, 'Delete station');
    await captureScreen(phone, 'radio-delete');
    await tapButton(page, 'Cancel');

    await tapButton(page, 'Select');
    await page.getByRole('checkbox', { name: 'Coastal Classical' }).tap();
    await captureScreen(phone, 'radio-selection');
    await tapButton(page, 'Done');

    await page.getByLabel('Search stations').fill('polka');
    await captureScreen(phone, 'radio-no-results');
    await tapButton(page, 'Clear search');

    await page.evaluate(() =>
      window.linnet.services.networkMonitor.store.setState({ isConnected: false }),
    );
    await captureScreen(phone, 'radio-offline');
  } finally {
    await server.close();
  }
}

export async function captureStationForm({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const server = await startDemoRadioServer();
  try {
    const phone = await openPhone({ isPremium: true });
    const { page } = phone;
    await openRadio(page);
    await tapButton(page, 'Add station');
    await captureScreen(phone, 'station-form');

    await submitStationForm(page, { name: 'Harbor FM', url: 'harbor fm' });
    await captureScreen(phone, 'station-form-invalid');

    await submitStationForm(page, {
      name: 'Members Only',
      url: server.origin + DEMO_RADIO_PATHS.members,
    });
    await page.getByText('username and password').waitFor();
    await captureScreen(phone, 'station-form-password');
    server.setOnAir(false);
    await submitStationForm(page, server.hlsStation);
    await page.getByText('Save without checking').waitFor();
    await captureScreen(phone, 'station-form-unreachable');

    await tapButton(page, 'Back');
    await captureScreen(phone, 'station-form-discard');
    await tapButton(page, 'Keep editing');

    server.setOnAir(true);
    await tapButton(page, 'Save station');
    await tapButton(page, 'Options for Harbor FM');
    await tapButton(page, 'Edit station');
    await captureScreen(phone, 'station-form-edit');

    await page.evaluate(
      `linnet.services.streamProbe = { requestStream: () => new Promise(() => {}) }`,
    );
    await submitStationForm(page, server.icyStation);
    await captureScreen(phone, 'station-form-checking');
  } finally {
    await server.close();
  }
}

export async function captureStationImport({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const phone = await openPhone({ isPremium: true });
  const { page } = phone;
  await openRadio(page);
  await saveStations(page, STATIONS.slice(1, 2));

  await pickStationList(page, 'Road trip.m3u', 'Music/Ana Marlow/01 Low Tide.mp3');
  await page.getByText('Choose another file').waitFor();
  await captureScreen(phone, 'station-import-failed');
  await tapButton(page, 'Back');

  await pickStationList(page, 'My stations.m3u', `${buildM3u(STATIONS)}mms://old.example/live`);
  await page.getByRole('checkbox', { name: 'Coastal Classical' }).tap();
  await captureScreen(phone, 'station-import');
  await tapButton(page, 'Back');

  await saveStations(page, [{ name: 'Ðàäèî Çèìà', url: 'https://zima.example/stream' }]);
  await pickStationList(page, 'My stations (corrected).m3u', buildM3u(STATIONS.slice(1, 4)));
  await page.getByRole('switch', { name: 'Update names' }).tap();
  await captureScreen(phone, 'station-import-names');
  await tapRow(page, 'Language of this file');
  await captureScreen(phone, 'station-import-language');
  await page.getByRole('radio', { name: 'Cyrillic' }).tap();
  await tapButton(page, 'Back');

  const longList = Array.from({ length: LONG_LIST_COUNT / STATIONS.length }, (_, index) =>
    buildM3u(
      STATIONS.map(({ name, url }) => ({ name: `${name} ${index + 1}`, url: `${url}?${index}` })),
    ),
  ).join('');
  await pickStationList(page, 'Every station in the world (complete export).m3u', longList);
  await page.getByText(/^Reading \d/).waitFor();
  await captureScreen(phone, 'station-import-reading');

  await page.getByLabel('Search this list').fill('jazz');
  await captureScreen(phone, 'station-import-search');

  await tapButton(page, 'Add 30,000 stations');
  await captureScreen(phone, 'station-import-saving');
}
