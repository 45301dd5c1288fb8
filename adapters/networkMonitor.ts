import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkMonitor {
  /** Reports whether `healthUrl` is reachable. Returns a function that unsubscribes. */
  subscribe(healthUrl: string, listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  subscribe(healthUrl, listener) {
    // The default probe is a Google address, which says nothing about our server.
    NetInfo.configure({
      useNativeReachability: false,
      reachabilityUrl: healthUrl,
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => response.status === 204,
    });
    // `null` means "not probed yet", which is not offline.
    const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
    // iOS reports no network change to a suspended app, and the next probe may be a minute away.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};
