import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';

import { EmptyHistory } from '@/components/history/EmptyHistory';
import { AnalyzedWorkoutList } from '@/components/insights/AnalyzedWorkoutList';
import { HistoryRangeContent } from '@/components/insights/HistoryRangeContent';
import { PacingRowContent } from '@/components/insights/pacing/PacingRowContent';
import { PacingSummary } from '@/components/insights/pacing/PacingSummary';

const SUBJECT = 'your pacing';

export function PacingTab(): ReactElement {
  return (
    <HistoryRangeContent
      subject={SUBJECT}
      emptyState={
        <EmptyHistory
          icon={Activity}
          title="No pacing yet"
          message="Finish a row to see how evenly you held your split, and whether you sped up or faded."
        />
      }
    >
      {(historyRange) => (
        <AnalyzedWorkoutList
          historyRange={historyRange}
          subject={SUBJECT}
          Summary={PacingSummary}
          RowContent={PacingRowContent}
        />
      )}
    </HistoryRangeContent>
  );
}
