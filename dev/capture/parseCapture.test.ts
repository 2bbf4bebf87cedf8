import fc from 'fast-check';

import { CaptureFormatError, parseCapture } from '@/dev/capture/parseCapture';

const EVENT = { timeMs: 451, direction: 'notify', characteristic: '003a', hex: '00ff' };
const LINE = JSON.stringify(EVENT);

test('accepts a byte order mark, Windows line endings and blank lines', () => {
  expect(parseCapture(`\uFEFF${LINE}\r\n\r\n  ${LINE}\r\n`)).toEqual([EVENT, EVENT]);
});

test('accepts an upper-case characteristic', () => {
  expect(parseCapture(LINE.replace('003a', '003A'))).toEqual([EVENT]);
});

test.each([
  [{ timeMs: '451' }, 'timeMs: Expected a number of milliseconds, received "451"'],
  [{ hex: '0ff' }, 'hex: Expected pairs of hexadecimal digits, received "0ff"'],
  [{ hex: undefined }, 'hex: Expected pairs of hexadecimal digits, received undefined'],
  [
    { characteristic: 31 },
    'characteristic: Expected 4 hexadecimal digits, such as "0031", received 31',
  ],
  [
    { direction: 'rx' },
    'direction: Expected "notify", "write", "connect" or "disconnect", received "rx"',
  ],
])('names the line, field and value of %j', (fields, expectedMessage) => {
  const text = `${LINE}\n\n${JSON.stringify({ ...EVENT, ...fields })}`;

  expect(() => parseCapture(text)).toThrow(`line 3: ${expectedMessage}`);
});

test('names a line that was cut short', () => {
  expect(() => parseCapture(`${LINE}\n{"timeMs":9`)).toThrow('line 2: Expected one JSON object');
});

test('rejects a file without events', () => {
  expect(() => parseCapture('\n')).toThrow('Expected at least 1 event, received 0');
});

test('rejects arbitrary text and JSON with a CaptureFormatError', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
      expect(() => parseCapture(text)).toThrow(CaptureFormatError);
    }),
  );
});
