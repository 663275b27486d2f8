import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { tapButton, tapRow } from '../../automation/phoneActions';
import { connectToServer, fillServerForm, openServers } from '../../automation/serverActions';
import { DEMO_MUSIC_DIRECTORY } from '../../demo/demoAlbums';
import { startDemoWebDavServer } from '../../demo/demoWebDavServer';
import { startControllableServer } from '../../webdav/controllableServer';
import { runWithServer, type ServerScene } from '../runWithServer';
import type { ScenarioTools } from '../Scenario';

const LONG_NAME = 'Симфонии и концерты — Berliner Philharmoniker (1962–1989) 北方的春天';

export function captureServerForm(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, capture }) => {
    await openServers(page);
    await capture('empty');
    await tapButton(page, 'Add server');
    await capture('form');
    await tapButton(page, 'Connect');
    await capture('form-invalid');

    server.setReachable(false);
    await fillServerForm(page, { ...server, password: 'incorrect' });
    await tapButton(page, 'Connect');
    await page.getByLabel('Server failed').waitFor();
    await capture('form-unreachable');

    server.setReachable(true);
    await tapButton(page, 'Connect');
    await page.getByRole('dialog').waitFor();
    await capture('trust-dialog');
    await tapButton(page, 'Trust');
    await page.getByLabel('Sign-in failed').waitFor();
    await capture('form-password-rejected');

    const cleartextServer = await startControllableServer({
      certificate: null,
      buildReply: () => Promise.resolve({ status: 401 }),
    });
    await fillServerForm(page, { ...server, url: cleartextServer.url });
    await tapButton(page, 'Connect');
    await page.getByRole('dialog').waitFor().finally(cleartextServer.close);
    await capture('cleartext-dialog');
  });
}

export function captureRemoteBrowser(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, capture }) => {
    await connectToServer(page, server, { scanPaths: ['Fern & Foxglove', 'Kilometer Nine'] });
    await openServers(page);
    server.setBytesPerSecond(20);
    await tapButton(page, 'Browse files');
    await capture('browser-loading');
    server.setBytesPerSecond(null);
    await page.getByText('11 folders').waitFor();
    await capture('browser-folders');

    await tapRow(page, 'Ana Marlow');
    await tapRow(page, 'Low Tide');
    await page.getByText('4 songs').waitFor();
    await capture('browser-files');
    await tapButton(page, 'Options for 02 Harbor Lights');
    await capture('browser-file-menu');
    await tapButton(page, 'Download');
    await page.getByRole('img', { name: 'Downloaded' }).waitFor();
    await tapRow(page, '01 Low Tide');
    await page.getByRole('img', { name: 'Playing' }).waitFor();
    await capture('browser-streaming');

    await page.getByRole('link', { name: 'Home NAS' }).tap();
    server.setBytesPerSecond(20_000);
    await tapButton(page, 'Add to library');
    await page
      .getByText(/^[1-9]\d* of \d+ songs/)
      .last()
      .waitFor();
    await capture('browser-scanning');
  });
}

export async function captureLargeDirectory(tools: ScenarioTools): Promise<void> {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'linnet-share-'));
  const boxSetDirectory = join(rootDirectory, 'Classical', LONG_NAME);
  for (let discNumber = 1; discNumber <= 30; discNumber++)
    await mkdir(join(boxSetDirectory, `Disc ${discNumber}: ${LONG_NAME}`), { recursive: true });
  await cp(join(DEMO_MUSIC_DIRECTORY, 'Ana Marlow/Low Tide'), boxSetDirectory, { recursive: true });
  await writeFile(join(boxSetDirectory, `Disc 1: ${LONG_NAME}`, 'Booklet.pdf'), '');

  async function runScene({ page, server, capture }: ServerScene): Promise<void> {
    await connectToServer(page, server);
    await openServers(page);
    await tapButton(page, 'Browse files');
    await tapRow(page, 'Classical');
    await tapRow(page, LONG_NAME);
    await page.getByText('30 folders').waitFor();
    await capture('browser-long-names');
    await page.getByLabel('Search this folder').fill('Mahler');
    await capture('browser-no-results');
    await tapButton(page, 'Clear search');
    await tapRow(page, 'Disc 1:');
    await page.getByText('No music in this folder').waitFor();
    await capture('browser-empty');
    await tapButton(page, 'Back');
    await rm(boxSetDirectory, { recursive: true });
    await tapRow(page, 'Disc 2:');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await capture('browser-error');
  }
  await runWithServer(tools, runScene, rootDirectory).finally(() =>
    rm(rootDirectory, { recursive: true }),
  );
}

export function captureServerDetails(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, capture }) => {
    const serverId = await connectToServer(page, server, { scanPaths: ['Ana Marlow', '林小满'] });
    await page.evaluate(async (id) => {
      const { downloads, library } = await window.linnet.loadCore();
      const tracks = await library.getTracksByPath(id, 'Ana Marlow/Low Tide');
      await downloads.startDownloads(
        await downloads.planDownloads([...tracks.values()].flat().map((track) => track.id)),
      );
    }, serverId);
    await openServers(page);
    await tapRow(page, 'Home NAS');
    await page.getByText('4 downloaded').waitFor();
    await capture('details');
    await tapRow(page, 'Security');
    await capture('security-sheet');
    await page.keyboard.press('Escape');
    await tapButton(page, 'Remove server');
    await capture('removal-dialog');
    await tapButton(page.getByRole('dialog'), 'Remove');
    await page.getByText('Delete its downloads too?').waitFor();
    await capture('removal-downloads-dialog');
  });
}

export function captureServerProblems(tools: ScenarioTools): Promise<void> {
  return runWithServer(tools, async ({ page, server, capture }) => {
    const stoppedServer = await startDemoWebDavServer();
    await connectToServer(page, server, { scanPaths: [''] });
    await connectToServer(page, stoppedServer, { name: LONG_NAME }).finally(stoppedServer.close);
    await openServers(page);
    await page.getByText('Unreachable', { exact: true }).waitFor();
    await capture('list');
    await tapRow(page, LONG_NAME);
    await capture('details-unreachable');
    await tapButton(page, 'Back');

    await server.replaceCertificate();
    await tapButton(page, 'Browse files');
    await page.getByRole('dialog').waitFor();
    await capture('certificate-changed-dialog');
    await tapButton(page, 'Cancel');
    await capture('browser-certificate-changed');
    await tapButton(page, 'Back');
    await capture('list-certificate-changed');

    await page.evaluate(async () => {
      const { servers, services } = await window.linnet.loadCore();
      for (const { passwordRef } of servers.store.getState().servers)
        await services.secretStore.setSecret(passwordRef, 'outdated');
    });
    await tapButton(page, 'Review certificate');
    await tapButton(page, 'Trust');
    await page.getByRole('dialog', { name: 'Sign in again' }).waitFor();
    await capture('sign-in-dialog');
    await page.getByLabel('Password', { exact: true }).fill(server.password);
    await tapButton(page, 'Sign in');

    await tapButton(page, 'Browse files');
    await page.evaluate(() =>
      window.linnet.services.networkMonitor.store.setState({ isConnected: false }),
    );
    await capture('browser-offline');
  });
}
