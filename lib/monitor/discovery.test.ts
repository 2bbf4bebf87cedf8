import { applyAdvertisement } from '@/lib/monitor/discovery';

const LISTED = [{ id: 'a', name: 'PM5 430000001', rssiDbm: -60 }];

function buildAdvertisement(overrides) {
  return { deviceId: 'a', name: 'PM5 430000001 Row', serviceUuids: [], rssiDbm: -60, ...overrides };
}

test('lists a monitor by its name, without the Row suffix', () => {
  expect(applyAdvertisement([], buildAdvertisement())).toEqual(LISTED);
});

test.each(['0000', '0010'])('lists a nameless device that advertises service %s', (serviceId) => {
  const serviceUuids = [`ce06${serviceId}-43e5-11e4-916c-0800200c9a66`];

  expect(applyAdvertisement([], buildAdvertisement({ name: null, serviceUuids }))).toHaveLength(1);
});

test('ignores other devices', () => {
  expect(applyAdvertisement([], buildAdvertisement({ name: 'Speaker' }))).toEqual([]);
});

test('updates the signal of a listed monitor', () => {
  expect(applyAdvertisement(LISTED, buildAdvertisement({ rssiDbm: -80 }))).toMatchObject([
    { rssiDbm: -80 },
  ]);
});

test('returns the same list for a small change of signal', () => {
  expect(applyAdvertisement(LISTED, buildAdvertisement({ rssiDbm: -62 }))).toBe(LISTED);
});
