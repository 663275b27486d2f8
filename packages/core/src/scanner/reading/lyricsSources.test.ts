import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { createTestLibrary, findTrack } from '../../../../../test/harness/testCore';
import type { FileTree } from '../../../../../test/harness/testDirectory';
import { MAX_LYRICS_BYTES } from '../../tags';

const TIDE = buildFlacFile({ title: 'Tide' });

async function scanTrack(files: FileTree) {
  const { core } = await createTestLibrary({ 'tide.flac': TIDE, ...files });
  return findTrack(core, 'Tide');
}

describe('lyrics sources', () => {
  it('prefers the embedded tag to a sidecar', async () => {
    const track = await scanTrack({
      'tide.flac': buildFlacFile({ title: 'Tide', lyrics: 'embedded' }),
      'tide.lrc': '[00:01.00]sidecar',
    });

    expect(track).toMatchObject({ lyricsText: 'embedded', lyricsTimed: false });
  });

  it('uses the sidecar when the embedded tag is blank', async () => {
    const track = await scanTrack({
      'tide.flac': buildFlacFile({ title: 'Tide', lyrics: ' \n' }),
      'tide.txt': 'sidecar',
    });

    expect(track.lyricsText).toBe('sidecar');
  });

  it.each([
    ['tide.lrc', 'tide.txt'],
    ['TIDE.LRC', 'tide.txt'],
    ['Tide.Lrc', 'Tide.TXT'],
  ])('prefers %s to %s', async (lrcName, txtName) => {
    const track = await scanTrack({ [txtName]: 'from txt', [lrcName]: 'from lrc' });

    expect(track.lyricsText).toBe('from lrc');
  });

  it('ignores a sidecar with another base name', async () => {
    const track = await scanTrack({ 'wren.lrc': '[00:01.00]La' });

    expect(track.lyricsText).toBeNull();
  });

  it('reads a changed sidecar again on rescan', async () => {
    const library = await createTestLibrary({ 'tide.flac': TIDE, 'tide.lrc': 'old' });
    await library.directory.writeFile('tide.lrc', 'new');

    await library.rescanFolder();

    expect((await findTrack(library.core, 'Tide')).lyricsText).toBe('new');
  });
});

describe('stored lyrics', () => {
  const lyricsText = '[ar:Ana]\r\n[00:01.00]one\r\n\r\n\r\n[00:02.00]two';

  it.each([
    ['a sidecar', { 'tide.lrc': lyricsText }],
    ['an embedded tag', { 'tide.flac': buildFlacFile({ title: 'Tide', lyrics: lyricsText }) }],
  ])('are the verbatim text of %s', async (_, files) => {
    expect(await scanTrack(files)).toMatchObject({ lyricsText, lyricsTimed: true });
  });

  it.each([
    ['UTF-8 with BOM', Buffer.from('\uFEFFCafé 雨'), 'Café 雨'],
    ['UTF-16LE', Buffer.from('\uFEFFCafé 雨', 'utf16le'), 'Café 雨'],
    ['UTF-16BE', Buffer.from('\uFEFFCafé 雨', 'utf16le').swap16(), 'Café 雨'],
    [
      'Windows-1251',
      Buffer.from('c7e8ece020eff0e8f8ebe020e220ede0f820f2e8f5e8e920e3eef0eee4', 'hex'),
      'Зима пришла в наш тихий город',
    ],
    [
      'GBK',
      Buffer.from('b1b1b7bdb5c4b4baccecc0b4c1cba3acced2c3c7d2bbc6f0bbd8bcd2', 'hex'),
      '北方的春天来了，我们一起回家',
    ],
  ])('are decoded from a sidecar in %s', async (_, bytes, expectedText) => {
    const track = await scanTrack({ 'tide.txt': bytes });

    expect(track.lyricsText).toBe(expectedText);
  });
});

describe('the size limit of a sidecar', () => {
  const oversizedFiles = { 'tide.flac': TIDE, 'tide.txt': 'a'.repeat(MAX_LYRICS_BYTES + 1) };

  it('accepts exactly 1 MB', async () => {
    const track = await scanTrack({ 'tide.txt': 'a'.repeat(1_000_000) });

    expect(track.lyricsText).toHaveLength(1_000_000);
  });

  it('reports a larger file by name', async () => {
    const { scanResult } = await createTestLibrary(oversizedFiles);

    expect(scanResult.failures).toEqual([{ path: 'tide.txt', code: 'lyrics_too_large' }]);
  });

  it('still adds the track of a larger file', async () => {
    expect(await scanTrack(oversizedFiles)).toMatchObject({ title: 'Tide', lyricsText: null });
  });
});
