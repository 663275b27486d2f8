import type { WebDavServer } from '@linnet/core/sources';
import { useStore } from 'zustand';
import { useCore } from '../../stores/useCore';

/** Returns undefined once the server is removed. */
export function useServer(serverId: string | null): WebDavServer | undefined {
  return useStore(useCore().servers.store, ({ servers }) =>
    servers.find(({ id }) => id === serverId),
  );
}
