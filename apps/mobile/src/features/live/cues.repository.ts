import type { LocalStore, LocalValue, StoreQuery } from '@/db/store.types';
import { localTopic, onWriteTo } from '@/db/topics';
import {
  statusOf,
  withAnswer,
  withCue,
  type Cue,
  type Message,
  type Proposal
} from '@ironcue/domain/live/cues';
import {
  answerSchema,
  liveEventSchema,
  type Answer
} from '@ironcue/domain/live/events';
import type { Workout } from '@ironcue/domain/training/workout';
import { replaceEqualDeep } from '@tanstack/query-core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

const traySchema = z.object({
  trainerId: z.string().nullish(),
  /** The sessions for which the server may hold cues that are not here yet. */
  sessionIds: z.array(z.string()),
  cues: z.array(z.custom<Cue>(cue => liveEventSchema.safeParse(cue).success)),
  unsent: z.array(answerSchema)
});

type Tray = z.output<typeof traySchema>;

export const TRAY: LocalValue<Tray> = {
  key: 'live-cues',
  schema: traySchema,
  initial: { sessionIds: [], cues: [], unsent: [] }
};

export interface Waiting {
  messages: Message[];
  /** The oldest proposal that is still open. */
  open: { proposal: Proposal; workout: Workout } | null;
}

export const waitingQuery: StoreQuery<Waiting> = {
  key: ['live', 'waiting'],
  topics: ['active', localTopic(TRAY)],
  async read({ local, workouts }) {
    const [{ cues }, workout] = await Promise.all([
      local.get(TRAY),
      workouts.active()
    ]);
    const own = cues.filter(
      ({ sessionId }) => sessionId === workout?.session.id
    );
    const proposal = own
      .filter(cue => cue.type !== 'message')
      .find(cue => workout && statusOf(cue, workout, own) === 'pending');

    return {
      messages: cues.filter(isUnread),
      open: workout && proposal ? { proposal, workout } : null
    };
  }
};

function isUnread(cue: Cue): cue is Message {
  return cue.type === 'message' && cue.accepted === null;
}

export function readTray({ local }: LocalStore): Promise<Tray> {
  return local.get(TRAY);
}

export function onWaitingChange(
  store: LocalStore,
  listener: () => void
): () => void {
  return onWriteTo(store, waitingQuery.topics, listener);
}

const changes = new Mutex();

function changeTray(
  { local }: LocalStore,
  change: (tray: Tray) => Partial<Tray>
): Promise<void> {
  return changes.runExclusive(async () => {
    const before = await local.get(TRAY);
    const after = replaceEqualDeep(before, { ...before, ...change(before) });

    if (after !== before) {
      await local.set(TRAY, after);
    }
  });
}

/** A former trainer's words must not pass for this one's. */
export function dropOthersCues(
  store: LocalStore,
  trainerId: string | null
): Promise<void> {
  return changeTray(store, tray =>
    tray.trainerId === trainerId ? tray : { ...TRAY.initial, trainerId }
  );
}

export function expectCues(
  store: LocalStore,
  sessionId: string
): Promise<void> {
  return changeTray(store, ({ sessionIds }) => ({
    sessionIds: [...new Set([...sessionIds, sessionId])]
  }));
}

export function keepCues(store: LocalStore, heard: Cue[]): Promise<void> {
  return changeTray(store, ({ cues }) => ({
    cues: heard.reduce(withCue, cues)
  }));
}

/** Unread messages outlast their workout. */
export function closeCues(store: LocalStore, sessionId: string): Promise<void> {
  return changeTray(store, tray => {
    const sessionIds = tray.sessionIds.filter(id => id !== sessionId);

    return {
      sessionIds,
      cues: tray.cues.filter(
        cue => sessionIds.includes(cue.sessionId) || isUnread(cue)
      )
    };
  });
}

export function answerCues(
  store: LocalStore,
  answered: Cue[],
  accepted: boolean,
  now: Date
): Promise<void> {
  const answers = answered.map(({ id: eventId, sessionId }) => ({
    eventId,
    sessionId,
    accepted,
    at: now.toISOString()
  }));

  return changeTray(store, ({ cues, unsent }) => ({
    cues: answers.reduce(withAnswer, cues),
    unsent: [...unsent, ...answers]
  }));
}

export function forgetAnswer(store: LocalStore, sent: Answer): Promise<void> {
  return changeTray(store, ({ unsent }) => ({
    unsent: unsent.filter(
      ({ eventId, sessionId, accepted }) =>
        eventId !== sent.eventId ||
        sessionId !== sent.sessionId ||
        accepted !== sent.accepted
    )
  }));
}
