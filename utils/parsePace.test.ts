import fc from 'fast-check';

import { formatPace } from '@/utils/format';
import { parsePace } from '@/utils/parsePace';

const paceArbitrary = fc.integer({ min: 600, max: 3000 }).map((tenthCount) => tenthCount / 10);

test.each(['2:00', '2:00.0', '2:00,0', '02:00', ' 2:00 /500 m', '2：00'])(
  'reads %j as 120 s',
  (text) => expect(parsePace(text)).toEqual({ value: 120 }),
);

test.each([
  ['2', 120],
  ['200', 120],
  ['2.00', 120],
  ['2,05', 125],
  ['1525', 112.5],
  ['152,5', 112.5],
  ['1.52.5', 112.5],
  ['٢٫٠٥', 125],
])('reads the number pad entry %j as %d s', (text, value) => {
  expect(parsePace(text)).toEqual({ value });
});

test.each(['', '0:59', '5:00.1', '2:60', '95', '-2:00', '2:00.55', 'fast'])(
  'names the allowed range for %j',
  (text) => expect(parsePace(text).error).toBe('Enter a pace from 1:00 to 5:00 per 500 m.'),
);

test.each(['2.5', '2,5', '2:5'])('reports %j as ambiguous', (text) => {
  expect(parsePace(text).error).toBe(
    'Enter a pace from 1:00 to 5:00 per 500 m. For 2:05, type 2.05.',
  );
});

test('reads every allowed pace with any separator', () => {
  fc.assert(
    fc.property(paceArbitrary, fc.constantFrom(':', '.', ',', ''), (pace, separator) => {
      expect(parsePace(formatPace(pace).replace(/\D/g, separator)).value).toBe(pace);
    }),
  );
});

test('returns an error or an allowed pace for any text', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9:., ]{0,7}$/), (text) => {
      const { value, error } = parsePace(text);
      expect(error !== undefined || (value >= 60 && value <= 300)).toBe(true);
    }),
  );
});
