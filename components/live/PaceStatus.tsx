import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { getTargetDifferenceS } from '@/components/live/liveStats';
import { StatusPill } from '@/components/live/StatusPill';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { formatPaceDifference } from '@/utils/formatPaceDifference';

/** The difference from the target in words or, when there is no pace, the reason. */
export function PaceStatus(): ReactElement | null {
  const workout = useLiveWorkout();
  const { phase, piece, reconnectDeadlineAt } = workout;
  if (phase === 'finished') return <StatusPill icon={Flag} label="Row finished" color="accent" />;
  if (reconnectDeadlineAt !== null) return null;
  if (phase === 'waiting') return <StatusPill icon={Play} label="Row to start" color="accent" />;
  if (phase === 'paused') {
    return piece.target === null ? (
      <StatusPill icon={Pause} label="Paused. Row to carry on" />
    ) : (
      <StatusPill icon={Timer} label="The clock is still running" />
    );
  }

  const differenceS = getTargetDifferenceS(workout);
  if (differenceS === null) return null;
  // The figure above is the latest stroke, so the difference says which strokes it describes.
  const texts = { label: formatPaceDifference(differenceS), detail: 'last 3 strokes' };
  if (differenceS > 0) return <StatusPill icon={ArrowDown} color="pace-behind" {...texts} />;
  return <StatusPill icon={differenceS < 0 ? ArrowUp : Check} {...texts} />;
}
