import { createMemorySettingsStorage } from '@/dev/storage/memoryStorage';
import { createSettingsStore } from '@/lib/settings/settings';

test('restores a changed setting after a restart', () => {
  const storage = createMemorySettingsStorage();
  createSettingsStore(storage).setState({ weightKg: 82.5 });

  expect(createSettingsStore(storage).getState().weightKg).toBe(82.5);
});

test('replaces only the invalid field of stored settings', () => {
  const storage = createMemorySettingsStorage();
  storage.set('settings', JSON.stringify({ theme: 'sepia', weightKg: 70 }));

  expect(createSettingsStore(storage).getState()).toMatchObject({ theme: 'system', weightKg: 70 });
});

test('uses the defaults when the stored text is not JSON', () => {
  const storage = createMemorySettingsStorage();
  storage.set('settings', '{"units":"imp');

  expect(createSettingsStore(storage).getState().units).toBe('metric');
});
