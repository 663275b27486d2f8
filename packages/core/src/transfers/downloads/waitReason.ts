import type { Availability } from '../../items';
import type { ServerStatus } from '../../sources';
import type { ListedDownload } from './Download';

export type WaitReason = 'premium' | 'paused' | 'network' | 'wifi' | Exclude<ServerStatus, 'ok'>;

export interface DownloadConditions extends Availability {
  isCellular: boolean;
  areDownloadsPaused: boolean;
}

/** Returns what `download` waits for, or null when it runs or waits only for its turn. */
export function getWaitReason(
  download: Pick<ListedDownload, 'serverId' | 'isCellularAllowed'>,
  conditions: DownloadConditions,
): WaitReason | null {
  const status = conditions.serverStatuses.get(download.serverId) ?? 'ok';
  if (!conditions.isPremium) return 'premium';
  if (conditions.areDownloadsPaused) return 'paused';
  if (!conditions.isConnected) return 'network';
  if (conditions.isCellular && !download.isCellularAllowed) return 'wifi';
  return status === 'ok' ? null : status;
}
