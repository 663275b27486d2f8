import type { Page } from 'playwright-core';
import { describe, expect, it, onTestFinished } from 'vitest';
import { tapButton, tapRow } from '../../dev/automation/phoneActions';
import { connectToServer, fillServerForm, openServers } from '../../dev/automation/serverActions';
import { startDemoWebDavServer } from '../../dev/demo/demoWebDavServer';
import { openPhone } from './openPhone';

async function openServersScreen() {
  const server = await startDemoWebDavServer();
  onTestFinished(server.close);
  const { page } = await openPhone({ isPremium: true });
  await openServers(page);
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
  it('shows the fingerprint, and lists the folders after Trust', async () => {
    const { page, server } = await submitServerForm();

    expect(await readFingerprint(page, 'SHA-256 fingerprint')).toBe(server.getFingerprint());
    await tapButton(page, 'Trust');

    await expect.poll(() => isFolderListed(page)).toBe(true);
  });

  it('streams and seeks after Trust', async () => {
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
  it('sets cert_changed, and lists the folders once the new certificate is trusted', async () => {
    const { page, server } = await openServersScreen();
    await connectToServer(page, server);
    const previousFingerprint = server.getFingerprint();
    await server.replaceCertificate();

    await tapButton(page, 'Browse files');

    expect(await readFingerprint(page, 'Previously trusted')).toBe(previousFingerprint);
    expect(await readFingerprint(page, 'New SHA-256 fingerprint')).toBe(server.getFingerprint());
    expect(
      await page.evaluate(
        async () => (await window.linnet.loadCore()).servers.store.getState().servers,
      ),
    ).toMatchObject([{ status: 'cert_changed' }]);
    await tapButton(page, 'Trust');
    await expect.poll(() => isFolderListed(page)).toBe(true);
  });
});

describe('a server', () => {
  it('asks for the password after a 401, and then lists the folders', async () => {
    const { page, server } = await openServersScreen();
    await connectToServer(page, server);
    await page.evaluate(async () => {
      const { servers, services } = await window.linnet.loadCore();
      await services.secretStore.deleteSecret(servers.store.getState().servers[0].passwordRef);
    });

    await tapButton(page, 'Browse files');
    await page.getByLabel('Password', { exact: true }).fill(server.password);
    await tapButton(page.getByRole('dialog'), 'Sign in');

    await expect.poll(() => isFolderListed(page)).toBe(true);
  });

  it('shows the songs of a folder as in the library after Add to library', async () => {
    const { page, server } = await openServersScreen();
    await connectToServer(page, { ...server, url: `${server.url}Kilometer Nine/Signal Bloom` });
    await tapButton(page, 'Browse files');

    await tapButton(page, 'Add to library');

    await expect.poll(() => page.getByRole('img', { name: 'In your library' }).count()).toBe(4);
  });

  it('is removed after a confirmation that counts its songs', async () => {
    const { page, server } = await openServersScreen();
    await connectToServer(page, server, { scanPaths: ['Kilometer Nine'] });
    await tapRow(page, 'Home NAS');

    await tapButton(page, 'Remove server');
    await tapButton(page.getByRole('dialog').filter({ hasText: '4 songs will leave' }), 'Remove');

    await expect
      .poll(() => page.getByRole('heading').allTextContents())
      .toContain('No servers yet');
  });
});

describe('the server form', () => {
  it('saves an away address, which is in use while the home address is down', async () => {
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

  it('keeps the typed text when the question after Back is declined', async () => {
    const { page, server } = await openServersScreen();
    await tapButton(page, 'Add server');
    await fillServerForm(page, server);

    await tapButton(page, 'Back');
    await tapButton(page, 'Keep editing');

    expect(await page.getByLabel('WebDAV address').inputValue()).toBe(server.url);
  });
});
