import fc from 'fast-check';

import { createMemorySettingsStorage } from '@/dev/storage/memoryStorage';
import { createSavedPlans } from '@/lib/plans/savedPlans';
import { planArbitrary } from '@/tests/fixtures/plans';

let storage;
let savedPlans;

beforeEach(() => {
  storage = createMemorySettingsStorage(new Map());
  savedPlans = createSavedPlans(storage);
});

function buildPlan(targetValue) {
  return { type: 'distance', targetValue, targetPace: null };
}

test('keeps the four latest distinct plans, newest first', () => {
  [500, 1000, 2000, 5000, 1000, 6000].map(buildPlan).forEach(savedPlans.addRecent);

  expect(savedPlans.store.getState().recents).toEqual([6000, 1000, 5000, 2000].map(buildPlan));
});

test('omits Just Row without a target from the recent plans', () => {
  savedPlans.addRecent({ type: 'justRow', targetPace: null });

  expect(savedPlans.store.getState().recents).toEqual([]);
});

test('renames the favourite that has an equal plan', () => {
  savedPlans.saveFavorite({ name: 'Test', plan: buildPlan(2000) });

  savedPlans.saveFavorite({ name: 'Race', plan: { targetPace: null, ...buildPlan(2000) } });

  expect(savedPlans.store.getState().favorites).toEqual([{ name: 'Race', plan: buildPlan(2000) }]);
});

test('reads back any plan after a relaunch', () => {
  fc.assert(
    fc.property(planArbitrary, fc.string(), (plan, name) => {
      savedPlans.store.setState({ favorites: [] });

      savedPlans.saveFavorite({ name, plan });

      expect(createSavedPlans(storage).store.getState().favorites).toEqual([{ name, plan }]);
    }),
  );
});

test('drops an invalid stored plan and keeps the others', () => {
  storage.set('savedPlans', JSON.stringify({ recents: [5, 2000].map(buildPlan), favorites: [] }));

  expect(createSavedPlans(storage).store.getState().recents).toEqual([buildPlan(2000)]);
});
