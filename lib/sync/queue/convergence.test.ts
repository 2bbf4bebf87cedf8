import fc from 'fast-check';

import { listAllWorkouts } from '@/tests/fixtures/database';
import {
  createQueueFixture,
  flushPromises,
  HOUR_MS,
  MINUTE_MS,
  WORKOUT_ID,
} from '@/tests/fixtures/sync';

const ACTIONS = {
  editNote: ({ sync }, index) => sync.updateNote(WORKOUT_ID, `Note ${index}`),
  deleteWorkout: ({ sync }) => sync.deleteWorkout(WORKOUT_ID, { removeFromLogbook: true }),
  goOffline: ({ network }) => network.setAirplaneMode(true),
  goOnline: ({ network }) => network.setAirplaneMode(false),
  loseResponses: ({ logbook }) => Object.assign(logbook, { losesResponses: true }),
  deliverResponses: ({ logbook }) => Object.assign(logbook, { losesResponses: false }),
  delayCalls: ({ logbook }) => setTimeout(logbook.hang(), 20_000),
  fillDisk: ({ setDiskFull }) => setDiskFull(true),
  freeDisk: ({ setDiskFull }) => setDiskFull(false),
  switchOff: ({ sync }) => sync.setEnabled('logbook', false),
  switchOn: ({ sync }) => sync.setEnabled('logbook', true),
  sendEarlierWorkouts: ({ sync }) => sync.sendEarlierWorkouts('logbook'),
  restartQueue: ({ restartQueue }) => restartQueue(),
  advanceTime: () => jest.advanceTimersByTimeAsync(MINUTE_MS),
};

const RECOVERY_ACTIONS = [
  'freeDisk',
  'deliverResponses',
  'goOnline',
  'switchOn',
  'sendEarlierWorkouts',
];

async function applyActions(fixture, names) {
  for (const [index, name] of names.entries()) {
    try {
      await ACTIONS[name](fixture, index);
    } catch (error) {
      if (!error.message.includes('SQLITE_FULL')) throw error;
    }
    await flushPromises();
  }
}

test('leaves the destination equal to the phone after any sequence of edits and faults', async () => {
  const firstActionArbitrary = fc.constantFrom(
    'goOnline',
    'goOffline',
    'loseResponses',
    'delayCalls',
  );
  const actionsArbitrary = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    minLength: 3,
    maxLength: 14,
  });

  await fc.assert(
    fc.asyncProperty(firstActionArbitrary, actionsArbitrary, async (firstAction, actions) => {
      const fixture = await createQueueFixture();
      await applyActions(fixture, [firstAction]);
      await fixture.saveWorkout({ distanceM: 100, durationS: 20 });

      await applyActions(fixture, [...actions, ...RECOVERY_ACTIONS]);
      await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

      const remoteWorkouts = [...fixture.logbook.copies.values()].map(({ workout }) => workout);
      expect(remoteWorkouts).toEqual(await listAllWorkouts(fixture.database));
    }),
  );
});
