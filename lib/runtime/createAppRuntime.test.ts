import { createNodeServices } from '@/dev/createNodeServices';
import { REMEMBERED_MONITOR_SETTINGS } from '@/dev/monitor/advertisements';
import { createAppRuntime } from '@/lib/runtime/createAppRuntime';
import { createSettingsStore } from '@/lib/settings/settings';

const CONNECTION_TIME_MS = 5000;

async function launchInBackground(platform) {
  const services = createNodeServices({ device: { platform } });
  createSettingsStore(services.settingsStorage).setState(REMEMBERED_MONITOR_SETTINGS);
  services.lifecycle.setForeground(false);
  const runtime = await createAppRuntime(services);
  await jest.advanceTimersByTimeAsync(CONNECTION_TIME_MS);
  return runtime;
}

beforeEach(() => jest.useFakeTimers());

test('leaves the monitor free when Android starts the app in the background', async () => {
  const { monitor } = await launchInBackground('android');

  expect(monitor.store.getState().status).toBe('disconnected');
});

test('connects when the rower opens an app that Android started in the background', async () => {
  const { monitor, services } = await launchInBackground('android');

  services.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(CONNECTION_TIME_MS);

  expect(monitor.store.getState().status).toBe('connected');
});

test('connects when iOS starts the app in the background', async () => {
  const { monitor } = await launchInBackground('ios');

  expect(monitor.store.getState().status).toBe('connected');
});
