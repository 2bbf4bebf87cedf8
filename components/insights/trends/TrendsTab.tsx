import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';

import { EmptyTab } from '@/components/insights/EmptyTab';
import { HistoryRangeContent } from '@/components/insights/HistoryRangeContent';
import { TrendsBrowser } from '@/components/insights/trends/TrendsBrowser';

const SUBJECT = 'your trends';

export function TrendsTab(): ReactElement {
  return (
    <HistoryRangeContent
      subject={SUBJECT}
      emptyState={
        <EmptyTab
          icon={ChartColumn}
          title="No trends yet"
          message="Your metres, time, sessions and average split build up here, week by week."
        />
      }
    >
      {(historyRange) => <TrendsBrowser historyRange={historyRange} subject={SUBJECT} />}
    </HistoryRangeContent>
  );
}
