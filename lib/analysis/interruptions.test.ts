import { listInterruptions } from '@/lib/analysis/interruptions';
import { buildRecord, buildSplit, buildStroke, buildWorkout } from '@/tests/fixtures/workouts';

function listInterruptionsOf1k(strokes, splits = []) {
  return listInterruptions({
    workout: buildWorkout({ distanceM: 1000 }),
    strokes: strokes.map(buildStroke),
    splits: splits.map(buildSplit),
  });
}

test('finds none in a continuous workout', () => {
  expect(listInterruptions(buildRecord())).toEqual([]);
});

test('spans a gap between the strokes on either side', () => {
  expect(listInterruptionsOf1k([{ distanceM: 400 }, { distanceM: 995, isAfterGap: true }])).toEqual(
    [{ type: 'gap', fromM: 400, toM: 995 }],
  );
});

test('starts a gap at 0 after connecting mid-workout', () => {
  expect(listInterruptionsOf1k([{ distanceM: 995, isAfterGap: true }])).toEqual([
    { type: 'gap', fromM: 0, toM: 995 },
  ]);
});

test('ends a gap at the finish when the last strokes are missing', () => {
  expect(listInterruptionsOf1k([{ distanceM: 800 }])).toEqual([
    { type: 'gap', fromM: 800, toM: 1000 },
  ]);
});

test('puts a pause at the last stroke before it', () => {
  expect(listInterruptionsOf1k([{ distanceM: 980 }, { distanceM: 995, segmentIndex: 1 }])).toEqual([
    { type: 'pause', fromM: 980, toM: 980 },
  ]);
});

test('puts a rest between intervals but not after the last', () => {
  const strokes = [{ distanceM: 495 }, { distanceM: 995, segmentIndex: 1, intervalIndex: 1 }];
  const splits = [{ restDurationS: 60 }, { index: 1, restDurationS: 60 }];

  expect(listInterruptionsOf1k(strokes, splits)).toEqual([{ type: 'rest', fromM: 500, toM: 500 }]);
});
