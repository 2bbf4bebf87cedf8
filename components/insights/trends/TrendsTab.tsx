import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';

import { EmptyHistory } from '@/components/history/EmptyHistory';
import { HistoryRangeContent } from '@/components/insights/HistoryRangeContent';
import { TrendsBrowser } from '@/components/insights/trends/TrendsBrowser';

const SUBJECT = 'your trends';

export function TrendsTab(): ReactElement {
  return (
    <HistoryRangeContent
      subject={SUBJECT}
      emptyState={
        <EmptyHistory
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
