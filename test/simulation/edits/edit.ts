import type { LocalStore } from '@/db/store.types';
import { ignoreStorageFailure, type Device } from '@test/simulation/device';
import { nameOf, unstamped, type Version } from '@test/simulation/ledger';
import type { World } from '@test/simulation/world';
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

/** How far a device lets its idea of the time drift before it corrects it. */
const DRIFT_MS = 250;

export interface Hand {
  store: LocalStore;
  /** The device's own idea of the time. */
  now: Date;
  owner: string;
  /** Goes into whatever is written, so that no two writes are alike. */
  step: number;
  /** Which record. */
  pick: number;
  /** Which values. */
  value: number;
}

export type Intent = Omit<Version, 'updatedAt'>;

/** Resolves to what the user has been told is saved. */
export type Edit = (hand: Hand) => Promise<Intent[] | undefined>;

export function intentOf(resource: string, { id, ...data }): Intent {
  return { resource, id, data };
}

/** Makes an edit, checks that it is on disk once acknowledged, and enters it in the ledger. */
export async function perform(
  world: World,
  device: Device,
  edit: Edit,
  { pick = 0, value = 0, backdated = false }
) {
  const { account, disk, app, call, knowsTime } = device;
  const { step } = world;
  const before = disk.records(account.id);
  const intents = await edit({
    store: app.store,
    now: device.now(),
    owner: account.name,
    step,
    pick,
    value
  }).catch(ignoreStorageFailure);
  const after = disk.records(account.id);
  const madeAt =
    knowsTime && !backdated
      ? new Date(world.now - DRIFT_MS).toISOString()
      : undefined;

  for (const intent of intents ?? []) {
    assert.deepEqual(
      unstamped(after.get(nameOf(intent))),
      unstamped(intent),
      `${nameOf(intent)} was acknowledged but is not on the disk.`
    );
  }

  // An edit that a kill cut short counts too, as far as it reached the disk.
  for (const [name, entry] of after) {
    if (!isDeepStrictEqual(entry, before.get(name))) {
      const made = { author: device.name, step, madeAt };

      account.ledger.wrote(entry, made, before.get(name));

      if (call?.request.body?.changes.some(sent => nameOf(sent) === name)) {
        world.count('record edited while in flight');
      }
    }
  }

  await device.rest();
}
