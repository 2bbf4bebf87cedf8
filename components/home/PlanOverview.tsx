import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { IntervalSummary } from '@/components/workout-builder/IntervalSummary';
import { formatPaceProjection, formatRest } from '@/lib/plans/describePlan';
import { areIntervalsEqual } from '@/lib/plans/intervals';
import type { WorkoutPlan } from '@/types/plan';
import { formatPace, joinDetails } from '@/utils/format';
import { formatPlanTitle } from '@/utils/formatWorkout';

export function PlanOverview({ plan }: { plan: WorkoutPlan }): ReactElement {
  const isIntervals = plan.type === 'intervals';
  if (isIntervals && !areIntervalsEqual(plan.intervals)) {
    return (
      <View className="gap-3">
        {plan.intervals.map((_, index) => (
          <IntervalSummary key={index} intervals={plan.intervals} index={index} />
        ))}
      </View>
    );
  }

  const { targetPace } = isIntervals ? plan.intervals[0] : plan;
  return (
    <View accessible className="items-center gap-1 py-2">
      <Figure size={44}>{formatPlanTitle(plan)}</Figure>
      <Text variant="label" className="pt-1 text-center">
        {joinDetails([
          isIntervals && formatRest(plan.intervals[0].restDurationS),
          targetPace === null ? 'No target pace' : `Target ${formatPace(targetPace)} /500 m`,
        ])}
      </Text>
      {targetPace !== null && (
        <Text variant="caption">{formatPaceProjection(targetPace, plan)}</Text>
      )}
    </View>
  );
}
