import fc from 'fast-check';

import { listStrokes, listStrokeSamples } from '@/lib/db/strokeRepository';
import { createDatabaseFixture } from '@/tests/fixtures/database';
import { buildStroke, buildWorkout } from '@/tests/fixtures/workouts';

test('reads any strokes back unchanged, each with its own force curve', async () => {
  const { database, workoutWriter } = await createDatabaseFixture();
  const strokeFields = fc.record({
    t: fc.nat(3_600_000).map((hundredths) => hundredths / 100),
    hr: fc.option(fc.integer({ min: 40, max: 220 })),
    isRest: fc.boolean(),
    isAfterGap: fc.boolean(),
    forceCurve: fc.array(fc.nat(65_535), { maxLength: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(strokeFields), async (fieldsList) => {
      const workout = buildWorkout();
      const strokes = fieldsList.map((fields, index) => buildStroke({ ...fields, index }));
      await workoutWriter.saveWorkout({ workout, splits: [], strokes }, { needsSyncJobs: false });

      expect(await listStrokes(database, workout.id)).toEqual(strokes);
    }),
  );
});

test('lists samples in stroke order, whatever the order of writing', async () => {
  const strokes = [2, 0, 1].map((index) => buildStroke({ index, t: index * 2.5 }));
  const { database } = await createDatabaseFixture([
    { workout: buildWorkout({ id: 'a' }), splits: [], strokes },
  ]);

  expect((await listStrokeSamples(database, 'a')).map(({ t }) => t)).toEqual([0, 2.5, 5]);
});
