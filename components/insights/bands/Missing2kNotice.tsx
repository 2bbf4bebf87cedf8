import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { StartWorkoutButton } from '@/components/workout-builder/StartWorkoutButton';
import type { WorkoutPlan } from '@/types/plan';

const PLAN_2K: WorkoutPlan = { type: 'distance', targetValue: 2000, targetPace: null };

export function Missing2kNotice(): ReactElement {
  return (
    <Notice
      icon={Gauge}
      tone="accent"
      title="Row a 2k to unlock"
      message="Your best 2k sets the bands."
    >
      <StartWorkoutButton
        variant="secondary"
        size="small"
        label="Start"
        aria-label="Start a 2k"
        plan={PLAN_2K}
      />
    </Notice>
  );
}
