import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';

const CARD_COUNT = 5;

export function HistorySkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your rows" className="gap-2 pt-2">
      <Skeleton className="h-6 w-36" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-[69px]" />
      ))}
    </View>
  );
}
