import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { chunk } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import { setLogLevel } from 'firebase/firestore';
import { z } from 'zod';

import { startStack } from '../stack/startStack';
import { runSimulation, type RunSummary } from './runSimulation';

const PROGRESS_INTERVAL = 50;
/** The Firestore emulator slows down with every listener that it has served, so it is restarted. */
const SEEDS_PER_STACK = 150;

const settingsSchema = z.object({
  SEED: z.coerce
    .number()
    .int()
    .default(() => randomInt(1_000_000_000)),
  RUN_COUNT: z.coerce.number().int().positive().default(100),
  CONCURRENCY: z.coerce.number().int().positive().default(availableParallelism()),
});

/** Runs the seeds from `SEED` to `SEED + RUN_COUNT - 1`, `CONCURRENCY` households at a time. */
async function runSoak(): Promise<void> {
  const { SEED, RUN_COUNT, CONCURRENCY } = settingsSchema.parse(process.env);
  const summaries: RunSummary[] = [];
  const failedSeeds: number[] = [];

  async function runRemainingSeeds(remainingSeeds: number[]): Promise<void> {
    for (let seed = remainingSeeds.shift(); seed !== undefined; seed = remainingSeeds.shift()) {
      try {
        summaries.push(await runSimulation(seed));
      } catch (error) {
        failedSeeds.push(seed);
        console.error(`Seed ${seed} failed. Repeat it with SEED=${seed} RUN_COUNT=1 npm run test:soak\n`, error);
      }
      const finishedCount = summaries.length + failedSeeds.length;
      if (finishedCount % PROGRESS_INTERVAL === 0) console.log(`${finishedCount} of ${RUN_COUNT} runs finished`);
    }
  }

  // The app and the SDK log each injected fault as a warning.
  console.warn = () => undefined;
  setLogLevel('error');
  const startedAtMs = Date.now();
  console.log(`Running ${RUN_COUNT} seeds from ${SEED}`);
  for (const seeds of chunk(range(SEED, SEED + RUN_COUNT), SEEDS_PER_STACK)) {
    const stack = await startStack({ defaultPortOffset: 60 });
    await Promise.all(range(CONCURRENCY).map(() => runRemainingSeeds(seeds))).finally(() => stack.stop());
  }

  const getTotal = (field: keyof RunSummary): number => sumBy(summaries, (summary) => summary[field]);
  console.log(
    `${summaries.length} of ${RUN_COUNT} runs passed in ${Math.round((Date.now() - startedAtMs) / 1000)} s, with ` +
      `${getTotal('savedActionCount')} saved actions, ${getTotal('conflictCount')} conflicts and ` +
      `${getTotal('refusalCount')} refusals`,
  );
  if (failedSeeds.length > 0) console.error(`Failing seeds: ${failedSeeds.join(', ')}`);
  process.exit(failedSeeds.length > 0 ? 1 : 0);
}

void runSoak();
