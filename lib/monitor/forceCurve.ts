import { NEWTONS_PER_POUND_FORCE } from '@/utils/units';

const HEADER_LENGTH = 2;
const BYTES_PER_SAMPLE = 2;

export function convertToNewtons(forceLbf: number): number {
  return Math.round(forceLbf * NEWTONS_PER_POUND_FORCE);
}

/** Converts 16-bit little-endian samples in pounds-force to whole newtons. */
export function decodeForceSamples(bytes: ArrayLike<number>): number[] {
  const forcesN: number[] = [];
  for (let offset = 0; offset + 1 < bytes.length; offset += BYTES_PER_SAMPLE) {
    forcesN.push(convertToNewtons(bytes[offset] + bytes[offset + 1] * 256));
  }
  return forcesN;
}

/**
 * Returns a function that takes each notification of characteristic 003D and returns the curve
 * that it completes, otherwise null. A curve with a missing or short fragment never completes.
 */
export function createForceCurveAssembler(): (fragment: Uint8Array) => number[] | null {
  let curve: { fragmentCount: number; nextSequence: number; forcesN: number[] } | null = null;

  return (fragment) => {
    const [header, sequence] = fragment;
    const fragmentCount = header >> 4;
    const length = HEADER_LENGTH + (header & 0x0f) * BYTES_PER_SAMPLE;
    if (fragment.length < length) return null;

    if (sequence === 0) curve = { fragmentCount, nextSequence: 0, forcesN: [] };
    if (curve === null) return null;
    const isRepeat = sequence === curve.nextSequence - 1;
    if (isRepeat) return null;
    if (sequence !== curve.nextSequence || fragmentCount !== curve.fragmentCount) {
      curve = null;
      return null;
    }

    const { forcesN } = curve;
    forcesN.push(...decodeForceSamples(fragment.subarray(HEADER_LENGTH, length)));
    curve.nextSequence += 1;
    if (curve.nextSequence !== fragmentCount) return null;
    curve = null;
    return forcesN;
  };
}
