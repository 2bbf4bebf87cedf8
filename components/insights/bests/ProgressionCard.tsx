import type { ReactElement } from 'react';

import { DISTANCE_AXIS, DURATION_AXIS } from '@/components/charts/axes';
import { LineChart } from '@/components/charts/LineChart';
import { selectDateScale } from '@/components/insights/bests/dateScale';
import {
  formatEffortDate,
  formatEffortValue,
  formatImprovement,
} from '@/components/insights/bests/formatEffort';
import { Card, CardHeading } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { STANDARDS_BY_KEY } from '@/lib/analysis/effortStandards';
import type { PersonalBest } from '@/types/analysis';
import { joinDetails } from '@/utils/format';
import { toWallClock } from '@/utils/localTime';

const RESULT_AXES = { distance: { ...DURATION_AXIS, isInverted: true }, time: DISTANCE_AXIS };

/** `progression` is newest first. */
export function ProgressionCard({
  progression,
}: {
  progression: readonly PersonalBest[];
}): ReactElement {
  if (progression.length < 2) {
    return (
      <Card className="gap-1">
        <CardHeading title="Progress" />
        <Text variant="description">This is your first. Beat it and your progress shows here.</Text>
      </Card>
    );
  }

  const [latest] = progression;
  const bests = [...progression].reverse();
  // One offset for every workout keeps them in order.
  const wallClocks = bests.map(({ workout }) =>
    toWallClock(workout.startedAt, latest.workout.utcOffsetMinutes),
  );
  const dateScale = selectDateScale(wallClocks[0], wallClocks[wallClocks.length - 1]);
  const points = bests.map(({ value }, index) => ({
    x: dateScale.getPosition(wallClocks[index]),
    y: value,
  }));
  const totalImprovement = `${formatImprovement({ ...latest, previousValue: bests[0].value })} than your first`;
  return (
    <Card>
      <CardHeading title="Progress" detail={totalImprovement} />
      <LineChart
        summary={`${bests.length} bests, from ${formatEffortValue(bests[0])} to ${formatEffortValue(latest)}`}
        height={180}
        points={points}
        xAxis={dateScale.axis}
        yAxis={RESULT_AXES[STANDARDS_BY_KEY[latest.key].type]}
        hasMarkers
        formatReadout={(_, index) =>
          joinDetails([formatEffortValue(bests[index]), formatEffortDate(bests[index])])
        }
      />
    </Card>
  );
}
