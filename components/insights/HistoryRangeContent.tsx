import type { ReactElement } from 'react';

import { QueryContent } from '@/components/insights/QueryContent';
import { useToday } from '@/lib/hooks/useToday';
import { useWorkoutDateRange } from '@/lib/hooks/useWorkoutDateRange';
import type { DateRange } from '@/utils/calendar';
import type { LocalDate } from '@/utils/localTime';

export interface HistoryRange extends DateRange {
  lastWorkoutDate: LocalDate;
}

interface HistoryRangeContentProps {
  subject: string;
  emptyState: ReactElement;
  children: (historyRange: HistoryRange) => ReactElement;
}

/** Supplies the dates that a tab can page through, from the first workout until today. */
export function HistoryRangeContent({
  subject,
  emptyState,
  children,
}: HistoryRangeContentProps): ReactElement {
  const today = useToday();
  return (
    <QueryContent query={useWorkoutDateRange()} subject={subject}>
      {(range) =>
        // A workout rowed in a time zone further east can be dated after today.
        range === null
          ? emptyState
          : children({
              from: range.from,
              to: range.to > today ? range.to : today,
              lastWorkoutDate: range.to,
            })
      }
    </QueryContent>
  );
}
