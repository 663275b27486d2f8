import type { DeviceInfo } from '@linnet/core/platform';
import { Platform } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';

export function readDeviceInfo(): DeviceInfo {
  return {
    operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
  };
}
