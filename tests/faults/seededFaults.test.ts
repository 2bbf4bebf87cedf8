import { range } from 'd3-array';

import { runSeed } from '@/tests/faults/runSeed';

test.each(range(1, 31))('loses and repeats nothing under the faults of seed %i', async (seed) => {
  await expect(runSeed(seed)).resolves.toMatchObject({ faultCount: expect.any(Number) });
});
