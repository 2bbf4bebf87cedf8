// Usage: npx tsx tests/faults/runSeeds.ts FIRST_SEED LAST_SEED
import { runSeed } from '@/tests/faults/runSeed';

async function runSeeds(firstSeed, lastSeed) {
  const totals = { seedCount: 0, failureCount: 0, faultCount: 0, workoutCount: 0 };
  for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
    totals.seedCount += 1;
    try {
      const { faultCount, workoutCount } = await runSeed(seed);
      totals.faultCount += faultCount;
      totals.workoutCount += workoutCount;
    } catch (error) {
      totals.failureCount += 1;
      process.stderr.write(`${error.message}\n`);
    }
  }
  process.stdout.write(`${JSON.stringify(totals)}\n`);
  process.exitCode = totals.seedCount > 0 && totals.failureCount === 0 ? 0 : 1;
}

const [firstSeed, lastSeed = firstSeed] = process.argv.slice(2).map(Number);
void runSeeds(firstSeed, lastSeed);
