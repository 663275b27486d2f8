import { readFile, rename } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createNodeFileStorage } from '../../../../../dev/node/nodeFileStorage';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../../test/builders/buildImage';
import {
  createTestCore,
  createTestLibrary,
  listTracks,
} from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import { createRemoteLibrary } from '../../../../../test/harness/testServer';
import type { Core } from '../../createCore';
import { createImportedSource } from '../../sources/imported/importedSource';
import { getThumbnailPath } from './artworkStorage';

const RED = await buildImage('red', 800);
const BLUE = await buildImage('blue');

async function readFirstCover(core: Core, getPath = (artworkPath: string) => artworkPath) {
  const [{ artworkPath }] = await listTracks(core);
  return readFile(new URL(core.services.fileStorage.getUri(getPath(artworkPath ?? ''))));
}

it('prefers the embedded cover to a cover file', async () => {
  const { core } = await createTestLibrary({
    'a.flac': buildFlacFile({}, { cover: RED }),
    'cover.jpg': BLUE,
  });

  expect(await readFirstCover(core)).toEqual(RED);
});

it.each(['cover.jpg', 'Folder.JPG', 'FRONT.png'])(
  'uses %s when no cover is embedded',
  async (name) => {
    const { core } = await createTestLibrary({ 'a.flac': buildFlacFile(), [name]: BLUE });

    expect(await readFirstCover(core)).toEqual(BLUE);
  },
);

it('uses the cover file when the embedded cover is damaged', async () => {
  const { core } = await createTestLibrary({
    'a.flac': buildFlacFile({}, { cover: Buffer.from('damaged') }),
    'cover.jpg': BLUE,
  });

  expect(await readFirstCover(core)).toEqual(BLUE);
});

it('uses the cover file above a disc directory', async () => {
  const { core } = await createTestLibrary({
    'Suites/CD1/a.flac': buildFlacFile(),
    'Suites/cover.jpg': BLUE,
  });

  expect(await readFirstCover(core)).toEqual(BLUE);
});

it('prefers the cover file within a disc directory', async () => {
  const { core } = await createTestLibrary({
    'Suites/CD1/a.flac': buildFlacFile(),
    'Suites/CD1/cover.jpg': BLUE,
    'Suites/cover.jpg': RED,
  });

  expect(await readFirstCover(core)).toEqual(BLUE);
});

it('ignores the cover file above an album directory', async () => {
  const { core } = await createTestLibrary({
    'Ana/Suites/a.flac': buildFlacFile(),
    'Ana/folder.jpg': BLUE,
  });

  expect(await listTracks(core)).toMatchObject([{ artworkPath: null }]);
});

it('keeps the cover above a disc directory when the remote browser plays a file', async () => {
  const { core, serverId } = await createRemoteLibrary({
    'Suites/CD1/a.flac': buildFlacFile(),
    'Suites/cover.jpg': BLUE,
  });
  const directory = { path: 'Suites/CD1', documentId: null };
  const { trackFiles } = await core.remoteBrowser.listDirectory(serverId, directory);

  await core.remoteBrowser.resolveTrackIds(serverId, {
    directoryPath: directory.path,
    trackFiles,
    isInLibrary: false,
  });

  expect(await readFirstCover(core)).toEqual(BLUE);
});

it('picks up a cover file that was added later', async () => {
  const { core, directory, rescanFolder } = await createTestLibrary({ 'a.flac': buildFlacFile() });
  await directory.writeFile('cover.jpg', BLUE);

  await rescanFolder();

  expect(await readFirstCover(core)).toEqual(BLUE);
});

it('stores equal covers once, with one thumbnail', async () => {
  const { storage } = await createTestLibrary({
    'A/a.flac': buildFlacFile({ album: 'A' }, { cover: RED }),
    'B/b.flac': buildFlacFile({ album: 'B' }, { cover: RED }),
  });

  expect(storage.listNames('artwork')).toHaveLength(2);
});

it('scales the thumbnail down', async () => {
  const { core } = await createTestLibrary({ 'a.flac': buildFlacFile({}, { cover: RED }) });

  expect(await sharp(await readFirstCover(core, getThumbnailPath)).metadata()).toMatchObject({
    width: 420,
  });
});

it('deletes a cover with its last track', async () => {
  const { core, folderId, storage } = await createTestLibrary({
    'a.flac': buildFlacFile({}, { cover: RED }),
  });

  await core.roots.removeRoot(folderId);

  expect(storage.listNames('artwork')).toEqual([]);
});

describe('after the container path changed', () => {
  const file = buildFlacFile({}, { cover: RED });

  async function relaunchInMovedContainer() {
    const { core, storage, relaunchCore } = await createTestCore();
    const directory = await createTestDirectory({ 'a.flac': file });
    await core.scanner.importFiles([directory.pickFile('a.flac')]);
    await rename(storage.rootPath, directory.resolvePath('container'));
    const fileStorage = createNodeFileStorage(directory.resolvePath('container'));
    return { core: await relaunchCore({ fileStorage }), fileStorage };
  }

  it('loads an imported file', async () => {
    const { core, fileStorage } = await relaunchInMovedContainer();
    const [track] = await listTracks(core);

    const uri = await createImportedSource(fileStorage).getPlaybackUri(track);

    expect(await readFile(new URL(uri))).toEqual(file);
  });

  it('loads artwork', async () => {
    const { core } = await relaunchInMovedContainer();

    expect(await readFirstCover(core)).toEqual(RED);
  });
});
