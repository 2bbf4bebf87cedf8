import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';

/** Live does not scroll, so its text scales less than elsewhere. */
export const MAX_LIVE_FONT_SCALE = 1.3;

const SIZE_CLASSES = {
  small: { phone: 'text-sm', tablet: 'text-lg' },
  large: { phone: 'text-base', tablet: 'text-xl' },
};

interface LiveCaptionProps {
  size?: keyof typeof SIZE_CLASSES;
  className?: string;
  children: string;
}

/** One line of text beside a figure, larger on a tablet. */
export function LiveCaption({
  size = 'small',
  className,
  children,
}: LiveCaptionProps): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
      className={mergeClasses(SIZE_CLASSES[size][isTablet ? 'tablet' : 'phone'], className)}
    >
      {children}
    </Text>
  );
}
