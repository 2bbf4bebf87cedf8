import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/ChartLabel';
import { type AxisLabel, fitLabels, type Plot } from '@/components/charts/plot';
import type { LayoutSize } from '@/lib/hooks/useLayoutSize';
import { useTheme } from '@/lib/theme/useTheme';

const UNIT_CENTER_Y = 7;
const X_LABEL_OFFSET = 14;

interface ChartCanvasProps {
  size: LayoutSize;
  plot: Plot;
  xLabels: readonly AxisLabel[];
  /** SVG elements, drawn over the grid. */
  children: ReactNode;
}

export function ChartCanvas({ size, plot, xLabels, children }: ChartCanvasProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size.width} height={size.height}>
        {plot.yUnit !== undefined && (
          <ChartLabel text={plot.yUnit} x={0} centerY={UNIT_CENTER_Y} anchor="start" />
        )}
        {plot.yLabels.map(({ position, text }, index) => (
          <Fragment key={index}>
            <Line
              x1={plot.left}
              x2={plot.right}
              y1={position}
              y2={position}
              stroke={colors.border}
            />
            <ChartLabel text={text} x={0} centerY={position} anchor="start" />
          </Fragment>
        ))}
        {fitLabels(xLabels, plot).map(({ position, text }, index) => (
          <ChartLabel
            key={index}
            text={text}
            x={position}
            centerY={plot.bottom + X_LABEL_OFFSET}
            anchor="middle"
          />
        ))}
        {children}
      </Svg>
    </View>
  );
}
