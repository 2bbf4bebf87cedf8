import { describeConnection } from '@/components/settings/connections/connectionText';

const STATUS = {
  destination: 'logbook',
  availability: 'available',
  state: 'on',
  accountLabel: null,
  sentCount: 214,
  waitingCount: 0,
  failedCount: 0,
  lastSentAt: Date.parse('2027-01-08T06:50:00Z'),
  earlierWorkoutCount: 0,
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T07:00:00Z') }));

test.each([
  ['All rows sent', {}],
  ['alex · All rows sent', { accountLabel: 'alex' }],
  ['alex@example.org\nAll rows sent', { accountLabel: 'alex@example.org' }],
  ['214 rows sent', { earlierWorkoutCount: 3 }],
  ['Connected', { sentCount: 0 }],
  ['1 row waiting', { waitingCount: 1 }],
  ['2 rows failed', { failedCount: 2, waitingCount: 1 }],
  ['214 rows · today 06:50', { destination: 'cloud' }],
  [
    '214 rows · 7 Jan 2027',
    { destination: 'cloud', lastSentAt: Date.parse('2027-01-07T23:59:00Z') },
  ],
  ['Off', { state: 'off' }],
  ['Signed out · 2 rows waiting', { state: 'needsReconnect', waitingCount: 2 }],
  ['No access', { destination: 'health', state: 'needsReconnect' }],
  ['Not available in this build', { availability: 'missingKeys' }],
])('describes a connection as "%s"', (expectedText, overrides) => {
  expect(describeConnection({ ...STATUS, ...overrides })).toBe(expectedText);
});
