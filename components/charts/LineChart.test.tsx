import { fireEvent, render, screen } from '@testing-library/react-native';

import { DISTANCE_AXIS, PACE_AXIS } from '@/components/charts/axes';
import { LineChart } from '@/components/charts/LineChart';

test('clips the orange line by the rule that Android does not cache', () => {
  render(
    <LineChart
      summary="Pace"
      xAxis={DISTANCE_AXIS}
      yAxis={PACE_AXIS}
      points={[
        { x: 0, y: 118 },
        { x: 500, y: 124 },
      ]}
      targets={[{ fromX: 0, toX: 500, y: 120 }]}
    />,
  );

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 320, height: 200 } } });

  expect(screen.UNSAFE_getByProps({ color: 'pace-behind' }).props.clipRule).toBe('nonzero');
});
