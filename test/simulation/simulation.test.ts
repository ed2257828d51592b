import { startCluster } from '@test/simulation/cluster';
import { describeFailure, totalsOf } from '@test/simulation/report';
import type { Sabotage } from '@test/simulation/sabotage';
import { schedules } from '@test/simulation/schedule';
import { openSimulator } from '@test/simulation/simulator';
import { sample } from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

// `npm run soak` plays the same schedules, and thousands more.

const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);
const SLOW = { timeout: 180_000 };

let cluster: Awaited<ReturnType<typeof startCluster>>;
let simulator: Awaited<ReturnType<typeof openSimulator>>;

beforeAll(async () => {
  cluster = await startCluster();
  simulator = await openSimulator(cluster.addresses);
});

afterAll(async () => {
  await simulator?.close();
  await cluster?.close();
});

async function firstFailure(sabotage: Sabotage) {
  for (const seed of SEEDS) {
    const { failure } = await simulator.run(seed, { sabotage });

    if (failure) {
      return failure.problem;
    }
  }
}

it('loses nothing under any mix of faults', SLOW, async () => {
  const results = [];

  for (const seed of SEEDS) {
    results.push(await simulator.run(seed));
  }

  expect(results.filter(one => one.failure).map(describeFailure)).toEqual([]);
  expect(Object.keys(totalsOf(results))).toEqual(
    expect.arrayContaining([
      '401',
      'clock set days ahead',
      'clock set days behind',
      'killed between two writes',
      'old push delivered late',
      'portal page',
      'record edited while in flight',
      'reply lost',
      'request repeated, second reply heard',
      'switched account',
      'trainer assigned',
      'trainer commented',
      'two sessions started at once',
      'went offline',
      'write applied',
      'write lost to a newer one',
      'write set aside'
    ])
  );
});

it('replays a schedule push for push and stamp for stamp', async () => {
  const steps = sample(schedules, { seed: 1, numRuns: 3 }).flat();
  const first = await simulator.play(steps);
  // The server names assignments at random.
  const told = played =>
    JSON.stringify(played).replace(/"assignmentId":"[^"]+"/g, '');

  expect(first.pushes.length).toBeGreaterThan(10);
  expect(told(await simulator.play(steps))).toBe(told(first));
});

it('notices a cursor that skips a change', SLOW, async () => {
  expect(await firstFailure('cursor')).toMatch(/differs from the server/);
});

it('notices when the last write to arrive wins', SLOW, async () => {
  expect(await firstFailure('conflicts')).toMatch(/write of step \d+ was lost/);
});
