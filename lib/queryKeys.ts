import type { QueryKey } from '@tanstack/react-query';

import type { DestinationId } from '@/types/sync';
import type { WorkoutType } from '@/types/workout';
import type { LocalDate } from '@/utils/localTime';

/** The first element of a key names the events that invalidate it; see `useQueryInvalidation`. */
export const queryKeys = {
  workouts: ['workouts'],
  hasStrokes: (workoutId: string): QueryKey => ['workouts', 'hasStrokes', workoutId],
  workoutDateRange: ['workouts', 'dateRange'],
  trend: (from: LocalDate, to: LocalDate): QueryKey => ['workouts', 'trend', from, to],
  workoutCount: ['workouts', 'count'],
  history: (type: WorkoutType | null): QueryKey => ['workouts', 'history', type],
  workoutsInRange: (from: LocalDate, to: LocalDate): QueryKey => ['workouts', 'range', from, to],
  distanceTotals: (seasonStart: LocalDate): QueryKey => ['workouts', 'distanceTotals', seasonStart],

  workoutRecord: (workoutId: string | null): QueryKey => ['workoutRecord', workoutId],

  analysis: ['analysis'],
  personalBests: (today: LocalDate): QueryKey => ['analysis', 'personalBests', today],
  bestProgression: (effortKey: string): QueryKey => ['analysis', 'bestProgression', effortKey],
  bandBase: ['analysis', 'bandBase'],
  staleWorkoutCount: ['analysis', 'staleCount'],
  workoutAnalysis: (workoutId: string): QueryKey => ['analysis', 'workout', workoutId],
  analyzedWorkouts: (from: LocalDate, to: LocalDate): QueryKey => ['analysis', 'range', from, to],

  sync: ['sync'],
  deliveries: (workoutId: string): QueryKey => ['sync', 'deliveries', workoutId],
  connectionStatus: (destination: DestinationId): QueryKey => [
    'sync',
    'connectionStatus',
    destination,
  ],

  billingProducts: ['billing', 'products'],
} as const;
