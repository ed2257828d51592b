import type { Account } from '@test/simulation/accounts';
import type { Device } from '@test/simulation/device';
import { nameOf } from '@test/simulation/ledger';
import { drain } from '@test/simulation/network';
import { wait, type World } from '@test/simulation/world';
import assert from 'node:assert/strict';

const MOST_ROUNDS = 8;

async function drainAll(world: World, devices: Device[]) {
  for (const device of devices) {
    // A device whose token was revoked finds out here, and signs in again.
    do {
      await device.wake();
      await drain(world, device);
    } while (!device.app);
  }
}

/** Nobody taps Sync and no socket speaks: the engines' own timers must do it. */
async function untilInStep(world: World, devices: Device[]) {
  await drainAll(world, devices);

  for (let round = 0, pushes = -1; pushes < world.pushes.length; round++) {
    assert(round < MOST_ROUNDS, 'The devices never stop pushing.');
    pushes = world.pushes.length;
    await wait(world);
    await drainAll(world, devices);
  }
}

/** Whatever is still unsent is shown as set aside, or is a set whose session is. */
function checkNothingHidden({ name, app, disk, account }: Device) {
  const { setAside, unsent, phase } = app.sync.state();
  const shown = setAside.map(nameOf);
  const waiting = [...disk.records(account.id).values()].filter(
    entry => entry.unsent && !shown.includes(nameOf(entry))
  );
  const waitsForSession = ({ resource, data }) =>
    resource === 'sets' &&
    shown.some(one => one.startsWith(`sessions/${data?.sessionId ?? ''}`));

  assert.deepEqual(
    {
      name,
      phase,
      unsent,
      stuck: waiting.filter(one => !waitsForSession(one))
    },
    { name, phase: 'idle', unsent: waiting.length, stuck: [] }
  );
}

/** Ends all faults but the wrong clocks, and lets these devices sync the account. */
export async function settle(
  world: World,
  account: Account,
  devices: Device[]
) {
  for (const device of devices) {
    device.disk.mend();

    if (!device.online) {
      device.setOnline(true);
    }

    await device.switchTo(account);
    await device.rest();
  }

  await untilInStep(world, devices);
  devices.forEach(checkNothingHidden);

  const refused = devices.filter(({ app }) => app.sync.state().setAside[0]);

  if (refused.length > 0) {
    for (const device of refused) {
      device.app.sync.retrySetAside().catch(world.complain);
      await device.rest();
    }

    await untilInStep(world, devices);
    devices.forEach(checkNothingHidden);
  }
}
