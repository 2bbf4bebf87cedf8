import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LiveCaption } from '@/components/live/LiveCaption';
import { formatLiveStatus, formatLiveTitle } from '@/components/live/liveText';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { navigateBack } from '@/components/shell/navigateBack';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { getCompletedFraction } from '@/lib/analysis/pieceProgress';

export function LiveHeader(): ReactElement {
  const workout = useLiveWorkout();
  const { piece } = workout;
  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        {/* The equal sides centre the title; the left one gives way to long text. */}
        <View className="w-[32%] min-w-9 shrink">
          <IconButton
            icon={ChevronDown}
            label="Minimise"
            color="muted-foreground"
            className="-ml-2.5"
            onPress={navigateBack}
          />
        </View>
        <View accessible role="heading" className="max-w-[46%]">
          <LiveCaption size="large" className="font-semibold text-foreground">
            {formatLiveTitle(workout)}
          </LiveCaption>
        </View>
        <LiveCaption className="min-w-[32%] text-right">{formatLiveStatus(workout)}</LiveCaption>
      </View>
      {piece.target && (
        <ProgressBar label="Progress" fraction={getCompletedFraction(piece, piece.target)} />
      )}
    </>
  );
}
