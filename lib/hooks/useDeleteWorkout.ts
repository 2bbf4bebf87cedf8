import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/lib/hooks/useRuntime';

/** `onDeleted` is called even if the deletion unmounts the caller. */
export function useDeleteWorkout(
  workoutId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, { removeFromLogbook: boolean }> {
  const { sync } = useRuntime();
  return useMutation({
    mutationFn: (options) => sync.deleteWorkout(workoutId, options),
    onSuccess: () => onDeleted(),
  });
}
