import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { downloadTracks } from '../../automation/downloadActions';
import { tapButton } from '../../automation/phoneActions';
import { connectToServer } from '../../automation/serverActions';
import { failServiceCalls, stallServiceCalls } from '../../automation/serviceFaults';
import { startDemoWebDavServer } from '../../demo/demoWebDavServer';
import { openUsedPhone, visitSampleLibraries } from '../sampleLibraries';
import type { ScenarioTools } from '../Scenario';
import { enlargeText, setConnected, waitUntilLoaded } from '../screenStates';

function scrollToRail(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

function addFavoriteStations(page: Page): Promise<void> {
  return page.evaluate(
    async (names) => {
      const { items, radio } = await window.linnet.loadCore();
      for (const [index, name] of names.entries()) {
        const url = `https://radio.example/${index}`;
        const { id } = await radio.addStation({ name, url }, { skipsProbe: true });
        await items.setFavorite([{ itemType: 'station', itemId: id }], true);
      }
    },
    ['Harbor FM', 'Night Jazz', 'Радио Волна'],
  );
}

export async function captureHomeRails(tools: ScenarioTools): Promise<void> {
  const { captureScreen } = tools;
  const { page } = await openUsedPhone(tools, true);
  await addFavoriteStations(page);
  await captureScreen({ page }, 'home');
  await page.getByText('Genre mix').first().tap();
  await page.getByRole('region', { name: 'Continue' }).waitFor();
  await captureScreen({ page }, 'home-playing');
  await tapButton(page.getByRole('region', { name: 'Continue' }), 'Pause');
  await scrollToRail(page, 'Recently added');
  await captureScreen({ page }, 'home-rails');
  await scrollToRail(page, 'Favorite stations');
  await captureScreen({ page }, 'home-last-rails');

  for (const rail of ['Mixes', 'Most played']) {
    await tapButton(page, `See all: ${rail}`);
    await waitUntilLoaded(page);
    await captureScreen({ page }, `home-all-${rail.toLowerCase().replace(' ', '-')}`);
    await tapButton(page, 'Back');
  }
  await enlargeText(page);
  await page.getByRole('region', { name: 'Continue' }).scrollIntoViewIfNeeded();
  await captureScreen({ page }, 'home-large-text');
}

export function captureHomeLibraries(tools: ScenarioTools): Promise<void> {
  return visitSampleLibraries(tools, (page, name) => tools.captureScreen({ page }, `home-${name}`));
}

export async function captureHomeFolderStates(tools: ScenarioTools): Promise<void> {
  const { captureScreen } = tools;
  const { page, deviceDirectory } = await openUsedPhone(tools);
  const resumeReads = await stallServiceCalls(page, 'directoryAccess/readRange', 40);
  await tapButton(page, 'Folders');
  await tapButton(page, 'Options for Demo music');
  await tapButton(page, 'Rescan');
  await tapButton(page, 'Back');
  await page.getByText('Scanning Demo music').waitFor();
  await captureScreen({ page }, 'home-scanning');

  await rename(join(deviceDirectory, 'picked'), join(deviceDirectory, 'unmounted'));
  resumeReads();
  await page.getByText('Nothing can play right now').waitFor();
  await captureScreen({ page }, 'home-folder-disconnected');

  await failServiceCalls(page, 'database/query', 'database_failed');
  await page.evaluate(async () =>
    (await window.linnet.loadCore()).events.emit('dataChanged', 'history'),
  );
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen({ page }, 'home-error');
}

export async function captureHomeServerStates({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const { page } = await openPhone({ isPremium: true, initialTab: 'Home' });
  const server = await startDemoWebDavServer();
  try {
    await captureScreen({ page }, 'home-empty');
    const serverId = await connectToServer(page, server);
    const resumeRequests = await stallServiceCalls(page, 'mediaProxy/sendRequest');
    const scan = page.evaluate(
      async (id) =>
        (await window.linnet.loadCore()).roots.addServerDirectory(id, {
          path: 'Ana Marlow',
          documentId: null,
        }),
      serverId,
    );
    await page.getByText('Scanning Home NAS').waitFor();
    await captureScreen({ page }, 'home-first-scan');
    await setConnected(page, false);
    resumeRequests();
    await page.getByText('Waiting for network').waitFor();
    await captureScreen({ page }, 'home-scan-waiting');
    await setConnected(page, true);
    await scan;

    await downloadTracks(page, 'night ferry');
    await page.getByRole('button', { name: 'Downloads', exact: true }).waitFor();
    await setConnected(page, false);
    await captureScreen({ page }, 'home-offline');

    await server.replaceCertificate();
    await setConnected(page, true);
    await page.getByText('The certificate has changed').waitFor();
    await captureScreen({ page }, 'home-server-problem');
  } finally {
    await server.close();
  }
}
