import { chmod, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createTrackReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import { SOURCE_ROOT } from '@linnet/core/sources';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startInstalledServer, WORLD_READABLE_MODE } from '../../dev/webdav/startInstalledServer';
import { buildFlacFile } from '../builders/buildFlacFile';
import { createTestCore, findTrack, listTracks } from '../harness/testCore';
import { createTestDirectory } from '../harness/testDirectory';
import { createMockPrompts } from '../harness/testServer';
import { startNativeProxy } from './startNativeProxy';

const POLL_OPTIONS = { timeout: 60_000 };
const FILE_NAMES = [
  ' leading',
  '100% pure',
  '[live] (2020) {x}',
  'a+b',
  'a,b=c@d:e!$~*',
  'back\\slash',
  'Cafe\u0301 nfd',
  'Caf\u00e9 nfc',
  'hash #1',
  'it\'s "quoted" <x>',
  'literal%20percent',
  'plain',
  'R&B',
  'semi;colon',
  'what?',
  'with space',
  '東京事変',
  '🎵 emoji',
].map((baseName) => `${baseName}.flac`);
const DIRECTORY_NAMES = ['[Live]', 'Dir #1 & 50% 東?', 'trailing space '];
const TRACK_PATHS = [...FILE_NAMES, ...DIRECTORY_NAMES.map((name) => `${name}/01.flac`)];
/** Each title is its index, so the library's title order is the order of `TRACK_PATHS`. */
const TRACK_CONTENTS = TRACK_PATHS.map((path, index) =>
  buildFlacFile({ title: `Track ${index}` }, { audio: Buffer.alloc(200_000, path) }),
);

const encodeHex = (bytes: Uint8Array | ArrayBuffer) => Buffer.from(bytes).toString('hex');

