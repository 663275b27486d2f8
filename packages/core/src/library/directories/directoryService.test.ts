import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  createSeededCore,
  FIRST_PAGE,
  getItemTitles,
} from '../../../../../test/harness/seededCore';
import { createTestCore, createTestLibrary } from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import {
  createConnectedServer,
  createLocation,
  createRemoteLibrary,
} from '../../../../../test/harness/testServer';
import { createTrackReference } from '../../context';
import type { Core } from '../../createCore';
import { IMPORTED_SOURCE_ID } from '../../sources';
import type { DirectoryLocation } from './Directory';

/** Each file has its path as its title. */
function buildFiles(...paths: string[]) {
  return Object.fromEntries(paths.map((path) => [`${path}.flac`, buildFlacFile({ title: path })]));
}

async function listChildNames(core: Core, location: DirectoryLocation, range = FIRST_PAGE) {
  const children = await core.directories.listChildren(location, range);
  return children.map((child) =>
    child.childType === 'track'
      ? child.track.title
      : `${child.directory.path} (${child.directory.trackCount})`,
  );
}

describe('listChildren', () => {
  it('lists subdirectories with their whole counts, then tracks', async () => {
    const { core, folderId } = await createTestLibrary(buildFiles('a', 'B/1', 'B/C/1', 'B C/1'));

    const names = await listChildNames(core, { sourceId: folderId, path: '' });

    expect(names).toEqual(['B (2)', 'B C (1)', 'a']);
  });

  it('orders names by number, and ignores case', async () => {
    const { core, folderId } = await createTestLibrary(buildFiles('A/10', 'A/2', 'A/Z', 'A/b'));

    const names = await listChildNames(core, { sourceId: folderId, path: 'A' });

    expect(names).toEqual(['A/2', 'A/10', 'A/b', 'A/Z']);
  });

  it('reads a page that spans subdirectories and tracks', async () => {
    const { core, folderId } = await createTestLibrary(buildFiles('A/1', 'B/1', 'x', 'y'));

    const names = await listChildNames(
      core,
      { sourceId: folderId, path: '' },
      { offset: 1, limit: 2 },
    );

    expect(names).toEqual(['B (1)', 'x']);
  });

  it('drops a directory after a rescan found its files deleted', async () => {
    const { core, directory, folderId, rescanFolder } = await createTestLibrary(
      buildFiles('A/1', 'B/1'),
    );
    await listChildNames(core, { sourceId: folderId, path: '' });
    await directory.deletePath('A');

    await rescanFolder();

    expect(await listChildNames(core, { sourceId: folderId, path: '' })).toEqual(['B (1)']);
  });

  it('lists imported files import by import, without directories', async () => {
    const { core } = await createTestCore();
    const { pickFile } = await createTestDirectory(buildFiles('Z/1', 'Z/2', 'A/1'));
    await core.scanner.importFiles([pickFile('Z/2.flac'), pickFile('Z/1.flac')]);
    await core.scanner.importFiles([pickFile('A/1.flac')]);

    const names = await listChildNames(core, { sourceId: IMPORTED_SOURCE_ID, path: '' });

    expect(names).toEqual(['Z/1', 'Z/2', 'A/1']);
  });

  it('sends no request to a server', async () => {
    const { core, server, serverId } = await createRemoteLibrary(buildFiles('A/1'));

    const names = await listChildNames(core, { sourceId: serverId, path: 'A' });

    expect([names, server.requests]).toEqual([['A/1'], []]);
  });
});

describe('listEntries', () => {
  it.each([
    [{ offset: 0, limit: 9 }, ['z', 'CD2/1', 'CD2/2', 'CD2/Bonus/1', 'CD10/1']],
    [{ offset: 2, limit: 2 }, ['CD2/2', 'CD2/Bonus/1']],
    [{ offset: 5, limit: 2 }, []],
  ])('reads %o of the own tracks followed by each subdirectory', async (range, expectedTitles) => {
    const { core, folderId } = await createTestLibrary(
      buildFiles('CD10/1', 'CD2/Bonus/1', 'CD2/2', 'CD2/1', 'z'),
    );

    const entries = await core.directories.listEntries({ sourceId: folderId, path: '' }, range);

    const references = entries.map(({ trackId }) => createTrackReference(trackId));
    expect(await getItemTitles(core, references)).toEqual(expectedTitles);
  });
});

describe('listTopDirectories', () => {
  it('lists a root that has no tracks', async () => {
    const { core, folderId } = await createTestLibrary({});

    expect(await core.directories.listTopDirectories()).toMatchObject([
      { rootId: folderId, trackCount: 0 },
    ]);
  });

  it('lists the imported files', async () => {
    const { core } = await createSeededCore([{ title: 'A' }]);

    expect(await core.directories.listTopDirectories()).toMatchObject([
      { sourceType: 'imported', trackCount: 1 },
    ]);
  });

  it('lists only the root of a server whose tracks are all within it', async () => {
    const { core, serverId } = await createConnectedServer(buildFiles('A/1', 'B/1'));

    await core.roots.addServerDirectory(serverId, createLocation('A'));

    expect(await core.directories.listTopDirectories()).toMatchObject([
      { path: 'A', trackCount: 1 },
    ]);
  });

  it('also lists a server that has tracks outside its roots', async () => {
    const { core, serverId } = await createConnectedServer(buildFiles('A/1', 'B/1'));
    await core.roots.addServerDirectory(serverId, createLocation('A'));

    await core.scanner.scanTree(core.servers.getSource(serverId), createLocation('B'));

    expect(await core.directories.listTopDirectories()).toMatchObject([
      { path: 'A', trackCount: 1 },
      { path: '', rootId: null, sourceName: 'Test NAS', trackCount: 2 },
    ]);
  });
});
