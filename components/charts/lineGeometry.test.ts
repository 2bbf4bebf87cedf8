import { DISTANCE_AXIS, PACE_AXIS } from '@/components/charts/axes';
import { createLineGeometry } from '@/components/charts/lineGeometry';

function createPaceGeometry(paces, data = {}) {
  const points = paces.map((y, index) => ({ x: index * 10, y }));
  return createLineGeometry(
    { points, xAxis: DISTANCE_AXIS, yAxis: PACE_AXIS, ...data },
    { width: 324, height: 190 },
  );
}

const PACES_WITH_OUTLIER = [119, 121, 120, 400, 120, 119, 121, 120];

test('puts the faster pace higher', () => {
  const { plot } = createPaceGeometry([110, 120]);

  expect(plot.yScale(110)).toBeLessThan(plot.yScale(120));
});

test('leaves an outlier out of the scale', () => {
  expect(createPaceGeometry(PACES_WITH_OUTLIER).plot.yScale.domain()).toEqual([116, 124]);
});

test('draws an outlier on the edge of the plot', () => {
  const { pixels, plot } = createPaceGeometry(PACES_WITH_OUTLIER);

  expect(pixels[3][1]).toBe(plot.bottom);
});

test('keeps every marked point in the scale', () => {
  const { plot } = createPaceGeometry(PACES_WITH_OUTLIER, { hasMarkers: true });

  expect(plot.yScale.domain()[1]).toBeGreaterThanOrEqual(400);
});

test('keeps a 20-stroke sprint in the scale of a long steady workout', () => {
  const paces = [...Array(1000).fill(125), ...Array(20).fill(100)];

  expect(createPaceGeometry(paces).plot.yScale.domain()[0]).toBe(100);
});

test('keeps the uneven strokes of a short workout in the scale', () => {
  const { plot } = createPaceGeometry([305, 272, 270, 298, 271, 273, 300, 272, 271]);

  expect(plot.yScale.domain()).toEqual([270, 310]);
});

test('includes a distant target in the scale', () => {
  const { plot } = createPaceGeometry([120, 121], { targets: [{ fromX: 0, toX: 10, y: 100 }] });

  expect(plot.yScale.domain()[0]).toBe(100);
});

test('starts a new subpath at a break', () => {
  const points = [0, 1, 2, 3].map((x) => ({ x, y: 120, isAfterBreak: x === 2 }));

  expect(createPaceGeometry([], { points }).linePath.match(/M/g)).toHaveLength(2);
});

test('labels the x axis with round values and the unit', () => {
  const { xLabels } = createPaceGeometry([120], { xExtent: [0, 2000] });

  expect(xLabels.map(({ text }) => text)).toEqual(['0', '500', '1,000', '1,500', '2,000 m']);
});

test('draws at most one vertex a pixel', () => {
  const { pixels, plot } = createPaceGeometry(
    Array.from({ length: 15_000 }, (_, index) => 120 + (index % 7)),
  );

  expect(pixels.length).toBeLessThanOrEqual(plot.right - plot.left);
});

test('has an empty path without points', () => {
  expect(createPaceGeometry([]).linePath).toBe('');
});
