import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { useSafeWidth } from '@/lib/hooks/useSafeWidth';
import { mergeClasses } from '@/lib/theme/mergeClasses';

// In a narrower window, seven 44 pt days fit only if the card also takes the gutters.
const INSET_CARD_MIN_WIDTH = 354;

export function MonthCard({ children }: { children: ReactNode }): ReactElement {
  const isFullWidth = useSafeWidth() < INSET_CARD_MIN_WIDTH;
  return (
    <Card className={mergeClasses('gap-1 p-1.5', isFullWidth && '-mx-4 rounded-none border-x-0')}>
      {children}
    </Card>
  );
}
