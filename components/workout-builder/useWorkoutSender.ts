import { createContext, useContext } from 'react';

import type { WorkoutPlan } from '@/types/plan';
import type { Workout } from '@/types/workout';

export interface SendRequest {
  /** Identifies the button that shows the request's progress. */
  buttonId: string;
  plan: WorkoutPlan;
  /** The saved workout that the pace boat replays. */
  opponentWorkout?: Workout;
}

interface WorkoutSender {
  pendingRequest: SendRequest | null;
  /** Sends the plan to the monitor and opens Live. It asks first if that would end a workout. */
  requestSend: (request: SendRequest) => void;
}

export const WorkoutSenderContext = createContext<WorkoutSender | null>(null);

export function useWorkoutSender(): WorkoutSender {
  const sender = useContext(WorkoutSenderContext);
  if (sender === null) {
    throw new Error('useWorkoutSender requires an ancestor WorkoutSenderProvider');
  }
  return sender;
}
