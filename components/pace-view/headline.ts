import { formatCountdown } from '@/components/live/liveText';
import { getLeadM, type PaceBoat } from '@/lib/analysis/paceBoat';
import type { ColorToken } from '@/lib/theme/tokens';
import type { LiveWorkout } from '@/types/live';
import { formatDistance } from '@/utils/format';

export interface Headline {
  text: string;
  suffix: string;
  color: ColorToken;
}

function getGapHeadline(leadM: number): Headline {
  if (leadM === 0) return { text: 'Level', suffix: '', color: 'foreground' };
  const text = formatDistance(Math.abs(leadM));
  return leadM < 0
    ? { text, suffix: 'behind', color: 'pace-behind' }
    : { text, suffix: 'ahead', color: 'foreground' };
}

/** Null when there is nothing to race, so that the page offers a target instead. */
export function getHeadline(
  { phase, piece, interval }: LiveWorkout,
  paceBoat: PaceBoat | null,
): Headline | null {
  if (phase === 'resting') {
    const remainingS = interval?.restRemainingS ?? null;
    return remainingS === null
      ? { text: 'Rest', suffix: '', color: 'accent' }
      : { text: formatCountdown(remainingS), suffix: 'rest', color: 'accent' };
  }
  if (paceBoat === null) {
    return phase === 'finished' ? { text: 'Finished', suffix: '', color: 'foreground' } : null;
  }
  if (phase === 'waiting') return { text: 'Ready', suffix: 'row to start', color: 'foreground' };
  return getGapHeadline(getLeadM(piece.distanceM, paceBoat));
}
