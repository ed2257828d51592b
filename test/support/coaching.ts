import { makeInviteCode } from '@ironcue/domain/coaching/invite';
import { shiftDate } from '@ironcue/domain/dates';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { randomBytes, randomUUID } from 'node:crypto';

// Through the API alone, with accounts from `createAccount`, so browser tests can use them too.

function bodyOf({ status, body }) {
  if (status >= 300) {
    throw new Error(`Refused: ${JSON.stringify(body)}`);
  }

  return body;
}

/** The UTC date `days` from now. */
export function inDays(days: number) {
  return shiftDate(new Date().toISOString().slice(0, 10), days);
}

export async function openInvite(trainer): Promise<string> {
  return bodyOf(
    await trainer.post('/invite-codes', { code: makeInviteCode(randomBytes) })
  ).code;
}

/** Nothing is shared unless `sharing` says so. */
export async function link(trainer, client, sharing = {}) {
  const code = await openInvite(trainer);

  return bodyOf(await client.post(`/invite-codes/${code}/accept`, sharing));
}

/** Resolves to its id. Each item is Squat, 3 × 5 at 100 kg, unless told otherwise. */
export async function saveTemplate(
  author,
  { id = randomUUID(), name = 'Legs', items = [{}] } = {}
) {
  const squat = {
    exerciseId: 'squat',
    targetSets: 3,
    targetReps: 5,
    targetWeight: 100
  };

  await pushAll(author, [
    changeOf('templates', {
      id,
      name,
      items: items.map((item, order) => ({ ...squat, order, ...item }))
    })
  ]);

  return id;
}

/** Resolves to its id. The template is on each of `onDays` in every week, unless `days` is given. */
export async function saveProgramme(
  author,
  templateId: string,
  {
    id = randomUUID(),
    name = 'Strength block',
    weeks = 2,
    onDays = [1, 4],
    ...fields
  } = {}
) {
  const days = Array.from({ length: weeks }, (_, week) =>
    onDays.map(day => ({ week: week + 1, day, templateId }))
  ).flat();

  await pushAll(author, [
    changeOf('programmes', { id, name, weeks, days, ...fields })
  ]);

  return id;
}

/** `what` is `{ templateId, dueDate }` or `{ programmeId, startDate }`. Resolves to the assignments, earliest first. */
export async function assign(author, clients, what) {
  const clientIds = [clients].flat().map(({ user }) => user.id);

  return bodyOf(await author.post('/assignments', { clientIds, ...what }))
    .items;
}

/** Pushes a finished workout that starts now, so that a linked trainer sees it. */
export async function logWorkout(client, sets: object[] = [{}], session = {}) {
  const now = new Date().toISOString();
  const workout = aWorkout(sets, { startedAt: now, ...session });

  await pushAll(client, changesOf(workout, now));

  return workout;
}
