import { FitWriter } from '@markw65/fit-file-writer';

import { hasEveryStroke } from '@/lib/analysis/hasEveryStroke';
import { PACE_DISTANCE_M } from '@/lib/analysis/pace';
import { buildFitLaps, type FitLap } from '@/lib/export/fitLaps';
import { buildFitSamples, type FitSample } from '@/lib/export/fitSamples';
import {
  toFitDistance,
  toFitDuration,
  toFitSpeed,
  toFitUint16,
  toFitUint8,
} from '@/lib/export/fitValues';
import { buildWorkoutTimeline, type Pause } from '@/lib/export/workoutTimeline';
import type { WorkoutRecord } from '@/types/workout';

const INDOOR_ROWING = { sport: 'rowing', sub_sport: 'indoor_rowing' } as const;

function writeTimerEvent(writer: FitWriter, timestamp: number, type: 'start' | 'stop_all'): void {
  writer.writeMessage('event', { timestamp, event: 'timer', event_type: type });
}

function writeSample(writer: FitWriter, startTime: number, sample: FitSample): void {
  const { offsetS, distanceM, stroke } = sample;
  writer.writeMessage('record', {
    timestamp: startTime + offsetS,
    distance: toFitDistance(distanceM),
    speed: stroke && toFitSpeed(stroke.isRest ? 0 : PACE_DISTANCE_M, stroke.pace),
    cadence: toFitUint8(stroke?.rate),
    power: toFitUint16(stroke?.watts),
    heart_rate: toFitUint8(stroke?.hr),
  });
}

/** Writes the samples in time order, with the timer events before, between and after them. */
function writeSamples(
  writer: FitWriter,
  startTime: number,
  samples: FitSample[],
  pauses: Pause[],
): void {
  const pauseByOffsetS = new Map(pauses.map((pause) => [Math.round(pause.offsetS), pause]));
  writeTimerEvent(writer, startTime, 'start');
  for (const sample of samples) {
    writeSample(writer, startTime, sample);
    const pause = pauseByOffsetS.get(sample.offsetS);
    if (pause === undefined) continue;
    writeTimerEvent(writer, startTime + sample.offsetS, 'stop_all');
    writeTimerEvent(writer, startTime + Math.round(pause.offsetS + pause.durationS), 'start');
  }
  writeTimerEvent(writer, startTime + samples[samples.length - 1].offsetS, 'stop_all');
}

function writeLap(writer: FitWriter, startTime: number, lap: FitLap, index: number): void {
  writer.writeMessage('lap', {
    ...INDOOR_ROWING,
    message_index: { value: index },
    timestamp: startTime + Math.round(lap.startOffsetS + lap.elapsedS),
    start_time: startTime + Math.round(lap.startOffsetS),
    intensity: lap.isRest ? 'rest' : 'active',
    total_elapsed_time: toFitDuration(lap.elapsedS),
    total_timer_time: toFitDuration(lap.durationS),
    total_distance: toFitDistance(lap.distanceM),
    avg_speed: toFitSpeed(lap.distanceM, lap.durationS),
    avg_cadence: toFitUint8(lap.rate),
    avg_power: toFitUint16(lap.watts),
    avg_heart_rate: toFitUint8(lap.avgHr),
  });
}

/**
 * A FIT activity file. The bytes depend on the measurements alone, not on the clock or the note,
 * so a service recognises a repeated upload as a duplicate.
 */
export function encodeFitFile(record: WorkoutRecord): Uint8Array<ArrayBuffer> {
  const { workout, strokes } = record;
  const workStrokeCount = strokes.filter((stroke) => !stroke.isRest).length;
  const timeline = buildWorkoutTimeline(record);
  const laps = buildFitLaps(record, timeline.pauses);
  const samples = buildFitSamples(record, timeline, laps);

  const writer = new FitWriter({ noCompressedTimestamps: true });
  const startTime = writer.time(new Date(Math.floor(workout.startedAt / 1000) * 1000));
  const endTime = startTime + samples[samples.length - 1].offsetS;

  writer.writeMessage('file_id', {
    type: 'activity',
    manufacturer: 'development',
    product: 1,
    serial_number: 1,
    time_created: startTime,
  });
  writeSamples(writer, startTime, samples, timeline.pauses);
  laps.forEach((lap, index) => writeLap(writer, startTime, lap, index));
  writer.writeMessage('session', {
    ...INDOOR_ROWING,
    timestamp: endTime,
    start_time: startTime,
    first_lap_index: 0,
    num_laps: laps.length,
    total_elapsed_time: toFitDuration(timeline.elapsedS),
    total_timer_time: toFitDuration(workout.durationS + workout.restDurationS),
    total_moving_time: toFitDuration(workout.durationS),
    total_distance: toFitDistance(workout.distanceM),
    total_calories: toFitUint16(workout.calories),
    total_cycles: hasEveryStroke(record) ? workStrokeCount : undefined,
    avg_speed: toFitSpeed(workout.distanceM, workout.durationS),
    avg_cadence: toFitUint8(workout.avgRate),
    avg_power: toFitUint16(workout.avgWatts),
    avg_heart_rate: toFitUint8(workout.avgHr),
    max_heart_rate: toFitUint8(workout.maxHr),
  });
  writer.writeMessage('activity', {
    timestamp: endTime,
    local_timestamp: endTime + workout.utcOffsetMinutes * 60,
    num_sessions: 1,
    total_timer_time: toFitDuration(workout.durationS + workout.restDurationS),
  });

  const { buffer, byteOffset, byteLength } = writer.finish();
  return new Uint8Array(buffer, byteOffset, byteLength).slice();
}
