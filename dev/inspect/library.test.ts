import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildFlacFile } from '../../test/builders/buildFlacFile';
import { createTestDirectory } from '../../test/harness/testDirectory';
import { startFakeWebDavServer } from '../../test/webdav.fake';
import { runCommand } from './commands/library';

const FILES = {
  'R&B #1/01 Ebb.flac': buildFlacFile({ title: 'Ebb', artist: 'Ana', album: 'Tide', date: 2011 }),
  'Notes.docx': 'not audio',
};
const EXPECTED_REPORT = {
  tracks: [
    {
      path: 'R&B #1/01 Ebb.flac',
      title: 'Ebb',
      contentHash: expect.any(String),
      lyricsText: null,
      missing: false,
    },
  ],
  albums: [{ title: 'Tide', albumArtist: 'Ana', year: 2011, artworkPath: null }],
  unsupportedPaths: ['Notes.docx'],
  scanDurationMs: expect.any(Number),
};

async function createDatabaseOption() {
  return ['--database', (await createTestDirectory()).resolvePath('library.sqlite')];
}

async function startServer(scheme: 'http' | 'https') {
  const server = await startFakeWebDavServer(FILES, { scheme });
  const { username, password } = server.account;
  return {
    server,
    url: server.url.replace('://', `://${username}:${encodeURIComponent(password)}@`),
  };
}

describe('inspect library DIRECTORY', () => {
  it('reports the tracks, albums and unsupported paths', async () => {
    const { rootPath } = await createTestDirectory(FILES);

    expect(await runCommand([rootPath])).toMatchObject(EXPECTED_REPORT);
  });

  it('rescans on a second call with --database', async () => {
    const directory = await createTestDirectory(FILES);
    const args = [directory.rootPath, ...(await createDatabaseOption())];
    const [{ id }] = (await runCommand(args)).tracks;
    await directory.movePath('R&B #1/01 Ebb.flac', 'Ebb.flac');

    expect((await runCommand(args)).tracks).toMatchObject([{ id, path: 'Ebb.flac' }]);
  });

  it('reports the credits of a track', async () => {
    const { rootPath } = await createTestDirectory({
      'a.flac': buildFlacFile({ artist: 'Bo feat. Ana', genre: 'Folk; Jazz', composer: 'Cy' }),
    });

    expect(await runCommand([rootPath])).toMatchObject({
      tracks: [{ artists: ['Bo', 'Ana'], genres: ['Folk', 'Jazz'], composers: ['Cy'] }],
      artists: ['Ana', 'Bo'],
    });
  });

  it('reports the trackIds of an album in display order', async () => {
    const { rootPath } = await createTestDirectory({
      'a.flac': buildFlacFile({ album: 'Tide', tracknumber: 2 }),
      'b.flac': buildFlacFile({ album: 'Tide', tracknumber: 1 }),
    });

    const { albums, tracks } = await runCommand([rootPath]);

    expect(albums).toMatchObject([{ trackIds: [tracks[1].id, tracks[0].id] }]);
  });

  it('reports only the tracks that --search finds', async () => {
    const { rootPath } = await createTestDirectory({
      ...FILES,
      'b.flac': buildFlacFile({ title: "Don't Stop" }),
    });

    const { tracks } = await runCommand([rootPath, '--search', 'dont stop']);

    expect(tracks).toMatchObject([{ path: 'b.flac' }]);
  });

  it('names an unreadable file on standard error', async () => {
    const { rootPath } = await createTestDirectory({ 'a.mp3': '' });
    const printError = vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    onTestFinished(() => printError.mockRestore());

    await runCommand([rootPath]);

    expect(printError).toHaveBeenCalledWith('inspect: warning: audio_unreadable: a.mp3');
  });

  it('rejects a path that is not a directory', async () => {
    const { resolvePath } = await createTestDirectory(FILES);

    await expect(runCommand([resolvePath('Notes.docx')])).rejects.toThrow('is not a directory');
  });

  it('rejects a call without a source', async () => {
    await expect(runCommand([])).rejects.toThrow('usage: library');
  });
});

describe('inspect library URL', () => {
  it('scans with the credentials in the URL', async () => {
    const { url } = await startServer('http');

    expect(await runCommand([url])).toMatchObject(EXPECTED_REPORT);
  });

  it('trusts the certificate that --fingerprint names', async () => {
    const { server, url } = await startServer('https');
    const fingerprint = server
      .getFingerprint()
      .toUpperCase()
      .replace(/..(?!$)/g, '$&:');

    expect(await runCommand([url, '--fingerprint', fingerprint])).toMatchObject(EXPECTED_REPORT);
  });

  it('names the fingerprint of an untrusted certificate', async () => {
    const { server, url } = await startServer('https');

    await expect(runCommand([url])).rejects.toThrow(server.getFingerprint());
  });

  it('rescans on a second call with --database', async () => {
    const { server, url } = await startServer('http');
    const args = [url, ...(await createDatabaseOption())];
    const [{ id }] = (await runCommand(args)).tracks;
    server.deletePath('R&B #1');

    expect((await runCommand(args)).tracks).toMatchObject([{ id, missing: true }]);
  });

  it('adds a source to the --database of a directory', async () => {
    const { url } = await startServer('http');
    const databaseOption = await createDatabaseOption();
    const { rootPath } = await createTestDirectory(FILES);
    const [{ id }] = (await runCommand([rootPath, ...databaseOption])).tracks;

    expect((await runCommand([url, ...databaseOption])).tracks).toMatchObject([
      { id, fileCount: 2 },
    ]);
  });

  it('rejects a wrong password', async () => {
    const { server, url } = await startServer('http');
    server.account.password = 'renewed';

    await expect(runCommand([url])).rejects.toThrow('auth_failed');
  });
});
