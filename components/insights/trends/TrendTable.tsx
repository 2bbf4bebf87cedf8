import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPeriodTitle } from '@/components/insights/trends/periodLabels';
import { formatMetric, TREND_METRICS } from '@/components/insights/trends/trendMetrics';
import { ListSection } from '@/components/ui/list-section';
import { Text } from '@/components/ui/text';
import type { TrendPage } from '@/lib/hooks/useTrendPage';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { formatLocalDate } from '@/utils/localTime';

// Proportional to each column's longest text: "May ’26", "1,000,000", "100:00:00" and two headings.
const COLUMN_WEIGHTS = [44, 59, 60, 50, 41];

interface TableRowProps {
  cells: string[];
  /** Read by screen readers in place of the cells. The heading has none, and is skipped. */
  description?: string;
  textClassName?: string | false;
}

function TableRow({ cells, description, textClassName }: TableRowProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <View
      accessible
      aria-label={description}
      aria-hidden={description === undefined}
      className="flex-row py-2"
    >
      {cells.map((cell, index) => (
        <Text
          key={index}
          isTabular
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className={mergeClasses(
            isNarrow ? 'text-xs' : 'text-sm',
            index > 0 && 'text-right',
            textClassName,
          )}
          style={{ flex: COLUMN_WEIGHTS[index] }}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** Every figure of every period on the page, newest first. */
export function TrendTable({
  page: { unit, periods },
  selectedIndex,
}: {
  page: TrendPage;
  selectedIndex: number;
}): ReactElement {
  const rows = periods.map((period, index) => {
    const values = TREND_METRICS.map((metric) => formatMetric(metric, period));
    const namedValues = TREND_METRICS.map(
      ({ label }, metricIndex) => `${label} ${values[metricIndex]}`,
    );
    return (
      <TableRow
        key={period.from}
        cells={[formatLocalDate(period.from, unit === 'week' ? 'd MMM' : 'MMM ’yy'), ...values]}
        description={`${formatPeriodTitle(period, unit)}: ${namedValues.join(', ')}`}
        textClassName={index === selectedIndex && 'font-medium text-accent'}
      />
    );
  });
  return (
    <ListSection>
      <TableRow
        cells={[unit, 'm', 'time', 'sessions', 'split']}
        textClassName="text-muted-foreground"
      />
      {rows.reverse()}
    </ListSection>
  );
}
