import { createPlatformWatch } from '@/services/watch/platform-watch';
import { createWearLink } from '@ironcue/domain/watch/wear-link';
import { requireOptionalNativeModule } from 'expo';
import { EventEmitter } from 'node:events';
import { setImmediate as settle } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';

vi.mock('expo', () => ({ requireOptionalNativeModule: vi.fn() }));

/** The data layer: each node has a copy of every item, and hears of its own writes too. */
function wearNetwork() {
  let connected = true;
  const nodes = [0, 1].map(() => ({
    events: new EventEmitter(),
    own: new Map<string, string>(),
    copy: new Map<string, string>(),
    capabilities: new Set<string>()
  }));

  function replicate() {
    for (const from of nodes) {
      for (const to of connected ? nodes : [from]) {
        from.own.forEach((text, path) => {
          if (to.copy.get(path) !== text) {
            to.copy.set(path, text);
            to.events.emit('onData', { path });
          }
        });
      }
    }
  }

  const [phone, watch] = nodes.map((node, index) => ({
    announce(capability: string) {
      node.capabilities.add(capability);
      nodes[1 - index].events.emit('onPresence', { capability });
    },
    async presence(capability: string) {
      const installed = nodes[1 - index].capabilities.has(capability);

      return {
        paired: connected,
        installed,
        reachable: installed && connected
      };
    },
    async put(path: string, text: string) {
      node.own.set(path, text);
      replicate();
    },
    read: async (path: string) => [node.copy.get(path) ?? []].flat(),
    addListener(event: string, listener) {
      node.events.on(event, listener);

      return { remove: () => node.events.off(event, listener) };
    }
  }));

  vi.mocked(requireOptionalNativeModule).mockReturnValue(phone);

  return {
    phoneModule: phone,
    openWatch: () => createWearLink(watch, 'watch', console.error),
    async connect(next: boolean) {
      connected = next;
      nodes.forEach(node => node.events.emit('onPresence', {}));
      replicate();
      await settle();
    }
  };
}

async function heard(subscribe) {
  const values: string[] = [];

  subscribe(value => values.push(value));
  await settle();

  return values;
}

it('has no watch in a build without the module', async () => {
  vi.mocked(requireOptionalNativeModule).mockReturnValue(null);

  expect(await heard(createPlatformWatch().onReach)).toEqual(['unsupported']);
});

it('takes a phone without the Wear service as unpaired', async () => {
  wearNetwork().phoneModule.presence = () =>
    Promise.reject(new Error('API_UNAVAILABLE'));

  expect(await heard(createPlatformWatch().onReach)).toEqual(['unpaired']);
});

it('follows the watch app being installed and going out of range', async () => {
  const network = wearNetwork();
  const reaches = await heard(createPlatformWatch().onReach);

  network.openWatch();
  await settle();
  await network.connect(false);

  expect(reaches).toEqual(['no-app', 'near', 'away']);
});

it('brings each side the other’s latest text on return, and never its own', async () => {
  const network = wearNetwork();
  const [phone, watch] = [createPlatformWatch(), network.openWatch()];
  const onPhone = await heard(phone.onText);
  const onWatch = await heard(watch.onText);

  await network.connect(false);
  await phone.send('snapshot');
  await watch.send('one tick');
  await watch.send('two ticks');
  expect(await network.openWatch().lastSent()).toEqual(['two ticks']);
  await network.connect(true);

  expect([onPhone, onWatch]).toEqual([['two ticks'], ['snapshot']]);
});

it('finds what arrived while the phone app was closed', async () => {
  await wearNetwork().openWatch().send('a tick');

  expect(await heard(createPlatformWatch().onText)).toEqual(['a tick']);
});
