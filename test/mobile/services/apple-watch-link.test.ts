import { createPlatformWatch } from '@/services/watch/platform-watch.ios';
import { EventEmitter } from 'node:events';
import { beforeEach, expect, it, vi } from 'vitest';

function newSession() {
  return {
    linked: true,
    paired: true,
    installed: true,
    reachable: true,
    events: new EventEmitter(),
    context: {},
    messages: [] as object[],
    queued: [] as object[]
  };
}

let session = newSession();

vi.mock('react-native', () => ({
  TurboModuleRegistry: {
    get: name => (name === 'WatchConnectivity' && session.linked ? {} : null)
  }
}));

vi.mock('react-native-watch-connectivity', () => {
  if (!session.linked) {
    throw new Error("'WatchConnectivity' could not be found.");
  }

  return {
    getIsPaired: async () => session.paired,
    getIsWatchAppInstalled: async () => session.installed,
    getReachability: async () => session.reachable,
    updateApplicationContext: context => (session.context = context),
    sendMessage(message, _, onError) {
      session.messages.push(message);
      onError(new Error('The reply took too long.'));
    },
    watchEvents: {
      on(event, listener) {
        session.events.on(event, listener);

        // The first listener empties the queue for good.
        if (event === 'user-info' && session.queued.length > 0) {
          listener(session.queued.splice(0));
        }

        return () => session.events.off(event, listener);
      }
    }
  };
});

beforeEach(() => void (session = newSession()));

async function heard(subscribe) {
  const values: string[] = [];
  const stop = subscribe(value => values.push(value));

  await vi.dynamicImportSettled();

  return { values, stop };
}

async function emit(event: string, payload, change = {}) {
  Object.assign(session, change).events.emit(event, payload);
  await vi.dynamicImportSettled();
}

it('has no watch, and leaves the library unloaded, in a build without it', async () => {
  session.linked = false;

  expect((await heard(createPlatformWatch().onReach)).values).toEqual([
    'unsupported'
  ]);
});

it('follows pairing, installing and reachability', async () => {
  Object.assign(session, { paired: false, installed: false, reachable: false });

  const { values } = await heard(createPlatformWatch().onReach);

  await emit('paired', true, { paired: true });
  await emit('installed', true, { installed: true });
  await emit('reachability', true, { reachable: true });

  expect(values).toEqual(['unpaired', 'no-app', 'away', 'near']);
});

it('sends one string as the context, and as a message too while the watch listens', async () => {
  const link = createPlatformWatch();

  await link.send('first');
  session.reachable = false;
  await link.send('second');

  expect(session.context).toEqual({ text: 'second' });
  expect(session.messages).toEqual([{ text: 'first' }]);
});

it('hears messages and queued arrays, also those from before it listened', async () => {
  const link = createPlatformWatch();

  session.queued.push({ text: 'a' }, { text: 'b' });
  await heard(link.onReach);

  const { values, stop } = await heard(link.onText);

  await emit('message', { text: 'c', id: 'overwritten' });
  await emit('user-info', [{ other: 1 }, { text: 'd' }]);
  stop();
  await vi.dynamicImportSettled();
  await emit('message', { text: 'e' });

  expect(values).toEqual(['a', 'b', 'c', 'd']);
});
