import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type LayoutSize, useLayoutSize } from '@/lib/hooks/useLayoutSize';

export interface ChartProps {
  /** What the chart shows, in a sentence for screen readers. */
  summary: string;
  /** Without it, the chart fills the free height of its parent. */
  height?: number;
}

interface ChartFrameProps extends ChartProps {
  children: (size: LayoutSize) => ReactElement;
}

/** Measures the space for a chart and renders it once the size is known. */
export function ChartFrame({ summary, height, children }: ChartFrameProps): ReactElement {
  const { onLayout, ...size } = useLayoutSize();
  return (
    <View
      onLayout={onLayout}
      className="self-stretch"
      style={height === undefined ? { flex: 1 } : { height }}
    >
      {/* A sibling, because an accessible parent would hide the chart's buttons. */}
      <View accessible role="img" aria-label={summary} className="absolute inset-0" />
      <View className="absolute inset-0">
        {size.width > 0 && size.height > 0 && children(size)}
      </View>
    </View>
  );
}
