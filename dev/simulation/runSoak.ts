import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { range, sumBy } from 'es-toolkit/math';
import { setLogLevel } from 'firebase/firestore';
import { z } from 'zod';

import { startStack } from '../stack/startStack';
import { runSimulation, type RunSummary } from './runSimulation';

const PROGRESS_INTERVAL = 50;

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
  const remainingSeeds = range(SEED, SEED + RUN_COUNT);
  const summaries: RunSummary[] = [];
  const failedSeeds: number[] = [];

  async function runRemainingSeeds(): Promise<void> {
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
  const stack = await startStack({ defaultPortOffset: 60 });
  const startedAtMs = Date.now();
  console.log(`Running ${RUN_COUNT} seeds from ${SEED}`);
  await Promise.all(range(CONCURRENCY).map(runRemainingSeeds)).finally(() => stack.stop());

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
