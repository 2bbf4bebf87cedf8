import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactElement, useMemo, useState } from 'react';

import { CardList } from '@/components/history/CardList';
import { EmptyHistory } from '@/components/history/EmptyHistory';
import { type HistoryItem, listHistoryItems } from '@/components/history/historyItems';
import { HistorySkeleton } from '@/components/history/HistorySkeleton';
import { PeriodHeading } from '@/components/history/PeriodHeading';
import { TypeFilter } from '@/components/history/TypeFilter';
import { WorkoutCard, type WorkoutSelection } from '@/components/history/WorkoutCard';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadError } from '@/components/ui/load-error';
import { Spinner } from '@/components/ui/spinner';
import { useHistoryPages } from '@/lib/hooks/useHistoryPages';
import type { WorkoutType } from '@/types/workout';
import { formatLocalDate } from '@/utils/localTime';

const EMPTY_FILTER_TITLES: Record<WorkoutType, string> = {
  justRow: 'No “Just row” yet',
  distance: 'No distance rows yet',
  time: 'No timed rows yet',
  intervals: 'No interval rows yet',
};

export function HistoryList(selection: WorkoutSelection): ReactElement {
  const [type, setType] = useState<WorkoutType | null>(null);
  const query = useHistoryPages(type);
  const items = useMemo(() => listHistoryItems(query.data?.pages ?? []), [query.data]);
  const isEmpty = query.isSuccess && !query.isPlaceholderData && items.length === 0;
  if (isEmpty && type === null) {
    return <EmptyHistory title="No rows yet — connect and start rowing." />;
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'workout') return <WorkoutCard workout={item.workout} {...selection} />;
    const { monthStart, ...totals } = item.totals;
    return <PeriodHeading title={formatLocalDate(monthStart, 'MMMM yyyy')} {...totals} />;
  }

  function renderFooter(): ReactElement | null {
    if (query.isError) return <LoadError title="Couldn’t load your rows" onRetry={query.refetch} />;
    if (query.isPending) return <HistorySkeleton />;
    if (isEmpty && type !== null) {
      return (
        <EmptyState
          icon={ListFilter}
          title={EMPTY_FILTER_TITLES[type]}
          message="When you row one, it will appear here."
        >
          <Button variant="outline" label="Show all rows" onPress={() => setType(null)} />
        </EmptyState>
      );
    }
    return query.hasNextPage ? <Spinner /> : null;
  }

  async function loadNextPage(): Promise<void> {
    // Fetching a page would cancel a refresh in flight and leave the earlier pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <CardList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        <>
          <OfflineNotice className="mb-2" />
          <TypeFilter selectedType={type} onChange={setType} />
        </>
      }
      ListFooterComponent={renderFooter()}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={1}
    />
  );
}
