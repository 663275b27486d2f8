import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  findTrack,
  listMissingPaths,
  listTitles,
  listTracks,
} from '../../../../../test/harness/testCore';
import {
  createConnectedServer,
  createLocation,
  createRemoteLibrary,
} from '../../../../../test/harness/testServer';
import { replyWithHtml, replyWithStatus, truncateBody } from '../../../../../test/webdav.fake';

const FILES = {
  'Ana/Tide/01.flac': buildFlacFile({ title: 'Ebb' }),
  'Ana/Tide/02.flac': buildFlacFile({ title: 'Flow' }),
  'Bo/01.flac': buildFlacFile({ title: 'Harbor' }),
};

const listReadPaths = ({ requests }) => [
  ...new Set(requests.filter(({ method }) => method === 'GET').map(({ path }) => path)),
];

describe('a rescan', () => {
  it('reads only new and changed files', async () => {
    const { server, rescanRoot } = await createRemoteLibrary(FILES);
    server.writeFile('Bo/01.flac', buildFlacFile({ title: 'Harbour' }));
    server.writeFile('Bo/02.flac', buildFlacFile({ title: 'Pier' }));

    await rescanRoot();

    expect(listReadPaths(server).sort()).toEqual(['Bo/01.flac', 'Bo/02.flac']);
  });

  it('keeps the id of a moved file', async () => {
    const { core, server, rescanRoot } = await createRemoteLibrary(FILES);
    const { id } = await findTrack(core, 'Harbor');
    server.movePath('Bo', 'Archive/Bo');

    await rescanRoot();

    expect(await core.library.getTrack(id)).toMatchObject({
      path: 'Archive/Bo/01.flac',
      missing: false,
    });
  });

  it.each(['Bo/01.flac', 'Bo'])(
    'marks a track missing when a listing omits %s',
    async (deletedPath) => {
      const library = await createRemoteLibrary({ ...FILES, 'Bo/notes.txt': 'notes' });
      library.server.deletePath(deletedPath);

      await library.rescanRoot();

      expect(await listMissingPaths(library)).toEqual(['Bo/01.flac']);
    },
  );

  it('marks the tracks of a root missing when the listing of an ancestor omits it', async () => {
    const library = await createConnectedServer(FILES);
    const scanRoot = () =>
      library.core.roots.addServerDirectory(library.serverId, createLocation('Ana/Tide'));
    await scanRoot();
    library.server.deletePath('Ana');

    await scanRoot();

    expect(await listMissingPaths(library)).toEqual(['Ana/Tide/01.flac', 'Ana/Tide/02.flac']);
  });

  it('marks nothing missing when a root gives 404 but its parent lists it', async () => {
    const library = await createConnectedServer(FILES);
    const scanRoot = () =>
      library.core.roots.addServerDirectory(library.serverId, createLocation('Bo'));
    await scanRoot();
    library.server.addFault({ path: 'Bo' }, replyWithStatus(404));

    const { interruption } = await scanRoot();

    expect([interruption, await listMissingPaths(library)]).toEqual(['file_not_found', []]);
  });
});

describe('a fault during a rescan', () => {
  const getReportedCode = ({ interruption, failures }) => interruption ?? failures[0]?.code;

  describe.each(['', 'Ana/Tide'])('in the listing of %j', (path) => {
    it.each([
      ['truncated XML', 'listing_invalid', truncateBody],
      ['an HTML page', 'listing_invalid', replyWithHtml],
      ['a 401', 'auth_failed', replyWithStatus(401)],
      ['a 403', 'access_denied', replyWithStatus(403)],
      ['a 404', 'file_not_found', replyWithStatus(404)],
      ['a 500', 'server_error', replyWithStatus(500)],
    ])('reports %s as %s, and marks nothing missing', async (_description, expectedCode, fault) => {
      const library = await createRemoteLibrary(FILES);
      library.server.addFault({ method: 'PROPFIND', path }, fault);

      const result = await library.rescanRoot();

      expect([getReportedCode(result), await listMissingPaths(library)]).toEqual([
        expectedCode,
        [],
      ]);
    });
  });

  it.each([
    ['a 401', 'auth_failed', replyWithStatus(401)],
    ['a 500', 'server_error', replyWithStatus(500)],
    ['a deletion after the listing', 'file_not_found', replyWithStatus(404)],
    ['a truncation after the listing', 'file_io_failed', truncateBody],
  ])(
    'reports %s of a changed file as %s, and leaves its track unchanged',
    async (_description, expectedCode, fault) => {
      const { core, server, rescanRoot } = await createRemoteLibrary(FILES);
      const tracks = await listTracks(core);
      server.writeFile('Bo/01.flac', buildFlacFile({ title: 'Harbour' }));
      server.addFault({ method: 'GET' }, fault);

      const result = await rescanRoot();

      expect([getReportedCode(result), await listTracks(core)]).toEqual([expectedCode, tracks]);
    },
  );

  it('is repaired by the next rescan', async () => {
    const { core, server, rescanRoot } = await createRemoteLibrary(FILES);
    server.writeFile('Bo/02.flac', buildFlacFile({ title: 'Pier' }));
    const removeFault = server.addFault({ method: 'GET' }, replyWithStatus(500));
    await rescanRoot();
    removeFault();

    await rescanRoot();

    expect(await listTitles(core)).toEqual(['Ebb', 'Flow', 'Harbor', 'Pier']);
  });
});
