import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useStaleWorkoutCount } from '@/lib/hooks/useStaleWorkoutCount';
import { formatCount } from '@/utils/format';

// Fewer workouts are analysed before the line could be read.
const MIN_REPORTED_COUNT = 5;

/** Says that the figures are incomplete while a backlog of workouts is analysed. */
export function AnalysisProgress(): ReactElement | null {
  const staleCount = useStaleWorkoutCount().data ?? 0;
  if (staleCount < MIN_REPORTED_COUNT) return null;
  return (
    <View className="flex-row items-center justify-center gap-2 bg-muted px-4 py-2">
      <Spinner />
      <Text variant="caption" isTabular className="shrink">
        Catching up: {formatCount(staleCount, 'row')} still to analyse
      </Text>
    </View>
  );
}
