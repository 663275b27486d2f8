import type { NetworkMonitor } from '@linnet/core/platform';
import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

function getNetworkKey({ type, isConnected, details }: NetInfoState): string {
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : null;
  return JSON.stringify([type, isConnected, ipAddress]);
}

export function createNetworkMonitorAdapter(): NetworkMonitor {
  // By default NetInfo tests internet access with requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let lastNetworkKey: string | null = null;
      return NetInfo.addEventListener((state) => {
        // NetInfo also reports changes within one network, such as its signal strength.
        const networkKey = getNetworkKey(state);
        if (networkKey === lastNetworkKey) return;
        lastNetworkKey = networkKey;
        listener({
          isConnected: state.isConnected ?? true,
          isCellular: state.type === NetInfoStateType.cellular,
        });
      });
    },
  };
}
