import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
const WIDE_MIN_WIDTH = 720;
const REGULAR_MIN_WIDTH = 360;

interface WindowLayout {
  width: number;
  height: number;
  isLandscape: boolean;
  /** Both sides are long. A tablet in a narrow split screen is not one. */
  isTablet: boolean;
  /** Two columns fit: a tablet, or most phones in landscape. */
  isWide: boolean;
  /** Wide and in landscape, where one column would leave too little height. */
  hasTwoColumns: boolean;
  /** A small phone, or a regular one with large text. */
  isNarrow: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const isWide = width >= WIDE_MIN_WIDTH;
  return {
    width,
    height,
    isLandscape,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isWide,
    hasTwoColumns: isWide && isLandscape,
    isNarrow: width / fontScale < REGULAR_MIN_WIDTH,
  };
}
