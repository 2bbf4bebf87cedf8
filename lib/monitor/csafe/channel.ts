import { Mutex } from 'async-mutex';

import { MonitorCommandError } from '@/lib/monitor/commandError';
import { createFrameParser, encodeFrame } from '@/lib/monitor/csafe/framing';
import { type CsafeResponse, decodeResponse } from '@/lib/monitor/csafe/responses';
import { waitForEvent } from '@/lib/monitor/waitForEvent';
import type { Unsubscribe } from '@/types/services';
import { delay } from '@/utils/delay';
import { createEmitter } from '@/utils/emitter';
import { encodeHex } from '@/utils/hex';

const MAX_CHUNK_LENGTH = 20;
const MIN_FRAME_SPACING_MS = 50;
// Responses queue behind the subscriptions of a new connection for up to 2 s.
const RESPONSE_TIMEOUT_MS = 5000;

export interface CsafeChannel {
  /** Sends one frame once the previous one has its response. Rejects with a `MonitorCommandError`. */
  sendRequest(contents: readonly number[]): Promise<CsafeResponse>;
  /** Takes each notification of the response characteristic. */
  receiveChunk(chunk: Uint8Array): void;
  /** Calls `listener` with the contents of every valid frame, requested or not. */
  subscribeToFrames(listener: (contents: number[]) => void): Unsubscribe;
}

/** `signal` aborts when the link closes. */
export function createCsafeChannel(
  writeChunk: (chunk: Uint8Array) => Promise<void>,
  signal: AbortSignal,
): CsafeChannel {
  const frames = createEmitter<number[]>();
  const parseChunk = createFrameParser();
  const mutex = new Mutex();
  let lastRequestAt = -Infinity;

  async function waitForFrameSpacing(): Promise<void> {
    const delayMs = MIN_FRAME_SPACING_MS - Math.abs(Date.now() - lastRequestAt);
    if (delayMs > 0) await delay(delayMs);
    lastRequestAt = Date.now();
  }

  async function writeFrame(frame: Uint8Array): Promise<void> {
    for (let offset = 0; offset < frame.length && !signal.aborted; offset += MAX_CHUNK_LENGTH) {
      await writeChunk(frame.slice(offset, offset + MAX_CHUNK_LENGTH));
    }
  }

  async function exchangeFrames(request: readonly number[]): Promise<CsafeResponse> {
    await waitForFrameSpacing();
    const frame = encodeFrame(request);
    // The response can arrive before the last write resolves.
    const pendingResponse = waitForEvent({
      subscribe: frames.subscribe,
      isExpected: (contents) => [null, request[0]].includes(decodeResponse(contents).commandId),
      timeoutMs: RESPONSE_TIMEOUT_MS,
      signal,
    });
    const response = await Promise.race([
      pendingResponse,
      writeFrame(frame).then(
        () => pendingResponse,
        () => null,
      ),
    ]);
    if (response !== null) return decodeResponse(response);
    throw new MonitorCommandError(
      signal.aborted ? 'notConnected' : 'timeout',
      `No response to frame = ${encodeHex(frame)}`,
    );
  }

  return {
    sendRequest: (contents) => mutex.runExclusive(() => exchangeFrames(contents)),
    receiveChunk: (chunk) => parseChunk(chunk).forEach((contents) => frames.emit(contents)),
    subscribeToFrames: frames.subscribe,
  };
}
