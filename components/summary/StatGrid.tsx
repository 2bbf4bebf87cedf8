import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { LabeledValue } from '@/components/summary/workoutTotals';
import { Stat } from '@/components/ui/stat';
import { fitFigureSize } from '@/lib/theme/figureMetrics';

const MAX_FIGURE_SIZE = 28;
const MIN_FIGURE_SIZE = 23;
const MIN_COLUMN_WIDTH = 72;
const COLUMN_GAP = 18;

function fitStats(stats: readonly LabeledValue[], columnWidth: number): number {
  return Math.min(
    ...stats.map(({ value }) => fitFigureSize(value, columnWidth - COLUMN_GAP, MAX_FIGURE_SIZE)),
  );
}

/** Three columns, or four if they fit and save a line. */
function getColumnCount(stats: readonly LabeledValue[], width: number, fontScale: number): number {
  const savesLine = Math.ceil(stats.length / 4) < Math.ceil(stats.length / 3);
  const fits =
    width / 4 >= MIN_COLUMN_WIDTH * fontScale && fitStats(stats, width / 4) >= MIN_FIGURE_SIZE;
  return savesLine && fits ? 4 : 3;
}

interface StatGridProps {
  stats: readonly LabeledValue[];
  width: number;
}

export function StatGrid({ stats, width }: StatGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnWidth = Math.floor(width / getColumnCount(stats, width, fontScale));
  const figureSize = fitStats(stats, columnWidth);
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {stats.map((stat) => (
        <View key={stat.label} style={{ width: columnWidth }}>
          <Stat {...stat} size={figureSize} />
        </View>
      ))}
    </View>
  );
}
