import type { ReactElement } from 'react';

import { FittedFigure } from '@/components/live/FittedFigure';
import { LiveCaption } from '@/components/live/LiveCaption';
import { getSplitColor } from '@/components/live/liveStats';
import { PaceStatus } from '@/components/live/PaceStatus';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { locatePaceBoat } from '@/lib/analysis/paceBoat';
import { formatPace, joinDetails } from '@/utils/format';

const NO_PACE = '–:––.–';

export function CurrentSplit(): ReactElement {
  const workout = useLiveWorkout();
  const { pace, piece, opponent } = workout;
  const paceBoat = locatePaceBoat(piece, opponent);
  const [wholeSeconds, tenths] = (pace ? formatPace(pace) : NO_PACE).split('.');
  return (
    <FittedFigure
      text={wholeSeconds}
      suffix={`.${tenths}`}
      color={getSplitColor(workout)}
      label={pace ? `Split ${formatPace(pace)} per 500 metres` : 'Split, not rowing'}
    >
      <LiveCaption size="large">
        {joinDetails([
          '/500 m',
          paceBoat && `${opponent ? 'past row' : 'target'} ${formatPace(paceBoat.pace)}`,
        ])}
      </LiveCaption>
      <PaceStatus />
    </FittedFigure>
  );
}
