import {
  restFrom,
  secondsLeft,
  shareLeft,
  type Rest
} from '@ironcue/domain/lifecycle/rest';
import type {
  SetDone,
  Snapshot,
  WatchSet
} from '@ironcue/domain/watch/protocol';

// The watch's own rules. apps/watch/apple/Wrist.swift follows them.

/** The next set takes the button at once, so a double tap would tick it too. */
const DOUBLE_TAP_MS = 1000;

export interface Wrist {
  snapshot: Snapshot | null;
  /** Ticks that the phone has not acknowledged, of whichever account. */
  pending: SetDone[];
}

export interface Face {
  /** The set to do now, or why there is none. */
  subject: WatchSet | 'signedOut' | 'idle' | 'empty' | 'more' | 'allDone';
  rest: { seconds: number; share: number } | null;
  bpm: number | null;
  setsDone: number;
  unsent: number;
  justTicked: boolean;
}

export function withSnapshot(wrist: Wrist, snapshot: Snapshot): Wrist {
  if (wrist.snapshot && snapshot.revision <= wrist.snapshot.revision) {
    return wrist;
  }

  return {
    snapshot,
    pending: wrist.pending.filter(
      ({ commandId }) => !snapshot.handled.includes(commandId)
    )
  };
}

function subjectOf({ snapshot, pending }: Wrist): Face['subject'] {
  if (!snapshot?.workout) {
    return snapshot?.ownerId ? 'idle' : 'signedOut';
  }

  const { sets, setsDone, more } = snapshot.workout;
  const next = sets.find(({ id }) => !pending.some(tick => tick.setId === id));

  if (next || more) {
    return next ?? 'more';
  }

  return setsDone + sets.length > 0 ? 'allDone' : 'empty';
}

/** `shown` is the set as it was drawn under the finger. */
export function withTick(
  wrist: Wrist,
  shown: WatchSet,
  commandId: string,
  now: Date
): Wrist {
  const { snapshot, pending } = wrist;
  const subject = subjectOf(wrist);

  if (
    !snapshot?.ownerId ||
    !snapshot.workout ||
    typeof subject === 'string' ||
    subject.id !== shown.id ||
    shown.obstacle
  ) {
    return wrist;
  }

  const command = {
    commandId,
    ownerId: snapshot.ownerId,
    sessionId: snapshot.workout.id,
    setId: shown.id,
    // A slow clock must not date the tick before an untick that the watch knew of.
    atMs: Math.max(now.getTime(), snapshot.sentAtMs + 1),
    entry: shown.entry
  };

  return { snapshot, pending: [...pending, command] };
}

export function isDoubleTap(tappedAtMs: number, now: Date): boolean {
  return Math.abs(now.getTime() - tappedAtMs) < DOUBLE_TAP_MS;
}

/** The snapshot as it will be once the phone has the pending ticks. */
export function faceOf(wrist: Wrist, tappedAtMs: number, now: Date): Face {
  const { ownerId, workout } = wrist.snapshot ?? {};
  const own = wrist.pending.filter(tick => tick.ownerId === ownerId);
  const pulse = workout?.pulse;
  let rest: Rest | null = workout?.rest ?? null;
  let setsDone = workout?.setsDone ?? 0;

  for (const { setId, atMs } of own) {
    const set = workout?.sets.find(({ id }) => id === setId);

    setsDone += set ? 1 : 0;

    if (set && atMs >= (rest?.startMs ?? 0)) {
      rest = restFrom(setId, set.restSeconds, new Date(atMs));
    }
  }

  // `now` may lag a little, and a rest of 1:30 must not open on 1:31.
  const seconds = rest
    ? secondsLeft(rest, new Date(Math.max(now.getTime(), rest.startMs)))
    : 0;

  return {
    subject: subjectOf(wrist),
    rest: rest && seconds ? { seconds, share: shareLeft(rest, seconds) } : null,
    bpm: pulse && now.getTime() < pulse.staleAtMs ? pulse.bpm : null,
    setsDone,
    unsent: own.length,
    justTicked: isDoubleTap(tappedAtMs, now)
  };
}
