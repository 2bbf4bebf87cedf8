import { listPaceBands } from '@/lib/analysis/paceBands';

test('offsets the five bands from the 2k split', () => {
  const limits = listPaceBands(104.5).map((band) => [
    band.name,
    band.fastestPace,
    band.slowestPace,
  ]);

  expect(limits).toEqual([
    ['UT2', 124.5, 128.5],
    ['UT1', 120.5, 124.5],
    ['AT', 115.5, 118.5],
    ['TR', 109.5, 112.5],
    ['AN', null, 104.5],
  ]);
});

test('targets the middle of each band, and the 2k split for AN', () => {
  expect(listPaceBands(104.5).map((band) => band.targetPace)).toEqual([
    126.5, 122.5, 117, 111, 104.5,
  ]);
});

test('targets no pace slower than 5:00', () => {
  expect(listPaceBands(290)[0].targetPace).toBe(300);
});
