import { startCluster, type Addresses } from '@test/simulation/cluster';
import { describeFailure, describeTotals } from '@test/simulation/report';
import { SABOTAGES } from '@test/simulation/sabotage';
import type { Result } from '@test/simulation/simulator';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';

const SHRINK_MS = 60_000;

const whole = z.coerce.number().int().positive();

const argumentsSchema = z.object({
  count: whole.default(10_000),
  /** Of the first schedule. Each further one takes the next. */
  seed: whole.default(1),
  workers: whole.default(Math.min(availableParallelism() + 1, 8)),
  minutes: whole.default(120),
  break: z.enum(Object.keys(SABOTAGES)).optional()
});

const { values } = parseArgs({
  options: Object.fromEntries(
    Object.keys(argumentsSchema.shape).map(name => [name, { type: 'string' }])
  )
});
const { count, seed, workers, minutes, ...rest } =
  argumentsSchema.parse(values);
const options = { sabotage: rest.break, shrinkMs: SHRINK_MS };
const startedAt = Date.now();
const results: Result[] = [];
let handedOut = 0;
let stopped = false;

const seconds = () => Math.round((Date.now() - startedAt) / 1000);

async function work(addresses: Addresses) {
  const worker = fork('test/simulation/soak-worker.ts', {
    env: { ...process.env, SOAK: JSON.stringify({ addresses, options }) }
  });
  const gone = new AbortController();

  worker.on('exit', () => gone.abort());

  while (!stopped && handedOut < count && seconds() < minutes * 60) {
    const next = seed + handedOut++;

    worker.send(next);

    const [result] = await once(worker, 'message', gone).catch(() => []);

    if (!result || result.failure) {
      stopped = true;
      console.error(
        result ? describeFailure(result) : `Seed ${next} did not finish.`
      );
    } else if (results.push(result) % 500 === 0) {
      console.log(`${results.length} schedules, ${seconds()} s`);
    }
  }

  if (worker.kill()) {
    await once(worker, 'exit');
  }
}

async function main() {
  const { addresses, close } = await startCluster();

  // Ending in good order drops the database.
  process.on('SIGINT', () => (stopped = true));
  process.on('SIGTERM', () => (stopped = true));
  await Promise.all(
    Array.from({ length: Math.min(workers, count) }, () => work(addresses))
  ).finally(close);

  console.log(describeTotals(results));
  console.log(
    `${results.length} of ${count} schedules passed in ${seconds()} s, from seed ${seed}.`
  );
  process.exitCode = results.length === count ? 0 : 1;
}

void main();
