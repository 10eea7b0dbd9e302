import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from '../Network';

/** An unknown state (null) counts as connected, so that the caller tries and sees the real outcome. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createDeviceNetwork(): Network {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => hasConnection(await NetInfo.fetch()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        listener(hasConnection(state));
      }),
  };
}
