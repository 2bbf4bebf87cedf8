import type { SimulatedStroke } from '@/dev/monitor/strokeModel';

/** With the recovery before it, the flywheel stops about 6 s after the last drive. */
export const COASTING_DURATION_S = 4;
const COASTING_SPEED_RATIO = 0.4;

export type FlywheelPhase = 'stopped' | 'drive' | 'recovery' | 'coasting';

/** The stroke cycle. Speed is constant within a stroke, so a fixed pace gives exact results. */
export class Flywheel {
  phase: FlywheelPhase = 'stopped';
  phaseRemainingS = Infinity;
  speedMPerS = 0;
  watts = 0;
  stroke: SimulatedStroke | null = null;

  startDrive(stroke: SimulatedStroke): void {
    this.stroke = stroke;
    this.speedMPerS = stroke.speedMPerS;
    this.watts = stroke.watts;
    this.setPhase('drive', stroke.driveTimeS);
  }

  startNextPhase(): void {
    if (this.phase === 'drive' && this.stroke !== null) {
      this.setPhase('recovery', this.stroke.recoveryTimeS);
    } else if (this.phase === 'recovery') {
      this.speedMPerS *= COASTING_SPEED_RATIO;
      this.watts = 0;
      this.setPhase('coasting', COASTING_DURATION_S);
    } else {
      this.stop();
    }
  }

  stop(): void {
    this.speedMPerS = 0;
    this.watts = 0;
    this.setPhase('stopped', Infinity);
  }

  private setPhase(phase: FlywheelPhase, durationS: number): void {
    this.phase = phase;
    this.phaseRemainingS = durationS;
  }
}
