import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';

import { FittedFigure } from '@/components/live/FittedFigure';
import { LiveCaption } from '@/components/live/LiveCaption';
import { LivePageLayout } from '@/components/live/LivePageLayout';
import { LiveStatRow } from '@/components/live/LiveStatRow';
import {
  getHeartRateStat,
  getRateStat,
  getSplitStat,
  getWattsStat,
  type LiveStat,
} from '@/components/live/liveStats';
import { formatCountdown, formatNextInterval } from '@/components/live/liveText';
import { StatusPill } from '@/components/live/StatusPill';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { Card } from '@/components/ui/card';
import type { LiveInterval } from '@/types/live';
import type { Split } from '@/types/workout';
import { formatMeters, formatPace, formatPreciseDuration } from '@/utils/format';

function getResultStats({ distanceM, durationS, pace }: Split): LiveStat[] {
  const longestValue = '100:00.0';
  return [
    { value: formatMeters(distanceM), label: 'metres', longestValue },
    { value: formatPreciseDuration(durationS), label: 'time', longestValue },
    { value: formatPace(pace), label: 'average split', longestValue },
  ];
}

/** The Split view during an interval's rest. */
export function RestPage({ interval }: { interval: LiveInterval }): ReactElement {
  const workout = useLiveWorkout();
  const { index, restRemainingS, lastResult, next } = interval;
  const countdown = restRemainingS === null ? null : formatCountdown(restRemainingS);
  const effortStat = workout.hr === null ? getWattsStat(workout) : getHeartRateStat(workout);
  return (
    <LivePageLayout
      panel={
        <>
          {lastResult && (
            <Card className="mb-1 gap-0 p-0 pt-3">
              <LiveCaption className="text-center font-semibold text-foreground">{`Interval ${index + 1} result`}</LiveCaption>
              <LiveStatRow hasDivider={false} stats={getResultStats(lastResult)} />
            </Card>
          )}
          <LiveStatRow
            hasDivider={false}
            stats={[getSplitStat(workout), getRateStat(workout), effortStat]}
          />
        </>
      }
    >
      <FittedFigure
        text={countdown ?? 'Rest'}
        color="accent"
        label={countdown === null ? 'Rest' : `${countdown} of rest left`}
      >
        <LiveCaption size="large">
          {countdown === null ? 'for as long as you like' : 'rest'}
        </LiveCaption>
        {next && <StatusPill icon={ArrowRight} label={formatNextInterval(next)} />}
      </FittedFigure>
    </LivePageLayout>
  );
}
