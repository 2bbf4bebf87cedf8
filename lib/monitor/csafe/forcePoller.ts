import type { CsafeChannel } from '@/lib/monitor/csafe/channel';
import { type CsafeResponse, decodeResponse } from '@/lib/monitor/csafe/responses';
import { decodeForceSamples } from '@/lib/monitor/forceCurve';
import { StrokeState } from '@/types/monitorEnums';

const USER_CONFIGURATION_WRAPPER = 0x1a;
const FORCE_PLOT_COMMAND = 0x6b;
/** A shorter block is the last of its curve. */
const FULL_BLOCK_LENGTH = 20;
const BLOCK_REQUEST = [USER_CONFIGURATION_WRAPPER, 3, FORCE_PLOT_COMMAND, 1, FULL_BLOCK_LENGTH];
/** Ends the polling of a monitor that never returns a short block. */
const MAX_BLOCK_COUNT = 32;

/** The valid sample bytes in `response`; those after its count are stale. Null for other responses. */
function getSampleBytes({ commandId, data }: CsafeResponse): number[] | null {
  const [wrappedCommandId, , byteCount, ...bytes] = data;
  const isForcePlot =
    commandId === USER_CONFIGURATION_WRAPPER && wrappedCommandId === FORCE_PLOT_COMMAND;
  return isForcePlot ? bytes.slice(0, byteCount) : null;
}

/**
 * Reads force curves from first-generation monitors, which do not notify them. Returns a function
 * that takes the stroke state of each status and polls when a recovery begins.
 */
export function createForcePoller(
  channel: CsafeChannel,
  onCurve: (forcesN: number[]) => void,
): (strokeState: StrokeState) => void {
  let forcesN: number[] = [];
  let previousFrameKey = '';
  let wasInRecovery = true;
  let isPolling = false;

  // Curves are assembled from the stream, not from request results, so that a capture replays.
  channel.subscribeToFrames((contents) => {
    // The status byte toggles on each response, so an identical frame is a repeat.
    const frameKey = contents.join();
    const sampleBytes =
      frameKey === previousFrameKey ? null : getSampleBytes(decodeResponse(contents));
    previousFrameKey = frameKey;
    if (sampleBytes === null) return;

    forcesN.push(...decodeForceSamples(sampleBytes));
    if (sampleBytes.length < FULL_BLOCK_LENGTH && forcesN.length > 0) {
      onCurve(forcesN);
      forcesN = [];
    }
  });

  async function pollCurve(): Promise<void> {
    isPolling = true;
    forcesN = [];
    for (let blockIndex = 0; blockIndex < MAX_BLOCK_COUNT; blockIndex += 1) {
      // A failed request costs this stroke's curve and nothing else.
      const response = await channel.sendRequest(BLOCK_REQUEST).catch(() => null);
      if (response === null || getSampleBytes(response)?.length !== FULL_BLOCK_LENGTH) break;
    }
    isPolling = false;
  }

  return (strokeState) => {
    const isInRecovery = strokeState === StrokeState.Recovery;
    if (isInRecovery && !wasInRecovery && !isPolling) void pollCurve();
    wasInRecovery = isInRecovery;
  };
}
