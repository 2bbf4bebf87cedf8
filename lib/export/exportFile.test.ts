import { createExportFile } from '@/lib/export/exportFile';
import { buildRecord } from '@/tests/fixtures/workouts';

test.each([
  ['fit', 'pacelane-2027-01-07-2242-2000m.fit'],
  ['csv', 'pacelane-2027-01-07-2242-2000m.csv'],
])('names the %s file by the local start time and the distance', (format, expectedFileName) => {
  const record = buildRecord({ timeZone: 'America/Los_Angeles' });

  expect(createExportFile(record, format).fileName).toBe(expectedFileName);
});
