import { describe, expect, it, vi } from 'vitest';
import { createNodeDirectoryAccess } from '../../../../dev/node/nodeDirectoryAccess';
import { buildWavFile } from '../../../../test/builders/buildAudioFiles';
import {
  buildId3Tag,
  buildLyricsFrame,
  buildTextFrame,
  type Id3Frame,
} from '../../../../test/builders/buildId3Tag';
import { createTestCore, createTestLibrary, listTracks } from '../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../test/harness/testDirectory';
import { changeTagEncoding } from './changeTagEncoding';

const { listDirectory } = createNodeDirectoryAccess();

describe('changeTagEncoding', () => {
  const CYRILLIC_BYTES = [0xc7, 0xe8, 0xec, 0xe0];
  const TITLE_FRAME = buildTextFrame('TIT2', CYRILLIC_BYTES);
  const buildFiles = (frame: Id3Frame) => ({ 'a.wav': buildWavFile({}, buildId3Tag([frame])) });

  it.each([
    ['title', TITLE_FRAME],
    ['genre', buildTextFrame('TCON', CYRILLIC_BYTES)],
    ['composer', buildTextFrame('TCOM', CYRILLIC_BYTES)],
    ['lyricsText', buildLyricsFrame(CYRILLIC_BYTES)],
  ])('rereads the %s of a track in a folder', async (field, frame) => {
    const { core } = await createTestLibrary(buildFiles(frame));

    await changeTagEncoding(core, 'windows-1251');

    expect(await listTracks(core)).toMatchObject([{ [field]: 'Зима' }]);
  });

  it('rereads an imported track and keeps its sidecar lyrics', async () => {
    const { core } = await createTestCore();
    const directory = await createTestDirectory({ ...buildFiles(TITLE_FRAME), 'a.lrc': 'La' });
    await core.scanner.importFiles(['a.wav', 'a.lrc'].map(directory.pickFile));

    await changeTagEncoding(core, 'windows-1251');

    expect(await listTracks(core)).toMatchObject([{ title: 'Зима', lyricsText: 'La' }]);
  });

  it('rereads a lyrics file in the chosen language', async () => {
    const { core } = await createTestLibrary({
      'a.wav': buildWavFile({}),
      'a.lrc': new Uint8Array(CYRILLIC_BYTES),
    });

    await changeTagEncoding(core, 'windows-1253');

    expect(await listTracks(core)).toMatchObject([{ lyricsText: 'Ηθμΰ' }]);
  });

  it('reads tags as Latin-1 when the language is Western European', async () => {
    const { core } = await createTestLibrary(buildFiles(TITLE_FRAME));

    await changeTagEncoding(core, 'latin1');

    expect(await listTracks(core)).toMatchObject([{ title: 'Çèìà' }]);
  });

  it('rereads a track that a running scan saves with the previous encoding', async () => {
    const { core, fakes } = await createTestCore();
    const startChange = vi.fn(() => changeTagEncoding(core, 'windows-1251'));
    vi.spyOn(fakes.directoryAccess, 'listDirectory').mockImplementationOnce((...parameters) => {
      void startChange();
      return listDirectory(...parameters);
    });

    await core.roots.addFolder(await createTestDirectory(buildFiles(TITLE_FRAME)));
    await startChange.mock.results[0].value;

    expect(await listTracks(core)).toMatchObject([{ title: 'Зима' }]);
  });
});
