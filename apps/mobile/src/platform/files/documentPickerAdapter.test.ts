import { fakeDisk } from '../../../../../test/libraryFakes/blobUtil.fake';
import {
  createPickedDocument,
  nativePicker,
  saveDialog,
} from '../../../../../test/libraryFakes/documentPicker.fake';
import {
  createNativeError,
  setOperatingSystem,
} from '../../../../../test/libraryFakes/nativeBridge';
import { nativeOpenedFiles } from '../../../../../test/libraryFakes/platformModules.fake';

import { rmSync } from 'node:fs';
import { createDocumentPickerAdapter } from './documentPickerAdapter';
import { createFileStorageAdapter } from './fileStorageAdapter';

const storage = createFileStorageAdapter();
const picker = createDocumentPickerAdapter(storage);

beforeEach(() => setOperatingSystem('android'));

describe('pickFiles', () => {
  it('returns the name, URI and size of an Android document', async () => {
    const document = createPickedDocument('a.flac', 'audio');
    nativePicker.pick.mockResolvedValue([{ ...document, type: 'audio/flac' }]);

    expect(await picker.pickFiles({ allowMultiple: true })).toEqual([document]);
  });

  it('takes a missing name from the URI', async () => {
    nativePicker.pick.mockResolvedValue([{ ...createPickedDocument('a b.flac', ''), name: null }]);

    expect(await picker.pickFiles({ allowMultiple: true })).toMatchObject([{ name: 'a b.flac' }]);
  });

  it('keeps a file importable after iOS deletes its own copy', async () => {
    setOperatingSystem('ios');
    nativePicker.pick.mockResolvedValue([createPickedDocument('a.flac', 'audio')]);
    const [file] = await picker.pickFiles({ allowMultiple: true });
    rmSync(fakeDisk.cachePath, { recursive: true });

    await storage.importFile(file, 'imports/a.flac');

    expect(await storage.getFileSize('imports/a.flac')).toBe(5);
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'returns no files after %s',
    async (code) => {
      nativePicker.pick.mockRejectedValue(createNativeError(code));

      expect(await picker.pickFiles({ allowMultiple: true })).toEqual([]);
    },
  );

  it('rejects any other failure with file_io_failed', async () => {
    nativePicker.pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await expect(picker.pickFiles({ allowMultiple: true })).rejects.toMatchObject({
      code: 'file_io_failed',
    });
  });
});

describe('pickDirectory', () => {
  it('returns the bookmark', async () => {
    nativePicker.pickDirectory.mockResolvedValue({
      bookmarkStatus: 'success',
      bookmark: 'Ym9vaw==',
    });

    expect(await picker.pickDirectory()).toEqual({ bookmark: 'Ym9vaw==' });
  });

  it('returns null when the user cancels', async () => {
    nativePicker.pickDirectory.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await picker.pickDirectory()).toBeNull();
  });

  it('rejects when the OS grants no persistent access', async () => {
    nativePicker.pickDirectory.mockResolvedValue({
      bookmarkStatus: 'error',
      bookmarkError: 'denied',
    });

    await expect(picker.pickDirectory()).rejects.toMatchObject({ code: 'folder_access_revoked' });
  });
});

describe('saveTextFile', () => {
  const FILE = { name: 'Зима #1.m3u8', text: '#EXTM3U\nЗима.flac\n' };

  beforeEach(() => saveDialog.mockResolvedValue({ uri: 'content://saved', error: null }));

  it.each(['android', 'ios'] as const)('saves the text under its name on %s', async (system) => {
    setOperatingSystem(system);

    expect(await picker.saveTextFile(FILE)).toBe(true);
    expect(saveDialog).toHaveBeenLastCalledWith(FILE);
  });

  it.each([
    ['AC/DC: Live?.m3u8', 'AC_DC_ Live_.m3u8'],
    ['../a\nb.m3u8', '_._a_b.m3u8'],
    [`${'🎵'.repeat(100)}.m3u8`, `${'🎵'.repeat(60)}.m3u8`],
  ])('suggests a valid file name for %j', async (name, expectedName) => {
    setOperatingSystem('ios');

    await picker.saveTextFile({ ...FILE, name });

    expect(saveDialog).toHaveBeenLastCalledWith({ ...FILE, name: expectedName });
  });

  it('returns false when the user cancels', async () => {
    saveDialog.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await picker.saveTextFile(FILE)).toBe(false);
  });

  it('rejects when Android reports that the copy failed', async () => {
    saveDialog.mockResolvedValue({ uri: 'content://saved', error: 'No data was copied' });

    await expect(picker.saveTextFile(FILE)).rejects.toMatchObject({ code: 'file_io_failed' });
  });

  it('leaves no temporary file', async () => {
    await picker.saveTextFile(FILE);

    expect(await storage.listFiles('temporary')).toEqual([]);
  });
});

describe('subscribeToOpenedFiles', () => {
  function openAudioFile() {
    const { name, uri } = createPickedDocument('a.flac', 'audio');
    nativeOpenedFiles.waitForFiles.mockResolvedValueOnce([{ name, uri }]);
    return createDocumentPickerAdapter(storage).subscribeToOpenedFiles;
  }

  it("moves iOS's copy to the temporary directory", async () => {
    setOperatingSystem('ios');

    const files = await new Promise(openAudioFile());

    expect(files).toMatchObject([{ uri: expect.stringContaining(storage.getUri('temporary')) }]);
  });

  it('keeps files for the next listener when the first has unsubscribed', async () => {
    const subscribe = openAudioFile();
    const unsubscribe = subscribe(jest.fn());
    unsubscribe();

    const files = await new Promise(subscribe);

    expect(files).toMatchObject([{ name: 'a.flac' }]);
  });
});
