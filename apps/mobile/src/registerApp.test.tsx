import '../../../test/libraryFakes/asyncStorage.fake';
import '../../../test/libraryFakes/deviceInfo.fake';
import { createPickedDocument, nativePicker } from '../../../test/libraryFakes/documentPicker.fake';
import '../../../test/libraryFakes/hapticFeedback.fake';
import '../../../test/libraryFakes/keepAwake.fake';
import '../../../test/libraryFakes/keychain.fake';
import '../../../test/libraryFakes/netInfo.fake';
import '../../../test/libraryFakes/platformModules.fake';
import '../../../test/libraryFakes/sqliteStorage.fake';

import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { buildFlacFile } from '../../../test/builders/buildFlacFile';
import {
  EVENT_EMITTER_METHODS,
  installNativeModule,
} from '../../../test/libraryFakes/nativeBridge';

jest.mock('react-native/Libraries/ReactNative/AppRegistry');

const WAIT_OPTIONS = { timeout: 50_000 };

// React Query's cache timers last minutes, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
installNativeModule('TrackPlayerModule', EVENT_EMITTER_METHODS);
const registerComponent = jest.mocked(AppRegistry.registerComponent);
require('../index');

describe('the phone entry point', () => {
  it('registers an app that imports a song through the phone adapters', async () => {
    const file = buildFlacFile({ title: 'Tide', artist: 'Ana' });
    nativePicker.pick.mockResolvedValue([createPickedDocument('01.flac', file)]);
    const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Linnet');
    const PhoneApp = getRootComponent();
    render(<PhoneApp />);
    fireEvent.press(await screen.findByRole('tab', { name: 'Songs' }, WAIT_OPTIONS));

    fireEvent.press(await screen.findByText('Import files', {}, WAIT_OPTIONS));

    expect(
      await screen.findByText('Tide', { includeHiddenElements: true }, WAIT_OPTIONS),
    ).toBeOnTheScreen();
  });
});
