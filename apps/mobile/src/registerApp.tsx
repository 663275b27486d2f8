import type { Billing } from '@linnet/core/platform';
import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import TrackPlayer from 'react-native-track-player';
import { name as appName } from '../app.json';
import { App } from './App';
import { createPhoneServices } from './platform/createPhoneServices';
import { handleUncaughtErrors } from './platform/uncaughtErrors';
import { NATIVE_UI } from './platform/nativeUi';
import { createPlaybackServiceHandler } from './platform/trackPlayer/playbackServiceHandler';
import { createCoreLoader } from './stores/coreLoader';

/** Registers the screens and the background playback service, which share one core. */
export function registerApp(billing: Billing): void {
  const loadCore = createCoreLoader(createPhoneServices(billing));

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
  TrackPlayer.registerPlaybackService(() => createPlaybackServiceHandler(loadCore));
}
