import type { Availability } from '../items';
import type { ListedDownload } from './Download';

export type WaitReason = 'premium' | 'network' | 'wifi' | 'server';

interface DownloadConditions extends Availability {
  isCellular: boolean;
}

/** Returns what `download` must wait for, or null when it may run. */
export function getWaitReason(
  download: Pick<ListedDownload, 'sourceId' | 'isCellularAllowed'>,
  conditions: DownloadConditions,
): WaitReason | null {
  if (!conditions.isPremium) return 'premium';
  if (!conditions.isConnected) return 'network';
  if (conditions.isCellular && !download.isCellularAllowed) return 'wifi';
  // The download of a removed server runs, so that it fails with a cause instead of waiting.
  return (conditions.serverStatuses.get(download.sourceId) ?? 'ok') === 'ok' ? null : 'server';
}
