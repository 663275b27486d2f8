import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  dumpDatabase,
  previewBackupText,
  readUserData,
  restoreBackupText,
} from '../../../../../test/harness/testBackup';
import { createTestCore } from '../../../../../test/harness/testCore';
import { MAX_BACKUP_BYTES } from './Backup';

/** Never regenerate it: it stands for the files that users have saved. */
const VERSION_1_TEXT = readFileSync(
  new URL('../../../../../test/fixtures/backupVersion1.json', import.meta.url),
  'utf8',
);

function editBackup(changes: object) {
  return JSON.stringify({ ...JSON.parse(VERSION_1_TEXT), ...changes });
}

describe('a file of version 1', () => {
  it.each([
    ['as it was saved', VERSION_1_TEXT],
    ['with a BOM and CRLF', `\uFEFF${VERSION_1_TEXT.replaceAll('\n', '\r\n')}`],
    ['as UTF-16', Buffer.from(`\uFEFF${VERSION_1_TEXT}`, 'utf16le')],
    ['with an unknown field', editBackup({ comment: 'From the old phone' })],
  ])('is restored %s', async (_, content) => {
    const phone = await createTestCore();

    await restoreBackupText(phone, content);

    expect((await readUserData(phone)).entries).toEqual([
      'Зима | missing Low Tide',
      'Зима | Harbor FM',
      'Зима | Bo/Lost.mp3',
    ]);
  });

  it('is counted for the preview', async () => {
    const { contents } = await previewBackupText(await createTestCore(), VERSION_1_TEXT);

    expect(contents).toEqual({
      playlistCount: 1,
      favoriteCount: 3,
      playCount: 12,
      stationCount: 1,
      serverCount: 1,
      downloadRuleCount: 1,
    });
  });

  it('changes nothing while it is previewed', async () => {
    const phone = await createTestCore();
    const expectedRows = await dumpDatabase(phone);

    await previewBackupText(phone, VERSION_1_TEXT);

    expect(await dumpDatabase(phone)).toEqual(expectedRows);
  });

  it('cannot unlock premium', async () => {
    const phone = await createTestCore();

    await restoreBackupText(phone, editBackup({ settings: { premium: true } }));

    expect(phone.core.settings.store.getState().premium).toBe(false);
  });
});

describe.each([
  ['an empty file', '', 'backup_unsupported'],
  ['an audio file', buildFlacFile(), 'backup_unsupported'],
  ['the JSON of another app', '{"version": 1, "playlists": []}', 'backup_unsupported'],
  ['the JSON value null', 'null', 'backup_unsupported'],
  ['a truncated backup', VERSION_1_TEXT.slice(0, -40), 'backup_truncated'],
  ['a newer version', editBackup({ version: 2, tracks: {} }), 'backup_too_new'],
  ['a syntax error', VERSION_1_TEXT.replace('"Low Tide"', 'Low Tide'), 'backup_invalid'],
  ['a missing list', editBackup({ stations: undefined }), 'backup_invalid'],
  ['a reference to no track', editBackup({ tracks: [] }), 'backup_invalid'],
  [
    'a negative play count',
    VERSION_1_TEXT.replace('"playCount": 12', '"playCount": -1'),
    'backup_invalid',
  ],
  [
    'a station that is a local file',
    VERSION_1_TEXT.replace('https://harbor', 'file://harbor'),
    'backup_invalid',
  ],
  [
    'a server with an FTP address',
    VERSION_1_TEXT.replace('https://nas', 'ftp://nas'),
    'backup_invalid',
  ],
  ['an unknown theme', editBackup({ settings: { theme: 'blue' } }), 'backup_invalid'],
])('%s', (_, content, code) => {
  it(`is rejected with ${code} before anything is written`, async () => {
    const phone = await createTestCore();
    const executeBatch = vi.spyOn(phone.database, 'executeBatch');

    await expect(restoreBackupText(phone, content)).rejects.toMatchObject({ code });
    expect(executeBatch).not.toHaveBeenCalled();
  });
});

describe('the limit of 100 MB', () => {
  it('rejects a larger file without reading it', async () => {
    const { core } = await createTestCore();
    const file = { name: 'backup.json', uri: 'file:///absent', size: MAX_BACKUP_BYTES + 1 };

    await expect(core.backup.previewRestore(file)).rejects.toMatchObject({
      code: 'backup_too_large',
    });
  });
});

describe('saveBackup', () => {
  it.each([
    [true, expect.any(String)],
    [false, null],
  ])(
    'after a dialog that resolves with %s leaves the last backup time %s',
    async (isSaved, expectedTime) => {
      const { core, fakes } = await createTestCore();
      vi.spyOn(fakes.documentPicker, 'saveTextFile').mockResolvedValue(isSaved);

      await core.backup.saveBackup(await core.backup.prepareBackup(), 'backup.json');

      expect(await core.backup.getLastBackupTime()).toEqual(expectedTime);
    },
  );
});
