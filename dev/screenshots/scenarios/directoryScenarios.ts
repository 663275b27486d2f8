import { cp, mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { seedTracks } from '../../automation/libraryData';
import { openFromHome, tapButton, tapRow } from '../../automation/phoneActions';
import { connectToServer } from '../../automation/serverActions';
import { stallServiceCalls } from '../../automation/serviceFaults';
import { startDemoWebDavServer } from '../../demo/demoWebDavServer';
import { runWithServer } from '../runWithServer';
import { openUsedPhone, visitSampleLibraries } from '../sampleLibraries';
import type { ScenarioTools } from '../Scenario';
import { captureLoadingAndError, setConnected, waitUntilLoaded } from '../screenStates';

/** Fast enough for listings, and too slow to read a file meanwhile. */
const LISTING_BYTES_PER_SECOND = 20_000;

export async function captureDirectorySources(tools: ScenarioTools): Promise<void> {
  const { captureScreen } = tools;
  const { page, deviceDirectory } = await openUsedPhone(tools, true);
  const server = await startDemoWebDavServer();
  try {
    const bookmark = join(deviceDirectory, 'picked', 'New rips');
    await mkdir(bookmark);
    await page.evaluate(
      async (directory) => (await window.linnet.loadCore()).roots.addFolder(directory),
      { bookmark },
    );
    await connectToServer(page, server, { scanPaths: ['Vera Okafor'] });
    await seedTracks(page, [{ title: 'Voice memo' }]);
    await tapButton(page, 'Folders');
    await waitUntilLoaded(page);
    await captureScreen({ page }, 'directory-roots');
    await tapRow(page, 'New rips');
    await captureScreen({ page }, 'directory-empty');
  } finally {
    await server.close();
  }
}

export async function captureDirectoryOnServer({
  openPhone,
  captureScreen,
}: ScenarioTools): Promise<void> {
  const { page } = await openPhone({ isPremium: true, initialTab: 'Home' });
  const server = await startDemoWebDavServer();
  try {
    await connectToServer(page, server, { scanPaths: ['Vera Okafor'] });
    await tapButton(page, 'Folders');
    await tapRow(page, 'Vera Okafor');
    await tapRow(page, 'Velvet Room');
    await waitUntilLoaded(page);
    await captureScreen({ page }, 'directory-server');
    await setConnected(page, false);
    await tapButton(page, 'More options');
    await captureScreen({ page }, 'directory-offline-menu');
  } finally {
    await server.close();
  }
}

export function captureDirectoryUnreadFiles(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server }) => {
    const capture = (name: string): Promise<void> => tools.captureScreen({ page }, name);
    const serverId = await connectToServer(page, server);
    server.setBytesPerSecond(LISTING_BYTES_PER_SECOND);
    await page.evaluate(async (id) => {
      const { roots } = await window.linnet.loadCore();
      const abortController = new AbortController();
      await roots.addServerDirectory(
        id,
        { path: '', documentId: null },
        {
          signal: abortController.signal,
          onProgress({ totalCount }) {
            if (totalCount !== null) abortController.abort();
          },
        },
      );
    }, serverId);
    server.setBytesPerSecond(null);
    await openFromHome(page, 'Folders');
    await tapRow(page, 'Home NAS');
    await waitUntilLoaded(page);
    await capture('directory-unread-top');
    await tapRow(page, 'Westmark Philharmonic');
    await tapRow(page, 'Winter Symphony');
    await waitUntilLoaded(page);
    await capture('directory-unread-files');
    await tapRow(page, '03');
    await page.getByRole('img', { name: 'Playing' }).waitFor();
    await setConnected(page, false);
    await capture('directory-unread-offline');
  });
}

export async function captureDirectoryStates(tools: ScenarioTools): Promise<void> {
  const { captureScreen } = tools;
  const { page, deviceDirectory } = await openUsedPhone(tools);
  const artistDirectory = join(deviceDirectory, 'picked/Demo music/Ana Marlow');
  await cp(join(artistDirectory, 'Low Tide/04 Blue Hour.mp3'), join(artistDirectory, 'Single.mp3'));
  await page.evaluate(async () => (await window.linnet.loadCore()).roots.rescanFolders());
  await tapButton(page, 'Folders');
  await page.getByRole('group', { name: 'Demo music' }).waitFor();
  await captureLoadingAndError(tools, page, 'directory', () => tapRow(page, 'Demo music'));
  await captureScreen({ page }, 'directory');
  await tapRow(page, 'Ana Marlow');
  await captureScreen({ page }, 'directory-nested');

  await page.getByRole('link', { name: 'Folders' }).tap();
  await tapButton(page, 'Options for Demo music');
  await captureScreen({ page }, 'directory-root-menu');
  const resumeReads = await stallServiceCalls(page, 'directoryAccess/readRange', 40);
  await tapButton(page, 'Rescan');
  await captureScreen({ page }, 'directory-scanning');
  await rename(join(deviceDirectory, 'picked'), join(deviceDirectory, 'unmounted'));
  resumeReads();
  await page.getByRole('button', { name: 'Reconnect folder' }).waitFor();
  await captureScreen({ page }, 'directory-disconnected');

  await tapButton(page, 'Options for Demo music');
  await tapButton(page, 'Remove');
  await captureScreen({ page }, 'directory-remove');
  await tapButton(page, 'Remove');
  await page.getByText('No folders').waitFor();
  await captureScreen({ page }, 'directory-no-roots');
}

export function captureDirectoryLibraries(tools: ScenarioTools): Promise<void> {
  return visitSampleLibraries(tools, async (page, name) => {
    await tapButton(page, 'Folders');
    await tapRow(page, ' song');
    await waitUntilLoaded(page);
    await tools.captureScreen({ page }, `directory-${name}`);
  });
}
