import { createHttpApi } from '@/services/api/http-api';
import { install } from '@sinonjs/fake-timers';
import type { Addresses } from '@test/simulation/cluster';
import { startImpostor } from '@test/simulation/impostor';
import { SABOTAGES, type Sabotage } from '@test/simulation/sabotage';
import { schedules, type Step } from '@test/simulation/schedule';
import { settle } from '@test/simulation/settle';
import { take } from '@test/simulation/steps';
import { verify } from '@test/simulation/verify';
import { createWorld, type World } from '@test/simulation/world';
import { asyncProperty, check } from 'fast-check';
import assert from 'node:assert/strict';
import { Client } from 'pg';

const HANG_MS = 60_000;

export interface Options {
  sabotage?: Sabotage;
  /** How long a failing schedule may be shrunk. */
  shrinkMs?: number;
}

export interface Result {
  seed: number;
  /** How often each fault struck, and what became of the writes. */
  counts: Record<string, number>;
  failure?: { problem: string; steps: Step[]; shrinks: number };
}

async function playOut(world: World, steps: Step[]) {
  for (const step of steps) {
    await take(world, step);
  }

  for (const account of world.lifters) {
    const devices = world.devices.filter(
      ({ accountsHeld }) =>
        account === world.lifters[0] || accountsHeld.has(account)
    );

    if (devices.length > 0) {
      await settle(world, account, devices);
      await verify(world, account, devices);
    }
  }
}

/** Runs one schedule at a time: it takes over this process's timers and `console.error`. */
export async function openSimulator({ database, servers }: Addresses) {
  const db = new Client(database);
  const impostor = await startImpostor();
  const apis = servers.map(createHttpApi);
  const logError = console.error;

  await db.connect();
  await db.query('set synchronous_commit = off');

  const timers = install({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldClearNativeTimers: true
  });

  /** Rejects if a guarantee was broken. */
  async function play(steps: Step[], { sabotage }: Options = {}) {
    const counts: Result['counts'] = {};
    const complaints: unknown[] = [];
    const world = await createWorld({
      db,
      timers,
      impostors: impostor.apis,
      servers: sabotage ? apis.map(api => SABOTAGES[sabotage](api, db)) : apis,
      count: event => (counts[event] = (counts[event] ?? 0) + 1),
      complain: problem => complaints.push(problem)
    });

    // The engine logs an error that it did not expect, and carries on.
    console.error = world.complain;

    try {
      await playOut(world, steps);
    } finally {
      console.error = logError;
      timers.reset();
      assert.deepEqual(complaints, []);
    }

    return { counts, pushes: world.pushes.map(({ body }) => body.changes) };
  }

  return {
    play,
    /** Plays the seed's schedule, and shrinks it if it fails. */
    async run(seed: number, options: Options = {}): Promise<Result> {
      const deadline = Date.now() + (options.shrinkMs ?? 0);
      let counts = {};
      let played = 0;
      const { failed, counterexample, errorInstance, numShrinks } = await check(
        asyncProperty(schedules, async steps => {
          if (played++ === 0 || Date.now() < deadline) {
            ({ counts } = await play(steps, options));
          }
        }),
        { seed, numRuns: 1, unbiased: true, timeout: HANG_MS }
      );

      return failed
        ? {
            seed,
            counts: {},
            failure: {
              problem: errorInstance.stack,
              steps: counterexample[0],
              shrinks: numShrinks
            }
          }
        : { seed, counts };
    },
    async close() {
      timers.uninstall();
      await Promise.all([db.end(), impostor.close()]);
    }
  };
}
