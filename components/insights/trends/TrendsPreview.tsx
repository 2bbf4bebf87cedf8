import type { ReactElement } from 'react';

import { INTEGER_AXIS } from '@/components/charts/axes';
import { BarChart } from '@/components/charts/BarChart';
import { LockedPreview } from '@/components/insights/LockedPreview';
import { LockedValue } from '@/components/insights/LockedValue';
import { formatAxisLabel } from '@/components/insights/trends/periodLabels';
import { TREND_METRICS } from '@/components/insights/trends/trendMetrics';
import { Card, CardHeading } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ListSection } from '@/components/ui/list-section';
import { useToday } from '@/lib/hooks/useToday';
import { useTrendPage } from '@/lib/hooks/useTrendPage';

const UNLABELED_AXIS = { ...INTEGER_AXIS, formatTick: () => '' };

/** Shows the shape of the rower's own recent weeks, without their figures. */
export function TrendsPreview(): ReactElement {
  const periods = useTrendPage('week', useToday(), 0).data?.periods ?? [];
  return (
    <LockedPreview
      title="Watch your training add up"
      message="Metres, time, sessions and average split, by week or by month."
    >
      {periods.some((period) => period.workoutCount > 0) && (
        <Card>
          <CardHeading title={`Your last ${periods.length} weeks`} />
          <BarChart
            summary="Metres by week, with the figures locked"
            height={130}
            bars={periods.map((period) => ({
              value: period.distanceM,
              axisLabel: formatAxisLabel(period, 'week'),
            }))}
            yAxis={UNLABELED_AXIS}
            selectedIndex={periods.length - 1}
          />
        </Card>
      )}
      <ListSection>
        {TREND_METRICS.map(({ label }) => (
          <ListRow key={label} title={label}>
            <LockedValue />
          </ListRow>
        ))}
      </ListSection>
    </LockedPreview>
  );
}
