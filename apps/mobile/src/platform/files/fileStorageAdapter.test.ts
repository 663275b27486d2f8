import {
  DEFAULT_FREE_BYTES,
  fakeDisk,
  nativeBlobUtil,
} from '../../../../../test/libraryFakes/blobUtil.fake';
import { createPickedDocument } from '../../../../../test/libraryFakes/documentPicker.fake';
import '../../../../../test/libraryFakes/imageResizer.fake';
import {
  OPERATING_SYSTEMS,
  setOperatingSystem,
} from '../../../../../test/libraryFakes/nativeBridge';
import { nativeDirectoryAccess } from '../../../../../test/libraryFakes/platformModules.fake';

import sharp from 'sharp';
import { createFileStorageAdapter } from './fileStorageAdapter';

const BYTES = Uint8Array.of(0, 255, 128, 7);
const storage = createFileStorageAdapter();

describe.each(OPERATING_SYSTEMS)('createFileStorageAdapter on %s', (operatingSystem) => {
  beforeEach(() => setOperatingSystem(operatingSystem));

  it.each([
    { start: 1, end: 3, expected: [255, 128] },
    { start: 2, end: 100, expected: [128, 7] },
    { start: 4, end: 8, expected: [] },
  ])('reads the range $start to $end', async ({ start, end, expected }) => {
    await storage.writeFile('imports/a.flac', BYTES);

    expect([...(await storage.readRange('imports/a.flac', start, end))]).toEqual(expected);
  });

  it('lists each file of a directory with its size', async () => {
    await storage.writeFile('imports/a.flac', BYTES);
    await storage.writeFile('imports/b.flac', new Uint8Array());

    expect(await storage.listFiles('imports')).toEqual([
      { name: 'a.flac', size: 4 },
      { name: 'b.flac', size: 0 },
    ]);
  });

  it.each([
    ['listFiles', []],
    ['getFileSize', null],
    ['deleteFile', undefined],
  ])('resolves %s of a missing path with %j', async (method, expected) => {
    expect(await storage[method]('absent')).toEqual(expected);
  });

  it.each([
    ['readRange', [0, 1]],
    ['hashFile', []],
    ['moveFile', ['imports/b']],
  ])('rejects %s of a missing file with file_not_found', async (method, args) => {
    await expect(storage[method]('absent', ...args)).rejects.toMatchObject({
      code: 'file_not_found',
    });
  });

  it('replaces the target of a move', async () => {
    await storage.writeFile('temporary/a', BYTES);
    await storage.writeFile('imports/a', Uint8Array.of(1));

    await storage.moveFile('temporary/a', 'imports/a');

    expect(await storage.getFileSize('imports/a')).toBe(4);
  });

  it('keeps the target of a move whose source is missing', async () => {
    await storage.writeFile('imports/a', BYTES);

    await Promise.allSettled([storage.moveFile('absent', 'imports/a')]);

    expect(await storage.getFileSize('imports/a')).toBe(4);
  });

  it('keeps the target of a move that fails', async () => {
    await storage.writeFile('temporary/a', Uint8Array.of(1));
    await storage.writeFile('imports/a', BYTES);
    nativeDirectoryAccess.renameFile.mockRejectedValueOnce(new Error('EIO'));

    await Promise.allSettled([storage.moveFile('temporary/a', 'imports/a')]);

    expect(await storage.getFileSize('imports/a')).toBe(4);
  });

  it('deletes a file', async () => {
    await storage.writeFile('imports/a', BYTES);

    await storage.deleteFile('imports/a');

    expect(await storage.listFiles('imports')).toEqual([]);
  });

  it('imports a picked file whose name needs percent-encoding', async () => {
    await storage.importFile(createPickedDocument('No #1 100% 春.flac', BYTES), 'imports/a.flac');

    expect(await storage.getFileSize('imports/a.flac')).toBe(4);
  });

  it('rejects a write to a full disk with storage_full', async () => {
    fakeDisk.isFull = true;

    await expect(storage.writeFile('artwork/a', BYTES)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  it('rejects any other failed write with file_io_failed', async () => {
    await storage.writeFile('artwork/a', BYTES);

    await expect(storage.writeFile('artwork/a/b', BYTES)).rejects.toMatchObject({
      code: 'file_io_failed',
    });
  });

  it('returns the free space as a number', async () => {
    expect(await storage.getFreeBytes()).toBe(DEFAULT_FREE_BYTES);
  });
});

describe('createFileStorageAdapter', () => {
  it('percent-encodes each segment of a URI', () => {
    expect(storage.getUri('imports/C# 100%.flac')).toMatch(
      /^file:\/\/\/.*\/imports\/C%23%20100%25\.flac$/,
    );
  });

  it('hashes a file with SHA-256', async () => {
    await storage.writeFile('imports/a', new TextEncoder().encode('abc'));

    expect(await storage.hashFile('imports/a')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('writes a thumbnail that fits sizePx', async () => {
    const image = sharp({ create: { width: 80, height: 40, channels: 3, background: 'green' } });
    await storage.writeFile('artwork/a.png', new Uint8Array(await image.png().toBuffer()));

    await storage.writeThumbnail('artwork/a.png', 'artwork/small.jpg', 20);

    const metadata = await sharp(`${fakeDisk.documentsPath}/artwork/small.jpg`).metadata();
    expect(metadata).toMatchObject({ width: 20, height: 10 });
  });

  it('rejects the thumbnail of a non-image with artwork_unreadable', async () => {
    await storage.writeFile('artwork/b.png', BYTES);

    const pendingWrite = storage.writeThumbnail('artwork/b.png', 'artwork/small.jpg', 20);

    await expect(pendingWrite).rejects.toMatchObject({ code: 'artwork_unreadable' });
  });

  it('excludes the downloads directory from iOS backups', async () => {
    setOperatingSystem('ios');

    await storage.writeFile('downloads/a.flac', BYTES);

    expect(nativeBlobUtil.excludeFromBackupKey.mock.calls).toEqual([[storage.getUri('downloads')]]);
  });
});
