import type { Billing } from '@linnet/core/platform';
import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from './App';
import { startBackgroundSupport } from './platform/background/startBackgroundSupport';
import { createPhoneServices } from './platform/createPhoneServices';
import { handleUncaughtErrors } from './platform/uncaughtErrors';
import { NATIVE_UI } from './platform/nativeUi';
import { createCoreLoader } from './stores/coreLoader';

/** Registers the screens. Their core outlives them, so playback continues while none is mounted. */
export function registerApp(billing: Billing): void {
  const loadCore = createCoreLoader(createPhoneServices(billing), startBackgroundSupport);

  function PhoneApp(): ReactNode {
    return <App loadCore={loadCore} nativeUi={NATIVE_UI} />;
  }

  handleUncaughtErrors((error) => {
    // The launch screen reports a failure of `loadCore`.
    void Promise.allSettled([
      loadCore().then(({ events }) => events.emit('backgroundFailure', error)),
    ]);
  });
  AppRegistry.registerComponent(appName, () => PhoneApp);
}
