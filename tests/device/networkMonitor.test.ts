import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { deviceNetworkMonitor } from '@/adapters/networkMonitor';

const HEALTH_URL = 'https://api.example.org/health';

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reads the network state %j as online: %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  deviceNetworkMonitor.subscribe(HEALTH_URL, listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

it("does not take a captive portal's page for the server", async () => {
  deviceNetworkMonitor.subscribe(HEALTH_URL, jest.fn());

  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status: 200 })).toBe(false);
});

it('probes the server on return to the foreground', () => {
  deviceNetworkMonitor.subscribe(HEALTH_URL, jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
