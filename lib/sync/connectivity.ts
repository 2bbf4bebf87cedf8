import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/types/network';

export interface Connectivity {
  store: StoreApi<{ isOnline: boolean }>;
  /** Queries the platform, which reports no changes to a suspended app. Resolves to `isOnline`. */
  refresh(): Promise<boolean>;
  dispose(): void;
}

export function createConnectivity(network: NetworkMonitor): Connectivity {
  const store = createStore(() => ({ isOnline: true }));
  return {
    store,
    async refresh() {
      // When the state is unknown, an attempt is the only way to find out.
      const isOnline = await network.isOnline().catch(() => true);
      store.setState({ isOnline });
      return isOnline;
    },
    dispose: network.subscribe((isOnline) => store.setState({ isOnline })),
  };
}
