import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

/** Reports the result and continues, so that one run lists every failure. */
export function runCheck(description: string, assertResult: () => void): void {
  try {
    assertResult();
    console.log(`ok    ${description}`);
  } catch (error) {
    console.error(`FAIL  ${description}\n      ${String(error)}`);
    process.exitCode = 1;
  }
}

/** Ignores whitespace between XML elements. */
export function assertFileIncludes(path: string, ...expectedTexts: string[]): void {
  const text = readFileSync(path, 'utf8').replace(/>\s+</g, '><');
  for (const expectedText of expectedTexts) {
    assert(text.includes(expectedText), `Expected ${path} to include ${expectedText}`);
  }
}
