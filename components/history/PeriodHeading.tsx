import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardHeading } from '@/components/ui/card';
import { formatCount, formatDistance, joinDetails } from '@/utils/format';

interface PeriodHeadingProps {
  title: string;
  workoutCount: number;
  distanceM: number;
}

export function PeriodHeading({
  title,
  workoutCount,
  distanceM,
}: PeriodHeadingProps): ReactElement {
  const totals = joinDetails([formatCount(workoutCount, 'row'), formatDistance(distanceM)]);
  return (
    <View className="py-2">
      <CardHeading title={title} detail={workoutCount > 0 ? totals : undefined} />
    </View>
  );
}
