import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/lib/hooks/useRuntime';
import { readBodyWeightKg } from '@/lib/sync/destinations/health/readBodyWeight';

/** A mutation rather than a query, because it can open the system's permission prompt. */
export function useReadBodyWeight(): UseMutationResult<number | null, Error, void> {
  const { healthStore } = useRuntime().services;
  return useMutation({ mutationFn: () => readBodyWeightKg(healthStore) });
}
