import { ApiError } from '@/services/api/api';
import { shiftDate } from '@ironcue/domain/dates';
import { drain } from '@test/simulation/network';
import { pickFrom, send, type World } from '@test/simulation/world';

const TEMPLATE = {
  name: 'Legs',
  items: [{ exerciseId: 'squat', order: 0, targetSets: 3, targetReps: 5 }]
};

/** Null if the server does not know the record yet, or it is too late to change it. */
async function asTrainer(world: World, server: number, request) {
  try {
    return await send(world, server, {
      ...request,
      token: world.trainer.token
    });
  } catch (error) {
    if (error instanceof ApiError && [404, 409].includes(error.status)) {
      return null;
    }

    throw error;
  }
}

function pickNamed(names: Iterable<string>, resource: string, pick: number) {
  return pickFrom(
    [...names].filter(name => name.startsWith(`${resource}/`)),
    pick
  );
}

/** A day of its own for each step, in one of several months. */
function dueDateOf({ step }: World) {
  return shiftDate('2026-03-03', step * 3);
}

/** What reaches an account through the API, from its trainer or its owner's script. */
export const API_STEPS = {
  async assign(world, { account }, { server }) {
    const dueDate = dueDateOf(world);

    await asTrainer(world, server, {
      method: 'PUT',
      path: '/templates/legs',
      body: { ...TEMPLATE, updatedAt: '2026-01-01T00:00:00.000Z' }
    });

    const { items } = await asTrainer(world, server, {
      method: 'POST',
      path: '/assignments',
      body: { clientIds: [account.id], templateId: 'legs', dueDate }
    });

    account.coached.set(`assignments/${items[0].id}`, { dueDate });
    world.count('trainer assigned');
  },

  async reschedule(world, { account: { coached } }, { server, pick }) {
    const name = pickNamed(coached.keys(), 'assignments', pick);
    const body = pick % 2 ? undefined : { dueDate: dueDateOf(world) };
    const method = body ? 'PATCH' : 'DELETE';
    const request = { method, path: `/${name}`, body };

    if (name && (await asTrainer(world, server, request)) !== null) {
      world.count('trainer moved or cancelled');

      if (body) {
        coached.set(name, body);
      } else {
        coached.delete(name);
      }
    }
  },

  async comment(world, device, { server, pick }) {
    // A trainer sees only what has been synced.
    await drain(world, device, server);

    const { account, disk } = device;
    const session = pickNamed(
      disk.records(account.id).keys(),
      'sessions',
      pick
    );
    const body = { text: `Well done, ${account.name} ${world.step}` };
    const comment =
      session &&
      (await asTrainer(world, server, {
        method: 'POST',
        path: `/${session}/comments`,
        query: { userId: account.id },
        body
      }));

    if (comment) {
      account.coached.set(`comments/${comment.id}`, body);
      world.count('trainer commented');
    }
  },

  /** Fills a server's cache, which then has to follow every later write. */
  async readBests(world, { account }, { server }) {
    await send(world, server, {
      method: 'GET',
      path: '/personal-bests',
      token: account.token
    });
  },

  /** Devices never delete a chunk, but they must follow when the server does. */
  async deleteHeartRate(world, { account }, { server, pick }) {
    const written = account.ledger.writes().keys();
    const name = pickNamed(written, 'heart-rate-chunks', pick);
    const updatedAt = new Date(world.now).toISOString();

    if (name) {
      const [resource, id] = name.split('/');

      await send(world, server, {
        method: 'DELETE',
        path: `/${name}`,
        query: { updatedAt },
        token: account.token
      });
      account.ledger.wrote(
        { resource, id, updatedAt, data: null },
        { author: 'script', step: world.step }
      );
    }
  }
};
