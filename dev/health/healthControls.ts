import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createMemorySettingsStorage, type TextEntries } from '@/dev/storage/memoryStorage';
import { createPersistedStore } from '@/lib/settings/persistedStore';

const stateSchema = z.object({
  availability: z.enum(['available', 'unsupported', 'updateRequired']).default('available'),
  /** The answer to each permission request so far, under keys such as `write:Workout`. */
  grants: z.record(z.string(), z.boolean()).default({}),
  /** The answer to the next permission request. */
  isRefusing: z.boolean().default(false),
  /** With `loseResponse` the write is stored, but the call never settles. */
  fault: z.enum(['fail', 'hang', 'loseResponse']).nullable().default(null),
  weightKg: z.number().nullable().default(78.4),
});

export type HealthControls = StoreApi<z.infer<typeof stateSchema>>;

export function createHealthControls(entries: TextEntries = new Map()): HealthControls {
  return createPersistedStore({
    storage: createMemorySettingsStorage(entries),
    key: 'dev.health',
    schema: stateSchema,
    defaultState: stateSchema.parse({}),
  });
}

/** Runs `write` under the current fault. `failure` is the platform's temporary error. */
export async function runFaultyWrite<Result>(
  controls: HealthControls,
  failure: Error,
  write: () => Result,
): Promise<Result> {
  const { fault } = controls.getState();
  if (fault === null) return write();
  if (fault === 'fail') throw failure;
  if (fault === 'loseResponse') write();
  return new Promise(() => undefined);
}

/** Changes every answer, as the rower can in the system's settings, and sets the next one. */
export function setHealthAccess(controls: HealthControls, isGranted: boolean): void {
  controls.setState(({ grants }) => ({
    isRefusing: !isGranted,
    grants: Object.fromEntries(Object.keys(grants).map((key) => [key, isGranted])),
  }));
}
