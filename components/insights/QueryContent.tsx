import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadError } from '@/components/ui/load-error';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton } from '@/components/ui/skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** Names the data in the loading and error states, such as "your trends". */
  subject: string;
  children: (data: Data) => ReactElement;
}

/** Fills a tab or pane with the loading or error state of `query` until it has data. */
export function QueryContent<Data>({
  query,
  subject,
  children,
}: QueryContentProps<Data>): ReactElement {
  if (query.isSuccess) return children(query.data);
  return (
    <ScrollContent>
      {query.isError ? (
        <LoadError title={`Couldn’t load ${subject}`} onRetry={query.refetch} />
      ) : (
        <View accessible role="progressbar" aria-label={`Loading ${subject}`} className="gap-3">
          <Skeleton className="h-11" />
          <Skeleton className="h-64" />
          <Skeleton className="h-40" />
        </View>
      )}
    </ScrollContent>
  );
}
