import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { NetworkMonitor } from '@/types/network';

// On Android `state.isConnected` is also false for a working network of an unknown type.
function hasNetwork(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => hasNetwork(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasNetwork(state)));
    return () => subscription.remove();
  },
};
