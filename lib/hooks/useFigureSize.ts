import { useWindowDimensions } from 'react-native';

const REGULAR_PHONE_WIDTH = 390;

/** `regularSize`, reduced in proportion on a smaller phone. Large text does not reduce it. */
export function useFigureSize(regularSize: number): number {
  const { width } = useWindowDimensions();
  return Math.floor(regularSize * Math.min(1, width / REGULAR_PHONE_WIDTH));
}
