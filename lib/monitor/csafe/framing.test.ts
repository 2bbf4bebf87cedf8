import fc from 'fast-check';

import { createFrameParser, encodeFrame } from '@/lib/monitor/csafe/framing';
import { decodeHex, encodeHex } from '@/utils/hex';

const byteArbitrary = fc.oneof(fc.nat(0xff), fc.integer({ min: 0xf0, max: 0xf3 }));
const contentsArbitrary = fc.array(byteArbitrary, { minLength: 1, maxLength: 50 });

test('stuffs flags in the contents and in the checksum', () => {
  expect(encodeHex(encodeFrame([0xf1, 0x03]))).toBe('f1f30103f302f2');
});

test.each([
  ['a wrong checksum', 'f1 81 76 00 f2'],
  ['an invalid stuffing pair', 'f1 f304 f4 f2'],
  ['no contents', 'f1 f2'],
  ['no start flag', '81 81 f2'],
  ['more than 120 bytes', `f1 ${'00'.repeat(200)} f2`],
])('drops a frame with %s', (_, hex) => {
  expect(createFrameParser()(decodeHex(hex))).toEqual([]);
});

test('parses the same frames however the stream is chunked', () => {
  fc.assert(
    fc.property(fc.array(contentsArbitrary), fc.integer({ min: 1, max: 60 }), (frames, length) => {
      const stream = Uint8Array.from(frames.flatMap((contents) => [...encodeFrame(contents)]));
      const parseChunk = createFrameParser();
      const parsedFrames = [];
      for (let offset = 0; offset < stream.length; offset += length) {
        parsedFrames.push(...parseChunk(stream.slice(offset, offset + length)));
      }

      expect(parsedFrames).toEqual(frames);
    }),
  );
});

test('parses a frame that follows arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.array(byteArbitrary), contentsArbitrary, (noise, contents) => {
      const parseChunk = createFrameParser();
      parseChunk(Uint8Array.from(noise));

      expect(parseChunk(encodeFrame(contents))).toEqual([contents]);
    }),
  );
});
