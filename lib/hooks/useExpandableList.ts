import { useState } from 'react';

interface ExpandableList<Item> {
  visibleItems: Item[];
  hasMore: boolean;
  showMore: () => void;
}

/** Limits a list that sits inside a scroll view, where it cannot be virtualised. */
export function useExpandableList<Item>(
  items: readonly Item[],
  pageSize: number,
): ExpandableList<Item> {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    hasMore: items.length > visibleCount,
    showMore: () => setVisibleCount(visibleCount + pageSize),
  };
}
