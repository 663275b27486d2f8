import type { DeviceInfo } from '@linnet/core/platform';
import storeListing from '../../../storeListing.json';

interface StoreListing {
  googlePlayId: string;
  /** App Store Connect assigns it when the app is registered. */
  appStoreId: string | null;
}

export function getReviewUrl(
  operatingSystem: DeviceInfo['operatingSystem'],
  { googlePlayId, appStoreId }: StoreListing = storeListing,
): string {
  if (operatingSystem === 'android')
    return `https://play.google.com/store/apps/details?id=${googlePlayId}`;
  if (appStoreId === null) return 'https://apps.apple.com/search?term=Linnet';
  return `https://apps.apple.com/app/id${appStoreId}?action=write-review`;
}
