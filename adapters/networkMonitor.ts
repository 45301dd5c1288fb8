import NetInfo from '@react-native-community/netinfo';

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
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
  },
};
