// Shares no code with lib/monitor, so that a framing error in the app cannot cancel itself out.

const START_FLAG = 0xf1;
const STOP_FLAG = 0xf2;
const STUFFING_FLAG = 0xf3;
const FIRST_RESERVED_BYTE = 0xf0;
const FIRST_SHORT_COMMAND_ID = 0x80;
const MAX_FRAME_LENGTH = 120;

export interface CsafeCommand {
  id: number;
  data: number[];
}

function xorBytes(bytes: number[]): number {
  return bytes.reduce((checksum, byte) => checksum ^ byte, 0);
}

export function createResponseFrame(contents: number[]): Uint8Array {
  const stuffedBytes = [...contents, xorBytes(contents)].flatMap((byte) =>
    byte >= FIRST_RESERVED_BYTE && byte <= STUFFING_FLAG
      ? [STUFFING_FLAG, byte - FIRST_RESERVED_BYTE]
      : [byte],
  );
  return new Uint8Array([START_FLAG, ...stuffedBytes, STOP_FLAG]);
}

function readContents(frame: number[]): number[] | null {
  const bytes = frame.slice(1, -1).flatMap((byte, index, body) => {
    if (byte === STUFFING_FLAG) return [];
    return body[index - 1] === STUFFING_FLAG ? [byte + FIRST_RESERVED_BYTE] : [byte];
  });
  return frame.length <= MAX_FRAME_LENGTH && xorBytes(bytes) === 0 ? bytes.slice(0, -1) : null;
}

/** Joins written chunks into frames. `contents` is null for an overlong frame or a wrong checksum. */
export function createRequestReader(
  onFrame: (contents: number[] | null) => void,
): (chunk: Uint8Array) => void {
  let frame: number[] = [];
  return (chunk) => {
    for (const byte of chunk) {
      if (byte === START_FLAG) frame = [];
      frame.push(byte);
      if (byte === STOP_FLAG && frame[0] === START_FLAG) onFrame(readContents(frame.splice(0)));
    }
  };
}

/** A long command is `id length data`; a short one is its `id` alone. */
export function splitCommands(bytes: number[]): CsafeCommand[] {
  const remainingBytes = [...bytes];
  const commands: CsafeCommand[] = [];
  while (remainingBytes.length > 0) {
    const [id] = remainingBytes.splice(0, 1);
    const length = id >= FIRST_SHORT_COMMAND_ID ? 0 : (remainingBytes.shift() ?? 0);
    commands.push({ id, data: remainingBytes.splice(0, length) });
  }
  return commands;
}
