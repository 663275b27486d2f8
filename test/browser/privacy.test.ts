import { Socket } from 'node:net';
import type { Page } from 'playwright-core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openFromHome, tapButton, tapRow } from '../../dev/automation/phoneActions';
import { openRadio, saveStations } from '../../dev/automation/radioActions';
import { connectToServer } from '../../dev/automation/serverActions';
import { startDemoRadioServer } from '../../dev/demo/demoRadioServer';
import { startDemoWebDavServer } from '../../dev/demo/demoWebDavServer';
import { openPhone } from './openPhone';

/** The preview's native services run in this process, so its sockets are the app's sockets. */
function recordSocketHosts() {
  const connect = vi.spyOn(Socket.prototype, 'connect');
  onTestFinished(() => connect.mockRestore());
  // `net.connect` passes its options within an array, and `tls.connect` passes them directly.
  return () =>
    connect.mock.calls
      .map((parameters: unknown[]) => parameters.flat()[0] as { host: string; port: number })
      .map(({ host, port }) => `${host}:${port}`);
}

async function playRow(page: Page, name: string) {
  await tapRow(page, name);
  await expect
    .poll(() =>
      page.evaluate(async () => (await window.linnet.loadCore()).playback.store.getState().status),
    )
    .toBe('playing');
}

it('contacts only the server and the station that the user added', async () => {
  const webDavServer = await startDemoWebDavServer();
  onTestFinished(webDavServer.close);
  const radioServer = await startDemoRadioServer();
  onTestFinished(radioServer.close);
  const getSocketHosts = recordSocketHosts();
  const requestUrls: string[] = [];
  const { page } = await openPhone({
    isPremium: true,
    preparePage: async (newPage) =>
      newPage.on('request', (request) => requestUrls.push(request.url())),
  });

  await connectToServer(page, webDavServer, { scanPaths: ['Ana Marlow/Low Tide'] });
  await playRow(page, 'Blue Hour');
  const mediaProxyUrl = await page.evaluate(() => document.querySelector('audio')?.src ?? '');
  await tapButton(page, 'Options for Blue Hour');
  await tapButton(page, 'Download');
  await page.getByRole('img', { name: 'Downloaded' }).waitFor();
  await page.reload();
  await openRadio(page);
  await saveStations(page, [radioServer.hlsStation]);
  await playRow(page, radioServer.hlsStation.name);
  await tapButton(page, 'Back');
  await openFromHome(page, 'Settings');
  await tapRow(page, 'About');

  const getHost = (url: string) => new URL(url).host;
  const pageHosts = requestUrls.filter((url) => !url.startsWith('blob:')).map(getHost);
  expect(new Set([...pageHosts, ...getSocketHosts()])).toEqual(
    new Set([page.url(), mediaProxyUrl, webDavServer.url, radioServer.origin].map(getHost)),
  );
});
