import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { GUTTER } from '@/lib/theme/tokens';

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: 12 };

// Centres an empty or error state in the space below the header.
const FOOTER_STYLE = { flexGrow: 1 };

// By default FlashList would keep a newly saved workout hidden above the first visible one.
const POSITION_MAINTENANCE = { disabled: true };

/** A virtualised list that returns to its top when the tab is pressed again. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={CONTENT_STYLE}
      ListFooterComponentStyle={FOOTER_STYLE}
      maintainVisibleContentPosition={POSITION_MAINTENANCE}
      {...props}
    />
  );
}
