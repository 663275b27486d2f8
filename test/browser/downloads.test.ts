import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openAlbumMenu } from '../../dev/automation/downloadActions';
import { openFromHome, tapButton, tapRow } from '../../dev/automation/phoneActions';
import { connectToServer } from '../../dev/automation/serverActions';
import { startDemoWebDavServer } from '../../dev/demo/demoWebDavServer';
import { openPhone } from './openPhone';

async function openRemoteAlbum(scanPath = 'Ana Marlow/Low Tide') {
  const server = await startDemoWebDavServer();
  onTestFinished(server.close);
  const phone = await openPhone({ isPremium: true });
  await connectToServer(phone.page, server, { scanPaths: [scanPath] });
  return { ...phone, server };
}

async function downloadBlueHour(page: Page) {
  await tapButton(page, 'Options for Blue Hour');
  await tapButton(page, 'Download');
}

describe('acceptance check 8: offline download', () => {
  async function downloadThenGoOffline() {
    const { page, server } = await openRemoteAlbum();
    await downloadBlueHour(page);
    await page.getByRole('img', { name: 'Downloaded' }).waitFor();
    server.setReachable(false);
    await page.evaluate(() =>
      window.linnet.services.networkMonitor.store.setState({ isConnected: false }),
    );
    return page;
  }

  it('plays the downloaded track in airplane mode', async () => {
    const page = await downloadThenGoOffline();

    await tapRow(page, 'Blue Hour');

    await expect
      .poll(() => page.evaluate(() => document.querySelector('audio')?.currentTime))
      .toBeGreaterThan(0.3);
  });

  it('greys out the other remote tracks', async () => {
    const page = await downloadThenGoOffline();

    const getArtworkOpacities = () =>
      page
        .getByRole('button', { name: 'Ana Marlow' })
        .evaluateAll((rows) => rows.map((row) => getComputedStyle(row.firstElementChild).opacity));
    await expect.poll(getArtworkOpacities).toEqual(['1', '0.42', '0.42', '0.42']);
  });
});

describe('acceptance check 9: cancel download', () => {
  it('leaves the state cancelled and no partial file', async () => {
    const { page, server, deviceDirectory } = await openRemoteAlbum();
    const listFileNames = () => readdir(join(deviceDirectory, 'storage/downloads'));
    server.setBytesPerSecond(2000);
    await downloadBlueHour(page);
    await openFromHome(page, 'Downloads');
    await expect.poll(listFileNames).toEqual([expect.stringMatching(/\.part$/)]);

    await tapButton(page, 'Cancel Blue Hour');

    await page.getByText('Download cancelled').waitFor();
    expect(
      await page.evaluate(async () =>
        (await window.linnet.services.openDatabase()).query('SELECT state FROM localCopies'),
      ),
    ).toEqual([{ state: 'cancelled' }]);
    expect(await listFileNames()).toEqual([]);
  });
});

it('keeps several selected albums on the phone', async () => {
  const { page } = await openRemoteAlbum('Ana Marlow');
  await openAlbumMenu(page, 'Low Tide');
  await tapButton(page, 'Select albums');
  await page.getByRole('checkbox', { name: 'Night Ferry' }).tap();

  await tapButton(page.getByRole('toolbar'), 'Keep on this phone');

  await expect.poll(() => page.getByRole('img', { name: /^On this phone/ }).count()).toBe(2);
});

it('offers a review on Downloads when the certificate changes during a download', async () => {
  const { page, server } = await openRemoteAlbum();
  server.setBytesPerSecond(2000);
  await downloadBlueHour(page);
  await openFromHome(page, 'Downloads');

  await server.replaceCertificate();

  await expect.poll(() => page.getByRole('button', { name: 'Review certificate' }).count()).toBe(1);
});
