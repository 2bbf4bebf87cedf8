import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { Workout } from '@/types/workout';
import { formatWorkoutTitle } from '@/utils/formatWorkout';
import { formatWorkoutStart } from '@/utils/localTime';

interface AnalyzedWorkoutRowProps {
  workout: Workout;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualised list. Together the items look like a single card. */
export function AnalyzedWorkoutRow({
  workout,
  isFirst,
  isLast,
  children,
}: AnalyzedWorkoutRowProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'border-x border-border bg-card px-4',
        isFirst && 'rounded-t-2xl border-t',
        isLast && 'rounded-b-2xl border-b',
      )}
    >
      {!isFirst && <Divider />}
      <Pressable
        role="button"
        onPress={() => router.navigate(`/workout/${workout.id}`)}
        className="gap-2 py-3.5 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" className="shrink">
            {formatWorkoutTitle(workout)}
          </Text>
          <Text variant="caption">{formatWorkoutStart(workout, 'EEE d MMM')}</Text>
        </View>
        {children}
      </Pressable>
    </View>
  );
}
