// Usage: npm run -s replay -- FILE...
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { parseCapture } from '@/dev/capture/parseCapture';
import { replayCapture } from '@/dev/capture/replayCapture';
import { runWithFakeTimers } from '@/dev/fakeTimers';
import { listWorkoutReports, type WorkoutReport } from '@/scripts/replay/workoutReport';

/** Ten hours of rowing with force curves take about 40 MB. */
const MAX_FILE_SIZE_BYTES = 200_000_000;

function readCaptureText(file: string): string {
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const { size } = statSync(path);
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new Error(`Expected at most ${MAX_FILE_SIZE_BYTES} bytes, received ${size}`);
  }
  return readFileSync(path, 'utf8');
}

async function replayFile(file: string): Promise<WorkoutReport[]> {
  const events = parseCapture(readCaptureText(file));
  const database = await runWithFakeTimers(Date.now(), (clock) =>
    replayCapture(events, (durationMs) => clock.tickAsync(durationMs)),
  );
  return listWorkoutReports(database);
}

async function replayFiles(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s replay -- FILE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      console.log(JSON.stringify({ file, workouts: await replayFile(file) }));
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
