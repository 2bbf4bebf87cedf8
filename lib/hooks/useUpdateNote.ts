import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/lib/hooks/useRuntime';

export function useUpdateNote(workoutId: string): UseMutationResult<void, Error, string> {
  const { workoutWriter } = useRuntime();
  return useMutation({ mutationFn: (note) => workoutWriter.updateNote(workoutId, note) });
}
