import { createFakeHealthStore } from '@/dev/health/fakeHealthStore';
import { setHealthAccess } from '@/dev/health/healthControls';
import { readBodyWeightKg } from '@/lib/sync/destinations/health/readBodyWeight';

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('requests access and reads the latest weight', async () => {
    await expect(readBodyWeightKg(createFakeHealthStore(platform))).resolves.toBe(78.4);
  });

  test('resolves to null when access is refused', async () => {
    const store = createFakeHealthStore(platform);
    setHealthAccess(store.controls, false);

    await expect(readBodyWeightKg(store)).resolves.toBeNull();
  });
});
