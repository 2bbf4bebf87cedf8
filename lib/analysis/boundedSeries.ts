import { range } from 'd3-array';

import type { ChartPoint } from '@/types/chart';

/** The mean of `pointCount` consecutive points, placed at the last of them. */
interface Bucket extends ChartPoint {
  pointCount: number;
}

function mergeBuckets(first: Bucket, second: Bucket): Bucket {
  const pointCount = first.pointCount + second.pointCount;
  return {
    x: second.x,
    y: (first.y * first.pointCount + second.y * second.pointCount) / pointCount,
    isAfterBreak: first.isAfterBreak || second.isAfterBreak,
    pointCount,
  };
}

/** A growing line of at most `capacity` points. When it is full, its resolution halves. */
export class BoundedSeries {
  private buckets: Bucket[] = [];
  private pointsPerBucket = 1;

  /** `capacity` must be even. */
  constructor(private readonly capacity: number) {}

  get points(): readonly ChartPoint[] {
    return this.buckets;
  }

  addPoint(point: ChartPoint): void {
    const bucket = { ...point, pointCount: 1 };
    const lastBucket = this.buckets.at(-1);
    if (lastBucket && lastBucket.pointCount < this.pointsPerBucket && !point.isAfterBreak) {
      this.buckets[this.buckets.length - 1] = mergeBuckets(lastBucket, bucket);
      return;
    }
    if (this.buckets.length === this.capacity) this.halveResolution();
    this.buckets.push(bucket);
  }

  private halveResolution(): void {
    const { buckets } = this;
    this.buckets = range(0, buckets.length, 2).map((index) =>
      mergeBuckets(buckets[index], buckets[index + 1]),
    );
    this.pointsPerBucket *= 2;
  }
}
