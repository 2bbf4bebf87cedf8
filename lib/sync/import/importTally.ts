import type { ImportOutcome } from '@/lib/sync/import/importResult';
import type { ImportProgress } from '@/types/logbookImport';

type ImportCounts = Omit<ImportProgress, 'status' | 'errorKind'>;

/** The outcomes of one import, which may span several runs. Each key is counted once. */
export interface ImportTally {
  getCounts(): ImportCounts;
  hasOutcome(key: string): boolean;
  recordOutcome(key: string, outcome: ImportOutcome): void;
  setTotalCount(totalCount: number): void;
}

export function createImportTally(onChange: () => void): ImportTally {
  const keys = new Set<string>();
  const counts = { added: 0, existing: 0, deleted: 0, otherMachine: 0, empty: 0, malformed: 0 };
  let totalCount: number | null = null;

  return {
    getCounts() {
      const { added, existing, ...skippedCounts } = counts;
      return {
        totalCount,
        processedCount: keys.size,
        addedCount: added,
        existingCount: existing,
        skippedCounts,
      };
    },
    hasOutcome: (key) => keys.has(key),
    recordOutcome(key, outcome) {
      if (keys.has(key)) return;
      keys.add(key);
      counts[outcome] += 1;
      onChange();
    },
    setTotalCount(count) {
      totalCount = count;
      onChange();
    },
  };
}
