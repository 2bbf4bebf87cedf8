import { decodeBackup } from '@/lib/export/backupFile';
import { buildSendContext, CLOUD_ACCOUNT_ID, createCloudFixture } from '@/tests/fixtures/cloud';
import { buildRecord } from '@/tests/fixtures/workouts';

const RECORD = buildRecord({ id: 'w1', note: 'Zürich 🚣\r\n--"quoted"' });
const HEART_RATE_RECORD = buildRecord({
  id: 'w2',
  avgHr: 157,
  maxHr: 181,
  heartRateSource: 'strap',
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('names the file by the workout id', async () => {
    const { destination } = await createCloudFixture(platform);

    await expect(destination.send(RECORD, buildSendContext())).resolves.toBe('w1.json');
  });

  test('stores the workout with its remote ids', async () => {
    const { destination, listFiles } = await createCloudFixture(platform);
    const remoteCopies = [{ destination: 'logbook', accountId: '7', remoteId: '123' }];

    await destination.send(RECORD, buildSendContext({ remoteCopies }));

    expect(decodeBackup(listFiles()[0].content)).toEqual({ record: RECORD, remoteCopies });
  });

  test('replaces the file on an update', async () => {
    const { destination, listFiles } = await createCloudFixture(platform);
    const remoteId = await destination.send(RECORD, buildSendContext());

    await destination.update(
      remoteId,
      buildRecord({ id: 'w1', note: 'Edited' }),
      buildSendContext(),
    );

    expect(listFiles().map((file) => decodeBackup(file.content).record.workout.note)).toEqual([
      'Edited',
    ]);
  });

  test('removes the file of a send that was never confirmed', async () => {
    const { destination, listFiles } = await createCloudFixture(platform);
    await destination.send(RECORD, buildSendContext());

    await destination.remove(await destination.findRemoteId(RECORD.workout), CLOUD_ACCOUNT_ID);

    expect(listFiles()).toEqual([]);
  });

  test('counts a missing file as removed', async () => {
    const { destination } = await createCloudFixture(platform);

    await expect(destination.remove('w1.json', CLOUD_ACCOUNT_ID)).resolves.toBeUndefined();
  });

  test('keeps the files on a disconnection', async () => {
    const { destination, listFiles } = await createCloudFixture(platform);
    await destination.send(RECORD, buildSendContext());

    await destination.disconnect();

    expect(listFiles()).toHaveLength(1);
  });
});

test('omits every heart rate from an iCloud backup', async () => {
  const { destination, listFiles } = await createCloudFixture('ios');

  await destination.send(HEART_RATE_RECORD, buildSendContext());

  expect(decodeBackup(listFiles()[0].content).record).toEqual(
    buildRecord({ id: 'w2', heartRateSource: 'strap' }),
  );
});

test("omits HealthKit's id from an iCloud backup", async () => {
  const { destination, listFiles } = await createCloudFixture('ios');
  const healthCopy = {
    destination: 'health',
    accountId: 'appleHealth',
    remoteId: 'HEALTHKIT-UUID',
  };

  await destination.send(RECORD, buildSendContext({ remoteCopies: [healthCopy] }));

  expect(decodeBackup(listFiles()[0].content).remoteCopies).toEqual([
    { ...healthCopy, remoteId: 'w1' },
  ]);
});

test("writes nothing to a Google account other than the job's", async () => {
  const { destination, listFiles } = await createCloudFixture('android');

  const result = destination.send(RECORD, buildSendContext({ accountId: 'other@example.com' }));

  await expect(result).rejects.toMatchObject({ kind: 'reconnect' });
  expect(listFiles()).toEqual([]);
});
