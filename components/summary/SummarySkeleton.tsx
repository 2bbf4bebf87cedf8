import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton } from '@/components/ui/skeleton';

export function SummarySkeleton(): ReactElement {
  return (
    <ScrollContent>
      <View accessible role="progressbar" aria-label="Loading this row" className="gap-3">
        <Skeleton className="h-72" />
        <Skeleton className="h-24" />
        <Skeleton className="h-64" />
      </View>
    </ScrollContent>
  );
}
