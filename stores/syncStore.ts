import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';

export function useIsOnline(): boolean {
  return useStore(useRuntime().sync.connectivityStore, ({ isOnline }) => isOnline);
}
