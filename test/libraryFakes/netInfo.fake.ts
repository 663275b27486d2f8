import { DeviceEventEmitter } from 'react-native';
import { EVENT_EMITTER_METHODS, installNativeModule } from './nativeBridge';

/** As on iOS, it has no `isInternetReachable`, which makes the library probe the internet. */
export const WIFI_STATE = { type: 'wifi', isConnected: true, details: { ipAddress: '192.0.2.7' } };

installNativeModule('RNCNetInfo', {
  ...EVENT_EMITTER_METHODS,
  configure() {},
  getCurrentState: async () => WIFI_STATE,
});

export function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}
