// Usage: node --import tsx tests/faults/rowUntilKilled.ts DATABASE_PATH
// Rows at about 100 times real speed, and prints the monitor's totals after each sample.
import { writeSync } from 'node:fs';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { createNodeServices } from '@/dev/createNodeServices';
import { MONITOR_ID } from '@/dev/monitor/advertisements';
import { createAppRuntime } from '@/lib/runtime/createAppRuntime';

async function rowUntilKilled(databasePath) {
  const services = createNodeServices({ databasePath });
  const { monitor, store } = services.bluetooth;
  const runtime = await createAppRuntime(services);
  await runtime.monitor.connect({ id: MONITOR_ID, name: 'PM5' });
  store.setState({ speed: 0 });
  monitor.startRowing();
  for (;;) {
    monitor.advance(0.5);
    const { durationS, strokeCount } = monitor.getSnapshot();
    writeSync(1, `${JSON.stringify({ durationS, strokeCount })}\n`);
    await waitForTimeout(5);
  }
}

void rowUntilKilled(process.argv[2]);
