import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactElement } from 'react';

import { WATTS_AXIS } from '@/components/charts/axes';
import { BarChart, type ChartBar } from '@/components/charts/BarChart';
import { ChartPlaceholder } from '@/components/live-pro/ChartPlaceholder';
import { RECENT_STROKE_COUNT } from '@/lib/analysis/strokeSummary';
import type { Stroke } from '@/types/workout';
import { formatCount, formatInteger } from '@/utils/format';

const LABEL_INTERVAL = 10;
/** A label this close to either end of the chart would be shifted away from its bar. */
const UNLABELED_BAR_COUNT = 2;

function createBar(stroke: Stroke | undefined, barIndex: number): ChartBar {
  if (stroke === undefined) return { value: null, color: 'muted-foreground' };
  const strokeNumber = stroke.index + 1;
  const edgeDistance = Math.min(barIndex, RECENT_STROKE_COUNT - 1 - barIndex);
  const hasLabel = strokeNumber % LABEL_INTERVAL === 0 && edgeDistance >= UNLABELED_BAR_COUNT;
  return {
    value: stroke.watts,
    color: stroke.isRest ? 'muted-foreground' : 'accent',
    axisLabel: hasLabel ? `Stroke ${formatInteger(strokeNumber)}` : undefined,
  };
}

export const StrokeWattsChart = memo(function StrokeWattsChart({
  strokes,
}: {
  strokes: readonly Stroke[];
}): ReactElement {
  if (strokes.length === 0) {
    return (
      <ChartPlaceholder
        icon={Zap}
        title="Power for every stroke"
        message="Your first stroke starts the chart."
      />
    );
  }
  const watts = strokes.map((stroke) => stroke.watts);
  return (
    <BarChart
      summary={`Power of your last ${formatCount(strokes.length, 'stroke')}, from ${Math.min(...watts)} to ${Math.max(...watts)} watts`}
      bars={Array.from({ length: RECENT_STROKE_COUNT }, (_, index) =>
        createBar(strokes.at(index), index),
      )}
      yAxis={WATTS_AXIS}
      selectedIndex={strokes.length - 1}
    />
  );
});
