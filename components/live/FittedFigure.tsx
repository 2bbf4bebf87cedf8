import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { useLiveLayout } from '@/components/live/useLiveLayout';
import { Figure } from '@/components/ui/figure';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { measureFigureWidth } from '@/lib/theme/figureMetrics';
import type { ColorToken } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const SUFFIX_SIZE_RATIO = 0.36;
// Text measurement rounds up, and a figure that is one pixel too wide would be ellipsised.
const WIDTH_FRACTION = 0.98;
const CAPTION_HEIGHTS = { phone: 80, tablet: 112 };

interface FittedFigureProps {
  text: string;
  /** Set smaller after `text`, such as the tenths of a split. */
  suffix?: string;
  color: ColorToken;
  /** Read by screen readers. */
  label: string;
  /** Up to two lines below the figure. */
  children: ReactNode;
}

function measureWidthEm(text: string, suffix: string): number {
  return measureFigureWidth(text, 1) + measureFigureWidth(suffix, SUFFIX_SIZE_RATIO);
}

/** The largest figure that fits a page's main area. */
export function FittedFigure({
  text,
  suffix = '',
  color,
  label,
  children,
}: FittedFigureProps): ReactElement {
  const { colors } = useTheme();
  const { mainWidth, isTablet } = useLiveLayout();
  const { height, onLayout } = useLayoutSize();
  const captionHeight = CAPTION_HEIGHTS[isTablet ? 'tablet' : 'phone'];
  // Dashes and countdowns take the size of a split, so that the page does not jump between them.
  const widthEm = Math.max(measureWidthEm(text, suffix), measureWidthEm('0:00', '.0'));
  const maxSize = height > captionHeight ? height - captionHeight : Infinity;
  const size = Math.floor(Math.min((mainWidth * WIDTH_FRACTION) / widthEm, maxSize));

  return (
    <View className="flex-1 items-center justify-center" onLayout={onLayout}>
      <Figure size={size} aria-label={label} style={{ color: colors[color] }}>
        {text}
        <NativeText allowFontScaling={false} style={{ fontSize: size * SUFFIX_SIZE_RATIO }}>
          {suffix}
        </NativeText>
      </Figure>
      <View className="items-center gap-2 self-stretch" style={{ height: captionHeight }}>
        {children}
      </View>
    </View>
  );
}
