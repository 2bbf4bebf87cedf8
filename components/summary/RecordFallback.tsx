import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { SummarySkeleton } from '@/components/summary/SummarySkeleton';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadError } from '@/components/ui/load-error';
import { ScrollContent } from '@/components/ui/scroll-content';

/** The loading, error and not-found states of a `useWorkoutRecord` query that has no record. */
export function RecordFallback({ query }: { query: UseQueryResult }): ReactElement {
  if (query.isPending) return <SummarySkeleton />;
  return (
    <ScrollContent>
      {query.isError && <LoadError title="Couldn’t open this row" onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState icon={SearchX} title="This row isn’t here" message="It may have been deleted.">
          <Button label="Go to History" onPress={() => router.dismissTo('/history')} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
