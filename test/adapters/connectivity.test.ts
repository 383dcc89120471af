import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from '../../src/adapters/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const nativeModule = jest.mocked(NetInfo);

/** With the reachability test disabled, `isInternetReachable` is always false on iOS. */
function buildState(isConnected: boolean | null) {
  return { isConnected, isInternetReachable: false } as NetInfoState;
}

it('disables the reachability test', () => {
  createConnectivity();
  expect(nativeModule.configure.mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

it.each([
  [true, true],
  [true, null],
  [false, false],
])('returns isOnline %s when isConnected is %s', async (expectedIsOnline, isConnected) => {
  nativeModule.refresh.mockResolvedValue(buildState(isConnected));
  expect(await createConnectivity().isOnline()).toBe(expectedIsOnline);
});

it('reports a lost connection to a subscriber', () => {
  const listener = jest.fn();
  createConnectivity().subscribeToChanges(listener);
  nativeModule.addEventListener.mock.lastCall![0](buildState(false));
  expect(listener).toHaveBeenCalledWith(false);
});
