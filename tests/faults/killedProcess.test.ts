import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { createNodeServices } from '@/dev/createNodeServices';
import { createAppRuntime } from '@/lib/runtime/createAppRuntime';
import { assertRecordConsistent } from '@/tests/faults/invariants';
import { listAllRecords } from '@/tests/fixtures/records';

/** Two seconds. */
const MAX_LOST_SAMPLE_COUNT = 4;

/** Returns the monitor's totals at each sample that the killed process received. */
async function rowAndKill(databasePath, durationS) {
  const script = join(__dirname, 'rowUntilKilled.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', script, databasePath], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const samples = [];
  for await (const line of createInterface({ input: child.stdout })) {
    samples.push(JSON.parse(line));
    if (samples.at(-1).durationS >= durationS) child.kill('SIGKILL');
  }
  return samples;
}

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'pacelane-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

test('recovers all but the last 2 s of a workout from the database file of a killed process', async () => {
  const databasePath = join(directory, 'pacelane.db');
  const samples = await rowAndKill(databasePath, 60);
  const expected = samples.at(-1 - MAX_LOST_SAMPLE_COUNT);

  const runtime = await createAppRuntime(createNodeServices({ databasePath }));
  const records = await listAllRecords(runtime.database);
  runtime.dispose();

  expect(records).toMatchObject([{ workout: { status: 'saved', endReason: 'recovered' } }]);
  expect(records[0].workout.durationS).toBeGreaterThanOrEqual(expected.durationS);
  expect(records[0].strokes.length).toBeGreaterThanOrEqual(expected.strokeCount);
  assertRecordConsistent(records[0]);
});
