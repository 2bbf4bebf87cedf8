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
  let lastStatusAt = null;
  let lastSampleAt = -Infinity;
  let storageReadyTimeMs = 0;

  /** A stroke can be placed only when a recent sample has shown its workout and interval. */
  function isRecording(intervalIndex) {
    const { liveWorkout } = scenario.process.runtime.recorder.store.getState();
    return (
      ['rowing', 'paused', 'resting'].includes(liveWorkout?.phase) &&
      liveWorkout.reconnectDeadlineAt === null &&
      (liveWorkout.interval?.index ?? 0) === intervalIndex &&
      Math.abs(Date.now() - lastSampleAt) <= MAX_LOSS_MS
    );
  }

  return {
    listStrokes: () => [...strokesByKey.values()],

    addPacket({ characteristicId, bytes }) {
      if (!['0031', '0033', '0035'].includes(characteristicId)) return;
      const packet = decodePacket(characteristicId, bytes);
      if (packet?.kind === 'status') lastStatusAt = Date.now();
      if (packet?.kind === 'intervalStatus' && lastStatusAt === Date.now()) {
        lastSampleAt = lastStatusAt;
      }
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
      for (const stroke of unflushedStrokes) {
        stroke.isRequired = timeMs - Math.max(stroke.timeMs, storageReadyTimeMs) >= MAX_LOSS_MS;
      }
      unflushedStrokes = unflushedStrokes.filter((stroke) => !stroke.isRequired);
    },
  };
}
