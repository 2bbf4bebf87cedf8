import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ChartLabel } from '@/components/charts/ChartLabel';
import type { LineGeometry } from '@/components/charts/lineGeometry';
import { fitLabels } from '@/components/charts/plot';
import { useTheme } from '@/lib/theme/useTheme';
import type { ChartBand } from '@/types/chart';

const MIN_BAND_WIDTH = 4;
const LABEL_OFFSET = 9;

interface ChartBandsProps {
  bands: readonly ChartBand[];
  geometry: LineGeometry;
}

export function ChartBands({ bands, geometry: { plot, xScale } }: ChartBandsProps): ReactElement {
  const { colors } = useTheme();
  const columns = bands.map(({ fromX, toX, label }) => ({
    position: xScale((fromX + toX) / 2),
    width: Math.max(MIN_BAND_WIDTH, xScale(toX) - xScale(fromX)),
    text: label,
  }));
  const rectangles = columns.map(
    ({ position, width }) =>
      `M${position - width / 2},${plot.top}h${width}V${plot.bottom}h${-width}Z`,
  );
  return (
    <>
      <Path d={rectangles.join('')} fill={colors['muted-foreground']} fillOpacity={0.18} />
      {fitLabels(columns, plot).map(({ position, text }) => (
        <ChartLabel
          key={position}
          text={text}
          x={position}
          centerY={plot.top - LABEL_OFFSET}
          anchor="middle"
        />
      ))}
    </>
  );
}
