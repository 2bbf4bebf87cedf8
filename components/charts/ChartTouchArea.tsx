import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

interface ChartTouchAreaProps {
  onTouch: (pixelX: number) => void;
  children: ReactNode;
}

/** Reports taps and horizontal drags. A vertical drag is left to the enclosing scroll view. */
export function ChartTouchArea({ onTouch, children }: ChartTouchAreaProps): ReactElement {
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onTouch(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onTouch(x));
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
