import Activity from 'lucide-react-native/icons/activity';
import { memo, type ReactElement } from 'react';

import { ForceChart } from '@/components/charts/ForceChart';
import { ChartPlaceholder } from '@/components/live-pro/ChartPlaceholder';
import type { UnitSystem } from '@/types/settings';
import type { Stroke } from '@/types/workout';
import { formatCount } from '@/utils/format';

const CURVE_COUNT = 5;

interface RecentForceChartProps {
  strokes: readonly Stroke[];
  units: UnitSystem;
}

export function hasForceCurve(stroke: Stroke): boolean {
  return stroke.forceCurve.length > 1;
}

export const RecentForceChart = memo(function RecentForceChart({
  strokes,
  units,
}: RecentForceChartProps): ReactElement {
  const curves = strokes
    .filter(hasForceCurve)
    .slice(-CURVE_COUNT)
    .map((stroke) => stroke.forceCurve);
  if (curves.length === 0) {
    return (
      <ChartPlaceholder
        icon={Activity}
        title="No force curve yet"
        message="The monitor sends one after each full drive."
      />
    );
  }
  return (
    <ForceChart
      summary={`Force through your latest drive, over the ${formatCount(curves.length - 1, 'stroke')} before it`}
      curve={curves[curves.length - 1]}
      previousCurves={curves.slice(0, -1)}
      units={units}
    />
  );
});
