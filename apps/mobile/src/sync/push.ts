import type { Entry } from '@/db/bundle';
import type { Located, Replica } from '@/db/replica';
import { lastStampOf } from '@/db/stamps';
import { ApiError, Unreachable } from '@/services/api/api';
import { changeOf } from '@/sync/batch';
import { entryOf, type Exchange } from '@/sync/exchange';
import { PROBLEMS } from '@ironcue/domain/problems';
import {
  pushReplySchema,
  type Change,
  type PushResult
} from '@ironcue/domain/sync/protocol';

/** The request itself is at fault, so sending it again cannot help. */
const BAD_REQUEST_STATUSES = [400, 413, 422];

const NO_REASON = { code: 'invalid', message: PROBLEMS.invalid };

async function send(
  exchange: Exchange,
  changes: Change[]
): Promise<PushResult[]> {
  try {
    const { results } = await exchange({
      method: 'POST',
      path: '/sync/push',
      body: { changes },
      reply: pushReplySchema
    });

    return results;
  } catch (error) {
    if (
      changes.length === 1 &&
      error instanceof ApiError &&
      BAD_REQUEST_STATUSES.includes(error.status)
    ) {
      return changes.map(({ id }) => ({
        id,
        status: 'rejected',
        error: error.body
      }));
    }

    throw error;
  }
}

function afterRejection(
  replica: Replica,
  sent: Entry,
  held: Entry,
  { error = NO_REASON }: PushResult
): Entry {
  if (error.code === 'clock_ahead') {
    const restamped = replica.restamp(held);

    // A stamp that cannot move back would be refused for ever.
    if (restamped.updatedAt < sent.updatedAt) {
      return restamped;
    }
  }

  return held.updatedAt === sent.updatedAt
    ? { ...held, unsent: { acceptedAt: null, ...held.unsent, error } }
    : held;
}

function afterAcceptance(
  sent: Entry,
  held: Entry,
  { record }: PushResult
): Entry {
  const { resource, id, updatedAt, data } = sent;
  const winner = (record &&
    entryOf({
      resource,
      id,
      updatedAt: record.updatedAt,
      data: record.deleted ? null : record
    })) ?? {
    resource,
    id,
    updatedAt,
    data
  };

  return held.updatedAt === updatedAt
    ? winner
    : { ...held, unsent: { acceptedAt: lastStampOf(winner) } };
}

export async function pushBatch(
  replica: Replica,
  exchange: Exchange,
  batch: Located[]
): Promise<void> {
  const results = await send(
    exchange,
    batch.map(({ entry }) => changeOf(entry))
  );
  const answered = batch.map((sent, position) => {
    const result = results[position];

    if (result?.id !== sent.entry.id) {
      throw new Unreachable('The reply does not answer this push.');
    }

    return { ...sent, result };
  });

  await replica.merge(answered, ({ entry: sent, result }, held = sent) =>
    result.status === 'rejected'
      ? afterRejection(replica, sent, held, result)
      : afterAcceptance(sent, held, result)
  );
}
