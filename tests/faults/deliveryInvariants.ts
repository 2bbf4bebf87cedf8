import assert from 'node:assert/strict';

import { decodeBackup } from '@/lib/export/backupFile';
import { getResultKey } from '@/lib/sync/destinations/logbook/resultKey';
import { isShortWorkout } from '@/lib/sync/shortWorkout';

/** Compares `fields` of each item, in any order. */
function assertSameItems(destinationId, actualItems, expectedItems, fields) {
  const [actual, expected] = [actualItems, expectedItems].map((items) => ({
    [destinationId]: items
      .map((item) => JSON.stringify(item, fields))
      .sort()
      .join(),
  }));
  assert.deepEqual(actual, expected);
}

function assertInHealthStore(workouts, healthStore) {
  if (healthStore.kind !== 'healthConnect') {
    return assertSameItems('health', healthStore.workouts, workouts, ['startedAt', 'distanceM']);
  }

  const sessions = [...healthStore.recordsByClientId]
    .filter(([, { recordType }]) => recordType === 'ExerciseSession')
    .map(([clientRecordId]) => ({ id: clientRecordId.split(':')[0] }));
  assertSameItems('health', sessions, workouts, ['id']);
}

/** Totals are compared too, since they reveal a copy that was sent before its amendment. */
export function assertDeliveredOnce(records, { logbookApi, stravaApi, cloud, healthStore }) {
  const workouts = records.map((record) => record.workout);
  const resultKeys = workouts.filter((workout) => !isShortWorkout(workout)).map(getResultKey);
  const activities = stravaApi.listActivities().map(({ fields }) => ({ id: fields.external_id }));
  const backups = [...cloud.filesById.values()].map(
    ({ content }) => decodeBackup(content).record.workout,
  );

  assertSameItems('logbook', logbookApi.listResults(), resultKeys, ['date', 'distance', 'time']);
  assertSameItems('sharing', activities, workouts, ['id']);
  assertSameItems('cloud', backups, workouts, ['id', 'distanceM', 'durationS']);
  assertInHealthStore(workouts, healthStore);
}
