import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { EmptyHistory } from '@/components/history/EmptyHistory';
import { AnalyzedWorkoutList } from '@/components/insights/AnalyzedWorkoutList';
import { HistoryRangeContent } from '@/components/insights/HistoryRangeContent';
import { StackedZoneBar } from '@/components/insights/zones/StackedZoneBar';
import { ZonesSummary } from '@/components/insights/zones/ZonesSummary';

const SUBJECT = 'your zones';

export function ZonesTab(): ReactElement {
  return (
    <HistoryRangeContent
      subject={SUBJECT}
      emptyState={
        <EmptyHistory
          icon={HeartPulse}
          title="No zones yet"
          message="Row with your watch or a chest strap to see how long you spend in each heart-rate zone."
        />
      }
    >
      {(historyRange) => (
        <AnalyzedWorkoutList
          historyRange={historyRange}
          subject={SUBJECT}
          Summary={ZonesSummary}
          RowContent={StackedZoneBar}
        />
      )}
    </HistoryRangeContent>
  );
}
