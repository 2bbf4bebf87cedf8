import { getDistanceAtPace } from '@/lib/analysis/pace';
import { locatePaceBoat } from '@/lib/analysis/paceBoat';
import type { LiveWorkout } from '@/types/live';
import { clamp } from '@/utils/math';

const DEFAULT_RATE = 24;
const DEFAULT_DRIVE_TIME_S = 0.85;
const MIN_DRIVE_FRACTION = 0.2;
const MAX_DRIVE_FRACTION = 0.55;

export interface BoatSample {
  distanceM: number;
  speedMps: number;
  /** 0 when the boat is not being rowed. */
  strokesPerS: number;
  /** The drive's share of a stroke. */
  driveFraction: number;
  /** Strokes since the last drive ended. Null when unknown. */
  strokePhase: number | null;
}

/** What the scene needs from one status sample. */
export interface SceneSample {
  rower: BoatSample;
  paceBoat: BoatSample | null;
}

function createBoatSample(
  distanceM: number,
  pace: number | null,
  rate: number,
  driveTimeS: number,
): BoatSample {
  return {
    distanceM,
    speedMps: pace ? getDistanceAtPace(1, pace) : 0,
    strokesPerS: pace ? rate / 60 : 0,
    driveFraction: clamp((driveTimeS * rate) / 60, MIN_DRIVE_FRACTION, MAX_DRIVE_FRACTION),
    strokePhase: null,
  };
}

export function createSceneSample(workout: LiveWorkout): SceneSample {
  const { piece, phase, lastStroke } = workout;
  const isConnected = workout.reconnectDeadlineAt === null;
  const isRowing = isConnected && phase === 'rowing';
  const isClockRunning =
    isRowing || (isConnected && phase === 'paused' && workout.type !== 'justRow');

  const rower = createBoatSample(
    piece.distanceM,
    isRowing ? workout.pace : null,
    workout.rate || DEFAULT_RATE,
    lastStroke?.driveTimeS || DEFAULT_DRIVE_TIME_S,
  );
  const paceBoat = locatePaceBoat(piece, workout.opponent);
  return {
    rower: {
      ...rower,
      strokePhase: lastStroke && (workout.elapsedS - lastStroke.t) * rower.strokesPerS,
    },
    paceBoat:
      paceBoat &&
      createBoatSample(
        paceBoat.distanceM,
        isClockRunning ? paceBoat.pace : null,
        workout.opponent?.workout.avgRate || DEFAULT_RATE,
        DEFAULT_DRIVE_TIME_S,
      ),
  };
}
