import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { type ChartAxis, DISTANCE_AXIS, DURATION_AXIS } from '@/components/charts/axes';
import { LineChart } from '@/components/charts/LineChart';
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

/** Values are wall-clock days since 1970. */
function createDateAxis(spanDays: number): ChartAxis {
  return {
    tickSteps: [1, 2, 7, 14, 28, 61, 91, 183, 365, 730, 1826],
    formatTick: (day) =>
      format(toWallClock(day * millisecondsInDay, 0), spanDays > 300 ? 'MMM yyyy' : 'd MMM'),
  };
}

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
        <Text variant="description">
          This is your first mark. Beat it and your progress shows here.
        </Text>
      </Card>
    );
  }

  const [latest] = progression;
  const bests = [...progression].reverse();
  const points = bests.map(({ workout, value }) => ({
    x:
      toWallClock(workout.startedAt, latest.workout.utcOffsetMinutes).getTime() / millisecondsInDay,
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
        xAxis={createDateAxis(points[points.length - 1].x - points[0].x)}
        yAxis={RESULT_AXES[STANDARDS_BY_KEY[latest.key].type]}
        hasMarkers
        formatReadout={(_, index) =>
          joinDetails([formatEffortValue(bests[index]), formatEffortDate(bests[index])])
        }
      />
    </Card>
  );
}
