import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/components/ui/scroll-content';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { GUTTER } from '@/lib/theme/tokens';

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: 12 };

// Centres an empty or error state in the space below the header.
const FOOTER_STYLE = { flexGrow: 1 };

// By default FlashList would keep a newly saved workout hidden above the first visible one.
const POSITION_MAINTENANCE = { disabled: true };

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** Content that scrolls in a column of its own, beside the list. */
  leadingColumn?: ReactNode;
}

/** A centred, virtualised list that returns to its top when the tab is pressed again. */
export function CardList<Item>({
  ref,
  leadingColumn,
  ...props
}: CardListProps<Item>): ReactElement {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);
  return (
    <View
      className={mergeClasses(
        'w-full flex-1 flex-row self-center',
        leadingColumn ? 'max-w-[924px]' : 'max-w-[640px]',
      )}
    >
      {leadingColumn && (
        <View className="flex-1">
          <ScrollContent className="pr-0">{leadingColumn}</ScrollContent>
        </View>
      )}
      <View className="flex-1">
        <FlashList
          ref={listRef}
          contentContainerStyle={CONTENT_STYLE}
          ListFooterComponentStyle={FOOTER_STYLE}
          maintainVisibleContentPosition={POSITION_MAINTENANCE}
          {...props}
        />
      </View>
    </View>
  );
}
