import { setOperatingSystem } from '../../../../test/libraryFakes/nativeBridge';
import { nativeOutputSwitcher } from '../../../../test/libraryFakes/platformModules.fake';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { OutputButton } from './OutputButton';

async function pressOnAndroid() {
  jest.clearAllMocks();
  setOperatingSystem('android');
  render(<OutputButton />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Audio output' })));
}

it("opens Android's output switcher", async () => {
  await pressOnAndroid();

  expect(nativeOutputSwitcher.showDialog).toHaveBeenCalledTimes(1);
});

it('opens the Bluetooth settings on a phone without an output switcher', async () => {
  nativeOutputSwitcher.showDialog.mockResolvedValueOnce(false);

  await pressOnAndroid();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
});

it("is the system's route picker on iOS", () => {
  setOperatingSystem('ios');

  render(<OutputButton />);

  expect(screen.toJSON()).toMatchObject({ type: 'LNRoutePicker' });
});
