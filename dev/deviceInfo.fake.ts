import type { DeviceInfo } from '@linnet/core/platform';
import mobilePackage from '../apps/mobile/package.json';

/** Chromium decodes the same formats as Android. */
export const DEV_DEVICE_INFO: DeviceInfo = {
  operatingSystem: 'android',
  appVersion: mobilePackage.version,
  buildNumber: '1',
};
