import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, runAndSettle } from '../../../../../test/ui/renderApp';
import { renderPlayer } from '../../../../../test/ui/renderPlayer';

async function openSoundSheet() {
  const { core } = await renderPlayer();
  await pressButton('Sound');
  return { getSettings: core.settings.store.getState };
}

function raiseBand(label: string) {
  const event = { nativeEvent: { actionName: 'increment' } };
  return runAndSettle(() => fireEvent(screen.getByLabelText(label), 'accessibilityAction', event));
}

function selectOption(name: string) {
  return runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));
}

async function enterPresetName(name: string) {
  await raiseBand('1 kHz');
  await pressButton('Save preset');
  fireEvent.changeText(screen.getByLabelText('Preset name'), name);
}

it('lets a screen reader raise a band', async () => {
  const { getSettings } = await openSoundSheet();

  await raiseBand('62 Hz');

  expect(getSettings().equalizerGainsDb).toEqual([0, 1, 0, 0, 0, 0, 0, 0, 0, 0]);
});

it('turns the equalizer on with a preset', async () => {
  await openSoundSheet();

  await selectOption('More bass');

  expect(screen.getByRole('switch', { name: /More bass · preamp −6 dB/ })).toBeChecked();
});

it('refuses the name of a built-in preset', async () => {
  await openSoundSheet();

  await enterPresetName('rock');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('restores a deleted preset with Undo', async () => {
  await openSoundSheet();
  await enterPresetName('Car');
  await pressButton('Save');
  await pressButton('Delete preset');

  await pressButton('Undo');

  expect(screen.getByRole('radio', { name: 'Car' })).toBeChecked();
});

it('saves the leveling mode and its preamp', async () => {
  const { getSettings } = await openSoundSheet();

  await selectOption('Album');
  await pressButton('Lower preamp');

  expect(getSettings()).toMatchObject({ levelingMode: 'album', levelingPreampDb: -1 });
});
