import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../core/device';

/** An undetermined state (null) counts as online, so that the request is attempted. */
function isOnlineState({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

export function createConnectivity(): Connectivity {
  // On iOS, NetInfo's reachability test would poll a Google server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // NetInfo.fetch returns a cached state, which misses changes made while the app was suspended.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),
    subscribeToChanges: (listener) =>
      NetInfo.addEventListener((state) => listener(isOnlineState(state))),
  };
}
