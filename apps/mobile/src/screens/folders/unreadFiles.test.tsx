import { SOURCE_ROOT } from '@linnet/core/sources';
import { screen } from '@testing-library/react-native';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  createServerApp,
  pressButtons,
  SERVER_WAIT,
} from '../../../../../test/ui/renderWithServer';

/** Opens the top folder of a server whose scan was cancelled as soon as it had listed the file. */
async function openListedFolder() {
  const { core, serverId, renderScreen } = await createServerApp({
    '01 track.flac': buildFlacFile({ title: 'Anchor' }),
  });
  const abortController = new AbortController();
  const unsubscribe = core.events.on('dataChanged', () => abortController.abort());
  await core.roots.addServerDirectory(serverId, SOURCE_ROOT, { signal: abortController.signal });
  unsubscribe();
  await renderScreen('Directory', { sourceId: serverId, path: '' });
}

it('says how many songs are unread', async () => {
  await openListedFolder();

  expect(await screen.findByText('The next scan reads the details of 1 song.')).toBeOnTheScreen();
});

it.each([/^01 track/, 'Play all'])('plays an unread file from the button %s', async (name) => {
  await openListedFolder();

  await pressButtons(name);

  expect(await screen.findByLabelText('Playing', {}, SERVER_WAIT)).toBeOnTheScreen();
});
