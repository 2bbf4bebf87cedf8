import type { ReactElement } from 'react';

import { LiveStatRow } from '@/components/live/LiveStatRow';
import { getDistanceStat, getRateStat, getSplitStat } from '@/components/live/liveStats';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';

/** Keeps the split in view on pages that feature another figure. */
export function SplitStatRow({ hasDivider }: { hasDivider?: boolean }): ReactElement {
  const workout = useLiveWorkout();
  return (
    <LiveStatRow
      hasDivider={hasDivider}
      stats={[getSplitStat(workout), getRateStat(workout), getDistanceStat(workout)]}
    />
  );
}
