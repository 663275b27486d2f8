import { mkdir, writeFile } from 'node:fs/promises';
import { createCore } from '@linnet/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  createAppServices,
  pressButton,
  renderApp,
  resolveTemporaryPath,
  runAndSettle,
} from '../../../../../test/ui/renderApp';

it('leads to Folders while the first scan has read no song', async () => {
  const services = await createAppServices();
  services.directoryAccess.readRange = () => new Promise(() => undefined);
  const core = await createCore(services);
  await mkdir(resolveTemporaryPath('music'));
  await writeFile(resolveTemporaryPath('music/a.flac'), buildFlacFile({ title: 'Alder' }));
  await new Promise((onProgress) => {
    void core.roots.addFolder({ bookmark: resolveTemporaryPath('music') }, { onProgress });
  });
  renderApp(core);
  const tab = await screen.findByRole('tab', { name: 'Songs' });
  await runAndSettle(() => fireEvent.press(tab));

  await pressButton('Browse folders');

  expect(screen.getByRole('heading', { name: 'Folders' })).toBeOnTheScreen();
});
