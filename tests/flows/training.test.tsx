import { screen } from 'expo-router/testing-library';

import { findWorkoutRecord } from '@/lib/db/workoutRecords';
import { advanceTime, fillField, pressControl, waitForIdle } from '@/tests/fixtures/app';
import { launchHome, pressAndWaitForSend } from '@/tests/fixtures/home';
import { BEHIND_STYLE, getSplitFigure } from '@/tests/fixtures/live';
import { getLiveWorkout, rowForSeconds, rowToFinish } from '@/tests/fixtures/rowing';
import { connectDestinations } from '@/tests/fixtures/syncScreens';
import { buildRecord } from '@/tests/fixtures/workouts';

describe('4 × 500 m', () => {
  let app;
  let workoutId;
  let monitorSplits;

  beforeEach(async () => {
    app = await launchHome({ simulator: { fixedPace: 110, startsAutomatically: true } });
    await connectDestinations(app, ['logbook']);
    await pressControl('Intervals', 'radio');
    await fillField('Repeats', '4');
    await fillField('Work', '500');
    await fillField('Rest', '30');
    await pressAndWaitForSend('Send to monitor');
    await rowForSeconds(10);
    workoutId = getLiveWorkout(app).id;
    await rowToFinish(app);
    await advanceTime(10_000);
    monitorSplits = app.services.bluetooth.monitor.getSnapshot().splits.map(({ work }) => work);
  });

  test('ends on its Summary', () => {
    expect(screen).toHavePathname(`/workout/${workoutId}`);
    expect(screen.getByText('4 × 500 m')).toBeOnTheScreen();
  });

  test('is saved with the time that the monitor measured for each interval', async () => {
    const { splits } = await findWorkoutRecord(app.runtime.database, workoutId);

    expect(splits).toMatchObject(
      [30, 30, 30, 0].map((restDurationS, index) => ({
        distanceM: 500,
        durationS: expect.closeTo(monitorSplits[index].durationS, 1),
        restDurationS,
      })),
    );
  });

  test('is uploaded to the Logbook with its intervals', () => {
    const intervals = monitorSplits.map(({ durationS }) => ({
      distance: 500,
      time: Math.round(durationS * 10),
    }));

    expect(app.services.logbookApi.listResults()).toMatchObject([
      { distance: 2000, rest_time: 900, workout: { intervals } },
    ]);
  });
});

describe('racing a saved 2k of 8:00.0', () => {
  function openSummary(record, fixedPace = 120) {
    return launchHome({
      records: [record],
      path: `/workout/${record.workout.id}`,
      simulator: { fixedPace, startsAutomatically: true },
    });
  }

  async function startRace(fixedPace) {
    const app = await openSummary(buildRecord(), fixedPace);
    await pressAndWaitForSend('Race this row');
    await rowForSeconds(10);
    return app;
  }

  test('turns the split orange at a slower pace', async () => {
    await startRace(125);

    await rowForSeconds(30);

    expect(getSplitFigure()).toHaveStyle(BEHIND_STYLE);
  });

  test.each([
    [118, 'You won by 8.0 s'],
    [121, 'Your earlier row won by 4.0 s'],
  ])('at a pace of %d s, the Summary says "%s"', async (fixedPace, expectedText) => {
    const app = await startRace(fixedPace);

    await rowToFinish(app);
    await waitForIdle();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is not offered without strokes', async () => {
    await openSummary({ ...buildRecord(), strokes: [] });

    expect(screen.queryByText('Race this row')).toBeNull();
  });
});
