import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface LayoutSize {
  width: number;
  height: number;
}

/** The size of the view that receives `onLayout`. Both sides are 0 before its first layout. */
export function useLayoutSize(): LayoutSize & { onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<LayoutSize>({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setSize({ width: layout.width, height: layout.height });
  }, []);
  return { ...size, onLayout };
}
