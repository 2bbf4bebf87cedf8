import type { QueryKey } from '@tanstack/react-query';

import type { WorkoutType } from '@/types/workout';
import type { LocalDate } from '@/utils/localTime';

/** The first element of a key names the events that invalidate it; see `useQueryInvalidation`. */
export const queryKeys = {
  workouts: ['workouts'],
  workoutRecord: (workoutId: string): QueryKey => ['workouts', 'record', workoutId],
  workoutCount: ['workouts', 'count'],
  history: (type: WorkoutType | null): QueryKey => ['workouts', 'history', type],
  workoutsInRange: (from: LocalDate, to: LocalDate): QueryKey => ['workouts', 'range', from, to],
  distanceTotals: (today: LocalDate): QueryKey => ['workouts', 'distanceTotals', today],

  analysis: ['analysis'],

  sync: ['sync'],

  billingProducts: ['billing', 'products'],
} as const;
