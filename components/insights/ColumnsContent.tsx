import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScrollContent } from '@/components/ui/scroll-content';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface ColumnsContentProps {
  leading: ReactNode;
  children: ReactNode;
}

/** Scrolling content with `leading` above `children`, or beside them in a wide window. */
export function ColumnsContent({ leading, children }: ColumnsContentProps): ReactElement {
  const { hasTwoColumns } = useWindowLayout();
  const columnClasses = mergeClasses('gap-3', hasTwoColumns && 'flex-1');
  return (
    <ScrollContent className={mergeClasses(hasTwoColumns && 'max-w-[924px] flex-row items-start')}>
      <View className={columnClasses}>{leading}</View>
      <View className={columnClasses}>{children}</View>
    </ScrollContent>
  );
}
