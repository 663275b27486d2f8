import type { Page } from 'playwright-core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { tapButton, tapRow } from '../../dev/automation/phoneActions';
import { connectToServer, fillServerForm } from '../../dev/automation/serverActions';
import { startDemoWebDavServer } from '../../dev/demo/demoWebDavServer';
import { openPhone } from './openPhone';

async function openServersScreen() {
  const server = await startDemoWebDavServer();
  onTestFinished(server.close);
  const { page } = await openPhone({ isPremium: true, initialTab: 'Home' });
  await tapButton(page, /^Servers/);
  return { page, server };
}

async function submitServerForm() {
  const { page, server } = await openServersScreen();
  await tapButton(page, 'Add server');
  await fillServerForm(page, server);
  await tapButton(page, 'Connect');
  return { page, server };
}

async function readFingerprint(page: Page, label: string) {
  const text = await page.getByRole('group', { name: label, exact: true }).innerText();
  return text.replace(label, '').replace(/\s/g, '').toLowerCase();
}

const isFolderListed = (page: Page) => page.getByRole('button', { name: 'Ana Marlow' }).isVisible();

describe('acceptance check 6: self-signed server', () => {
  it('shows the fingerprint', async () => {
    const { page, server } = await submitServerForm();

    expect(await readFingerprint(page, 'SHA-256 fingerprint')).toBe(server.getFingerprint());
  });

  it('lists the folders after Trust', async () => {
    const { page } = await submitServerForm();

    await tapButton(page, 'Trust');

    await expect.poll(() => isFolderListed(page)).toBe(true);
  });

  it('seeks in a song that streams after Trust', async () => {
    const { page } = await submitServerForm();
    const getPositionMs = () =>
      page.evaluate(
        async () => (await window.linnet.loadCore()).playback.progressStore.getState().positionMs,
      );
    await tapButton(page, 'Trust');
    await tapRow(page, 'Ana Marlow');
    await tapRow(page, 'Low Tide');
    await tapRow(page, '02 Harbor Lights');
    await expect.poll(getPositionMs).toBeGreaterThan(0);

    await page.evaluate(async () => (await window.linnet.loadCore()).playback.seekTo(30_000));

    await expect.poll(getPositionMs).toBeGreaterThan(30_200);
  });
});

describe('acceptance check 7: certificate change', () => {
  async function browseAfterCertificateChange() {
    const { page, server } = await openServersScreen();
    await connectToServer(page, server);
    const previousFingerprint = server.getFingerprint();
    await server.replaceCertificate();
    await tapButton(page, 'Browse files');
    await page.getByRole('button', { name: 'Trust', exact: true }).waitFor();
    return { page, server, previousFingerprint };
  }

  it('sets cert_changed', async () => {
    const { page } = await browseAfterCertificateChange();

    expect(
      await page.evaluate(
        async () => (await window.linnet.loadCore()).servers.store.getState().servers,
      ),
    ).toMatchObject([{ status: 'cert_changed' }]);
  });

  it('shows the previous fingerprint beside the new one', async () => {
    const { page, server, previousFingerprint } = await browseAfterCertificateChange();

    expect(await readFingerprint(page, 'Previously trusted')).toBe(previousFingerprint);
    expect(await readFingerprint(page, 'New SHA-256 fingerprint')).toBe(server.getFingerprint());
  });

  it('lists the folders once the new certificate is trusted', async () => {
    const { page } = await browseAfterCertificateChange();

    await tapButton(page, 'Trust');

    await expect.poll(() => isFolderListed(page)).toBe(true);
  });
});

describe('the server form', () => {
  it('saves an away address that replaces an unreachable home address', async () => {
    const { page, server } = await openServersScreen();
    const awayServer = await startDemoWebDavServer();
    onTestFinished(awayServer.close);
    await connectToServer(page, server);
    server.setReachable(false);
    await tapRow(page, 'Home NAS');
    await tapButton(page, 'Edit server');

    await tapButton(page, 'Add an away address');
    await page.getByLabel('Away address', { exact: true }).fill(awayServer.url);
    await tapButton(page, 'Save');
    await tapButton(page, 'Trust');
    await tapButton(page, 'Continue');

    await expect
      .poll(() => page.getByRole('button', { name: /Away address.*In use/ }).isVisible())
      .toBe(true);
  });
});
