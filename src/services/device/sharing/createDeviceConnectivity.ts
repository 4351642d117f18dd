import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Connectivity } from '../../connectivity';

/** `isConnected` is null while unknown; a call is then attempted. */
const isConnected = (state: NetInfoState): boolean => state.isConnected !== false;

export function createDeviceConnectivity(): Connectivity {
  // On iOS the library otherwise polls a Google address for as long as the app runs.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // The cached state misses changes that happened while iOS had the app suspended.
    isOnline: async () => isConnected(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
