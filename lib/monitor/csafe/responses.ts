const FRAME_STATUS_MASK = 0x30;
const MONITOR_STATE_MASK = 0x0f;
const OFFLINE_STATE = 9;

/** The response to a request that holds one command or wrapper. */
export interface CsafeResponse {
  isAccepted: boolean;
  /** Normal during a workout, but a workout that is programmed in this state is discarded. */
  isOffline: boolean;
  /** Null for a response that holds only a status. */
  commandId: number | null;
  data: number[];
}

export function decodeResponse(contents: readonly number[]): CsafeResponse {
  const [status, commandId = null, dataLength = 0, ...remainder] = contents;
  return {
    isAccepted: (status & FRAME_STATUS_MASK) === 0,
    isOffline: (status & MONITOR_STATE_MASK) === OFFLINE_STATE,
    commandId,
    data: remainder.slice(0, dataLength),
  };
}
