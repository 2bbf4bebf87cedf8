import type { ReactElement } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { Camera } from '@/lib/pace-view/camera';
import type { SceneFrame } from '@/lib/pace-view/sceneFrame';
import type { Shape } from '@/lib/pace-view/svgPaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The props that every moving part of the scene takes. */
export interface ScenePartProps {
  camera: Camera;
  frame: DerivedValue<SceneFrame>;
}

interface ScenePathProps<Source> extends Omit<PathProps, 'd'> {
  source: DerivedValue<Source>;
  /** A worklet. */
  getShape: (source: Source) => Shape;
}

/** A path that is redrawn on the UI thread whenever `source` changes. */
export function ScenePath<Source>({
  source,
  getShape,
  ...props
}: ScenePathProps<Source>): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ ...getShape(source.get()) }));
  return (
    <AnimatedPath
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      animatedProps={animatedProps}
      {...props}
    />
  );
}
