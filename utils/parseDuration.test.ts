import fc from 'fast-check';

import { formatDuration } from '@/utils/format';
import { parseDuration } from '@/utils/parseDuration';

const RANGE = { minimum: 20, maximum: 36_000 };

test.each([
  ['30:00', 1800],
  ['30:00.0', 1800],
  ['30', 1800],
  ['30,00', 1800],
  ['3000', 1800],
  ['0.45', 45],
  ['.45', 45],
  ['90', 5400],
  ['120.00', 7200],
  ['1.30.00', 5400],
  ['13000', 5400],
  ['10:00:00', 36_000],
  ['30.', 1800],
  ['30 min', 1800],
  ['90s', 90],
  ['1 h 30 min', 5400],
])('reads %j as %d s', (text, value) => {
  expect(parseDuration(text, RANGE)).toEqual({ value });
});

test('reads two digits as seconds where minutes exceed the range', () => {
  expect(parseDuration('90', { minimum: 0, maximum: 595 })).toEqual({ value: 90 });
});

test('does not read an empty field as 0 s', () => {
  expect(parseDuration('', { minimum: 0, maximum: 595 }).value).toBeUndefined();
});

test.each(['1.5', '2,5', '120'])('gives an example for the ambiguous %j', (text) => {
  expect(parseDuration(text, RANGE).error).toBe(
    'Enter a time from 0:20 to 10:00:00. For 1:30, type 1.30.',
  );
});

test.each(['', '0', '0:19', '10:00:01', '4:60', '1:60:00', 'long'])(
  'names the allowed range for %j',
  (text) => expect(parseDuration(text, RANGE).error).toBe('Enter a time from 0:20 to 10:00:00.'),
);

test('reads every allowed time with any separator', () => {
  const durationArbitrary = fc.integer({ min: 20, max: 36_000 });
  fc.assert(
    fc.property(durationArbitrary, fc.constantFrom(':', '.', ','), (durationS, separator) => {
      const text = formatDuration(durationS).replace(/:/g, separator);
      expect(parseDuration(text, RANGE).value).toBe(durationS);
    }),
  );
});
