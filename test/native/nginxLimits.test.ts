import { chmod, symlink } from 'node:fs/promises';
import type { Core } from '@linnet/core';
import { formatLogEntries } from '@linnet/core/context';
import { SOURCE_ROOT } from '@linnet/core/sources';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startInstalledServer, WORLD_READABLE_MODE } from '../../dev/webdav/startInstalledServer';
import { buildFlacFile } from '../builders/buildFlacFile';
import { createTestCore, listTracks } from '../harness/testCore';
import { createTestDirectory } from '../harness/testDirectory';
import { createMockPrompts } from '../harness/testServer';
import { startNativeProxy } from './startNativeProxy';

/** At 10 requests a second, 300 songs take a while. */
const TIMEOUT_MS = 180_000;

async function connectToNginx(programName, trackCount: number) {
  const songs = Array.from({ length: trackCount }, (_, index) => [
    `${index}.flac`,
    buildFlacFile({ title: `Song ${index}` }, { audio: Buffer.alloc(30_000, `${index},`) }),
  ]);
  const directory = await createTestDirectory(Object.fromEntries(songs));
  await chmod(directory.rootPath, WORLD_READABLE_MODE);
  const server = await startInstalledServer(programName, { rootDirectory: directory.rootPath });
  onTestFinished(server.close);
  const { core } = await createTestCore({
    isPremium: true,
    services: { mediaProxy: startNativeProxy() },
  });
  const { id } = await core.servers.addServer(
    { ...server, name: 'nginx' },
    createMockPrompts(true),
  );
  return { core, directory, scanServer: () => core.roots.addServerDirectory(id, SOURCE_ROOT) };
}

const readLog = ({ log }: Core) => formatLogEntries(log.store.getState().entries);

describe.each(['nginxWithRateLimit', 'nginxWithConnectionLimit'])(
  '%s',
  { timeout: TIMEOUT_MS },
  (programName) => {
    it('has 300 songs scanned', async () => {
      const { core, scanServer } = await connectToNginx(programName, 300);

      expect(await scanServer()).toMatchObject({
        addedCount: 300,
        failures: [],
        interruption: null,
      });
      expect(readLog(core)).toContain('status 503');
    });

    it('has 20 songs downloaded', async () => {
      const { core, scanServer } = await connectToNginx(programName, 20);
      await scanServer();
      const trackIds = (await listTracks(core)).map(({ id }) => id);

      await core.downloads.startDownloads(await core.downloads.planDownloads(trackIds));

      await expect
        .poll(core.downloads.getTotals, { timeout: TIMEOUT_MS })
        .toMatchObject({ doneCount: 20 });
    });
  },
);

it('scans 10 songs beside a link to their own directory once', async () => {
  const { directory, scanServer } = await connectToNginx('nginx', 10);
  await symlink('.', directory.resolvePath('all'));

  expect(await scanServer()).toMatchObject({ addedCount: 10, failures: [] });
});
