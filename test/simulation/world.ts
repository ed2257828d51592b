import {
  ApiError,
  Unreachable,
  type Api,
  type ApiRequest
} from '@/services/api/api';
import { createAccounts, type Account } from '@test/simulation/accounts';
import { Device } from '@test/simulation/device';
import type { Client } from 'pg';
import { z } from 'zod';

const START = Date.parse('2026-03-02T17:00:00.000Z');

/** Longer than any backoff and as long as the poll, so jitter decides nothing. */
const WAIT_MS = 120_000;

/** What schedules share, one after another. */
export interface Rig {
  db: Client;
  servers: Api[];
  impostors: Record<string, Api>;
  timers: { tick(ms: number): void };
  count(event: string): void;
  /** Fails the schedule from a place whose errors the engine would swallow. */
  complain(problem: unknown): void;
}

/** One schedule's people, devices and time. */
export interface World extends Rig {
  now: number;
  step: number;
  trainer: Account;
  lifters: Account[];
  devices: Device[];
  /** Every push that a device has made. The network may deliver any of them late. */
  pushes: ApiRequest<unknown>[];
}

export async function createWorld(rig: Rig): Promise<World> {
  const world: World = {
    ...rig,
    ...(await createAccounts(rig.db)),
    now: START,
    step: 0,
    devices: [],
    pushes: []
  };

  world.devices = ['phone', 'tablet', 'browser'].map(
    name => new Device(world, name, world.lifters[0])
  );

  return world;
}

/** To a real server, through the app's own HTTP adapter. */
export async function send(
  world: World,
  server: number,
  { query, reply = z.any(), ...request }: ApiRequest<unknown>
) {
  world.count('requests to the servers');

  try {
    return await world.servers[server].request({
      ...request,
      reply,
      query: { ...query, simulatedNow: world.now }
    });
  } catch (error) {
    if (
      error instanceof Unreachable ||
      (error instanceof ApiError && error.status >= 500)
    ) {
      world.complain(`${request.path} failed by itself: ${error.message}`);
    }

    throw error;
  }
}

/** Two minutes pass at once, and every device's timer fires. */
export async function wait(world: World) {
  world.now += WAIT_MS;
  world.timers.tick(WAIT_MS);

  for (const device of world.devices) {
    await device.rest();
  }
}

/** Counts back from the newest, so that any number picks something. */
export function pickFrom<Item>(items: Item[], pick: number): Item | undefined {
  return items.at(-1 - (pick % items.length));
}
