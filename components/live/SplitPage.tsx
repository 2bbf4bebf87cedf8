import type { ReactElement } from 'react';

import { CurrentSplit } from '@/components/live/CurrentSplit';
import { LivePageLayout } from '@/components/live/LivePageLayout';
import { LiveStatRow } from '@/components/live/LiveStatRow';
import {
  getAveragePaceStat,
  getDistanceStat,
  getHeartRateStat,
  getProjectionStat,
  getRateStat,
  getRemainderStat,
  getTimeStat,
  getWattsStat,
} from '@/components/live/liveStats';
import { RestPage } from '@/components/live/RestPage';
import { useLiveLayout } from '@/components/live/useLiveLayout';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';

export function SplitPage(): ReactElement {
  const workout = useLiveWorkout();
  const { isLandscape } = useLiveLayout();
  if (workout.phase === 'resting' && workout.interval !== null) {
    return <RestPage interval={workout.interval} />;
  }

  // After a dropout the column stays, so that its neighbours do not move.
  const hasHeartRate = workout.hr !== null || workout.maxHr !== null;
  const heartRateStats = hasHeartRate ? [getHeartRateStat(workout)] : [];
  return (
    <LivePageLayout
      panel={
        <>
          <LiveStatRow
            size="large"
            hasDivider={!isLandscape}
            stats={[getRateStat(workout), getWattsStat(workout), ...heartRateStats]}
          />
          <LiveStatRow size="large" stats={[getDistanceStat(workout), getTimeStat(workout)]} />
          <LiveStatRow
            size="small"
            stats={[
              getAveragePaceStat(workout),
              getRemainderStat(workout),
              getProjectionStat(workout),
            ]}
          />
        </>
      }
    >
      <CurrentSplit />
    </LivePageLayout>
  );
}
