import type { CoreContext } from '../../context';
import { getStreamingError, type Availability } from '../../items';
import type { ReadonlyStore } from '../../platform';
import type { RequestPriority, ServerService } from '../../sources';

export interface TransferDependencies extends CoreContext {
  availability: ReadonlyStore<Availability>;
  servers: ServerService;
}

/** The work of completing one `LocalCopy`. */
export interface Transfer {
  copyId: string;
  serverId: string;
  priority: Extract<RequestPriority, 'next' | 'prefetch' | 'download'>;
}

/** An unreachable server counts, because a request that waits for it keeps it probed. */
export function canRequestFrom(serverId: string | null, availability: Availability): boolean {
  const status = availability.serverStatuses.get(serverId);
  return getStreamingError(availability) === null && (status === 'ok' || status === 'unreachable');
}
