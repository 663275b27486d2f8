import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../../test/ui/renderApp';
import { renderHome, setPickedFile } from '../../../../../test/ui/renderRadio';

const BACKUP_TEXT = readFileSync(
  require.resolve('../../../../../test/fixtures/backupVersion1.json'),
  'utf8',
);

async function pickBackupText(text: string) {
  const { fakes } = await renderHome();
  await setPickedFile(fakes, 'backup.json', text);
  await pressButton('Restore a backup');
}

it('shows the time of a saved backup in Settings', async () => {
  const { fakes } = await renderHome();
  jest.spyOn(fakes.documentPicker, 'saveTextFile').mockResolvedValue(true);
  await pressButton(/^Settings/);
  await pressButton(/^Back up/);

  await pressButton('Save backup');

  expect(await screen.findByText('Last saved just now')).toBeOnTheScreen();
});

it('names the cause when a file cannot be restored', async () => {
  await pickBackupText(BACKUP_TEXT.slice(0, 200));

  expect(await screen.findByText(/This backup is incomplete/)).toBeOnTheScreen();
});

it('shows what waits for its source after a restore', async () => {
  await pickBackupText(BACKUP_TEXT);

  await pressButton('Restore backup');

  expect(await screen.findByText('1 song waiting')).toBeOnTheScreen();
});
