import type { Workout } from '@ironcue/domain/training/workout';
import type { SetDone } from '@ironcue/domain/watch/protocol';
import { z } from 'zod';

const REMEMBERED = 300;
const ACKNOWLEDGED = 20;

/** What the phone remembers in order to tell a new tick from a stale one. */
export const ledgerSchema = z.object({
  /** Command ids, oldest first. */
  handled: z.array(z.string()),
  /** The workout last shown on the watch, and its ticked sets as last seen. */
  sessionId: z.string().nullable(),
  ticked: z.array(z.string()),
  withdrawn: z.array(z.object({ setId: z.string(), atMs: z.number() }))
});

export type Ledger = z.output<typeof ledgerSchema>;

export const EMPTY_LEDGER: Ledger = {
  handled: [],
  sessionId: null,
  ticked: [],
  withdrawn: []
};

/** Notes each done set that has been unticked or deleted since the last look. */
export function afterSeeing(
  ledger: Ledger,
  { session, sets }: Workout,
  now: Date
): Ledger {
  const ticked = new Set(sets.filter(set => set.completed).map(({ id }) => id));
  const before = ledger.sessionId === session.id ? ledger.ticked : [];
  const withdrawn = before
    .filter(setId => !ticked.has(setId))
    .map(setId => ({ setId, atMs: now.getTime() }));

  return {
    ...ledger,
    sessionId: session.id,
    ticked: [...ticked],
    withdrawn: [...ledger.withdrawn, ...withdrawn].slice(-REMEMBERED)
  };
}

/** A repeat, or a tick made before the user took that set back. */
export function isStale(ledger: Ledger, command: SetDone): boolean {
  return (
    ledger.handled.includes(command.commandId) ||
    ledger.withdrawn.some(
      ({ setId, atMs }) => setId === command.setId && command.atMs <= atMs
    )
  );
}

/** A repeat moves to the end, so that it is acknowledged again. */
export function afterHandling(ledger: Ledger, { commandId }: SetDone): Ledger {
  const others = ledger.handled.filter(id => id !== commandId);

  return { ...ledger, handled: [...others, commandId].slice(-REMEMBERED) };
}

/** Only the latest few: the watch sends the remainder again, and hears of those next. */
export function acknowledgements({ handled }: Ledger): string[] {
  return handled.slice(-ACKNOWLEDGED);
}
