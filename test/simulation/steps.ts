import { API_STEPS } from '@test/simulation/api-steps';
import type { Device } from '@test/simulation/device';
import { COLLECTION_EDITS } from '@test/simulation/edits/collections';
import { perform, type Edit } from '@test/simulation/edits/edit';
import { IMPORT_EDITS } from '@test/simulation/edits/imports';
import { WORKOUT_EDITS } from '@test/simulation/edits/workouts';
import { NETWORK_STEPS } from '@test/simulation/network';
import { racePushes } from '@test/simulation/race';
import { CLOCKS, type Step } from '@test/simulation/schedule';
import { wait, type World } from '@test/simulation/world';

type Take = (world: World, device: Device, step: Step) => unknown;

function asSteps(edits: Record<string, Edit>, options = {}) {
  return Object.fromEntries(
    Object.entries(edits).map(([name, edit]): [string, Take] => [
      name,
      (world, device, step) =>
        perform(world, device, edit, { ...step, ...options })
    ])
  );
}

function pairFrom({ devices }: World, device: Device) {
  return [device, devices[(devices.indexOf(device) + 1) % devices.length]];
}

/** Two devices make the same kind of edit in the same instant, and push it together. */
async function atOnce(world: World, device: Device, edit: Edit, step: Step) {
  const pair = pairFrom(world, device);

  for (const one of pair) {
    one.setOnline(true);
    await one.rest();

    if (await one.wake()) {
      await perform(world, one, edit, step);
      world.step += 1;
    }
  }

  return racePushes(world, pair);
}

const STEPS: Record<string, Take> = {
  ...asSteps({ ...WORKOUT_EDITS, ...COLLECTION_EDITS }),
  ...asSteps(IMPORT_EDITS, { backdated: true }),
  ...NETWORK_STEPS,
  ...API_STEPS,
  wait,

  offline(world, device) {
    if (device.online) {
      world.count('went offline');
      device.setOnline(false);
    }
  },

  online: (_world, device) => device.setOnline(true),

  setClock(world, device, { clock }) {
    world.count(`clock set ${clock}`);
    device.setClock(CLOCKS[clock]);
  },

  kill(world, device) {
    world.count('killed at rest');
    device.kill();
  },

  killAfter: (world, device, { writes }) =>
    device.disk.after(writes, () => {
      world.count(
        device.app ? 'killed between two writes' : 'killed while recovering'
      );
      device.kill();
    }),

  fillDisk: (world, device, { writes, pick }) =>
    device.disk.after(writes, () => {
      world.count('disk full');
      device.disk.failAt(1, pick + 1);
    }),

  revoke: (_world, device) => device.revokeSignIn(),

  async switchAccount(world, device) {
    world.count('switched account');
    await device.switchTo(world.lifters.find(one => one !== device.account));
  },

  async atOnce(world, device, step) {
    if (await atOnce(world, device, WORKOUT_EDITS[step.edit], step)) {
      world.count(
        step.edit === 'start'
          ? 'two sessions started at once'
          : 'two edits pushed at once'
      );
    }
  }
};

export async function take(world: World, step: Step) {
  const device = world.devices[step.device];

  world.step += 1;
  world.now += step.afterMs;

  // A kill that is set up while the app is shut can strike its recovery.
  if (step.do === 'killAfter' || (await device.wake())) {
    await STEPS[step.do](world, device, step);
    await device.rest();
  }
}
