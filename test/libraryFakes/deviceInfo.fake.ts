import { EVENT_EMITTER_METHODS, installNativeModule } from './nativeBridge';

installNativeModule('RNDeviceInfo', {
  ...EVENT_EMITTER_METHODS,
  appVersion: '1.2.3',
  buildNumber: '45',
});
