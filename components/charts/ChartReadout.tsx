import { bisector } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChartTouchArea } from '@/components/charts/ChartTouchArea';
import type { LineGeometry } from '@/components/charts/lineGeometry';
import { Text } from '@/components/ui/text';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import type { ChartPoint } from '@/types/chart';
import { clamp } from '@/utils/math';

const pointBisector = bisector((point: ChartPoint) => point.x);

interface ChartReadoutProps {
  points: readonly ChartPoint[];
  geometry: LineGeometry;
  formatReadout: (point: ChartPoint, index: number) => string;
}

/** Marks the point nearest to the last touch. The mark stays, because a finger hides it. */
export function ChartReadout({ points, geometry, formatReadout }: ChartReadoutProps): ReactElement {
  const { plot, xScale } = geometry;
  const [touchedX, setTouchedX] = useState<number | null>(null);
  const { width: labelWidth, onLayout } = useLayoutSize();

  function renderCursor(index: number): ReactElement {
    const point = points[index];
    const left = xScale(point.x);
    return (
      <>
        <View
          className="absolute top-0 w-px bg-foreground/60"
          style={{ left, height: plot.bottom }}
        />
        <View
          className="absolute -ml-[5.5px] -mt-1.5 h-3 w-3 rounded-full border-2 border-card bg-foreground"
          style={{ left, top: plot.yScale(point.y) }}
        />
        <View
          onLayout={onLayout}
          className="absolute -top-0.5 left-0 rounded-lg bg-foreground px-2 py-0.5"
          style={{
            transform: [{ translateX: clamp(left - labelWidth / 2, 0, plot.right - labelWidth) }],
          }}
        >
          <Text
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="font-semibold text-sm text-background"
          >
            {formatReadout(point, index)}
          </Text>
        </View>
      </>
    );
  }

  return (
    <ChartTouchArea onTouch={(pixelX) => setTouchedX(xScale.invert(pixelX))}>
      {touchedX !== null &&
        points.length > 0 &&
        renderCursor(pointBisector.center(points, touchedX))}
    </ChartTouchArea>
  );
}
