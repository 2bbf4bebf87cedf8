import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { ImportProgress } from '@/types/logbookImport';

export function useImportProgress(): ImportProgress {
  return useStore(useRuntime().logbookImporter.store);
}
