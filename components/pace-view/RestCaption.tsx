import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LiveCaption } from '@/components/live/LiveCaption';
import { formatNextInterval } from '@/components/live/liveText';
import type { LiveInterval } from '@/types/live';
import { formatDistance, formatPace, formatPreciseDuration } from '@/utils/format';

/** Floats over the far water during a rest. */
export function RestCaption({
  interval: { lastResult, next },
}: {
  interval: LiveInterval;
}): ReactElement | null {
  if (lastResult === null) return null;
  const { distanceM, durationS, pace } = lastResult;
  return (
    <View className="absolute top-[21%] items-center self-center rounded-2xl bg-background/80 px-4 py-2">
      <LiveCaption size="large" className="font-semibold text-foreground">
        {`${formatDistance(distanceM)} in ${formatPreciseDuration(durationS)} at ${formatPace(pace)}`}
      </LiveCaption>
      {next && <LiveCaption size="large">{formatNextInterval(next)}</LiveCaption>}
    </View>
  );
}
