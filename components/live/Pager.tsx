import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getDragPosition, getSnapIndex } from '@/components/live/pagerPosition';
import { PagerSlot } from '@/components/live/PagerSlot';

const ACTIVATION_DISTANCE = 12;
const SNAP_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

interface PagerProps {
  pageCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
  renderPage: (index: number) => ReactElement;
}

/** Window-wide pages. Only the selected page is mounted, and its neighbour while it slides. */
export function Pager({
  pageCount,
  selectedIndex,
  onSelect,
  renderPage,
}: PagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const position = useSharedValue(selectedIndex);
  const [settledIndex, setSettledIndex] = useState(selectedIndex);
  const [partlyVisibleIndexes, setPartlyVisibleIndexes] = useState<number[]>([]);

  useEffect(() => {
    // A distant page replaces the current one without sliding through those in between.
    if (Math.abs(position.get() - selectedIndex) >= 2) position.set(selectedIndex);
    position.set(
      withTiming(selectedIndex, SNAP_ANIMATION, () => scheduleOnRN(setSettledIndex, selectedIndex)),
    );
  }, [position, selectedIndex]);

  useAnimatedReaction(
    () => (Number.isInteger(position.get()) ? null : Math.floor(position.get())),
    (leftIndex, previousLeftIndex) => {
      if (leftIndex === previousLeftIndex) return;
      scheduleOnRN(setPartlyVisibleIndexes, leftIndex === null ? [] : [leftIndex, leftIndex + 1]);
    },
  );

  const swipe = Gesture.Pan()
    .withTestId('pager-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      position.set(getDragPosition(selectedIndex, -translationX / width, pageCount));
    })
    .onEnd(({ translationX, velocityX }) => {
      const index = getSnapIndex(
        selectedIndex,
        -translationX / width,
        -velocityX / width,
        pageCount,
      );
      position.set(withTiming(index, SNAP_ANIMATION));
      scheduleOnRN(onSelect, index);
    });

  const mountedIndexes = Array.from({ length: pageCount }, (_, index) => index).filter((index) =>
    [selectedIndex, settledIndex, ...partlyVisibleIndexes].includes(index),
  );
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        {mountedIndexes.map((index) => (
          <PagerSlot key={index} index={index} position={position} width={width}>
            {renderPage(index)}
          </PagerSlot>
        ))}
      </View>
    </GestureDetector>
  );
}
