import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';

import { INTEGER_AXIS } from '@/components/charts/axes';
import { ChartArea } from '@/components/charts/ChartArea';
import { ChartCanvas } from '@/components/charts/ChartCanvas';
import { ChartFrame, type ChartProps } from '@/components/charts/ChartFrame';
import { ChartLine } from '@/components/charts/ChartLine';
import { getExtent } from '@/components/charts/extent';
import { createAreaPath, createLinePath, type Pixel } from '@/components/charts/lineGeometry';
import { createPlot, type Plot } from '@/components/charts/plot';
import type { LayoutSize } from '@/lib/hooks/useLayoutSize';
import type { UnitSystem } from '@/types/settings';
import { convertForce, FORCE_UNITS } from '@/utils/units';

const MIN_AXIS_FORCE_N = 200;
const MAX_PREVIOUS_OPACITY = 0.55;

interface ForceChartProps extends ChartProps {
  /** Newtons from the catch to the finish. */
  curve: readonly number[];
  /** Oldest first. Drawn behind `curve`, fainter with age. */
  previousCurves?: readonly (readonly number[])[];
  units: UnitSystem;
}

function projectCurve(curve: readonly number[], units: UnitSystem, plot: Plot): Pixel[] {
  const xScale = scaleLinear([0, curve.length - 1], [plot.left, plot.right]);
  return curve.map((forceN, index) => [xScale(index), plot.yScale(convertForce(forceN, units))]);
}

export function ForceChart({
  summary,
  height,
  curve,
  previousCurves = [],
  units,
}: ForceChartProps): ReactElement {
  function renderChart(size: LayoutSize): ReactElement {
    const [, maxForceN] = getExtent([MIN_AXIS_FORCE_N, ...curve, ...previousCurves.flat()]);
    const yAxis = { ...INTEGER_AXIS, unit: FORCE_UNITS[units].symbol };
    const plot = createPlot(size, yAxis, [0, convertForce(maxForceN, units)]);
    const pixels = projectCurve(curve, units, plot);
    const xLabels = [
      { position: plot.left, text: 'Catch' },
      { position: plot.right, text: 'Finish' },
    ];
    return (
      <ChartCanvas size={size} plot={plot} xLabels={xLabels}>
        <ChartArea path={createAreaPath(pixels, plot)} color="accent" />
        {previousCurves.map((previousCurve, index) => (
          <ChartLine
            key={index}
            d={createLinePath(projectCurve(previousCurve, units, plot))}
            color="muted-foreground"
            strokeWidth={1.5}
            strokeOpacity={(MAX_PREVIOUS_OPACITY * (index + 1)) / previousCurves.length}
          />
        ))}
        <ChartLine d={createLinePath(pixels)} color="accent" strokeWidth={3} />
      </ChartCanvas>
    );
  }

  return (
    <ChartFrame summary={summary} height={height}>
      {renderChart}
    </ChartFrame>
  );
}
