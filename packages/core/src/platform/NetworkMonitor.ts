export interface NetworkState {
  /** True on any network, including Wi-Fi without internet access. */
  isConnected: boolean;
  isCellular: boolean;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change of network. */
  subscribe: (listener: (state: NetworkState) => void) => () => void;
}
