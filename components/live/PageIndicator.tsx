import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { LiveCaption } from '@/components/live/LiveCaption';
import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface PageIndicatorProps {
  titles: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One large button that steps through the pages, because a dot is too small for a wet finger. */
export function PageIndicator({
  titles,
  selectedIndex,
  onSelect,
}: PageIndicatorProps): ReactElement {
  const pageCount = titles.length;
  return (
    <Pressable
      role="button"
      aria-label={`${titles[selectedIndex]}, page ${selectedIndex + 1} of ${pageCount}. Next page`}
      accessibilityActions={[{ name: 'previous', label: 'Previous page' }]}
      onAccessibilityAction={() => onSelect((selectedIndex + pageCount - 1) % pageCount)}
      onPress={() => onSelect((selectedIndex + 1) % pageCount)}
      className="min-h-[52px] flex-1 justify-center gap-1.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-0.5">
        <LiveCaption size="large" className="font-semibold text-foreground">
          {titles[selectedIndex]}
        </LiveCaption>
        <Icon icon={ChevronRight} color="muted-foreground" size={16} />
      </View>
      <View className="flex-row gap-1.5">
        {titles.map((title, index) => (
          <View
            key={title}
            className={mergeClasses(
              'h-[7px] rounded-full',
              index === selectedIndex ? 'w-5 bg-accent' : 'w-[7px] bg-muted-foreground/40',
            )}
          />
        ))}
      </View>
    </Pressable>
  );
}
