import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { createListedServer } from '../../../../../test/harness/listedServer';
import { FIRST_PAGE } from '../../../../../test/harness/seededCore';
import { listTitles } from '../../../../../test/harness/testCore';
import { buildNumberedFiles, createLocation } from '../../../../../test/harness/testServer';
import type { Core } from '../../createCore';

const FILES = {
  'Ana/Tide/01 Buoy.flac': buildFlacFile({ title: 'Buoy' }),
  'Ana/Tide/02 Anchor.flac': buildFlacFile({ title: 'Anchor' }),
  'Bo/01 Harbor.flac': buildFlacFile({ title: 'Harbor' }),
};

async function listChildNames(core: Core, sourceId: string, path: string) {
  const children = await core.directories.listChildren({ sourceId, path }, FIRST_PAGE);
  return children.map(
    ({ directory, track, entry }) => directory?.path ?? track?.title ?? entry.path,
  );
}

describe('before a scan has read any tags', () => {
  it('counts the listed files', async () => {
    const { core } = await createListedServer(FILES);

    expect(await core.directories.listTopDirectories()).toMatchObject([
      { trackCount: 3, unreadCount: 3 },
    ]);
  });

  it('lists the directories', async () => {
    const { core, serverId } = await createListedServer(FILES);

    expect(await listChildNames(core, serverId, '')).toEqual(['Ana', 'Bo']);
  });

  it('lists the files by name', async () => {
    const { core, serverId } = await createListedServer(FILES);

    expect(await listChildNames(core, serverId, 'Ana/Tide')).toEqual([
      'Ana/Tide/01 Buoy.flac',
      'Ana/Tide/02 Anchor.flac',
    ]);
  });

  it('adds no song to the library', async () => {
    const { core } = await createListedServer(FILES);

    expect(await listTitles(core)).toEqual([]);
  });
});

describe('an unread file', () => {
  it('becomes a track at the same index', async () => {
    const { core, serverId, finishScan } = await createListedServer(FILES);

    await finishScan();

    expect(await listChildNames(core, serverId, 'Ana/Tide')).toEqual(['Buoy', 'Anchor']);
  });

  it('leaves its directory when the scan finds it unreadable', async () => {
    const { core, serverId, finishScan } = await createListedServer({
      ...FILES,
      'Bo/02.flac': 'damaged',
    });

    await finishScan();

    expect(await listChildNames(core, serverId, 'Bo')).toEqual(['Harbor']);
  });

  it('returns to its directory once it is repaired', async () => {
    const { core, server, serverId, finishScan } = await createListedServer({
      'a.flac': 'damaged',
    });
    await finishScan();
    server.writeFile('a.flac', buildFlacFile({ title: 'Anchor' }));

    await core.roots.addServerDirectory(serverId, createLocation(''));

    expect(await listChildNames(core, serverId, '')).toEqual(['Anchor']);
  });

  it('stays in the library when the server browser streams it', async () => {
    const { core, serverId, cancelScan } = await createListedServer(FILES);
    await cancelScan();
    const { trackFiles } = await core.remoteBrowser.listDirectory(serverId, createLocation('Bo'));

    await core.remoteBrowser.resolveTrackIds(serverId, {
      directoryPath: 'Bo',
      trackFiles,
      isInLibrary: false,
    });

    expect(await listChildNames(core, serverId, 'Bo')).toEqual(['Harbor']);
  });

  it('gives one track when a tap and the scan both read it', async () => {
    const { core, serverId, finishScan } = await createListedServer(buildNumberedFiles(2));
    const entries = await core.directories.listEntries(
      { sourceId: serverId, path: '' },
      FIRST_PAGE,
    );

    await Promise.all([core.scanner.resolveEntries(serverId, entries), finishScan()]);

    expect(await listChildNames(core, serverId, '')).toEqual(['1', '2']);
  });
});

describe('prioritizeDirectory', () => {
  it('has a scan read that directory before those that were listed earlier', async () => {
    const paths = Array.from({ length: 50 }, (_, index) => `${index}/1.flac`).concat('z/z/1.flac');
    const { core, server, serverId, finishScan } = await createListedServer(
      Object.fromEntries(paths.map((path) => [path, buildFlacFile({ title: path })])),
    );

    core.scanner.prioritizeDirectory({ sourceId: serverId, path: 'z' });
    await finishScan();

    const readPaths = server.requests
      .filter(({ method }) => method === 'GET')
      .map(({ path }) => path);
    expect(readPaths.slice(0, paths.length / 2)).toContain('z/z/1.flac');
  });
});
