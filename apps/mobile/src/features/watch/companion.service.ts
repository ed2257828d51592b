import type { LocalStore } from '@/db/store.types';
import { onWriteTo } from '@/db/topics';
import { loadSignIn } from '@/features/auth/saved-sign-in.repository';
import type { MonitorLink } from '@/features/heart-rate/monitor-link.service';
import {
  readWatchWorkout,
  SHOWN_TOPICS,
  type Wording
} from '@/features/watch/watch-workout.repository';
import {
  nextRevision,
  reviewTicks,
  takeCommand
} from '@/features/watch/watch.repository';
import type { Services } from '@/services/services';
import type { SyncEngine } from '@/sync/sync.types';
import { acknowledgements } from '@ironcue/domain/watch/ledger';
import type { Reach } from '@ironcue/domain/watch/link';
import {
  readCommands,
  type Pulse,
  type SetDone,
  type Snapshot
} from '@ironcue/domain/watch/protocol';
import { nextPulse } from '@ironcue/domain/watch/pulse';
import { replaceEqualDeep } from '@tanstack/query-core';
import { Mutex } from 'async-mutex';

type Content = Omit<Snapshot, 'revision' | 'sentAtMs'>;

interface Options extends Wording {
  services: Pick<Services, 'watch' | 'storage' | 'tokens' | 'clock'>;
  store: LocalStore;
  sync: Pick<SyncEngine, 'state' | 'subscribe'>;
  monitor: Pick<MonitorLink, 'subscribe'>;
  ownerId: string;
  /** Once for each tick that could not be kept. It is tried again. */
  onUnsaved(error: unknown): void;
}

interface Companion {
  /** Clears the watch, if the account has signed out. */
  stop(): Promise<void>;
}

// Shared, so that one account's clearing cannot follow the next one's snapshot.
const turns = new Mutex();

function inTurn(work: () => Promise<void>): Promise<void> {
  return turns
    .runExclusive(work)
    .catch(error => console.error('The watch was not updated.', error));
}

/** Keeps a paired watch showing the active workout, and logs its ticks. */
export function accompanyWatch(options: Options): Companion {
  const { services, store, sync, monitor, ownerId, onUnsaved } = options;
  const { watch, clock } = services;
  const inbox = new Map<string, SetDone>();
  const reported = new Set<string>();
  let pulse: Pulse | null = null;
  let sent: Content | undefined;
  let reach: Reach | undefined;
  let due = false;
  let stopped = false;

  async function send(content: Content): Promise<void> {
    if (replaceEqualDeep(sent, content) !== sent) {
      const revision = await nextRevision(services);
      const sentAtMs = clock.now().getTime();

      await watch.send(JSON.stringify({ revision, sentAtMs, ...content }));
      sent = content;
    }
  }

  /** After a reinstall, a tick's workout may still be on its way from the server. */
  async function isEarly({ sessionId }: SetDone): Promise<boolean> {
    return (
      sync.state().lastSyncedAt === null &&
      !(await store.workouts.get(sessionId))
    );
  }

  async function emptyInbox(): Promise<void> {
    for (const [id, command] of inbox) {
      try {
        if (!(await isEarly(command))) {
          await takeCommand(store, command, clock.now());
          inbox.delete(id);
        }
      } catch (error) {
        if (!stopped && !reported.has(id)) {
          reported.add(id);
          onUnsaved(error);
        }
      }
    }
  }

  async function bringInStep(): Promise<void> {
    await emptyInbox();

    const ledger = await reviewTicks(store, clock.now());
    const workout = await readWatchWorkout(store, options);

    await send({
      ownerId,
      handled: acknowledgements(ledger),
      workout: workout && { ...workout, pulse }
    });
  }

  function check(): void {
    if (!due) {
      due = true;
      void inTurn(async () => {
        due = false;

        if (!stopped) {
          await bringInStep();
        }
      });
    }
  }

  const subscriptions = [
    onWriteTo(store, SHOWN_TOPICS, check),
    sync.subscribe(() => inbox.size > 0 && check()),
    // The readings set the pace, since Android stops timers behind a locked screen.
    monitor.subscribe(({ reading }) => {
      const before = pulse;

      pulse = nextPulse(before, reading?.bpm ?? null, clock.now());

      if (pulse !== before) {
        check();
      }
    }),
    watch.onText(text => {
      // Another account's ticks wait on the watch until it signs in again.
      for (const command of readCommands(text)) {
        if (command.ownerId === ownerId) {
          inbox.set(command.commandId, command);
          check();
        }
      }
    }),
    watch.onReach(next => {
      // A send can fail unnoticed while the link is coming up.
      sent = next === reach ? sent : undefined;
      reach = next;
      check();
    })
  ];

  return {
    stop() {
      stopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());

      // If the app is only closing, the watch carries on with the workout.
      return inTurn(async () => {
        if ((await loadSignIn(services))?.user.id !== ownerId) {
          await send({ ownerId: null, handled: [], workout: null });
        }
      });
    }
  };
}
