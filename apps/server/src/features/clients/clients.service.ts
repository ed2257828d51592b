import {
  ADHERENCE_DAYS,
  adherenceOf
} from '@ironcue/domain/coaching/adherence';
import { attentionOf } from '@ironcue/domain/coaching/attention';
import {
  clientDetailSchema,
  type Client,
  type ClientDetail
} from '@ironcue/domain/coaching/client';
import { shiftDate } from '@ironcue/domain/dates';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import type { LinkedClient } from '@server/features/access/access.types';
import { givenIdOf } from '@server/features/assignments/given-exercises.service';
import {
  findClients,
  type ClientRow
} from '@server/features/clients/clients.repository';
import { findCustomExercises } from '@server/features/exercises/exercises.repository';
import { dateIn } from '@server/lib/local-date';

function clientOf(
  { lastSession, outcomes, last, ...row }: ClientRow,
  now: Date
): Client {
  const today = dateIn(row.timeZone, now);
  const lastSyncDate = dateIn(row.timeZone, row.lastSyncAt ?? row.linkedAt);
  const [lastSessionAt = null, lastSessionDate = null] = lastSession ?? [];

  return {
    ...row,
    ...adherenceOf(outcomes, today),
    today,
    lastSessionAt,
    lastSessionDate,
    attention: attentionOf({ today, lastSyncDate, assignments: outcomes, last })
  };
}

/** Those who need attention first, then by name. */
export async function listClients(
  { db, clock }: Context,
  trainerId: string,
  clientId?: string
): Promise<Client[]> {
  const now = clock.now();
  const since = shiftDate(dateIn('UTC', now), -ADHERENCE_DAYS);

  return (await findClients(db, trainerId, since, clientId))
    .map(row => clientOf(row, now))
    .sort(
      (a, b) => Math.sign(b.attention.length) - Math.sign(a.attention.length)
    );
}

export async function readClient(
  context: Context,
  client: LinkedClient
): Promise<ClientDetail> {
  const { userId, link } = client;
  const [[found], used, trainers] = await Promise.all([
    listClients(context, link.trainerId, userId),
    findCustomExercises(context.db, client),
    findCustomExercises(context.db, { userId: link.trainerId })
  ]);

  if (!found) {
    throw new Refusal('not_found');
  }

  // Until it is used in sight, a given exercise reads as the trainer's own does.
  const given = trainers.map(exercise => ({
    ...exercise,
    id: givenIdOf(exercise),
    ownerId: userId
  }));
  const exercises = new Map(
    [...given, ...used].map(exercise => [exercise.id, exercise])
  );

  return clientDetailSchema.parse({
    ...found,
    exercises: [...exercises.values()]
  });
}
