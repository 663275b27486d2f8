import { createCore } from '@linnet/core';
import { EMPTY_TAGS } from '@linnet/core/tags';
import { fireEvent, screen } from '@testing-library/react-native';
import { seedLibrary } from '../../../../../bench/largeLibrary/seedLibrary';
import {
  advanceTime,
  createAppServices,
  renderApp,
  runAndSettle,
} from '../../../../../test/ui/renderApp';

/** Opens an album whose cover color never loads. */
async function openAlbum() {
  const services = await createAppServices();
  const core = await createCore(services);
  await seedLibrary(await services.openDatabase(), [
    { ...EMPTY_TAGS, title: 'Ebb', albumTitle: 'Tide' },
  ]);
  renderApp({ ...core, covers: { getColor: () => new Promise(() => undefined) } });
  const tab = await screen.findByRole('tab', { name: 'Albums' });
  await runAndSettle(() => fireEvent.press(tab));
  fireEvent.press(screen.getByRole('button', { name: /^Tide/ }));
  await advanceTime(0);
  await advanceTime(50);
  await advanceTime(50);
}

it('keeps the skeleton while the cover color loads', async () => {
  await openAlbum();

  expect(screen.queryByText('Ebb')).toBeNull();
});

it('shows the content when the cover color times out', async () => {
  await openAlbum();

  await advanceTime(250);

  expect(await screen.findByText('Ebb')).toBeOnTheScreen();
});
