import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { HistoryCalendar } from '@/components/history/HistoryCalendar';
import { HistoryList } from '@/components/history/HistoryList';
import { usePaneSelection } from '@/components/history/usePaneSelection';
import type { WorkoutSelection } from '@/components/history/WorkoutCard';
import { SummarySkeleton } from '@/components/summary/SummarySkeleton';
import { WorkoutSummaryPane } from '@/components/summary/WorkoutSummaryPane';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TabPanel } from '@/components/ui/tab-panel';
import { TopTabs } from '@/components/ui/top-tabs';
import { useSafeWidth } from '@/lib/hooks/useSafeWidth';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';

const LIST_PANE_WIDTH = 390;

const TABS = [
  { value: 'list', label: 'Rows' },
  { value: 'calendar', label: 'Calendar' },
] as const;

const PHONE_SELECTION: WorkoutSelection = {
  selectedWorkoutId: null,
  onSelectWorkout: (workoutId) => router.navigate(`/workout/${workoutId}`),
};

export function HistoryScreen(): ReactElement {
  const width = useSafeWidth();
  const { isTablet, isWide } = useWindowLayout();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('list');
  const { isPending, ...paneSelection } = usePaneSelection();
  const fitsPane = isTablet && isWide;
  const selection = fitsPane ? paneSelection : PHONE_SELECTION;
  const { selectedWorkoutId } = selection;
  const hasPane = fitsPane && (isPending || selectedWorkoutId !== null);

  return (
    <Screen header={<ScreenHeader />}>
      <View className="flex-1 flex-row">
        <View style={{ width: hasPane ? LIST_PANE_WIDTH : '100%' }}>
          <TopTabs label="History view" options={TABS} value={tab} onChange={setTab} />
          <TabPanel key={tab}>
            {tab === 'list' ? <HistoryList {...selection} /> : <HistoryCalendar {...selection} />}
          </TabPanel>
        </View>
        {hasPane && (
          <View className="flex-1 border-l border-border">
            {selectedWorkoutId === null ? (
              <SummarySkeleton />
            ) : (
              <WorkoutSummaryPane
                key={selectedWorkoutId}
                workoutId={selectedWorkoutId}
                width={width - LIST_PANE_WIDTH}
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}
