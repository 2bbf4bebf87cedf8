import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ColumnsContent } from '@/components/insights/ColumnsContent';
import { ProLockedCard } from '@/components/paywall/ProLockedCard';

interface LockedPreviewProps extends ComponentProps<typeof ProLockedCard> {
  /** The tab's outline, with a `LockedValue` in place of each figure. */
  children: ReactNode;
}

export function LockedPreview({ children, ...cardProps }: LockedPreviewProps): ReactElement {
  return (
    <ColumnsContent leading={<ProLockedCard {...cardProps} />}>
      <View className="w-full max-w-[440px] gap-3 self-center">{children}</View>
    </ColumnsContent>
  );
}
