import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Defs, LinearGradient, type PathProps, Stop } from 'react-native-svg';

import { type ScenePartProps, ScenePath } from '@/components/pace-view/ScenePath';
import { createHullShapes, type HullPart } from '@/lib/pace-view/hullShapes';
import { createScullerShapes, type ScullerPart } from '@/lib/pace-view/scullerShapes';
import {
  type BoatColors,
  PACE_BOAT_COLORS,
  ROWER_COLORS,
  SCENE_COLORS,
} from '@/lib/theme/sceneColors';

type Layer = PathProps & { part: HullPart | ScullerPart };

const PUDDLE_STYLE = {
  fill: SCENE_COLORS.foam,
  fillOpacity: 0.14,
  stroke: SCENE_COLORS.foam,
  strokeOpacity: 0.5,
};

/** In drawing order. */
function listLayers(colors: BoatColors, wakeGradientId: string): Layer[] {
  return [
    { part: 'wake', fill: `url(#${wakeGradientId})` },
    { part: 'oldPuddles', ...PUDDLE_STYLE },
    { part: 'newPuddles', ...PUDDLE_STYLE },
    { part: 'shadow', fill: SCENE_COLORS.edge, fillOpacity: 0.3 },
    { part: 'hull', fill: colors.hull },
    { part: 'deck', fill: colors.deck },
    { part: 'stripe', fill: colors.shirt },
    { part: 'cockpit', fill: colors.cockpit },
    { part: 'riggers', stroke: colors.hull },
    { part: 'torso', fill: colors.shirt, stroke: colors.shirt },
    { part: 'hair', fill: colors.hair },
    { part: 'face', fill: colors.skin },
    { part: 'thighs', stroke: colors.shorts },
    { part: 'shins', stroke: colors.skin },
    { part: 'shafts', stroke: colors.oar },
    { part: 'blades', fill: colors.blade, stroke: colors.blade },
    { part: 'arms', stroke: colors.skin },
  ];
}

export function Boat({
  camera,
  frame,
  name,
}: ScenePartProps & { name: 'rower' | 'paceBoat' }): ReactElement {
  const shapes = useDerivedValue(() => {
    const boat = frame.get()[name];
    return { ...createHullShapes(camera, boat), ...createScullerShapes(camera, boat) };
  });
  const wakeGradientId = `${name}Wake`;
  const layers = listLayers(name === 'rower' ? ROWER_COLORS : PACE_BOAT_COLORS, wakeGradientId);
  return (
    <>
      <Defs>
        <LinearGradient id={wakeGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={SCENE_COLORS.foam} stopOpacity={0.3} />
          <Stop offset="0.75" stopColor={SCENE_COLORS.foam} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {layers.map(({ part, ...style }) => (
        <ScenePath
          key={part}
          source={shapes}
          getShape={(shapeByPart) => {
            'worklet';
            return shapeByPart[part];
          }}
          {...style}
        />
      ))}
    </>
  );
}
