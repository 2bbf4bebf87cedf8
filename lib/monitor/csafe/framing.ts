const EXTENDED_START_FLAG = 0xf0;
const START_FLAG = 0xf1;
const STOP_FLAG = 0xf2;
const STUFFING_FLAG = 0xf3;

/** The monitor's limit, flags and stuffing included. */
export const MAX_FRAME_LENGTH = 120;

function getChecksum(bytes: readonly number[]): number {
  return bytes.reduce((checksum, byte) => checksum ^ byte, 0);
}

function isFlag(byte: number): boolean {
  return byte >= EXTENDED_START_FLAG && byte <= STUFFING_FLAG;
}

export function encodeFrame(contents: readonly number[]): Uint8Array {
  const stuffedBytes = [...contents, getChecksum(contents)].flatMap((byte) =>
    isFlag(byte) ? [STUFFING_FLAG, byte - EXTENDED_START_FLAG] : byte,
  );
  return Uint8Array.from([START_FLAG, ...stuffedBytes, STOP_FLAG]);
}

/** The contents of a frame, given the bytes between its flags. Null if they are corrupt. */
function decodeFrameBody(body: readonly number[]): number[] | null {
  const bytes: number[] = [];
  for (let index = 0; index < body.length; index += 1) {
    if (body[index] === STUFFING_FLAG) {
      index += 1;
      const unstuffedByte = EXTENDED_START_FLAG + body[index];
      if (!isFlag(unstuffedByte)) return null;
      bytes.push(unstuffedByte);
    } else {
      bytes.push(body[index]);
    }
  }
  const checksum = bytes.pop();
  return bytes.length > 0 && checksum === getChecksum(bytes) ? bytes : null;
}

/**
 * Returns a function that takes the next chunk of a byte stream and returns the contents of the
 * frames that it completes. Corrupt frames and bytes outside a frame are dropped.
 */
export function createFrameParser(): (chunk: Uint8Array) => number[][] {
  let body: number[] | null = null;

  return (chunk) => {
    const frames: number[][] = [];
    for (const byte of chunk) {
      if (byte === START_FLAG) {
        body = [];
      } else if (body === null || body.length > MAX_FRAME_LENGTH) {
        body = null;
      } else if (byte === STOP_FLAG) {
        const contents = decodeFrameBody(body);
        if (contents !== null) frames.push(contents);
        body = null;
      } else {
        body.push(byte);
      }
    }
    return frames;
  };
}
