import { listInnerTicks } from '@/components/charts/ticks';
import { selectDateScale } from '@/components/insights/bests/dateScale';
import { parseLocalDate } from '@/utils/localTime';

test.each([
  ['2027-01-05', '2027-01-08', ['5 Jan', '6 Jan', '7 Jan', '8 Jan']],
  ['2026-09-04', '2027-01-08', ['Oct', 'Nov', 'Dec', '2027']],
  ['2017-03-01', '2027-01-08', ['2018', '2020', '2022', '2024', '2026']],
])('labels the dates from %s to %s', (firstDate, lastDate, expectedLabels) => {
  const wallClocks = [firstDate, lastDate].map(parseLocalDate);
  const { axis, getPosition } = selectDateScale(...wallClocks);

  const ticks = listInnerTicks(wallClocks.map(getPosition), axis, 5);

  expect(ticks.map(axis.formatTick)).toEqual(expectedLabels);
});
