import {
  type Averages,
  createTimeline,
  type Position,
  type Timeline,
} from '@/lib/analysis/timeline';
import type { Piece } from '@/lib/recording/piece/piece';
import { MAX_SAMPLE_STEP } from '@/lib/recording/samples/statusSample';
import type { HeartRateReading } from '@/types/live';
import type { HeartRateSource } from '@/types/workout';

interface Measurement {
  /** 0 when not rowing, and null when unknown. */
  rate: number | null;
  heartRate: HeartRateReading | null;
  dragFactor: number | null;
}

/** Figures from the status samples, for which the monitor's summary is unreliable. */
export class SampleStatistics {
  /** In the monitor's counters for a continuous piece. Intervals lie end to end in time. */
  readonly timeline: Timeline;
  maxHr: number | null = null;
  heartRateSource: HeartRateSource | null = null;
  private readonly rangeByIntervalIndex = new Map<number, { startS: number; endS: number }>();
  private readonly countByDragFactor = new Uint32Array(256);
  private dragFactorCount = 0;
  private lastTimeS: number;

  constructor(start: Position) {
    this.timeline = createTimeline(start);
    this.lastTimeS = start.t;
  }

  addMeasurement(piece: Piece, measurement: Measurement): void {
    const { heartRate, dragFactor, rate } = measurement;
    if (heartRate !== null) {
      this.maxHr = Math.max(this.maxHr ?? 0, heartRate.bpm);
      if (this.heartRateSource === null || heartRate.source !== 'strap') {
        this.heartRateSource = heartRate.source;
      }
    }
    if (piece.isResting) return;
    if (dragFactor !== null && rate !== 0) {
      this.countByDragFactor[dragFactor] += 1;
      this.dragFactorCount += 1;
    }
    this.extendTimeline(piece, measurement);
  }

  getIntervalAverages(intervalIndex: number): Averages {
    const range = this.rangeByIntervalIndex.get(intervalIndex);
    return range ? this.timeline.getAverages(range.startS, range.endS) : { rate: null, hr: null };
  }

  getMedianDragFactor(): number | null {
    if (this.dragFactorCount === 0) return null;
    let remainingCount = this.dragFactorCount / 2;
    return this.countByDragFactor.findIndex((count) => {
      remainingCount -= count;
      return remainingCount <= 0;
    });
  }

  private extendTimeline({ pastIntervals, current }: Piece, measurement: Measurement): void {
    const intervalIndex = pastIntervals.length;
    const firstStartS = intervalIndex === 0 ? 0 : this.lastTimeS;
    const startS = this.rangeByIntervalIndex.get(intervalIndex)?.startS ?? firstStartS;
    const t = startS + current.durationS;
    // A sample says nothing about the time in a gap before it.
    const isAfterGap = t - this.lastTimeS > MAX_SAMPLE_STEP.elapsedS;
    this.timeline.addSample({
      t,
      distanceM: current.distanceM,
      rate: isAfterGap ? null : measurement.rate,
      hr: isAfterGap ? null : (measurement.heartRate?.bpm ?? null),
    });
    this.lastTimeS = Math.max(this.lastTimeS, t);
    this.rangeByIntervalIndex.set(intervalIndex, { startS, endS: this.lastTimeS });
  }
}
