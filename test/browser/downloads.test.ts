import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openFromHome, tapButton, tapRow } from '../../dev/automation/phoneActions';
import { connectToServer } from '../../dev/automation/serverActions';
import { startDemoWebDavServer } from '../../dev/demo/demoWebDavServer';
import { openPhone } from './openPhone';

async function openRemoteAlbum() {
  const server = await startDemoWebDavServer();
  onTestFinished(server.close);
  const phone = await openPhone({ isPremium: true });
  await connectToServer(phone.page, server, { scanPaths: ['Ana Marlow/Low Tide'] });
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
  async function cancelPartialDownload() {
    const { page, server, deviceDirectory } = await openRemoteAlbum();
    const listFileNames = () => readdir(join(deviceDirectory, 'storage/downloads'));
    server.setBytesPerSecond(2000);
    await downloadBlueHour(page);
    await openFromHome(page, 'Downloads');
    await expect.poll(listFileNames).toEqual([expect.stringMatching(/\.part$/)]);
    await tapButton(page, 'Cancel Blue Hour');
    await page.getByText('Download cancelled').waitFor();
    return { page, listFileNames };
  }

  it('leaves the state cancelled', async () => {
    const { page } = await cancelPartialDownload();

    expect(
      await page.evaluate(async () =>
        (await window.linnet.services.openDatabase()).query('SELECT state FROM localCopies'),
      ),
    ).toEqual([{ state: 'cancelled' }]);
  });

  it('leaves no partial file', async () => {
    const { listFileNames } = await cancelPartialDownload();

    expect(await listFileNames()).toEqual([]);
  });
});

it('offers a review on Downloads when the certificate changes during a download', async () => {
  const { page, server } = await openRemoteAlbum();
  server.setBytesPerSecond(2000);
  await downloadBlueHour(page);
  await openFromHome(page, 'Downloads');

  await server.replaceCertificate();

  await expect.poll(() => page.getByRole('button', { name: 'Review certificate' }).count()).toBe(1);
});
