import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { ChartArea } from '@/components/charts/ChartArea';
import { ChartBands } from '@/components/charts/ChartBands';
import { ChartCanvas } from '@/components/charts/ChartCanvas';
import { ChartFrame, type ChartProps } from '@/components/charts/ChartFrame';
import { ChartLine } from '@/components/charts/ChartLine';
import { ChartReadout } from '@/components/charts/ChartReadout';
import { ChartTargets } from '@/components/charts/ChartTargets';
import { createLineGeometry, type LineData, MARKER_RADIUS } from '@/components/charts/lineGeometry';
import type { LayoutSize } from '@/lib/hooks/useLayoutSize';
import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import type { ChartBand, ChartPoint } from '@/types/chart';

interface LineChartProps extends ChartProps, LineData {
  color?: ColorToken;
  bands?: readonly ChartBand[];
  /** Enables the read-out. Without it the chart handles no gesture. */
  formatReadout?: (point: ChartPoint, index: number) => string;
}

export function LineChart({
  summary,
  height,
  color = 'accent',
  bands = [],
  formatReadout,
  ...data
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const { points, targets = [], yAxis, hasMarkers } = data;

  function renderChart(size: LayoutSize): ReactElement {
    const geometry = createLineGeometry(data, size);
    return (
      <>
        <ChartCanvas size={size} plot={geometry.plot} xLabels={geometry.xLabels}>
          {bands.length > 0 && <ChartBands bands={bands} geometry={geometry} />}
          <ChartArea path={geometry.areaPath} color={color} />
          {geometry.comparisonPath !== '' && (
            <ChartLine d={geometry.comparisonPath} color="muted-foreground" strokeWidth={1.25} />
          )}
          <ChartLine d={geometry.linePath} color={color} strokeWidth={geometry.lineWidth} />
          {targets.length > 0 && (
            <ChartTargets
              targets={targets}
              geometry={geometry}
              highlightsSlower={yAxis.isInverted === true}
            />
          )}
          {hasMarkers &&
            geometry.pixels.map(([x, y], index) => (
              <Circle key={index} cx={x} cy={y} r={MARKER_RADIUS} fill={colors[color]} />
            ))}
        </ChartCanvas>
        {formatReadout && (
          <ChartReadout points={points} geometry={geometry} formatReadout={formatReadout} />
        )}
      </>
    );
  }

  return (
    <ChartFrame summary={summary} height={height}>
      {renderChart}
    </ChartFrame>
  );
}
