import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openFromHome, tapButton, tapRow } from '../../automation/phoneActions';
import { connectToServer, openServers } from '../../automation/serverActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import { startDemoWebDavServer } from '../../demo/demoWebDavServer';
import { runWithServer, type ServerScene } from '../runWithServer';
import type { ScenarioTools } from '../Scenario';

export async function captureServerAddresses(tools: ScenarioTools): Promise<void> {
  const awayServer = await startDemoWebDavServer();

  async function runScene({ page, server, capture }: ServerScene): Promise<void> {
    await connectToServer(page, server, { scanPaths: ['Ana Marlow'] });
    await openServers(page);
    await tapRow(page, 'Home NAS');
    await tapButton(page, 'Edit server');
    await page.getByLabel('WebDAV address').fill(`${server.url}Ana Marlow`);
    await tapButton(page, 'Save');
    await page.getByText('Your songs aren’t there').waitFor();
    await capture('missing-files-dialog');
    await tapButton(page, 'Cancel');

    await page.getByLabel('WebDAV address').fill(server.url);
    await tapButton(page, 'Add an away address');
    await page.getByLabel('Away address', { exact: true }).fill(awayServer.url);
    awayServer.setReachable(false);
    await tapButton(page, 'Test address 2');
    await page.getByLabel('Server failed').waitFor();
    await capture('form-away-unreachable');

    awayServer.setReachable(true);
    await tapButton(page, 'Test address 2');
    await tapButton(page, 'Trust');
    await page.getByText('Use your saved password?').waitFor();
    await capture('saved-password-dialog');
    await tapButton(page, 'Continue');
    await tapButton(page, 'Test address 1');
    await page.getByText('This address works.').nth(1).waitFor();
    await capture('form-addresses-tested');
    server.setReachable(false);
    await tapButton(page, 'Save');
    await page.getByRole('button', { name: 'Remove server' }).scrollIntoViewIfNeeded();
    await capture('details-away');
    await tapRow(page, 'Security');
    await capture('security-sheet-addresses');
  }

  await runWithServer(tools, runScene).finally(awayServer.close);
}

export async function captureServerScans(tools: ScenarioTools): Promise<void> {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'linnet-share-'));
  const copyAlbum = (sourcePath: string, targetPath: string): Promise<void> =>
    cp(join(DEMO_MUSIC_DIRECTORY, sourcePath), join(rootDirectory, targetPath), {
      recursive: true,
    });
  await copyAlbum('Kilometer Nine/Signal Bloom', 'Signal Bloom');

  async function runScene({ page, server, capture }: ServerScene): Promise<void> {
    await connectToServer(page, server);
    await page.evaluate(() =>
      window.linnet.services.networkMonitor.store.setState({ isCellular: true }),
    );
    await openServers(page);
    await tapRow(page, 'Home NAS');
    await tapButton(page, 'Browse files');
    await tapButton(page, 'Add to library');
    await page.getByRole('dialog').waitFor();
    await capture('scan-mobile-data-dialog');
    await tapButton(page, 'On Wi-Fi');
    await page.getByRole('button', { name: 'Use mobile data' }).waitFor();
    await capture('scan-waiting-for-wifi');

    await tapButton(page, 'Back');
    server.setReachable(false);
    await tapButton(page, 'Use mobile data');
    await page
      .getByRole('group', { name: 'Home NAS' })
      .getByText('Waiting for the server')
      .waitFor();
    await capture('scan-waiting-for-server');
    server.setReachable(true);
    await page.getByText('4 songs added').waitFor();

    await copyAlbum('Ana Marlow/Low Tide', 'Live at the Pier/CD1');
    await copyAlbum('Ana Marlow/Night Ferry', 'Live at the Pier/CD2');
    await tapButton(page, 'Browse files');
    await tapRow(page, 'Live at the Pier');
    await page.getByRole('button', { name: 'Add to library' }).waitFor();
    await capture('browser-new-album');
  }

  await runWithServer(tools, runScene, rootDirectory).finally(() =>
    rm(rootDirectory, { recursive: true }),
  );
}

export function captureRestoredServer(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, capture }) => {
    await page.evaluate(async (baseUrl) => {
      const { servers } = await window.linnet.loadCore();
      await servers.restoreServer({
        name: 'Home NAS',
        username: 'demo',
        endpoints: [{ baseUrl, authScheme: 'basic' }],
      });
    }, server.url);
    await openServers(page);
    await tapRow(page, 'Home NAS');
    await capture('details-restored');
  });
}

export function captureDiagnosticLog(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, capture }) => {
    const serverId = await connectToServer(page, server);
    await openFromHome(page, 'Settings');
    await tapRow(page, 'About');
    await tapRow(page, 'Problem log');
    await capture('log-empty');

    server.setReachable(false);
    await page.evaluate(async (id) => {
      const { remoteBrowser } = await window.linnet.loadCore();
      await Promise.allSettled([remoteBrowser.listDirectory(id, { path: '', documentId: null })]);
    }, serverId);
    await capture('log');
  });
}
