import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatWorkoutDetails } from '@/components/history/formatWorkoutDetails';
import { BestBadge } from '@/components/insights/BestBadge';
import { SyncMark } from '@/components/sync/SyncMark';
import { CARD_CLASSES } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Text } from '@/components/ui/text';
import { useFigureSize } from '@/lib/hooks/useFigureSize';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { Workout } from '@/types/workout';
import { formatPace } from '@/utils/format';
import { formatWorkoutTitle } from '@/utils/formatWorkout';
import { formatWorkoutStart } from '@/utils/localTime';

export interface WorkoutSelection {
  /** Null on phones, where a workout opens on its own screen. */
  selectedWorkoutId: string | null;
  onSelectWorkout: (workoutId: string) => void;
}

export function WorkoutCard({
  workout,
  selectedWorkoutId,
  onSelectWorkout,
}: WorkoutSelection & { workout: Workout }): ReactElement {
  const { isNarrow } = useWindowLayout();
  const paceSize = useFigureSize(28);
  const isSelected = workout.id === selectedWorkoutId;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onSelectWorkout(workout.id)}
      className={mergeClasses(
        CARD_CLASSES,
        'mb-2 flex-row items-center gap-2.5 py-3 pl-2.5 pr-3.5 active:opacity-70',
        isSelected && 'border-accent',
      )}
    >
      <View
        aria-label={formatWorkoutStart(workout, 'EEEE d MMMM')}
        className="min-w-9 items-center"
      >
        <Text variant="caption" maxFontSizeMultiplier={1.2} className="text-[12px] leading-[18px]">
          {formatWorkoutStart(workout, 'EEE')}
        </Text>
        <Figure size={24}>{formatWorkoutStart(workout, 'd')}</Figure>
      </View>
      <View className="flex-1">
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
          <Text className="shrink font-semibold text-lg">{formatWorkoutTitle(workout)}</Text>
          <BestBadge workoutId={workout.id} isCompact />
          <SyncMark workoutId={workout.id} />
        </View>
        <Text variant="caption">{formatWorkoutDetails(workout, isNarrow ? 2 : 3)}</Text>
      </View>
      <View className="items-end">
        <Figure size={paceSize}>{formatPace(workout.avgPace)}</Figure>
        <Text variant="caption" maxFontSizeMultiplier={1.2} className="text-[12px] leading-[15px]">
          /500 m
        </Text>
      </View>
    </Pressable>
  );
}
