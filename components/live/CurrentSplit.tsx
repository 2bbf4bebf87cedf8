import type { ReactElement } from 'react';

import { FittedFigure } from '@/components/live/FittedFigure';
import { LiveCaption } from '@/components/live/LiveCaption';
import { getSplitColor } from '@/components/live/liveStats';
import { formatSplitCaption } from '@/components/live/liveText';
import { PaceStatus } from '@/components/live/PaceStatus';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { formatPace } from '@/utils/format';

const NO_PACE = '–:––';

export function CurrentSplit(): ReactElement {
  const workout = useLiveWorkout();
  const isFinished = workout.phase === 'finished';
  const pace = isFinished ? workout.avgPace : workout.pace;
  const [wholeSeconds, tenths] = (pace ? formatPace(pace) : NO_PACE).split('.');
  return (
    <FittedFigure
      text={wholeSeconds}
      suffix={tenths && `.${tenths}`}
      color={getSplitColor(workout)}
      label={pace ? `Split ${formatPace(pace)} per 500 metres` : 'Split, not rowing'}
    >
      <LiveCaption size="large">
        {isFinished ? 'average /500 m' : formatSplitCaption(workout)}
      </LiveCaption>
      <PaceStatus />
    </FittedFigure>
  );
}
