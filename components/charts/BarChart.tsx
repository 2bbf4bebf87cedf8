import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Rect } from 'react-native-svg';

import type { ChartAxis } from '@/components/charts/axes';
import { ChartCanvas } from '@/components/charts/ChartCanvas';
import { ChartFrame, type ChartProps } from '@/components/charts/ChartFrame';
import { ChartTouchArea } from '@/components/charts/ChartTouchArea';
import { getExtent } from '@/components/charts/extent';
import { createPlot, type Plot } from '@/components/charts/plot';
import type { LayoutSize } from '@/lib/hooks/useLayoutSize';
import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { clamp } from '@/utils/math';

const BAR_WIDTH_FRACTION = 0.72;
const MAX_BAR_WIDTH = 44;
const MIN_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = 4;
const UNSELECTED_OPACITY = 0.42;

export interface ChartBar {
  /** Null draws a stub on the baseline. */
  value: number | null;
  /** Shown under the bar where there is room. */
  axisLabel?: string;
  /** Read by screen readers when bars are selectable. */
  description?: string;
  color?: ColorToken;
}

interface BarChartProps extends ChartProps {
  bars: readonly ChartBar[];
  yAxis: ChartAxis;
  /** The other bars are dimmed. */
  selectedIndex?: number;
  /** Without it the chart handles no gesture. */
  onSelect?: (index: number) => void;
}

/** Bars grow from zero or, on an inverted axis, from a value beyond the highest. */
function createBarPlot(size: LayoutSize, yAxis: ChartAxis, bars: readonly ChartBar[]): Plot {
  const [minimum, maximum] = getExtent(bars.flatMap(({ value }) => value ?? []));
  return yAxis.isInverted
    ? createPlot(size, yAxis, [minimum, maximum + (yAxis.minSpan ?? 1) / 2])
    : createPlot(size, { ...yAxis, includesZero: true }, [minimum, maximum]);
}

export function BarChart({
  summary,
  height,
  bars,
  yAxis,
  selectedIndex,
  onSelect,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();

  function renderChart(size: LayoutSize): ReactElement {
    const plot = createBarPlot(size, yAxis, bars);
    const baselineY = yAxis.isInverted ? plot.bottom : plot.yScale(0);
    const columnWidth = (plot.right - plot.left) / bars.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_FRACTION);
    const getCenterX = (index: number): number => plot.left + (index + 0.5) * columnWidth;
    const getIndexAt = (pixelX: number): number =>
      clamp(Math.floor((pixelX - plot.left) / columnWidth), 0, bars.length - 1);
    const xLabels = bars.flatMap(({ axisLabel }, index) =>
      axisLabel ? { position: getCenterX(index), text: axisLabel } : [],
    );
    return (
      <>
        <ChartCanvas size={size} plot={plot} xLabels={xLabels}>
          {bars.map(({ value, color = 'accent' }, index) => {
            const valueY = value === null ? baselineY : plot.yScale(value);
            const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(baselineY - valueY));
            return (
              <Rect
                key={index}
                x={getCenterX(index) - barWidth / 2}
                y={valueY > baselineY ? baselineY : baselineY - barHeight}
                width={barWidth}
                height={barHeight}
                rx={Math.min(MAX_CORNER_RADIUS, barWidth / 2, barHeight / 2)}
                fill={colors[color]}
                fillOpacity={
                  selectedIndex === undefined || index === selectedIndex ? 1 : UNSELECTED_OPACITY
                }
              />
            );
          })}
        </ChartCanvas>
        {onSelect && (
          <ChartTouchArea onTouch={(pixelX) => onSelect(getIndexAt(pixelX))}>
            {bars.map(({ description }, index) => (
              <Pressable
                key={index}
                role="button"
                aria-label={description}
                aria-selected={index === selectedIndex}
                onPress={() => onSelect(index)}
                className="absolute bottom-0 top-0"
                style={{ left: plot.left + index * columnWidth, width: columnWidth }}
              />
            ))}
          </ChartTouchArea>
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
