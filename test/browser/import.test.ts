import { describe, expect, it } from 'vitest';
import { pickWithButton, tapButton, tapRow } from '../../dev/automation/phoneActions';
import { DEMO_MUSIC_DIRECTORY } from '../../dev/demo/demoAlbums';
import { createTestDirectory } from '../harness/testDirectory';
import { openPhone } from './openPhone';

const ALBUM_DIRECTORY = `${DEMO_MUSIC_DIRECTORY}/Élise Varga/Études for Small Rooms`;
const FLAC_PATHS = [
  `${ALBUM_DIRECTORY}/01 Étude No. 2.flac`,
  `${ALBUM_DIRECTORY}/02 Étude No. 10.flac`,
];

async function importFlacFilesAndDocument() {
  const directory = await createTestDirectory({ 'Notes.docx': 'not audio' });
  const { page } = await openPhone();
  await pickWithButton(page, 'Import files', [...FLAC_PATHS, directory.resolvePath('Notes.docx')]);
  await page.getByText('2 songs added').waitFor();
  return page;
}

describe('acceptance check 1: empty start', () => {
  it('shows "No music yet" with the import buttons', async () => {
    const { page } = await openPhone({ initialTab: 'Home' });

    await expect.poll(() => page.getByRole('heading').allTextContents()).toContain('No music yet');
    expect(await page.getByRole('button').allTextContents()).toEqual(
      expect.arrayContaining(['Import files', 'Add folder']),
    );
  });
});

describe('acceptance check 2: file import', () => {
  it('shows both FLAC files with their tags', async () => {
    const page = await importFlacFilesAndDocument();

    await tapButton(page, 'Done');

    await expect
      .poll(() => page.getByRole('button', { name: /^Étude/ }).allTextContents())
      .toEqual([
        expect.stringContaining('Étude No. 2Élise Varga · Études for Small Rooms'),
        expect.stringContaining('Étude No. 10Élise Varga · Études for Small Rooms'),
      ]);
  });

  it('lists the .docx file as unsupported', async () => {
    const page = await importFlacFilesAndDocument();

    expect(await page.getByRole('group', { name: 'Unsupported' }).textContent()).toContain(
      'Notes.docx',
    );
  });
});

describe('imported music', () => {
  it('advances the playback position of a FLAC file', async () => {
    const page = await importFlacFilesAndDocument();
    await tapButton(page, 'Done');

    await tapRow(page, 'Étude No. 2');

    const getPositionMs = () =>
      page.evaluate(
        async () => (await window.linnet.loadCore()).playback.progressStore.getState().positionMs,
      );
    await expect.poll(getPositionMs).toBeGreaterThan(1000);
  });
});
