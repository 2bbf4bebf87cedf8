import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { HistoryCalendar } from '@/components/history/HistoryCalendar';
import { HistoryList } from '@/components/history/HistoryList';
import { usePaneSelection } from '@/components/history/usePaneSelection';
import type { WorkoutSelection } from '@/components/history/WorkoutCard';
import { WorkoutSummaryPane } from '@/components/summary/WorkoutSummaryPane';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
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
  const paneSelection = usePaneSelection();
  const selection = isTablet && isWide ? paneSelection : PHONE_SELECTION;
  const { selectedWorkoutId } = selection;

  return (
    <Screen header={<ScreenHeader />}>
      <View className="flex-1 flex-row">
        <View style={{ width: selectedWorkoutId === null ? '100%' : LIST_PANE_WIDTH }}>
          <TopTabs label="History view" options={TABS} value={tab} onChange={setTab} />
          <View className="w-full max-w-[640px] flex-1 self-center">
            {tab === 'list' ? <HistoryList {...selection} /> : <HistoryCalendar {...selection} />}
          </View>
        </View>
        {selectedWorkoutId !== null && (
          <View className="flex-1 border-l border-border">
            <WorkoutSummaryPane
              key={selectedWorkoutId}
              workoutId={selectedWorkoutId}
              width={width - LIST_PANE_WIDTH}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}
