import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './services';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third-party host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not block requests.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
