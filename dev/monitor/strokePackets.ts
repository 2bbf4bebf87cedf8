import { createPacket, type Field, type SimulatedPacket } from '@/dev/monitor/packet';
import type { SimulatedStroke } from '@/dev/monitor/strokeModel';
import type { Totals, WorkoutCounters } from '@/dev/monitor/workoutCounters';
import { convertWattsToCaloriesPerHour } from '@/lib/analysis/energy';

const SAMPLES_PER_FRAGMENT = 9;
const NO_WORK = 0xffff;

/** Sent after the drive with the previous `recoveryTimeS`, and again after the recovery. */
export function encodeStroke(
  displayed: Totals,
  stroke: SimulatedStroke,
  recoveryTimeS: number,
): SimulatedPacket {
  return createPacket('0035', [
    [3, displayed.durationS * 100],
    [3, displayed.distanceM * 10],
    [1, stroke.driveLengthM * 100],
    [1, stroke.driveTimeS * 100],
    [2, recoveryTimeS * 100],
    [2, ((stroke.speedMPerS * 60) / stroke.rate) * 100],
    [2, stroke.peakForceLbf * 10],
    [2, stroke.averageForceLbf * 10],
    [2, displayed.strokeCount === 1 ? NO_WORK : stroke.workJ * 10],
    [2, displayed.strokeCount],
  ]);
}

export function encodeStrokePower(
  { displayed, piece }: WorkoutCounters,
  stroke: SimulatedStroke,
): SimulatedPacket {
  const { durationS, distanceM, strokeCount } = displayed;
  const projectedS =
    piece?.type === 'distance'
      ? durationS + (piece.targetValue - distanceM) / stroke.speedMPerS
      : 0;
  const projectedM =
    piece?.type === 'time' ? distanceM + (piece.targetValue - durationS) * stroke.speedMPerS : 0;
  return createPacket('0036', [
    [3, durationS * 100],
    [2, Math.round(stroke.watts)],
    [2, convertWattsToCaloriesPerHour(stroke.watts)],
    [2, strokeCount],
    [3, projectedS],
    [3, projectedM],
  ]);
}

/** The all-zero stroke 0 that precedes a workout's first drive. */
export function encodeEmptyStroke(): SimulatedPacket[] {
  return [
    { characteristicId: '0035', bytes: new Uint8Array(20) },
    { characteristicId: '0036', bytes: new Uint8Array(15) },
  ];
}

export function encodeForceCurve(samplesLbf: number[]): SimulatedPacket[] {
  const fragmentCount = Math.ceil(samplesLbf.length / SAMPLES_PER_FRAGMENT);
  return Array.from({ length: fragmentCount }, (_, sequence) => {
    const startIndex = sequence * SAMPLES_PER_FRAGMENT;
    const samples = samplesLbf.slice(startIndex, startIndex + SAMPLES_PER_FRAGMENT);
    return createPacket('003d', [
      [1, (fragmentCount << 4) | samples.length],
      [1, sequence],
      ...samples.map((sample): Field => [2, sample]),
    ]);
  });
}
