import { listDeliveries } from '@/lib/sync/deliveries';
import { createQueueFixture, flushPromises, WORKOUT_ID } from '@/tests/fixtures/sync';
import { DESTINATION_IDS } from '@/types/sync';

async function getStatuses(database) {
  await flushPromises();
  const deliveries = await listDeliveries(database, WORKOUT_ID);
  return Object.fromEntries(deliveries.map(({ destination, status }) => [destination, status]));
}

test('shows a workout as sent while an update to it waits', async () => {
  const { sync, network, saveWorkout, database } = await createQueueFixture();
  await saveWorkout();
  network.setAirplaneMode(true);

  await sync.updateNote(WORKOUT_ID, 'Edited');

  expect(await getStatuses(database)).toEqual({ logbook: 'sent' });
});

test('shows a workout as sent after a disconnection', async () => {
  const { sync, saveWorkout, database } = await createQueueFixture();
  await saveWorkout();

  await sync.disconnect('logbook');

  expect(await getStatuses(database)).toEqual({ logbook: 'sent' });
});

test.each([
  [false, 'disabled'],
  [true, 'notSent'],
])('with enabled = %s shows a workout saved while off as %s', async (enabled, expectedStatus) => {
  const { sync, saveWorkout, database } = await createQueueFixture();
  await sync.setEnabled('logbook', false);
  await saveWorkout();

  await sync.setEnabled('logbook', enabled);

  expect(await getStatuses(database)).toEqual({ logbook: expectedStatus });
});

test('offers no other destination for an imported workout', async () => {
  const { saveWorkout, database } = await createQueueFixture(DESTINATION_IDS);

  await saveWorkout({ source: 'imported' });

  expect(await getStatuses(database)).toEqual({ cloud: 'sent' });
});
