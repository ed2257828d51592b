import {
  recentOutcomes,
  type Outcome
} from '@ironcue/domain/coaching/adherence';
import { daysBetween } from '@ironcue/domain/dates';
import { dateSchema } from '@ironcue/domain/fields';
import { z } from 'zod';

const SILENT_DAYS = 7;
const DAYS_BEFORE_END = 7;
const DAYS_AFTER_END = 14;

export const attentionSchema = z.discriminatedUnion('reason', [
  z.object({ reason: z.literal('notSynced'), since: dateSchema }),
  /** `count` is how many were missed since the last one done. */
  z.object({ reason: z.literal('missed'), count: z.int() }),
  /** `lastDate` is in the past once it has ended. */
  z.object({
    reason: z.literal('programmeEnding'),
    name: z.string(),
    lastDate: dateSchema
  })
]);

export type Attention = z.output<typeof attentionSchema>;

/** `doneOn` is the date of the session that completed it. */
export type DatedOutcome = Outcome & { doneOn?: string | null };

/** Dates are the client's own. */
interface Situation {
  today: string;
  lastSyncDate: string;
  assignments: DatedOutcome[];
  /** The last workout on the client's schedule. */
  last: { dueDate: string; programme: { name: string } | null } | null;
}

function missedInARow({ assignments, today }: Situation): Outcome[] {
  // One that was done early must not hide what is missed before its due date.
  const doneDates = assignments.flatMap(({ status, dueDate, doneOn }) =>
    status === 'done' ? [doneOn && doneOn < dueDate ? doneOn : dueDate] : []
  );

  return recentOutcomes(assignments, today).filter(
    ({ status, dueDate }) =>
      status === 'missed' && doneDates.every(done => done < dueDate)
  );
}

/** Why a trainer should look at a client, the reason to show first. */
export function attentionOf(situation: Situation): Attention[] {
  const { today, lastSyncDate, last } = situation;
  const missed = missedInARow(situation);
  const reasons: Attention[] = [];

  if (missed.length > 0) {
    reasons.push({ reason: 'missed', count: missed.length });
  }

  // Workouts due since the last sync may be done, and waiting on the phone.
  const unconfirmed =
    missed.length > 0 && missed.every(({ dueDate }) => dueDate >= lastSyncDate);

  if (unconfirmed) {
    reasons.unshift({ reason: 'notSynced', since: lastSyncDate });
  } else if (daysBetween(lastSyncDate, today) >= SILENT_DAYS) {
    reasons.push({ reason: 'notSynced', since: lastSyncDate });
  }

  if (last?.programme) {
    const daysLeft = daysBetween(today, last.dueDate);

    if (daysLeft <= DAYS_BEFORE_END && daysLeft >= -DAYS_AFTER_END) {
      reasons.push({
        reason: 'programmeEnding',
        name: last.programme.name,
        lastDate: last.dueDate
      });
    }
  }

  return reasons;
}
