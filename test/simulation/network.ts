import { Unreachable } from '@/services/api/api';
import type { Device } from '@test/simulation/device';
import { IMPOSTOR_ANSWERS } from '@test/simulation/impostor';
import { pickFrom, send, type World } from '@test/simulation/world';
import assert from 'node:assert/strict';

const MOST_EXCHANGES = 100;

const noAnswer = () => Promise.reject(new Unreachable('No answer.'));

/** Each resolves to what the device hears. */
const FATES = {
  'request lost': noAnswer,
  'reply lost': (world, server, request) =>
    send(world, server, request).then(noAnswer, noAnswer),
  async 'request repeated, second reply heard'(world, server, request) {
    await send(world, server, request);

    return send(world, 1 - server, request);
  },
  ...Object.fromEntries(
    IMPOSTOR_ANSWERS.map(name => [
      name,
      (world, _server, request) => world.impostors[name].request(request)
    ])
  )
};

/** Has the device make a request if it has none under way. False if it will not. */
async function prompt(device: Device) {
  if (!device.call && device.online) {
    device.app?.realtime.emit('changed');
    await device.rest();
  }

  return Boolean(device.call);
}

export function deliver(world: World, device: Device, server: number) {
  const { request, reply = send(world, server, request) } = device.call;

  return device.answer(reply);
}

/** Delivers until the device asks for no more, to each server in turn. */
export async function drain(world: World, device: Device, server = 0) {
  for (let made = 0; device.call; made++) {
    assert(made < MOST_EXCHANGES, `${device.name} never stops syncing.`);
    await deliver(world, device, (server + made) % 2);
  }
}

export const NETWORK_STEPS = {
  async sync(world, device, { server }) {
    await prompt(device);
    await drain(world, device, server);
  },

  async exchange(world, device, { server }) {
    if (await prompt(device)) {
      await deliver(world, device, server);
    }
  },

  async fail(world, device, { server, fate }) {
    if (await prompt(device)) {
      world.count(fate);
      await device.answer(FATES[fate](world, server, device.call.request));
    }
  },

  /** The server answers now, and the device hears it at its next exchange. */
  async slowReply(world, device, { server }) {
    if ((await prompt(device)) && !device.call.reply) {
      world.count('reply held up');
      device.call.reply = send(world, server, device.call.request);
      await Promise.allSettled([device.call.reply]);
    }
  },

  async shortPage(world, device, { server, pick }) {
    if (device.call?.request.body) {
      await deliver(world, device, server);
    }

    if ((await prompt(device)) && device.call.request.query) {
      const { query, ...request } = device.call.request;
      const reply = send(world, server, {
        ...request,
        query: { ...query, limit: pick + 1 }
      });

      await device.answer(reply);

      if ((await reply.catch(() => null))?.hasMore) {
        world.count('pull cut into pages');
      }
    }
  },

  async latePush(world, _device, { server, pick }) {
    const request = pickFrom(world.pushes, pick);

    if (request) {
      world.count('old push delivered late');
      await Promise.allSettled([send(world, server, request)]);
    }
  }
};
