// Jest and the browser call a worklet as an ordinary function. These tests run its serialised form.
import { act, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as Reanimated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { Water } from '@/components/pace-view/Water';
import { reportLayout, waitForIdle } from '@/tests/fixtures/app';
import { rowWorkout } from '@/tests/fixtures/live';
import { runWorklet } from '@/tests/fixtures/uiRuntime';
import { countTenths } from '@/utils/math';

// Short enough for a distance marker and the finish line to be drawn together.
const PLAN_200_M = { type: 'distance', targetValue: 200, targetPace: 120 };

let frameCallback;

beforeAll(() => {
  const createSharedValue = Reanimated.useSharedValue;
  Object.assign(Reanimated, {
    useSharedValue: (value) => useState(() => createSharedValue(value))[0],
    useDerivedValue: (worklet) => createSharedValue(runWorklet(worklet)),
    useAnimatedProps: runWorklet,
    useAnimatedStyle: runWorklet,
    useFrameCallback(worklet) {
      frameCallback = worklet;
      return { setActive: () => undefined };
    },
  });
});

async function rowInPaceView() {
  await rowWorkout({ plan: PLAN_200_M, fixedPace: 125, settings: { lastLivePageId: 'paceView' } });
  await reportLayout();
}

/** Returns the scene after each display frame of one second. */
function runFrames(frameRateHz) {
  const { frame } = screen.UNSAFE_getByType(Water).props;
  return Array.from({ length: frameRateHz }, () => {
    runWorklet(frameCallback, { timeSincePreviousFrame: 1000 / frameRateHz });
    return frame.get();
  });
}

test('rejects a worklet that calls an ordinary function', () => {
  const worklet = () => {
    'worklet';
    return countTenths(1);
  };

  expect(() => runWorklet(worklet)).toThrow('Called non-worklet countTenths on the UI thread');
});

test('draws every moving path of the Pace view', async () => {
  await rowInPaceView();

  const shapes = screen.UNSAFE_getAllByType(Path).flatMap(({ props }) => props.animatedProps ?? []);

  expect(shapes.map(({ d }) => d).join('')).toMatch(/^M[-\d. AMLZ]+$/);
});

test('moves the rower on every frame between two samples', async () => {
  await rowInPaceView();

  const distancesM = runFrames(60).map(({ rower }) => rower.distanceM);

  expect(new Set(distancesM).size).toBe(60);
});

test('draws 60 frames a second on a 120 Hz display', async () => {
  await rowInPaceView();

  const [initialFrame, ...frames] = runFrames(120);

  expect(new Set(frames.filter((frame) => frame !== initialFrame)).size).toBe(60);
});

test('turns the page on a swipe', async () => {
  await rowWorkout();
  const { onUpdate, onEnd } = getByGestureTestId('pager-swipe').handlers;

  await act(async () => {
    runWorklet(onUpdate, { translationX: -200 });
    runWorklet(onEnd, { translationX: -200, velocityX: 0 }, true);
  });
  await waitForIdle();

  expect(screen.getByRole('img', { name: /^Your boat/ })).toBeOnTheScreen();
});
