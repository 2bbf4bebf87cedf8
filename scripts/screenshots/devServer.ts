import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const PORT = 8081;
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

export const DEV_SERVER_URL = `http://localhost:${PORT}`;

function isServerRunning(): Promise<boolean> {
  return fetch(`${DEV_SERVER_URL}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the dev server unless `npm run dev` is already running. Returns a function that stops it. */
export async function ensureDevServer(): Promise<() => void> {
  if (await isServerRunning()) return () => undefined;

  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--offline', '--port', String(PORT)],
    {
      cwd: 'dev',
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  );
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerRunning())) {
    if (Date.now() > deadline) {
      server.kill();
      throw new Error(`No dev server at ${DEV_SERVER_URL} after ${START_TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return () => server.kill();
}
