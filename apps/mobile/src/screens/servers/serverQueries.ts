import type { RemoteTrackTotals } from '@linnet/core/scanner';
import type { WebDavServer } from '@linnet/core/sources';
import { useStore } from 'zustand';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';

/** Returns undefined once the server is removed. */
export function useServer(serverId: string | null): WebDavServer | undefined {
  return useStore(useCore().servers.store, ({ servers }) =>
    servers.find(({ id }) => id === serverId),
  );
}

/** Returns undefined during the first load. */
export function useTrackTotals(
  serverId: string,
  directoryPath: string,
): RemoteTrackTotals | undefined {
  const { servers } = useCore();
  return useCoreQuery({
    key: ['remoteTrackTotals', serverId, directoryPath],
    topics: ['tracks'],
    load: () => servers.getTrackTotals(serverId, directoryPath),
  }).data;
}
