import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { findFiles, PROJECT_ROOT } from '@/scripts/check-native/project';
import { runCheck } from '@/scripts/check-native/runCheck';

function findErrorLines(node: SgNode): number[] {
  // The parser recovers from a missing token by inserting an empty leaf.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(findErrorLines);
}

function findSyntaxErrorLines(source: string): number[] {
  return findErrorLines(parse('swift', source).root());
}

/** A smoke check: the grammar knows no types, and it rejects some valid Swift. */
export function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  runCheck('the Swift parser reports a missing brace', () =>
    assert.notDeepEqual(findSyntaxErrorLines('func run() { if true { }'), []),
  );
  for (const directory of ['modules', 'targets']) {
    for (const path of findFiles(join(PROJECT_ROOT, directory), /\.swift$/)) {
      runCheck(`${relative(PROJECT_ROOT, path)} parses`, () => {
        const lines = findSyntaxErrorLines(readFileSync(path, 'utf8'));
        assert(lines.length === 0, `Syntax errors at lines ${lines.join(', ')}`);
      });
    }
  }
}
