import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ColumnsContent } from '@/components/insights/ColumnsContent';
import { PageButtons } from '@/components/insights/PageButtons';
import { QueryContent } from '@/components/insights/QueryContent';
import { MetricCard } from '@/components/insights/trends/MetricCard';
import { TrendChartCard } from '@/components/insights/trends/TrendChartCard';
import { TREND_METRICS } from '@/components/insights/trends/trendMetrics';
import { TrendTable } from '@/components/insights/trends/TrendTable';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { PERIODS_PER_PAGE } from '@/lib/analysis/trends';
import { type TrendPage, useTrendPage } from '@/lib/hooks/useTrendPage';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import type { TrendUnit } from '@/types/analysis';
import type { DateRange } from '@/utils/calendar';
import { formatCount } from '@/utils/format';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

interface TrendsBrowserProps {
  historyRange: DateRange;
  subject: string;
}

export function TrendsBrowser({ historyRange, subject }: TrendsBrowserProps): ReactElement {
  const { isWide, isTablet } = useWindowLayout();
  const [metric, setMetric] = useState(TREND_METRICS[0]);
  const [unit, setUnit] = useState<TrendUnit>('week');
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(PERIODS_PER_PAGE - 1);
  const query = useTrendPage(unit, historyRange.to, pageIndex);
  // A phone on its side needs the whole height of its column for the chart.
  const isUnitBesideChart = isWide && !isTablet;

  function showPage(nextUnit: TrendUnit, nextPageIndex: number): void {
    setUnit(nextUnit);
    setPageIndex(nextPageIndex);
    setSelectedIndex(PERIODS_PER_PAGE - 1);
  }

  const unitControl = (
    <SegmentedControl<TrendUnit>
      label="Period"
      options={UNIT_OPTIONS}
      value={unit}
      onChange={(nextUnit) => showPage(nextUnit, 0)}
    />
  );

  function renderPage(page: TrendPage): ReactElement {
    const { periods, precedingPeriod } = page;
    return (
      <ColumnsContent
        leading={
          <>
            {!isUnitBesideChart && unitControl}
            <TrendChartCard
              page={page}
              metric={metric}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
            >
              <PageButtons
                pageIndex={pageIndex}
                hasEarlierPage={historyRange.from < periods[0].from}
                stepLabel={formatCount(periods.length, page.unit)}
                onChange={(nextPageIndex) => showPage(unit, nextPageIndex)}
              />
            </TrendChartCard>
          </>
        }
      >
        {isUnitBesideChart && unitControl}
        <View role="radiogroup" aria-label="Charted figure" className="flex-row flex-wrap gap-3">
          {TREND_METRICS.map((option) => (
            <MetricCard
              key={option.label}
              metric={option}
              unit={page.unit}
              period={periods[selectedIndex]}
              previousPeriod={periods[selectedIndex - 1] ?? precedingPeriod}
              isSelected={option === metric}
              onPress={() => setMetric(option)}
            />
          ))}
        </View>
        <TrendTable page={page} selectedIndex={selectedIndex} />
      </ColumnsContent>
    );
  }

  return (
    <QueryContent query={query} subject={subject}>
      {renderPage}
    </QueryContent>
  );
}
