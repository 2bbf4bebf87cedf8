import type { ReactElement } from 'react';
import { ClipPath, Defs, Path } from 'react-native-svg';

import { ChartLine } from '@/components/charts/ChartLine';
import type { LineGeometry } from '@/components/charts/lineGeometry';
import { useSvgId } from '@/components/charts/useSvgId';
import type { ChartTarget } from '@/types/chart';

// The orange line is this much wider than the main one, so that it covers it completely.
const OVERDRAW_WIDTH = 0.4;

interface ChartTargetsProps {
  targets: readonly ChartTarget[];
  geometry: LineGeometry;
  highlightsSlower: boolean;
}

export function ChartTargets({
  targets,
  geometry,
  highlightsSlower,
}: ChartTargetsProps): ReactElement {
  const clipId = useSvgId();
  const { plot, xScale, linePath, lineWidth } = geometry;
  const strokeWidth = lineWidth + OVERDRAW_WIDTH;
  const lines = targets.map(({ fromX, toX, y }) => ({
    left: xScale(fromX),
    right: xScale(toX),
    y: plot.yScale(y),
  }));
  // The region starts below the line's own thickness, because equal to the target is not slower.
  const slowerRegions = lines.map(
    ({ left, right, y }) =>
      `M${left},${y + strokeWidth / 2}H${right}V${plot.bottom + strokeWidth}H${left}Z`,
  );
  return (
    <>
      <ChartLine
        d={lines.map(({ left, right, y }) => `M${left},${y}H${right}`).join('')}
        color="muted-foreground"
        strokeWidth={1}
        strokeDasharray="4 4"
      />
      {highlightsSlower && (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={slowerRegions.join('')} />
            </ClipPath>
          </Defs>
          <ChartLine
            d={linePath}
            color="pace-behind"
            strokeWidth={strokeWidth}
            clipPath={`url(#${clipId})`}
            // With the default rule, Android keeps the first clip region when the chart changes.
            clipRule="nonzero"
          />
        </>
      )}
    </>
  );
}
