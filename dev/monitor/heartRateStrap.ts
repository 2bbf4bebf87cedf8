const RESTING_HR = 72;
const MAX_HR = 192;
const RESPONSE_TIME_S = 25;
const STALE_READING_DURATION_S = 45;

/** A strap paired to the monitor. Heart rate follows effort with a delay. */
export class HeartRateStrap {
  /** Null without a strap. A lost strap's last reading repeats for 45 s, as on the hardware. */
  reportedHr: number | null = null;
  private actualHr = RESTING_HR;
  private readingAgeS = 0;

  advance(durationS: number, effort: number, isWorn: boolean): void {
    const steadyHr = RESTING_HR + effort * (MAX_HR - RESTING_HR);
    this.actualHr += ((steadyHr - this.actualHr) * durationS) / RESPONSE_TIME_S;
    this.readingAgeS = isWorn ? 0 : this.readingAgeS + durationS;
    if (isWorn) this.reportedHr = Math.round(this.actualHr);
    else if (this.readingAgeS > STALE_READING_DURATION_S) this.reportedHr = null;
  }
}
