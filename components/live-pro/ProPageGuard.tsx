import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { LivePageLayout } from '@/components/live/LivePageLayout';
import { LiveStatRow } from '@/components/live/LiveStatRow';
import { getDistanceStat, getRateStat, getSplitStat } from '@/components/live/liveStats';
import { SplitStatRow } from '@/components/live/SplitStatRow';
import { useLiveLayout } from '@/components/live/useLiveLayout';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { ProLockedCard } from '@/components/paywall/ProLockedCard';
import { useHasProAccess } from '@/stores/liveProAccessStore';

interface ProPageGuardProps {
  title: string;
  message: string;
  children: ReactElement;
}

/** Renders its page for a subscriber, and otherwise a locked card beside the live split. */
export function ProPageGuard({ title, message, children }: ProPageGuardProps): ReactElement {
  const workout = useLiveWorkout();
  const { isLandscape } = useLiveLayout();
  const hasProAccess = useHasProAccess(workout.id);
  if (hasProAccess) return children;

  const landscapePanel = (
    <>
      <LiveStatRow size="hero" hasDivider={false} stats={[getSplitStat(workout)]} />
      <LiveStatRow size="large" stats={[getRateStat(workout), getDistanceStat(workout)]} />
    </>
  );
  return (
    <LivePageLayout panel={isLandscape ? landscapePanel : <SplitStatRow />}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-center py-2">
        <ProLockedCard title={title} message={`${message} Your row keeps recording.`} />
      </ScrollView>
    </LivePageLayout>
  );
}
