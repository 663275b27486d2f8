import type { NetworkMonitor, NetworkState } from '@linnet/core/platform';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface FakeNetworkMonitor extends NetworkMonitor {
  store: StoreApi<NetworkState>;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const store = createStore<NetworkState>(() => ({ isConnected: true, isCellular: false }));
  return {
    store,
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}
