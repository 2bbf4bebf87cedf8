import { Redirect } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { MonitorCard } from '@/components/home/MonitorCard';
import { SavedPlanList } from '@/components/home/SavedPlanList';
import { SavedPlanSheet } from '@/components/home/SavedPlanSheet';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { FavoriteSheet } from '@/components/workout-builder/FavoriteSheet';
import { StartWorkoutButton } from '@/components/workout-builder/StartWorkoutButton';
import { WorkoutBuilder } from '@/components/workout-builder/WorkoutBuilder';
import { usePlanDraft } from '@/lib/hooks/usePlanDraft';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { useSettingsStore } from '@/stores/settingsStore';
import type { WorkoutPlan } from '@/types/plan';

interface OpenSheet {
  kind: 'savedPlan' | 'favorite';
  plan: WorkoutPlan;
}

export function HomeScreen(): ReactElement {
  const hasCompletedFirstRun = useSettingsStore((settings) => settings.hasCompletedFirstRun);
  const defaultTargetPace = useSettingsStore((settings) => settings.defaultTargetPace);
  const { hasTwoColumns, isWide, isTablet } = useWindowLayout();
  const { draft, updateDraft, loadPlan } = usePlanDraft();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  if (!hasCompletedFirstRun) return <Redirect href="/connect" />;

  const columnClasses = mergeClasses(isTablet ? 'gap-5' : 'gap-3', hasTwoColumns && 'flex-1');
  const openSavedPlan = (plan: WorkoutPlan): void => setSheet({ kind: 'savedPlan', plan });
  const openFavorite = (plan: WorkoutPlan): void => setSheet({ kind: 'favorite', plan });
  const closeSheet = (): void => setSheet(null);

  function adjustPlan(plan: WorkoutPlan): void {
    loadPlan(plan);
    closeSheet();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent
        ref={scrollRef}
        className={mergeClasses(
          hasTwoColumns && 'max-w-[1180px] flex-row gap-4',
          isTablet && 'gap-5 p-6',
        )}
      >
        <View className={columnClasses}>
          <MonitorCard />
          <StartWorkoutButton
            label="Just Row"
            icon={Play}
            isIconFilled
            plan={{ type: 'justRow', targetPace: defaultTargetPace }}
          />
          {hasTwoColumns && <SavedPlanList onSelect={openSavedPlan} hasEmptyHint />}
        </View>
        <View className={columnClasses}>
          <WorkoutBuilder draft={draft} onChange={updateDraft} onEditFavorite={openFavorite} />
          {!hasTwoColumns && <SavedPlanList onSelect={openSavedPlan} hasEmptyHint={isWide} />}
        </View>
      </ScrollContent>
      {sheet?.kind === 'favorite' && <FavoriteSheet plan={sheet.plan} onClose={closeSheet} />}
      {sheet?.kind === 'savedPlan' && (
        <SavedPlanSheet
          plan={sheet.plan}
          onAdjust={() => adjustPlan(sheet.plan)}
          onEditFavorite={() => openFavorite(sheet.plan)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
