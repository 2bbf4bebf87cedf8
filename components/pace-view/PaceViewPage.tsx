import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LivePageLayout } from '@/components/live/LivePageLayout';
import { LiveStatRow } from '@/components/live/LiveStatRow';
import {
  getDistanceStat,
  getRateStat,
  getSplitStat,
  getTimeStat,
} from '@/components/live/liveStats';
import { SplitStatRow } from '@/components/live/SplitStatRow';
import { useLiveLayout } from '@/components/live/useLiveLayout';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { getHeadline } from '@/components/pace-view/headline';
import { PaceHeadline } from '@/components/pace-view/PaceHeadline';
import { PaceScene } from '@/components/pace-view/PaceScene';
import { RestCaption } from '@/components/pace-view/RestCaption';
import { TargetPaceSheet } from '@/components/pace-view/TargetPaceSheet';
import { locatePaceBoat } from '@/lib/analysis/paceBoat';

export function PaceViewPage(): ReactElement {
  const workout = useLiveWorkout();
  const { isLandscape } = useLiveLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const paceBoat = locatePaceBoat(workout.piece, workout.opponent);
  const headline = (
    <PaceHeadline
      headline={getHeadline(workout, paceBoat)}
      onSetTarget={() => setIsSheetOpen(true)}
    />
  );
  const landscapePanel = (
    <>
      {headline}
      <LiveStatRow stats={[getSplitStat(workout), getRateStat(workout)]} />
      <LiveStatRow stats={[getDistanceStat(workout), getTimeStat(workout)]} />
    </>
  );
  return (
    <LivePageLayout
      isFullBleed
      panel={isLandscape ? landscapePanel : <SplitStatRow hasDivider={false} />}
    >
      {!isLandscape && headline}
      <View className="flex-1">
        <PaceScene workout={workout} paceBoat={paceBoat} />
        {workout.phase === 'resting' && workout.interval && (
          <RestCaption interval={workout.interval} />
        )}
      </View>
      {isSheetOpen && <TargetPaceSheet onClose={() => setIsSheetOpen(false)} />}
    </LivePageLayout>
  );
}
