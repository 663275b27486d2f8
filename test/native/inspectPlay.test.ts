import { expect, it, vi } from 'vitest';
import { runCommand } from '../../dev/inspect/commands/play';
import { buildFlacFile } from '../builders/buildFlacFile';
import { startFakeWebDavServer } from '../webdav.fake';

// The sanitized executable is already built, and a second build would take a minute.
vi.mock('../../dev/mediaProxy/buildNativeProxy', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, buildNativeProxy: async () => original.getExecutablePath('sanitized') };
});

async function startServer(files) {
  const { url, account } = await startFakeWebDavServer(files, { scheme: 'http' });
  return url.replace('//', `//${account.username}:${encodeURIComponent(account.password)}@`);
}

it('reports the song that was heard', async () => {
  const url = await startServer({ 'a.flac': buildFlacFile({ title: 'Tide' }) });

  expect(await runCommand([url, '--seconds', '2'])).toEqual({
    startDelayMs: expect.any(Number),
    silentMs: expect.any(Number),
    plays: [{ title: 'Tide', listenedMs: expect.any(Number) }],
  });
});

it('names a server without songs', async () => {
  await expect(runCommand([await startServer({}), '--seconds', '2'])).rejects.toThrow('no songs');
});

it.each(['0', 'soon'])('refuses --seconds %s', async (seconds) => {
  await expect(runCommand([await startServer({}), '--seconds', seconds])).rejects.toThrow(
    '--seconds must be',
  );
});
