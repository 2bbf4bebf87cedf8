import { useStore } from 'zustand';

import { useRuntime } from '@/lib/hooks/useRuntime';
import type { ImportProgress } from '@/types/logbookImport';

export function useLogbookImportStore<Selected>(
  selector: (progress: ImportProgress) => Selected,
): Selected {
  return useStore(useRuntime().logbookImporter.store, selector);
}
