import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/components/shell/AppRoot';
import { defineBackgroundTasks } from '@/lib/device/backgroundRunner';
import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { loadAppRuntime } from '@/lib/runtime/loadAppRuntime';

const services = createDeviceServices();

defineBackgroundTasks(async () => {
  const { sync } = await loadAppRuntime(services);
  await sync.runDueJobs();
});

registerRootComponent(() => createElement(AppRoot, { services }));
