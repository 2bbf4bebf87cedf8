import { decodePacket } from '@/lib/monitor/decodePacket';

const MAX_LOSS_MS = 2000;

/** Simulated strokes differ in these measurements, which are stored unchanged. */
export function getStrokeSignature({ driveLengthM, driveTimeS, peakForce }) {
  return `${driveLengthM} m, ${driveTimeS} s, ${peakForce} N`;
}

/** Lists the strokes that reached the app, and marks those that it has to store. */
export function createStrokeTracker(scenario) {
  const strokesByKey = new Map();
  let unflushedStrokes = [];
  let lastStatusTimeMs = -Infinity;
  let storageReadyTimeMs = 0;

  /** A stroke can be placed only once status packets have shown its workout and interval. */
  function isRecording(intervalIndex) {
    const { liveWorkout } = scenario.process.runtime.recorder.store.getState();
    return (
      ['rowing', 'paused', 'resting'].includes(liveWorkout?.phase) &&
      liveWorkout.reconnectDeadlineAt === null &&
      (liveWorkout.interval?.index ?? 0) === intervalIndex &&
      scenario.timeMs - lastStatusTimeMs <= MAX_LOSS_MS
    );
  }

  return {
    listStrokes: () => [...strokesByKey.values()],

    addPacket({ characteristicId, bytes }) {
      if (characteristicId !== '0031' && characteristicId !== '0035') return;
      const packet = decodePacket(characteristicId, bytes);
      if (packet?.kind === 'status') lastStatusTimeMs = scenario.timeMs;
      if (packet?.kind !== 'stroke' || packet.strokeCount === 0) return;

      const { program, splits } = scenario.services.bluetooth.monitor.getSnapshot();
      const intervalIndex = program.split === null ? splits.length : 0;
      const key = `${intervalIndex}:${packet.strokeCount}`;
      if (strokesByKey.has(key)) return;
      const signature = getStrokeSignature({ ...packet, peakForce: packet.peakForceN });
      const stroke = { key, signature, timeMs: scenario.timeMs, isRequired: false };
      strokesByKey.set(key, stroke);
      if (isRecording(intervalIndex)) unflushedStrokes.push(stroke);
    },

    /** A stroke is required once the process has had it for 2 s while storage accepted writes. */
    update() {
      const { process, services, timeMs } = scenario;
      if (process.isKilled()) unflushedStrokes = [];
      if (services.sqlConnection.store.getState().isDiskFull) storageReadyTimeMs = timeMs;
      for (const stroke of unflushedStrokes)
        stroke.isRequired = timeMs - Math.max(stroke.timeMs, storageReadyTimeMs) >= MAX_LOSS_MS;
      unflushedStrokes = unflushedStrokes.filter((stroke) => !stroke.isRequired);
    },
  };
}
