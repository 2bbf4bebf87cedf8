import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. On failure, throws an error that includes the standard error. */
export function runExpoTool(tool: 'cli' | 'autolinking', args: string[], cwd: string): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export function withTemporaryDirectory<Result>(operation: (directory: string) => Result): Result {
  const directory = realpathSync(mkdtempSync(join(tmpdir(), 'pacelane-')));
  try {
    return operation(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Searches recursively and returns absolute paths. */
export function findFiles(directory: string, pathPattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => pathPattern.test(path))
    .map((path) => join(directory, path));
}
