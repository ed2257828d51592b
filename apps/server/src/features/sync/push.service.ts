import { groupBy } from '@ironcue/domain/collections';
import { idSchema, instantSchema } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import type { PushReply, PushResult } from '@ironcue/domain/sync/protocol';
import { RESOURCES } from '@ironcue/domain/sync/resources';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import {
  flatten,
  type FlatRecord
} from '@server/features/records/records.utils';
import { reviewWorkouts } from '@server/features/reviews/reviews.service';
import { withCountersLocked } from '@server/features/sync/counter.repository';
import {
  orRejection,
  Overtaken,
  writeResource,
  type Outcome
} from '@server/features/sync/write.service';
import { describeError } from '@server/lib/errors';
import type { Caller } from '@server/lib/route';
import { z } from 'zod';

const envelopeSchema = z.compile(
  z.object({
    resource: z.enum(RESOURCES),
    id: idSchema,
    updatedAt: instantSchema,
    data: z.looseObject({}).nullable()
  })
);

const claimedIdSchema = z.object({ id: z.string() }).catch({ id: '' });

type Envelope = z.output<typeof envelopeSchema>;

// So that a parent's hooks see the children that came with it.
const CHILDREN_FIRST = [...RESOURCES].reverse();

/** Up to this many changes are cheap to work out again if they are overtaken. */
const FEW = 25;

function readEnvelope(change: unknown, now: Date): Envelope {
  const envelope = envelopeSchema.parse(change);
  const stamps = {
    updatedAt: envelope.updatedAt,
    privacyAt: envelope.data?.privacyAt
  };

  for (const [field, stamp] of Object.entries(stamps)) {
    if (
      typeof stamp === 'string' &&
      Date.parse(stamp) > now.getTime() + LIMITS.clockAheadMs
    ) {
      throw new Refusal('clock_ahead', field);
    }
  }

  return envelope;
}

async function commit(
  context: Context,
  caller: Caller,
  envelopes: Envelope[]
): Promise<Map<Envelope, Outcome>> {
  const { db, events, clock } = context;
  const groups = groupBy(envelopes, ({ resource }) => resource);
  const outcomes = new Map<Envelope, Outcome>();
  let marked = false;

  async function writeAll(executor: Executor): Promise<boolean> {
    let changed = false;

    for (const resource of CHILDREN_FIRST) {
      const group = groups.get(resource);

      if (group) {
        const written = await writeResource(
          executor,
          caller.userId,
          resource,
          group,
          clock.now()
        );

        group.forEach((envelope, index) =>
          outcomes.set(envelope, written.outcomes[index]!)
        );
        changed ||= written.changed;
        marked ||= written.marked;
      }
    }

    return changed;
  }

  const writeLocked = () => withCountersLocked(db, [caller.userId], writeAll);

  // One resource is saved by one statement, so a tick needs no transaction.
  const changed = await (groups.size > 1 || envelopes.length > FEW
    ? writeLocked()
    : writeAll(db).catch((error: unknown) =>
        error instanceof Overtaken ? writeLocked() : Promise.reject(error)
      ));

  if (changed) {
    events.emit('recordsChanged', caller);
  }

  if (marked) {
    await reviewWorkouts(context, caller.userId);
  }

  return outcomes;
}

export async function pushChanges(
  context: Context,
  caller: Caller,
  changes: unknown[]
): Promise<PushReply> {
  const now = context.clock.now();
  const envelopes = changes.map(change =>
    orRejection(() => readEnvelope(change, now))
  );
  const outcomes = await commit(
    context,
    caller,
    envelopes.flatMap(envelope => ('error' in envelope ? [] : envelope))
  );

  const results = envelopes.map((envelope, index): PushResult => {
    if ('error' in envelope) {
      const { id } = claimedIdSchema.parse(changes[index]);

      return { id, status: 'rejected', error: describeError(envelope.error) };
    }

    const { resource, id } = envelope;
    const outcome = outcomes.get(envelope)!;

    return 'error' in outcome
      ? { id, status: 'rejected', error: describeError(outcome.error) }
      : {
          id,
          status: outcome.status,
          record: flatten(resource, caller.userId, id, outcome.winner)
        };
  });

  return { results, serverTime: context.clock.now().toISOString() };
}

/** A push of one change: returns the winner, or throws why it was rejected. */
export async function pushOne(
  context: Context,
  caller: Caller,
  change: Record<keyof Envelope, unknown>
): Promise<FlatRecord> {
  const envelope = readEnvelope(change, context.clock.now());
  const outcome = (await commit(context, caller, [envelope])).get(envelope)!;

  if ('error' in outcome) {
    throw outcome.error;
  }

  return flatten(envelope.resource, caller.userId, envelope.id, outcome.winner);
}
