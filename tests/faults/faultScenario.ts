import { createNodeServices } from '@/dev/createNodeServices';
import { REMEMBERED_MONITOR_SETTINGS } from '@/dev/monitor/advertisements';
import { createRandom, sampleItem, sampleRange } from '@/dev/random';
import { createSettingsStore } from '@/lib/settings/settings';
import { startAppProcess } from '@/tests/faults/appProcess';
import { FAULTS } from '@/tests/faults/faults';
import { assertJobsHaveSavedWorkouts } from '@/tests/faults/invariants';
import { createStrokeTracker } from '@/tests/faults/strokeTracker';

const STEP_MS = 500;
const FAULT_PROBABILITY_PER_STEP = 0.1;
const RELAUNCH_PROBABILITY_PER_STEP = 0.3;

/** One phone with its stand-ins, stepped through time while faults start and end at random. */
export class FaultScenario {
  startedAt = Date.now();
  /** Since `startedAt`, and unaffected by changes of the wall clock. */
  timeMs = 0;
  packetFaultProbability = 0;
  /** Entries such as "12.5 s fullDisk", for the failure message. */
  faultLog = [];
  endTimesByFault = new Map();

  constructor(seed, clock) {
    this.clock = clock;
    this.random = createRandom(seed);
    const platform = sampleItem(this.random, ['ios', 'android']);
    this.services = createNodeServices({ device: { platform, getTimeZone: () => 'UTC' } });
    this.strokeTracker = createStrokeTracker(this);
    createSettingsStore(this.services.settingsStorage).setState(REMEMBERED_MONITOR_SETTINGS);
    this.services.bluetooth.setPacketInterceptor((packet, deliver) => {
      for (const copy of this.corruptPacket(packet)) {
        this.strokeTracker.addPacket(copy);
        deliver(copy);
      }
    });
  }

  async launch() {
    this.process = await startAppProcess(this.services);
  }

  /** `faultNames` are the faults that may start. Running ones end when their time is up. */
  async runFor(durationS, faultNames = []) {
    for (let stepIndex = 0; stepIndex < (durationS * 1000) / STEP_MS; stepIndex += 1) {
      if (faultNames.length > 0 && this.random() < FAULT_PROBABILITY_PER_STEP) {
        this.startFault(sampleItem(this.random, faultNames));
      }
      this.timeMs += STEP_MS;
      await this.clock.tickAsync(STEP_MS);
      this.strokeTracker.update();
      this.endFaults(this.timeMs);
      if (this.random() < RELAUNCH_PROBABILITY_PER_STEP) await this.relaunchIfKilled();
    }
  }

  async removeAllFaults() {
    this.endFaults(Infinity);
    this.process.killAfterStatements(Infinity);
    await this.relaunchIfKilled();
  }

  async relaunchIfKilled() {
    if (!this.process.isKilled()) return;
    await assertJobsHaveSavedWorkouts(this.services.sqlConnection);
    this.faultLog.push(`${this.timeMs / 1000} s relaunch`);
    await this.launch();
  }

  startFault(name) {
    const fault = FAULTS[name];
    this.faultLog.push(`${this.timeMs / 1000} s ${name}`);
    fault.start(this);
    if (fault.end === undefined) return;
    const durationS = sampleRange(this.random, ...fault.durationRangeS);
    this.endTimesByFault.set(fault, this.timeMs + durationS * 1000);
  }

  endFaults(timeMs) {
    for (const [fault, endTimeMs] of this.endTimesByFault) {
      if (endTimeMs > timeMs) continue;
      this.endTimesByFault.delete(fault);
      fault.end(this);
    }
  }

  /** The copies that arrive: none, two, or a truncated one. */
  corruptPacket(packet) {
    if (this.packetFaultProbability === 0 || this.random() >= this.packetFaultProbability) {
      return [packet];
    }
    const bytes = packet.bytes.slice(0, this.random() * packet.bytes.length);
    return sampleItem(this.random, [[], [packet, packet], [{ ...packet, bytes }]]);
  }
}
