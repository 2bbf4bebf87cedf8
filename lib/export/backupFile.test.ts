import fc from 'fast-check';

import { decodeBackup, encodeBackup } from '@/lib/export/backupFile';
import { buildTwoIntervalRecord, recordArbitrary } from '@/tests/fixtures/exportRecords';
import { DESTINATION_IDS } from '@/types/sync';

const BACKUP = { record: buildTwoIntervalRecord(), remoteCopies: [] };

const remoteCopyArbitrary = fc.record({
  destination: fc.constantFrom(...DESTINATION_IDS),
  accountId: fc.string(),
  remoteId: fc.string(),
});

function decodeAfterEdit(editFile) {
  const file = JSON.parse(encodeBackup(BACKUP));
  editFile(file);
  return decodeBackup(JSON.stringify(file));
}

test('decodes any encoded workout and its remote ids unchanged', () => {
  fc.assert(
    fc.property(recordArbitrary, fc.array(remoteCopyArbitrary), (record, remoteCopies) => {
      expect(decodeBackup(encodeBackup({ record, remoteCopies }))).toEqual({
        record,
        remoteCopies,
      });
    }),
  );
});

test('ignores fields that it does not know', () => {
  expect(decodeAfterEdit((file) => (file.workout.machine = 'RowErg'))).toEqual(BACKUP);
});

test('reads stroke columns by name and not by position', () => {
  const backup = decodeAfterEdit(({ strokes }) =>
    [strokes.columns, ...strokes.rows].forEach((cells) => cells.reverse()),
  );

  expect(backup).toEqual(BACKUP);
});

test('reports a later version without validating its content', () => {
  expect(decodeBackup('{"format":"pacelane-workout","version":2}')).toBe('newerFormat');
});

test.each([
  ['another format', (file) => (file.format = 'other')],
  ['a missing total', (file) => delete file.workout.distanceM],
  ['a negative distance', (file) => (file.workout.distanceM = -1)],
  ['a date out of range', (file) => (file.workout.startedAt = 1e18)],
  ['an unfinished workout', (file) => (file.workout.status = 'recording')],
  ['a short stroke row', (file) => file.strokes.rows[0].pop()],
  ['strokes out of order', (file) => file.strokes.rows.reverse()],
  ['a repeated split', (file) => file.splits.push(file.splits[0])],
])('reports a file with %s as corrupt', (_, editFile) => {
  expect(decodeAfterEdit(editFile)).toBe('corrupt');
});

test('reports a file truncated at any length as corrupt', () => {
  const text = encodeBackup(BACKUP);

  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => {
      expect(decodeBackup(text.slice(0, length))).toBe('corrupt');
    }),
  );
});

test('reports any other JSON as corrupt', () => {
  fc.assert(
    fc.property(fc.json(), (text) => {
      expect(decodeBackup(text)).toBe('corrupt');
    }),
  );
});
