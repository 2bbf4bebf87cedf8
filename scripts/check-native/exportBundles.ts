import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import {
  findFiles,
  PROJECT_ROOT,
  runExpoTool,
  withTemporaryDirectory,
} from '@/scripts/check-native/project';

export const MAX_BUNDLE_SIZE_MB = 6;

// The Hermes compiler has no Linux build for Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';
export const BUNDLE_FORMAT = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'minified JavaScript';

interface Bundle {
  platform: string;
  sizeMb: number;
  /** Paths from the project root, each with a leading slash. */
  sources: string[];
  sourcesContent: (string | null)[];
}

function readBundle(outputDirectory: string, platform: string): Bundle {
  const [path] = findFiles(join(outputDirectory, '_expo/static/js', platform), /\.(hbc|js)$/);
  const { sources, sourcesContent } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
  return { platform, sizeMb: statSync(path).size / 1e6, sources, sourcesContent };
}

/** Exports the production entry for both platforms. */
export function exportBundles(): Bundle[] {
  return withTemporaryDirectory((outputDirectory) => {
    const args = ['export', '--source-maps', '--output-dir', outputDirectory];
    runExpoTool('cli', CAN_COMPILE_BYTECODE ? args : [...args, '--no-bytecode'], PROJECT_ROOT);
    return ['ios', 'android'].map((platform) => readBundle(outputDirectory, platform));
  });
}
