import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { RestoreProgress } from '@/types/restore';

export function useRestoreProgress(): RestoreProgress {
  return useStore(useRuntime().backupRestorer.store);
}
