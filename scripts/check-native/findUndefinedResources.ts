import { readFileSync } from 'node:fs';
import { basename, join, parse } from 'node:path';

import { findFiles } from '@/scripts/check-native/project';

/** Each pattern captures a resource's type and name. */
const DEFINITION_PATTERNS = [
  /<(string|color|style) name="([\w.]+)"/g,
  /<string-(array) name="(\w+)"/g,
  /@\+(id)\/(\w+)/g,
];
const REFERENCE_PATTERNS = [/\bR\.(\w+)\.(\w+)/g, /@(\w+)\/([\w.]+)/g];

function matchResources(text: string, patterns: RegExp[]): string[] {
  const matches = patterns.flatMap((pattern) => [...text.matchAll(pattern)]);
  return matches.map(([, type, name]) => `${type}/${name}`);
}

/** "res/drawable-nodpi/logo.png" → "drawable/logo" */
function getFileResource(path: string): string {
  const { dir, name } = parse(path);
  return `${basename(dir).split('-')[0]}/${name}`;
}

/** Lists the Android resources that a module's Kotlin and XML use without defining. */
export function findUndefinedResources(sourceDirectory: string): string[] {
  const text = findFiles(sourceDirectory, /\.(kt|xml)$/)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  const definedResources = new Set([
    ...matchResources(text, DEFINITION_PATTERNS),
    ...findFiles(join(sourceDirectory, 'res'), /\.\w+$/).map(getFileResource),
  ]);
  return matchResources(text, REFERENCE_PATTERNS).filter((name) => !definedResources.has(name));
}
