/** A line is a list of points in ascending order of `x`. */
export interface ChartPoint {
  x: number;
  y: number;
  /** True when no line joins this point to the previous one. */
  isAfterBreak?: boolean;
}

export type Extent = readonly [minimum: number, maximum: number];

/** A horizontal reference line. */
export interface ChartTarget {
  fromX: number;
  toX: number;
  y: number;
}

/** A shaded range without data. Its ends are equal for an event that has no extent on the x axis. */
export interface ChartBand {
  fromX: number;
  toX: number;
  label: string;
}
