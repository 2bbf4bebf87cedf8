import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SplitCells } from '@/components/summary/SplitCells';
import {
  createSplitTable,
  type SplitColumn,
  type SplitLine,
} from '@/components/summary/splitTable';
import { createSplitTableLayout } from '@/components/summary/splitTableLayout';
import { Button } from '@/components/ui/button';
import { Card, CardHeading } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useExpandableList } from '@/lib/hooks/useExpandableList';
import type { WorkoutRecord } from '@/types/workout';
import { NO_VALUE } from '@/utils/format';

// Enough for a marathon's 22 splits.
const LINES_PER_PAGE = 25;

function describeLine(line: SplitLine, columns: readonly SplitColumn[]): string {
  const values = line.cells.map(
    (cell, index) => cell !== NO_VALUE && `${cell} ${columns[index].spokenUnit}`.trim(),
  );
  return [...values, line.targetText, line.isBehindTarget && 'slower than target', line.detailText]
    .filter(Boolean)
    .join(', ');
}

interface SplitsCardProps {
  record: WorkoutRecord;
  contentWidth: number;
}

export function SplitsCard({ record, contentWidth }: SplitsCardProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const table = createSplitTable(record);
  const { columns, lines } = table;
  const { visibleItems, hasMore, showMore } = useExpandableList(lines, LINES_PER_PAGE);
  if (lines.length === 0) return null;

  const layout = createSplitTableLayout(table, contentWidth, fontScale);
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
        {visibleItems.map((line, index) => (
          <View
            key={index}
            accessible
            aria-label={describeLine(line, columns)}
            className="border-t border-border py-2"
          >
            <SplitCells layout={layout} cells={line.cells} isBehindTarget={line.isBehindTarget} />
            {(line.detailText !== '' || line.targetText !== '') && (
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="caption">{line.detailText}</Text>
                <Text variant="caption">{line.targetText}</Text>
              </View>
            )}
          </View>
        ))}
        {hasMore && <Button variant="link" size="small" label="Show more" onPress={showMore} />}
      </View>
    </Card>
  );
}