describe.each(['apache', 'apacheWithDigest', 'nginx', 'lighttpd', 'rclone', 'sabreDav'] as const)(
  '%s through the native proxy',
  (programName) => {
    async function connectToServer(scheme: 'http' | 'https' = 'https') {
      const directory = await createTestDirectory({
        ...Object.fromEntries(TRACK_PATHS.map((path, index) => [path, TRACK_CONTENTS[index]])),
        'plain.lrc': '[00:01.00]One\n\n[00:05.00]Two',
        'empty.mp3': '',
        '._plain.flac': 'resource fork',
        '.DS_Store': '',
        '@eaDir/01.flac': 'index data',
        '#recycle/01.flac': 'deleted file',
      });
      await mkdir(directory.resolvePath('Empty directory'));
      await chmod(directory.rootPath, WORLD_READABLE_MODE);
      const server = await startInstalledServer(programName, {
        rootDirectory: directory.rootPath,
        scheme,
      });
      onTestFinished(server.close);

      const mediaProxy = startNativeProxy();
      const testCore = await createTestCore({ isPremium: true, services: { mediaProxy } });
      const draft = { ...server, name: programName, url: server.url.slice(0, -1) };
      const savedServer = await testCore.core.servers.addServer(draft, createMockPrompts(true));
      const scanServer = () => testCore.core.roots.addServerDirectory(savedServer.id, SOURCE_ROOT);
      return { ...testCore, directory, server, mediaProxy, draft, savedServer, scanServer };
    }

    it('is pinned by its certificate', async () => {
      const { server, savedServer } = await connectToServer();

      expect(savedServer.pinnedFingerprint).toBe(server.fingerprint);
    });

    it('gives auth_failed for a wrong password', async () => {
      const { core, savedServer, draft } = await connectToServer();

      const edit = core.servers.editServer(
        savedServer.id,
        { ...draft, password: 'incorrect' },
        createMockPrompts(true),
      );

      await expect(edit).rejects.toMatchObject({ code: 'auth_failed' });
    });

    it('lists the unusual names without the system entries', async () => {
      const { core, savedServer } = await connectToServer();

      const { directories, trackFiles } = await core.remoteBrowser.listDirectory(
        savedServer.id,
        SOURCE_ROOT,
      );

      expect(new Set(directories.map(({ name }) => name))).toEqual(
        new Set([...DIRECTORY_NAMES, 'Empty directory']),
      );
      expect(new Set(trackFiles.map(({ audio }) => audio.name))).toEqual(
        new Set([...FILE_NAMES, 'empty.mp3']),
      );
    });

    it.each(['https', 'http'] as const)('scans every file over %s', async (scheme) => {
      const { core, scanServer } = await connectToServer(scheme);

      const result = await scanServer();

      expect(result).toMatchObject({
        interruption: null,
        failures: [{ path: 'empty.mp3', code: 'audio_unreadable' }],
      });
      expect((await listTracks(core)).map(({ path }) => path)).toEqual(TRACK_PATHS);
    });

    it('reads sidecar lyrics', async () => {
      const { core, scanServer } = await connectToServer();

      await scanServer();

      const track = await findTrack(core, `Track ${TRACK_PATHS.indexOf('plain.flac')}`);
      expect(track.lyricsText).toBe('[00:01.00]One\n\n[00:05.00]Two');
    });

    // sabre/dav converts each requested path to UTF-8, so no client can open such a file there.
    it.skipIf(programName === 'sabreDav')('scans a file whose name is not UTF-8', async () => {
      const { core, directory, scanServer } = await connectToServer();
      const latin1Path = Buffer.concat([
        Buffer.from(directory.rootPath),
        Buffer.from('/Ménage.flac', 'latin1'),
      ]);
      await writeFile(latin1Path, buildFlacFile({ title: 'Latin-1' }));

      await scanServer();

      expect(await findTrack(core, 'Latin-1')).toMatchObject({ missing: false });
    });

    it('finds only a deleted and a moved file on a rescan', async () => {
      const { directory, scanServer } = await connectToServer();
      await scanServer();
      await directory.deletePath('hash #1.flac');
      await directory.movePath('R&B.flac', '[Live]/R&B.flac');

      expect(await scanServer()).toMatchObject({ addedCount: 0, updatedCount: 1, missingCount: 1 });
    });

    it('gives the player a URL that streams the whole file', async () => {
      const { core, fakes, scanServer } = await connectToServer();
      await scanServer();
      const { id } = await findTrack(core, 'Track 1');

      core.playback.playListFrom(createPlayableList('Songs', [createTrackReference(id)]), 0);

      const response = await fetch(
        await vi.waitUntil(() => fakes.audioPlayer.state.currentItem?.url, POLL_OPTIONS),
      );
      expect(encodeHex(await response.arrayBuffer())).toBe(encodeHex(TRACK_CONTENTS[1]));
    });

    it('streams every file from the position of a seek', async () => {
      const { core, mediaProxy, savedServer, scanServer } = await connectToServer();
      await scanServer();
      async function streamTail(track) {
        const uri = await core.servers.getSource(savedServer.id).getPlaybackUri(track);
        const url = await mediaProxy.registerSource({
          uri,
          serverId: savedServer.id,
          extension: 'flac',
          decoding: null,
        });
        return encodeHex(
          await (await fetch(url, { headers: { Range: 'bytes=199000-' } })).arrayBuffer(),
        );
      }

      const tails = await Promise.all((await listTracks(core)).map(streamTail));

      expect(tails).toEqual(TRACK_CONTENTS.map((content) => encodeHex(content.subarray(199_000))));
    });

    it('downloads every file', async () => {
      const { core, storage, scanServer } = await connectToServer();
      await scanServer();
      const trackIds = (await listTracks(core)).map(({ id }) => id);

      await core.downloads.startDownloads(await core.downloads.planDownloads(trackIds));
      await vi.waitUntil(
        async () => (await core.downloads.getTotals()).activeCount === 0,
        POLL_OPTIONS,
      );

      const readCopy = ({ localCopyPath }) => readFile(storage.resolvePath(localCopyPath), 'hex');
      expect(await Promise.all((await listTracks(core)).map(readCopy))).toEqual(
        TRACK_CONTENTS.map(encodeHex),
      );
    });
  },
);
