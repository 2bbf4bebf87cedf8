import {
  convertWattsToCaloriesPerHour,
  getStrokeWorkJ,
  projectCalories,
} from '@/lib/analysis/energy';

const WORKOUT = {
  calories: 150,
  caloriesPerHour: 900,
  smoothedPace: 125,
  piece: { elapsedS: 600, distanceM: 2400, target: { type: 'time', targetValue: 1800 } },
};

test('converts 179 W to the 916 calories an hour that a monitor reports', () => {
  expect(Math.floor(convertWattsToCaloriesPerHour(179))).toBe(916);
});

test('projects the calories at the current rate', () => {
  expect(projectCalories(WORKOUT)).toBe(450);
});

test('projects nothing when not rowing', () => {
  expect(projectCalories({ ...WORKOUT, caloriesPerHour: null })).toBeNull();
});

test('divides a minute of work among its strokes', () => {
  expect(getStrokeWorkJ({ watts: 200, rate: 24 })).toBe(500);
});

test('gives no stroke work at a rate of 0', () => {
  expect(getStrokeWorkJ({ watts: 200, rate: 0 })).toBeNull();
});
