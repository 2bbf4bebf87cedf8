import { max, sum } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SplitCells, type SplitTableLayout } from '@/components/summary/SplitCells';
import {
  createSplitTable,
  PACE_COLUMN,
  type SplitColumn,
  type SplitLine,
} from '@/components/summary/splitTable';
import { Button } from '@/components/ui/button';
import { Card, CardHeading } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { WorkoutRecord } from '@/types/workout';
import { NO_VALUE } from '@/utils/format';

// Enough for a marathon's 22 splits.
const LINES_PER_PAGE = 25;
const BASE_FONT_SIZE = 14;
const MAX_FONT_SIZE = 18;
const MEAN_CHARACTER_WIDTH_EM = 0.58;

/** A column is as wide as its longest text plus a space, and the pace column also fits an arrow. */
function getColumnWeights(columns: readonly SplitColumn[], lines: readonly SplitLine[]): number[] {
  return columns.map((column, index) => {
    const characterCount = Math.max(
      column.heading.length,
      max(lines, ({ cells }) => cells[index].length) ?? 0,
    );
    return characterCount + (column === PACE_COLUMN ? 2 : 1);
  });
}

function describeLine(line: SplitLine, columns: readonly SplitColumn[]): string {
  const values = line.cells.map(
    (cell, index) => cell !== NO_VALUE && `${cell} ${columns[index].spokenUnit}`.trim(),
  );
  return [...values, line.targetText, line.isBehindTarget && 'slower than target', line.restText]
    .filter(Boolean)
    .join(', ');
}

interface SplitsCardProps {
  record: WorkoutRecord;
  contentWidth: number;
}

export function SplitsCard({ record, contentWidth }: SplitsCardProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const [visibleCount, setVisibleCount] = useState(LINES_PER_PAGE);
  const { columns, lines } = createSplitTable(record);
  if (lines.length === 0) return null;

  const columnWeights = getColumnWeights(columns, lines);
  const fittingFontSize = contentWidth / (sum(columnWeights) * MEAN_CHARACTER_WIDTH_EM);
  const fontSize = Math.min(BASE_FONT_SIZE * fontScale, MAX_FONT_SIZE, fittingFontSize);
  const layout: SplitTableLayout = { columns, columnWeights, fontSize };
  return (
    <Card className="gap-2 pb-1.5">
      <CardHeading
        title={record.workout.type === 'intervals' ? 'Intervals' : 'Splits'}
        detail={lines.some((line) => line.isBehindTarget) ? '↓ slower than target' : undefined}
      />
      <View aria-hidden>
        <SplitCells layout={layout} cells={columns.map(({ heading }) => heading)} isHeading />
      </View>
      <View>
        {lines.slice(0, visibleCount).map((line, index) => (
          <View
            key={index}
            accessible
            aria-label={describeLine(line, columns)}
            className="border-t border-border py-2"
          >
            <SplitCells layout={layout} cells={line.cells} isBehindTarget={line.isBehindTarget} />
            {(line.restText !== '' || line.targetText !== '') && (
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="caption">{line.restText}</Text>
                <Text variant="caption">{line.targetText}</Text>
              </View>
            )}
          </View>
        ))}
        {lines.length > visibleCount && (
          <Button
            variant="link"
            size="small"
            label="Show more"
            onPress={() => setVisibleCount(visibleCount + LINES_PER_PAGE)}
          />
        )}
      </View>
    </Card>
  );
}
