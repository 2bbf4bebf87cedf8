import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/lib/hooks/useRuntime';

export function useUpdateNote(workoutId: string): UseMutationResult<void, Error, string> {
  const { sync } = useRuntime();
  return useMutation({ mutationFn: (note) => sync.updateNote(workoutId, note) });
}
