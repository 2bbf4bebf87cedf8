import { type AppRuntime, createAppRuntime } from '@/lib/runtime/createAppRuntime';
import type { AppServices } from '@/types/services';

const runtimeByServices = new WeakMap<AppServices, Promise<AppRuntime>>();

/** Screens and background tasks share one runtime. A failed start is retried by the next call. */
export function loadAppRuntime(services: AppServices): Promise<AppRuntime> {
  let runtime = runtimeByServices.get(services);
  if (runtime === undefined) {
    runtime = createAppRuntime(services);
    runtimeByServices.set(services, runtime);
    runtime.catch(() => runtimeByServices.delete(services));
  }
  return runtime;
}
