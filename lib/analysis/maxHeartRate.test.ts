import { getMaxHeartRate } from '@/lib/analysis/maxHeartRate';

jest.useFakeTimers({ now: Date.parse('2027-01-08T07:00:00Z') });

test('defaults to 190', () => {
  expect(getMaxHeartRate({ maxHr: null, birthYear: null })).toBe(190);
});

test('uses 220 minus the age when the age is known', () => {
  expect(getMaxHeartRate({ maxHr: null, birthYear: 1985 })).toBe(178);
});

test('prefers an entered maximum to the age formula', () => {
  expect(getMaxHeartRate({ maxHr: 201, birthYear: 1985 })).toBe(201);
});
