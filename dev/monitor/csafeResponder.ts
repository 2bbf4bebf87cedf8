import type { ControlStore } from '@/dev/monitor/controls';
import {
  createRequestReader,
  createResponseFrame,
  type CsafeCommand,
  splitCommands,
} from '@/dev/monitor/csafeFrames';
import type { Firmware } from '@/dev/monitor/firmware';
import type { SimulatedPacket } from '@/dev/monitor/packet';
import type { MonitorProgram } from '@/dev/monitor/program';
import { isContinuation, parseProgram } from '@/dev/monitor/programParser';

export const MAX_PACKET_LENGTH = 20;

const DATA_WRAPPER = 0x1a;
const CONFIGURATION_WRAPPER = 0x76;
const GET_FORCE_SAMPLES = 0x6b;
const SET_SCREEN = 0x13;
const SCREEN_PREPARE_TO_ROW = 0x01;
const SCREEN_TERMINATE = 0x02;
const FORCE_BLOCK_LENGTH = 32;

const STATUS_TOGGLE = 0x80;
const STATUS_READY = 0x01;
const STATUS_OFFLINE = 0x09;
const FRAME_STATUS_CODES = { ok: 0x00, rejected: 0x10, bad: 0x20 };

type FrameStatus = keyof typeof FRAME_STATUS_CODES;

/** Returns the handler for writes to `0021`. Responses are sent on `0022`. */
export function createCsafeResponder(
  firmware: Firmware,
  controls: ControlStore,
  sendPackets: (packets: SimulatedPacket[]) => void,
): (chunk: Uint8Array) => void {
  // Never cleared, so that stale samples follow the valid ones.
  const forceBlock = new Uint8Array(FORCE_BLOCK_LENGTH);
  let programCommands: CsafeCommand[] = [];
  let toggleBit = 0;

  function sendResponse(frameStatus: FrameStatus, contents: number[] = []): void {
    toggleBit ^= STATUS_TOGGLE;
    const machineState = firmware.isRunning ? STATUS_OFFLINE : STATUS_READY;
    const frame = createResponseFrame([
      toggleBit | FRAME_STATUS_CODES[frameStatus] | machineState,
      ...contents,
    ]);
    for (let offset = 0; offset < frame.length; offset += MAX_PACKET_LENGTH) {
      sendPackets([
        { characteristicId: '0022', bytes: frame.slice(offset, offset + MAX_PACKET_LENGTH) },
      ]);
    }
  }

  function sendForceSamples(maxByteCount: number): void {
    const samples = firmware.workout.unreadForceSamples.splice(0, maxByteCount / 2);
    forceBlock.set(samples.flatMap((sample) => [sample & 0xff, sample >> 8]));
    const response = [GET_FORCE_SAMPLES, FORCE_BLOCK_LENGTH + 1, samples.length * 2, ...forceBlock];
    sendResponse('ok', [DATA_WRAPPER, response.length, ...response]);
  }

  function isAcceptable({ pieces, split }: MonitorProgram): boolean {
    const { workoutHandling, rejectsTargetPace } = controls.getState();
    const hasTargetPace = split !== null && pieces.some((piece) => piece.targetPace !== null);
    return (
      firmware.isWaiting && workoutHandling !== 'reject' && !(rejectsTargetPace && hasTargetPace)
    );
  }

  function runConfiguration(commands: CsafeCommand[]): void {
    const { ignoresTerminate, workoutHandling } = controls.getState();
    const screenValue = commands.find(({ id }) => id === SET_SCREEN)?.data[1];
    const acknowledgement = [
      CONFIGURATION_WRAPPER,
      commands.length,
      ...commands.map(({ id }) => id),
    ];

    if (screenValue === SCREEN_TERMINATE) {
      sendResponse('ok', acknowledgement);
      if (!ignoresTerminate) firmware.terminateWorkout();
      return;
    }
    if (workoutHandling === 'ignore') return;

    programCommands = isContinuation(commands[0]) ? [...programCommands, ...commands] : commands;
    const program = parseProgram(programCommands);
    if (program === null || !isAcceptable(program)) {
      sendResponse('rejected');
      return;
    }
    sendResponse('ok', acknowledgement);
    if (screenValue === SCREEN_PREPARE_TO_ROW && workoutHandling === 'load') {
      firmware.receiveProgram(program);
    }
  }

  return createRequestReader((contents) => {
    if (contents === null || contents.length === 0) {
      sendResponse('bad');
      return;
    }
    const [wrapper] = splitCommands(contents);
    const commands = splitCommands(wrapper.data);
    if (wrapper.id === CONFIGURATION_WRAPPER && commands.length > 0) runConfiguration(commands);
    else if (wrapper.id === DATA_WRAPPER && commands[0]?.id === GET_FORCE_SAMPLES) {
      sendForceSamples(commands[0].data[0]);
    } else sendResponse('ok');
  });
}
