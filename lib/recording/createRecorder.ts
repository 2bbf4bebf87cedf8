import { listCheckpoints } from '@/lib/db/checkpointRepository';
import { limitPlanDuration } from '@/lib/monitor/monitorPlan';
import { LiveState } from '@/lib/recording/live/liveState';
import { createMonotonicClock } from '@/lib/recording/monotonicClock';
import { RecordingController } from '@/lib/recording/recordingController';
import { createHeartRateSelector } from '@/lib/recording/samples/heartRate';
import { createMonitorFeed } from '@/lib/recording/samples/monitorFeed';
import type { StatusSample } from '@/lib/recording/samples/statusSample';
import { executeWrite, type RecordingStorage } from '@/lib/recording/storage/pendingWrite';
import { listRecoveredRecords } from '@/lib/recording/storage/recovery';
import { WriteQueue } from '@/lib/recording/storage/writeQueue';
import { CHECK_INTERVAL_MS } from '@/lib/recording/timeouts';
import { NO_GOAL } from '@/lib/recording/workoutGoal';
import type { HeartRateReading, Recorder } from '@/types/live';
import type { MonitorConnection } from '@/types/monitor';
import type { AppLifecycle } from '@/types/services';
import { getDeviceUtcOffsetMinutes } from '@/utils/localTime';

interface RecorderDependencies extends RecordingStorage {
  monitor: Pick<MonitorConnection, 'subscribe' | 'programWorkout' | 'terminateWorkout'>;
  lifecycle: AppLifecycle;
  createUuid(): string;
  getTimeZone(): string;
  getWatchHeartRate(): HeartRateReading | null;
}

/** Also saves the workouts that a killed process left unfinished. Call before connecting. */
export async function createRecorder(dependencies: RecorderDependencies): Promise<Recorder> {
  const { database, monitor, lifecycle, createUuid } = dependencies;
  const clock = createMonotonicClock();
  const heartRate = createHeartRateSelector(dependencies.getWatchHeartRate);
  let timer: ReturnType<typeof setInterval> | undefined;
  let isDisposed = false;

  const live = new LiveState(() => {
    const reading = heartRate.getReading();
    return {
      hr: reading?.bpm ?? null,
      heartRateSource: reading?.source ?? null,
      reconnectDeadlineAt: feed.getReconnectDeadlineAt(),
      isStorageFailing: queue.isFailing,
    };
  });

  const queue: WriteQueue = new WriteQueue({
    clock,
    execute: (write) => executeWrite(dependencies, write),
    onFailingChange: publish,
    onSaved(workoutId) {
      live.handleSave(workoutId);
      publish();
    },
  });

  const controller = new RecordingController({
    clock,
    queue,
    checkpoints: await listCheckpoints(database),
    getHeartRate: heartRate.getReading,
    getGoal: ({ status }) => live.findWaiting(status)?.goal ?? NO_GOAL,
    createIdentity: ({ status, receivedTimeMs }) => ({
      id: live.findWaiting(status)?.workoutId ?? createUuid(),
      createdAt: clock.convertToTimestamp(receivedTimeMs),
      timeZone: dependencies.getTimeZone(),
      utcOffsetMinutes: getDeviceUtcOffsetMinutes(Date.now()),
    }),
    onStart: (recording) => live.handleStart(recording),
    onEnd: (recording, isKept) => live.handleEnd(recording, isKept),
  });

  const feed = createMonitorFeed({
    clock,
    onSample: handleSample,
    onPacket: (packet) => controller.addPacket(packet),
    onDisconnect() {
      controller.handleDisconnect();
      publish();
    },
    onReconnectTimeout() {
      controller.endRecording('disconnected');
      live.discardWaiting();
    },
  });

  function handleSample(sample: StatusSample): void {
    heartRate.addSample(sample);
    controller.addSample(sample);
    // The Menu button clears a loaded workout without changing the workout state.
    if (live.findWaiting(sample.status) === null) live.discardWaiting();
    queue.retryIfDue();
    publish();
  }

  function checkTimeouts(): void {
    const isDisconnected = feed.getReconnectDeadlineAt() !== null;
    feed.checkReconnectTimeout();
    controller.flushIfDue();
    queue.retryIfDue();
    if (isDisconnected) publish();
  }

  function setTimerRunning(isRunning: boolean): void {
    if (!isRunning) clearInterval(timer);
    timer = isRunning ? (timer ?? setInterval(checkTimeouts, CHECK_INTERVAL_MS)) : undefined;
  }

  function publish(): void {
    if (isDisposed) return;
    setTimerRunning(live.isActive || queue.isFailing);
    live.publish();
  }

  for (const record of await listRecoveredRecords(database)) {
    queue.addWrite({ operation: 'save', record, checkpointUpdate: null });
  }
  await queue.runWrites();
  const unsubscribes = [monitor.subscribe(feed.addEvent), lifecycle.subscribe(checkTimeouts)];

  return {
    store: live.store,
    subscribe: live.events.subscribe,
    getStrokes: () => live.getStrokes(),
    isAwaitingAmendment: (id) => controller.isAwaitingAmendment(id) || queue.hasWrite(id),

    async sendWorkout(plan, opponent = null) {
      controller.endRecording('stop');
      // The rower has moved on, so the save must not open the Summary.
      live.clear();
      publish();
      await monitor.programWorkout(plan);
      live.setPlan(createUuid(), limitPlanDuration(plan), opponent);
      publish();
    },

    async stopWorkout() {
      const wasActive = live.isActive;
      controller.endRecording('stop');
      live.discardWaiting();
      publish();
      // If the monitor goes on with the piece, further strokes become a continued workout.
      if (wasActive) monitor.terminateWorkout().catch(() => undefined);
      await queue.runWrites();
    },

    setTargetPace(targetPace) {
      live.setTargetPace(targetPace);
      publish();
    },

    dispose() {
      isDisposed = true;
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      setTimerRunning(false);
      queue.dispose();
    },
  };
}
