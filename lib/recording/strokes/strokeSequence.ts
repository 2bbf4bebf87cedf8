import type { StrokeCounters } from '@/lib/recording/strokes/strokePosition';
import type { Stroke } from '@/types/workout';

type Continuity = Pick<Stroke, 'segmentIndex' | 'isAfterGap'>;

/** Follows the monitor's stroke count to find repeated packets, missed strokes and segments. */
export class StrokeSequence {
  private segmentIndex = -1;
  private isSegmentEnded = true;
  private hasMissedSamples = false;

  /** `lastStroke` starts as the last one saved of a continued piece. */
  constructor(public lastStroke: StrokeCounters | null) {}

  endSegment(): void {
    this.isSegmentEnded = true;
  }

  markMissedSamples(): void {
    this.hasMissedSamples = true;
  }

  /** The monitor sends each stroke twice. */
  isRepeated({ strokeCount, intervalIndex, elapsedS }: StrokeCounters): boolean {
    if (this.lastStroke?.strokeCount !== strokeCount) return false;
    // A second packet that follows an interval's reset implies more than one stroke a second.
    return this.lastStroke.intervalIndex === intervalIndex || strokeCount - 1 > elapsedS;
  }

  addStroke(stroke: StrokeCounters): Continuity {
    const { strokeCount = 0, intervalIndex = 0 } = this.lastStroke ?? {};
    const isNewInterval = stroke.intervalIndex !== intervalIndex;
    const isAfterGap = isNewInterval
      ? this.hasMissedSamples || (stroke.strokeCount > 1 && stroke.strokeCount !== strokeCount + 1)
      : stroke.strokeCount > strokeCount + 1;
    if (isNewInterval || this.isSegmentEnded) this.segmentIndex += 1;

    this.lastStroke = stroke;
    this.isSegmentEnded = false;
    this.hasMissedSamples = false;
    return { segmentIndex: this.segmentIndex, isAfterGap };
  }
}
